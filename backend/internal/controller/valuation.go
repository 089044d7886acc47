package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListOwnValuations(ctx context.Context, request server.ListOwnValuationsRequestObject) (server.ListOwnValuationsResponseObject, error) {
	page, err := c.Garage.ListOwnValuations(ctx, getUser(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListOwnValuations200JSONResponse(page), err
}

func (c *Controller) ListValuations(ctx context.Context, request server.ListValuationsRequestObject) (server.ListValuationsResponseObject, error) {
	page, err := c.Garage.ListValuations(ctx, getScope(ctx, request.VehicleID), newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListValuations200JSONResponse(page), err
}

func (c *Controller) CreateValuation(ctx context.Context, request server.CreateValuationRequestObject) (server.CreateValuationResponseObject, error) {
	valuation, err := c.Garage.CreateValuation(ctx, getScope(ctx, request.VehicleID), *request.Body)
	return server.CreateValuation201JSONResponse(valuation), err
}

func (c *Controller) GetValuation(ctx context.Context, request server.GetValuationRequestObject) (server.GetValuationResponseObject, error) {
	valuation, err := c.Garage.GetValuation(ctx, getScope(ctx, request.VehicleID), request.ValuationID)
	return server.GetValuation200JSONResponse(valuation), err
}

func (c *Controller) UpdateValuation(ctx context.Context, request server.UpdateValuationRequestObject) (server.UpdateValuationResponseObject, error) {
	valuation, err := c.Garage.UpdateValuation(ctx, getScope(ctx, request.VehicleID), request.ValuationID, *request.Body)
	return server.UpdateValuation200JSONResponse(valuation), err
}

func (c *Controller) DeleteValuation(ctx context.Context, request server.DeleteValuationRequestObject) (server.DeleteValuationResponseObject, error) {
	return server.DeleteValuation204Response{}, c.Garage.DeleteValuation(ctx, getScope(ctx, request.VehicleID), request.ValuationID)
}
