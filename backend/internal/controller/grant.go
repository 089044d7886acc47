package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListGrants(ctx context.Context, request server.ListGrantsRequestObject) (server.ListGrantsResponseObject, error) {
	page, err := c.Access.ListGrants(ctx, getUser(ctx).ID, request.VehicleID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListGrants200JSONResponse(page), err
}

func (c *Controller) CreateGrant(ctx context.Context, request server.CreateGrantRequestObject) (server.CreateGrantResponseObject, error) {
	grant, err := c.Access.CreateGrant(ctx, getUser(ctx).ID, request.VehicleID, *request.Body)
	return server.CreateGrant201JSONResponse(grant), err
}

func (c *Controller) RevokeGrant(ctx context.Context, request server.RevokeGrantRequestObject) (server.RevokeGrantResponseObject, error) {
	return server.RevokeGrant204Response{}, c.Access.RevokeGrant(ctx, getUser(ctx).ID, request.VehicleID, request.GrantID)
}
