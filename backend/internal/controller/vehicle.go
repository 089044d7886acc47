package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListVehicles(ctx context.Context, request server.ListVehiclesRequestObject) (server.ListVehiclesResponseObject, error) {
	page, err := c.Garage.ListVehicles(ctx, getUser(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListVehicles200JSONResponse(page), err
}

func (c *Controller) ListClientVehicles(ctx context.Context, request server.ListClientVehiclesRequestObject) (server.ListClientVehiclesResponseObject, error) {
	page, err := c.Garage.ListClientVehicles(ctx, getUser(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListClientVehicles200JSONResponse(page), err
}

func (c *Controller) CreateVehicle(ctx context.Context, request server.CreateVehicleRequestObject) (server.CreateVehicleResponseObject, error) {
	vehicle, err := c.Garage.CreateVehicle(ctx, getUser(ctx).ID, *request.Body)
	return server.CreateVehicle201JSONResponse(vehicle), err
}

func (c *Controller) GetVehicle(ctx context.Context, request server.GetVehicleRequestObject) (server.GetVehicleResponseObject, error) {
	vehicle, err := c.Garage.GetVehicle(ctx, getScope(ctx, request.VehicleID))
	return server.GetVehicle200JSONResponse(vehicle), err
}

func (c *Controller) UpdateVehicle(ctx context.Context, request server.UpdateVehicleRequestObject) (server.UpdateVehicleResponseObject, error) {
	vehicle, err := c.Garage.UpdateVehicle(ctx, getScope(ctx, request.VehicleID), *request.Body)
	return server.UpdateVehicle200JSONResponse(vehicle), err
}

func (c *Controller) DeleteVehicle(ctx context.Context, request server.DeleteVehicleRequestObject) (server.DeleteVehicleResponseObject, error) {
	return server.DeleteVehicle204Response{}, c.Garage.DeleteVehicle(ctx, getScope(ctx, request.VehicleID))
}

func (c *Controller) GetRecalls(ctx context.Context, request server.GetRecallsRequestObject) (server.GetRecallsResponseObject, error) {
	result, err := c.Garage.GetRecalls(ctx, getScope(ctx, request.VehicleID))
	return server.GetRecalls200JSONResponse(result), err
}
