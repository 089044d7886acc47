package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) GetBusinessProfile(ctx context.Context, _ server.GetBusinessProfileRequestObject) (server.GetBusinessProfileResponseObject, error) {
	profile, err := c.Professionals.GetBusinessProfile(ctx, getUser(ctx).ID)
	return server.GetBusinessProfile200JSONResponse(profile), err
}

func (c *Controller) SubmitProApplication(ctx context.Context, request server.SubmitProApplicationRequestObject) (server.SubmitProApplicationResponseObject, error) {
	profile, err := c.Professionals.SubmitApplication(ctx, getUser(ctx), *request.Body)
	return server.SubmitProApplication201JSONResponse(profile), err
}

func (c *Controller) UpdateBusinessProfile(ctx context.Context, request server.UpdateBusinessProfileRequestObject) (server.UpdateBusinessProfileResponseObject, error) {
	profile, err := c.Professionals.UpdateBusinessProfile(ctx, getUser(ctx).ID, *request.Body)
	return server.UpdateBusinessProfile200JSONResponse(profile), err
}
