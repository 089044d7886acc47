package controller

import (
	"context"

	"coachline.app/backend/api/server"
	"coachline.app/backend/internal/service/professional"
)

func (c *Controller) SearchPros(ctx context.Context, request server.SearchProsRequestObject) (server.SearchProsResponseObject, error) {
	params := request.Params
	page, err := c.Professionals.SearchPros(ctx, professional.Filter{
		Text: params.Q, Specializations: params.Specialization, Brands: params.Brand, Services: params.Service,
		Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm,
	}, newPageRequest(params.Cursor, params.Limit))
	return server.SearchPros200JSONResponse(page), err
}

func (c *Controller) ListMapClusters(ctx context.Context, request server.ListMapClustersRequestObject) (server.ListMapClustersResponseObject, error) {
	params := request.Params
	clusters, err := c.Professionals.ListMapClusters(ctx, professional.Filter{
		Text: params.Q, Specializations: params.Specialization, Brands: params.Brand, Services: params.Service,
		Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm,
	}, params.Bbox)
	return server.ListMapClusters200JSONResponse(clusters), err
}

func (c *Controller) GetPro(ctx context.Context, request server.GetProRequestObject) (server.GetProResponseObject, error) {
	profile, err := c.Professionals.GetPro(ctx, getUser(ctx).ID, request.ProID)
	return server.GetPro200JSONResponse(profile), err
}
