package controller

import (
	"context"

	"github.com/samber/lo"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListServiceEntries(ctx context.Context, request server.ListServiceEntriesRequestObject) (server.ListServiceEntriesResponseObject, error) {
	page, err := c.Garage.ListEntries(ctx, getScope(ctx, request.VehicleID), lo.FromPtr(request.Params.Q), newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListServiceEntries200JSONResponse(page), err
}

func (c *Controller) CreateServiceEntry(ctx context.Context, request server.CreateServiceEntryRequestObject) (server.CreateServiceEntryResponseObject, error) {
	entry, err := c.Garage.CreateEntry(ctx, getScope(ctx, request.VehicleID), *request.Body)
	return server.CreateServiceEntry201JSONResponse(entry), err
}

func (c *Controller) GetServiceEntry(ctx context.Context, request server.GetServiceEntryRequestObject) (server.GetServiceEntryResponseObject, error) {
	entry, err := c.Garage.GetEntry(ctx, getScope(ctx, request.VehicleID), request.EntryID)
	return server.GetServiceEntry200JSONResponse(entry), err
}

func (c *Controller) UpdateServiceEntry(ctx context.Context, request server.UpdateServiceEntryRequestObject) (server.UpdateServiceEntryResponseObject, error) {
	entry, err := c.Garage.UpdateEntry(ctx, getScope(ctx, request.VehicleID), request.EntryID, *request.Body)
	return server.UpdateServiceEntry200JSONResponse(entry), err
}

func (c *Controller) DeleteServiceEntry(ctx context.Context, request server.DeleteServiceEntryRequestObject) (server.DeleteServiceEntryResponseObject, error) {
	return server.DeleteServiceEntry204Response{}, c.Garage.DeleteEntry(ctx, getScope(ctx, request.VehicleID), request.EntryID)
}
