package controller

import (
	"context"

	"coachline.app/backend/api/server"
	"coachline.app/backend/internal/service/auth"
)

func (c *Controller) GetCurrentUser(ctx context.Context, _ server.GetCurrentUserRequestObject) (server.GetCurrentUserResponseObject, error) {
	return server.GetCurrentUser200JSONResponse(auth.BuildUserResponse(getUser(ctx))), nil
}

func (c *Controller) UpdateCurrentUser(ctx context.Context, request server.UpdateCurrentUserRequestObject) (server.UpdateCurrentUserResponseObject, error) {
	user, err := c.Account.UpdateUser(ctx, getUser(ctx).ID, *request.Body)
	return server.UpdateCurrentUser200JSONResponse(user), err
}

func (c *Controller) GetAccountCounts(ctx context.Context, _ server.GetAccountCountsRequestObject) (server.GetAccountCountsResponseObject, error) {
	counts, err := c.Account.GetCounts(ctx, getUser(ctx).ID)
	return server.GetAccountCounts200JSONResponse(counts), err
}

func (c *Controller) RequestAccountDeletion(ctx context.Context, _ server.RequestAccountDeletionRequestObject) (server.RequestAccountDeletionResponseObject, error) {
	return server.RequestAccountDeletion204Response{}, c.Account.RequestDeletion(ctx, getUser(ctx))
}
