package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListBlocks(ctx context.Context, request server.ListBlocksRequestObject) (server.ListBlocksResponseObject, error) {
	page, err := c.Messaging.ListBlocks(ctx, getUser(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListBlocks200JSONResponse(page), err
}

func (c *Controller) BlockUser(ctx context.Context, request server.BlockUserRequestObject) (server.BlockUserResponseObject, error) {
	return server.BlockUser204Response{}, c.Messaging.BlockUser(ctx, getUser(ctx).ID, request.UserID)
}

func (c *Controller) UnblockUser(ctx context.Context, request server.UnblockUserRequestObject) (server.UnblockUserResponseObject, error) {
	return server.UnblockUser204Response{}, c.Messaging.UnblockUser(ctx, getUser(ctx).ID, request.UserID)
}
