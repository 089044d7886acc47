// Package controller translates between HTTP and the services. openapi.yaml documents
// each handler under its operation id.
package controller

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/middleware"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/realtime"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/account"
	"coachline.app/backend/internal/service/analytics"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/catalog"
	"coachline.app/backend/internal/service/garage"
	"coachline.app/backend/internal/service/marketplace"
	"coachline.app/backend/internal/service/media"
	"coachline.app/backend/internal/service/messaging"
	"coachline.app/backend/internal/service/moderation"
	"coachline.app/backend/internal/service/professional"
	"coachline.app/backend/internal/service/transfer"
)

// Controller implements server.StrictServerInterface and the streaming operations.
// When a handler returns an error, its response value is ignored.
type Controller struct {
	Auth          *auth.Service
	Catalog       *catalog.Catalog
	Access        *access.Service
	Media         *media.Service
	Analytics     *analytics.Service
	Professionals *professional.Service
	Garage        *garage.Service
	Marketplace   *marketplace.Service
	Messaging     *messaging.Service
	Moderation    *moderation.Service
	Transfers     *transfer.Service
	Account       *account.Service
	Hub           *realtime.Hub
	PingDatabase  func(ctx context.Context) error
}

func getUser(ctx context.Context) model.User {
	return middleware.GetPrincipal(ctx).User
}

func getScope(ctx context.Context, vehicleID uuid.UUID) garage.Scope {
	return garage.Scope{UserID: getUser(ctx).ID, VehicleID: vehicleID}
}

func getClientNetwork(ctx context.Context) string {
	return middleware.GetClientNetwork(ctx.Value(gin.ContextKey).(*gin.Context))
}

func newPageRequest(cursor *string, limit *int) database.PageRequest {
	return database.PageRequest{Cursor: cursor, Limit: limit}
}
