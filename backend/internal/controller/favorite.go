package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListFavorites(ctx context.Context, request server.ListFavoritesRequestObject) (server.ListFavoritesResponseObject, error) {
	page, err := c.Marketplace.ListFavorites(ctx, getUser(ctx).ID, request.Params.TargetType, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListFavorites200JSONResponse(page), err
}

func (c *Controller) AddFavorite(ctx context.Context, request server.AddFavoriteRequestObject) (server.AddFavoriteResponseObject, error) {
	return server.AddFavorite204Response{}, c.Marketplace.AddFavorite(ctx, getUser(ctx).ID, request.TargetType, request.TargetID)
}

func (c *Controller) RemoveFavorite(ctx context.Context, request server.RemoveFavoriteRequestObject) (server.RemoveFavoriteResponseObject, error) {
	return server.RemoveFavorite204Response{}, c.Marketplace.RemoveFavorite(ctx, getUser(ctx).ID, request.TargetID)
}
