package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListPortfolio(ctx context.Context, request server.ListPortfolioRequestObject) (server.ListPortfolioResponseObject, error) {
	items, err := c.Professionals.ListPortfolio(ctx, request.ProID)
	return server.ListPortfolio200JSONResponse(items), err
}

func (c *Controller) ListOwnPortfolio(ctx context.Context, _ server.ListOwnPortfolioRequestObject) (server.ListOwnPortfolioResponseObject, error) {
	proID, err := c.Professionals.FindOwnProID(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	items, err := c.Professionals.ListPortfolio(ctx, proID)
	return server.ListOwnPortfolio200JSONResponse(items), err
}

func (c *Controller) CreatePortfolioItem(ctx context.Context, request server.CreatePortfolioItemRequestObject) (server.CreatePortfolioItemResponseObject, error) {
	item, err := c.Professionals.CreatePortfolioItem(ctx, getUser(ctx).ID, *request.Body)
	return server.CreatePortfolioItem201JSONResponse(item), err
}

func (c *Controller) UpdatePortfolioItem(ctx context.Context, request server.UpdatePortfolioItemRequestObject) (server.UpdatePortfolioItemResponseObject, error) {
	item, err := c.Professionals.UpdatePortfolioItem(ctx, getUser(ctx).ID, request.PortfolioItemID, *request.Body)
	return server.UpdatePortfolioItem200JSONResponse(item), err
}

func (c *Controller) DeletePortfolioItem(ctx context.Context, request server.DeletePortfolioItemRequestObject) (server.DeletePortfolioItemResponseObject, error) {
	return server.DeletePortfolioItem204Response{}, c.Professionals.DeletePortfolioItem(ctx, getUser(ctx).ID, request.PortfolioItemID)
}
