package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) CreateTransfer(ctx context.Context, request server.CreateTransferRequestObject) (server.CreateTransferResponseObject, error) {
	transfer, err := c.Transfers.CreateTransfer(ctx, getUser(ctx), request.VehicleID, *request.Body)
	return server.CreateTransfer201JSONResponse(transfer), err
}

func (c *Controller) ListTransfers(ctx context.Context, request server.ListTransfersRequestObject) (server.ListTransfersResponseObject, error) {
	page, err := c.Transfers.ListTransfers(ctx, getUser(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListTransfers200JSONResponse(page), err
}

func (c *Controller) AcceptTransfer(ctx context.Context, request server.AcceptTransferRequestObject) (server.AcceptTransferResponseObject, error) {
	vehicleID, err := c.Transfers.AcceptTransfer(ctx, getUser(ctx), request.TransferID)
	if err != nil {
		return nil, err
	}
	vehicle, err := c.Garage.GetVehicle(ctx, getScope(ctx, vehicleID))
	return server.AcceptTransfer200JSONResponse(vehicle), err
}

func (c *Controller) DeclineTransfer(ctx context.Context, request server.DeclineTransferRequestObject) (server.DeclineTransferResponseObject, error) {
	return server.DeclineTransfer204Response{}, c.Transfers.DeclineTransfer(ctx, getUser(ctx), request.TransferID)
}

func (c *Controller) CancelTransfer(ctx context.Context, request server.CancelTransferRequestObject) (server.CancelTransferResponseObject, error) {
	return server.CancelTransfer204Response{}, c.Transfers.CancelTransfer(ctx, getUser(ctx).ID, request.TransferID)
}
