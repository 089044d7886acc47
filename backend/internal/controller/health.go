package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) GetHealth(_ context.Context, _ server.GetHealthRequestObject) (server.GetHealthResponseObject, error) {
	return server.GetHealth204Response{}, nil
}

func (c *Controller) GetReadiness(ctx context.Context, _ server.GetReadinessRequestObject) (server.GetReadinessResponseObject, error) {
	return server.GetReadiness204Response{}, c.PingDatabase(ctx)
}
