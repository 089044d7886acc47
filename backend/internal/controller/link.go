package controller

import (
	"context"
	"fmt"

	"coachline.app/backend/api/server"
)

func (c *Controller) OpenAppLink(_ context.Context, request server.OpenAppLinkRequestObject) (server.OpenAppLinkResponseObject, error) {
	location := fmt.Sprintf("coachline://%s/%s", request.TargetType, request.TargetID)
	return server.OpenAppLink302Response{Headers: server.OpenAppLink302ResponseHeaders{Location: location}}, nil
}
