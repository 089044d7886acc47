package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) SearchListings(ctx context.Context, request server.SearchListingsRequestObject) (server.SearchListingsResponseObject, error) {
	page, err := c.Marketplace.SearchListings(ctx, getUser(ctx).ID, request.Params)
	return server.SearchListings200JSONResponse(page), err
}

func (c *Controller) ListOwnListings(ctx context.Context, request server.ListOwnListingsRequestObject) (server.ListOwnListingsResponseObject, error) {
	page, err := c.Marketplace.ListOwnListings(ctx, getUser(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListOwnListings200JSONResponse(page), err
}

func (c *Controller) CreateListing(ctx context.Context, request server.CreateListingRequestObject) (server.CreateListingResponseObject, error) {
	listing, err := c.Marketplace.CreateListing(ctx, getUser(ctx), *request.Body)
	return server.CreateListing201JSONResponse(listing), err
}

func (c *Controller) GetListing(ctx context.Context, request server.GetListingRequestObject) (server.GetListingResponseObject, error) {
	listing, err := c.Marketplace.GetListing(ctx, getUser(ctx).ID, request.ListingID)
	return server.GetListing200JSONResponse(listing), err
}

func (c *Controller) UpdateListing(ctx context.Context, request server.UpdateListingRequestObject) (server.UpdateListingResponseObject, error) {
	listing, err := c.Marketplace.UpdateListing(ctx, getUser(ctx).ID, request.ListingID, *request.Body)
	return server.UpdateListing200JSONResponse(listing), err
}

func (c *Controller) DeleteDraftListing(ctx context.Context, request server.DeleteDraftListingRequestObject) (server.DeleteDraftListingResponseObject, error) {
	return server.DeleteDraftListing204Response{}, c.Marketplace.DeleteDraft(ctx, getUser(ctx).ID, request.ListingID)
}

func (c *Controller) ListListingHistory(ctx context.Context, request server.ListListingHistoryRequestObject) (server.ListListingHistoryResponseObject, error) {
	page, err := c.Marketplace.ListHistory(ctx, getUser(ctx).ID, request.ListingID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListListingHistory200JSONResponse(page), err
}
