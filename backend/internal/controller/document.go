package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListDocuments(ctx context.Context, request server.ListDocumentsRequestObject) (server.ListDocumentsResponseObject, error) {
	page, err := c.Garage.ListDocuments(ctx, getScope(ctx, request.VehicleID), newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListDocuments200JSONResponse(page), err
}

func (c *Controller) CreateDocument(ctx context.Context, request server.CreateDocumentRequestObject) (server.CreateDocumentResponseObject, error) {
	document, err := c.Garage.CreateDocument(ctx, getScope(ctx, request.VehicleID), *request.Body)
	return server.CreateDocument201JSONResponse(document), err
}

func (c *Controller) GetDocument(ctx context.Context, request server.GetDocumentRequestObject) (server.GetDocumentResponseObject, error) {
	document, err := c.Garage.GetDocument(ctx, getScope(ctx, request.VehicleID), request.DocumentID)
	return server.GetDocument200JSONResponse(document), err
}

func (c *Controller) UpdateDocument(ctx context.Context, request server.UpdateDocumentRequestObject) (server.UpdateDocumentResponseObject, error) {
	document, err := c.Garage.UpdateDocument(ctx, getScope(ctx, request.VehicleID), request.DocumentID, *request.Body)
	return server.UpdateDocument200JSONResponse(document), err
}

func (c *Controller) DeleteDocument(ctx context.Context, request server.DeleteDocumentRequestObject) (server.DeleteDocumentResponseObject, error) {
	return server.DeleteDocument204Response{}, c.Garage.DeleteDocument(ctx, getScope(ctx, request.VehicleID), request.DocumentID)
}
