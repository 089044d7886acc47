package controller

import (
	"context"

	"github.com/samber/lo"

	"coachline.app/backend/api/server"
	"coachline.app/backend/internal/service/geo"
)

func (c *Controller) ListSpecializations(_ context.Context, _ server.ListSpecializationsRequestObject) (server.ListSpecializationsResponseObject, error) {
	return server.ListSpecializations200JSONResponse{Items: c.Catalog.Specializations}, nil
}

func (c *Controller) ListServices(_ context.Context, _ server.ListServicesRequestObject) (server.ListServicesResponseObject, error) {
	return server.ListServices200JSONResponse{Items: c.Catalog.Services}, nil
}

func (c *Controller) ListBrands(_ context.Context, _ server.ListBrandsRequestObject) (server.ListBrandsResponseObject, error) {
	return server.ListBrands200JSONResponse{Items: c.Catalog.Brands}, nil
}

func (c *Controller) SearchCities(ctx context.Context, request server.SearchCitiesRequestObject) (server.SearchCitiesResponseObject, error) {
	country := lo.CoalesceOrEmpty(request.Params.Country, getUser(ctx).Country)
	cities, err := geo.SearchCities(request.Params.City, lo.FromPtr(country))
	return server.SearchCities200JSONResponse{Items: cities}, err
}
