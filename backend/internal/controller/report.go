package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) CreateReport(ctx context.Context, request server.CreateReportRequestObject) (server.CreateReportResponseObject, error) {
	return server.CreateReport204Response{}, c.Moderation.CreateReport(ctx, getUser(ctx).ID, *request.Body)
}

func (c *Controller) ListReports(ctx context.Context, request server.ListReportsRequestObject) (server.ListReportsResponseObject, error) {
	page, err := c.Moderation.ListReports(ctx, getUser(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListReports200JSONResponse(page), err
}

func (c *Controller) DecideReport(ctx context.Context, request server.DecideReportRequestObject) (server.DecideReportResponseObject, error) {
	return server.DecideReport204Response{}, c.Moderation.DecideReport(ctx, getUser(ctx), request.ReportID, *request.Body)
}
