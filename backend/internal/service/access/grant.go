package access

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/realtime"
)

const lastExpiryYear = 2200

// Service manages an owner's grants.
type Service struct {
	DB *gorm.DB
}

type grantRow struct {
	model.AccessGrant
	ProName   string
	ProUserID uuid.UUID
}

var grantKeyset = database.Keyset[grantRow]{
	Columns:   []string{"access_grants.created_at", "access_grants.id"},
	GetValues: func(row grantRow) []any { return []any{row.CreatedAt, row.ID} },
}

var eventTypeByGrantState = map[api.GrantState]api.EventType{
	api.GrantStateActive:  api.EventTypeGrantCreated,
	api.GrantStateRevoked: api.EventTypeGrantRevoked,
	api.GrantStateExpired: api.EventTypeGrantExpired,
}

// ListGrants returns the grants of vehicleID in every state, newest first.
func (s *Service) ListGrants(ctx context.Context, ownerID, vehicleID uuid.UUID, request database.PageRequest) (api.AccessGrantPage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := FindVehicle(db, ownerID, vehicleID, ReadPrivate); err != nil {
		return api.AccessGrantPage{}, err
	}
	if err := ExpireGrants(db); err != nil {
		return api.AccessGrantPage{}, err
	}
	page, err := grantKeyset.FindPage(selectGrants(db).Where("vehicle_id = ?", vehicleID), request)
	return api.AccessGrantPage{Items: database.MapRows(page.Rows, buildGrantResponse), NextCursor: page.NextCursor}, err
}

// CreateGrant gives a verified PRO access to vehicleID.
func (s *Service) CreateGrant(ctx context.Context, ownerID, vehicleID uuid.UUID, body api.AccessGrantCreate) (api.AccessGrant, error) {
	db := s.DB.WithContext(ctx)
	grant := model.AccessGrant{
		ID: database.ResolveID(body.ID), VehicleID: vehicleID, OwnerID: ownerID, ProID: body.ProID,
		Scope: body.Scope, ExpiresAt: body.ExpiresAt, State: api.GrantStateActive,
	}
	if err := ExpireGrants(db); err != nil {
		return api.AccessGrant{}, err
	}
	err := WriteVehicle(db, ownerID, vehicleID, Manage, func(tx *gorm.DB, _ Vehicle) error {
		return database.CreateOnce[model.AccessGrant](tx, grant.ID, database.Columns{"vehicle_id": vehicleID}, func() error {
			return insertGrant(tx, grant)
		})
	})
	if err != nil {
		return api.AccessGrant{}, err
	}
	row, err := findGrant(db, grant.ID)
	return buildGrantResponse(row), err
}

// RevokeGrant ends grantID. Revoking a grant that has already ended changes nothing.
func (s *Service) RevokeGrant(ctx context.Context, ownerID, vehicleID, grantID uuid.UUID) error {
	return WriteVehicle(s.DB.WithContext(ctx), ownerID, vehicleID, Manage, func(tx *gorm.DB, _ Vehicle) error {
		condition := database.Columns{"id": grantID, "vehicle_id": vehicleID}
		if _, err := database.FindOne[model.AccessGrant](tx.Where(condition), "grant"); err != nil {
			return err
		}
		return RevokeGrants(tx, condition)
	})
}

// RevokeGrants revokes the active grants that match condition.
func RevokeGrants(tx *gorm.DB, condition database.Columns) error {
	return endGrants(tx, tx.Where(condition), api.GrantStateRevoked)
}

// ExpireGrants sets every active grant whose expiry has passed to expired.
func ExpireGrants(db *gorm.DB) error {
	return db.Transaction(func(tx *gorm.DB) error {
		return endGrants(tx, tx.Where("expires_at <= ?", tx.NowFunc()), api.GrantStateExpired)
	})
}

func endGrants(tx, query *gorm.DB, state api.GrantState) error {
	var grants []model.AccessGrant
	if err := query.Model(&grants).Clauses(clause.Returning{}).Where("state = 'active'").Update("state", state).Error; err != nil {
		return fmt.Errorf("set grants to %s: %w", state, err)
	}
	for _, grant := range grants {
		if err := publishGrantEvent(tx, grant.ID); err != nil {
			return err
		}
	}
	return nil
}

func insertGrant(tx *gorm.DB, grant model.AccessGrant) error {
	pro, isFound, err := database.FindOptional[model.ProProfile](tx.Where("id = ? AND status = 'verified'", grant.ProID), "PRO")
	switch {
	case err != nil:
		return err
	case !isFound:
		return apperror.NewFieldError("proId", "pro_unavailable")
	case pro.UserID == grant.OwnerID:
		return apperror.NewFieldError("proId", "own_profile")
	case grant.ExpiresAt != nil && !grant.ExpiresAt.After(tx.NowFunc()):
		return apperror.NewFieldError("expiresAt", "date_in_past")
	case grant.ExpiresAt != nil && grant.ExpiresAt.Year() > lastExpiryYear:
		return apperror.NewFieldError("expiresAt", "invalid")
	}
	result := tx.Clauses(database.IgnoreConflict).Create(&grant)
	if result.Error != nil {
		return fmt.Errorf("create grant %s: %w", grant.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.Conflict, "grant_exists", "PRO %s already has an active grant", grant.ProID)
	}
	return publishGrantEvent(tx, grant.ID)
}

func publishGrantEvent(tx *gorm.DB, grantID uuid.UUID) error {
	grant, err := findGrant(tx, grantID)
	if err != nil {
		return err
	}
	event := api.RealtimeEvent{Type: eventTypeByGrantState[grant.State], ID: &grant.ID, VehicleID: &grant.VehicleID}
	return realtime.PublishEvent(tx, event, realtime.NewUserTopic(grant.OwnerID), realtime.NewUserTopic(grant.ProUserID))
}

func findGrant(db *gorm.DB, grantID uuid.UUID) (grantRow, error) {
	return database.FindOne[grantRow](selectGrants(db).Where("access_grants.id = ?", grantID), "grant")
}

func selectGrants(db *gorm.DB) *gorm.DB {
	return db.Table("access_grants").
		Select("access_grants.*, business_name AS pro_name, user_id AS pro_user_id").
		Joins("JOIN pro_profiles ON pro_profiles.id = pro_id")
}

func buildGrantResponse(row grantRow) api.AccessGrant {
	return api.AccessGrant{
		ID: row.ID, VehicleID: row.VehicleID, OwnerID: row.OwnerID, ProID: row.ProID, ProName: row.ProName,
		Scope: row.Scope, ExpiresAt: row.ExpiresAt, State: row.State, CreatedAt: row.CreatedAt,
	}
}
