package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListReviews(ctx context.Context, request server.ListReviewsRequestObject) (server.ListReviewsResponseObject, error) {
	page, err := c.Professionals.ListReviews(ctx, request.ProID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListReviews200JSONResponse(page), err
}

func (c *Controller) PutReview(ctx context.Context, request server.PutReviewRequestObject) (server.PutReviewResponseObject, error) {
	review, err := c.Professionals.PutReview(ctx, getUser(ctx), request.ProID, *request.Body)
	return server.PutReview200JSONResponse(review), err
}

func (c *Controller) DeleteReview(ctx context.Context, request server.DeleteReviewRequestObject) (server.DeleteReviewResponseObject, error) {
	return server.DeleteReview204Response{}, c.Professionals.DeleteReview(ctx, getUser(ctx).ID, request.ProID)
}
