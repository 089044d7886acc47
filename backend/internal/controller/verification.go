package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListVerifications(ctx context.Context, request server.ListVerificationsRequestObject) (server.ListVerificationsResponseObject, error) {
	page, err := c.Moderation.ListVerifications(ctx, getUser(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListVerifications200JSONResponse(page), err
}

func (c *Controller) DecideVerification(ctx context.Context, request server.DecideVerificationRequestObject) (server.DecideVerificationResponseObject, error) {
	profile, err := c.Moderation.DecideVerification(ctx, getUser(ctx), request.ProID, *request.Body)
	return server.DecideVerification200JSONResponse(profile), err
}

func (c *Controller) ListSuspensions(ctx context.Context, request server.ListSuspensionsRequestObject) (server.ListSuspensionsResponseObject, error) {
	page, err := c.Moderation.ListSuspensions(ctx, getUser(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListSuspensions200JSONResponse(page), err
}

func (c *Controller) LiftSuspension(ctx context.Context, request server.LiftSuspensionRequestObject) (server.LiftSuspensionResponseObject, error) {
	return server.LiftSuspension204Response{}, c.Moderation.LiftSuspension(ctx, getUser(ctx), request.ProID)
}
