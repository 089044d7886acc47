package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) RecordAnalyticsEvent(ctx context.Context, request server.RecordAnalyticsEventRequestObject) (server.RecordAnalyticsEventResponseObject, error) {
	return server.RecordAnalyticsEvent204Response{}, c.Analytics.RecordEvent(ctx, getUser(ctx), *request.Body)
}

func (c *Controller) GetAnalytics(ctx context.Context, request server.GetAnalyticsRequestObject) (server.GetAnalyticsResponseObject, error) {
	user := getUser(ctx)
	proID, err := c.Professionals.FindOwnProID(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	report, err := c.Analytics.BuildReport(ctx, proID, user.TimeZone, request.Params.Days)
	return server.GetAnalytics200JSONResponse(report), err
}
