package garage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
)

const vehicleColumns = `vehicles.*,
	(SELECT display_name FROM users WHERE users.id = vehicles.owner_id) AS owner_name,
	(SELECT id FROM listings WHERE vehicle_id = vehicles.id AND ` + model.ListingIsPublished + `) AS listing_id,
	ARRAY(SELECT media_key FROM vehicle_photos WHERE vehicle_id = vehicles.id ORDER BY position) AS photo_keys`

type vehicleRow struct {
	model.Vehicle
	Access    api.VehicleAccess
	OwnerName string
	ListingID *uuid.UUID
	PhotoKeys pq.StringArray `gorm:"type:text[]"`
	GrantedAt time.Time
}

var (
	vehicleKeyset = database.Keyset[vehicleRow]{
		Columns:   []string{"created_at", "id"},
		GetValues: func(row vehicleRow) []any { return []any{row.CreatedAt, row.ID} },
	}
	clientVehicleKeyset = database.Keyset[vehicleRow]{
		Columns:   []string{"grants.created_at", "vehicles.id"},
		GetValues: func(row vehicleRow) []any { return []any{row.GrantedAt, row.ID} },
	}
)

// ListVehicles returns the vehicles of ownerID, archived ones included, newest first.
func (s *Service) ListVehicles(ctx context.Context, ownerID uuid.UUID, request database.PageRequest) (api.VehiclePage, error) {
	page, err := vehicleKeyset.FindPage(selectVehicles(s.DB.WithContext(ctx), api.VehicleAccessOwner).Where("owner_id = ?", ownerID), request)
	return buildVehiclePage(page), err
}

// ListClientVehicles returns the vehicles that userID may open through a grant, newest grant first.
func (s *Service) ListClientVehicles(ctx context.Context, userID uuid.UUID, request database.PageRequest) (api.VehiclePage, error) {
	db := s.DB.WithContext(ctx)
	if err := access.ExpireGrants(db); err != nil {
		return api.VehiclePage{}, err
	}
	page, err := clientVehicleKeyset.FindPage(db.Table("vehicles").
		Select(vehicleColumns+", grants.scope AS access, grants.created_at AS granted_at").
		Joins("JOIN (?) AS grants ON grants.vehicle_id = vehicles.id", access.SelectEffectiveGrants(db, userID)), request)
	return buildVehiclePage(page), err
}

// GetVehicle returns the vehicle to its owner or to a PRO with a grant.
func (s *Service) GetVehicle(ctx context.Context, scope Scope) (api.Vehicle, error) {
	db := s.DB.WithContext(ctx)
	vehicle, err := access.FindVehicle(db, scope.UserID, scope.VehicleID, access.ReadShared)
	if err != nil {
		return api.Vehicle{}, err
	}
	row, err := database.FindOne[vehicleRow](selectVehicles(db, vehicle.Access).Where("id = ?", vehicle.ID), "vehicle")
	return buildVehicleResponse(row), err
}

// ListPhotoKeys returns the photos of vehicleID, cover first.
func ListPhotoKeys(db *gorm.DB, vehicleID uuid.UUID) ([]string, error) {
	return database.FindAll[string](db.Model(&model.VehiclePhoto{}).Select("media_key").Where("vehicle_id = ?", vehicleID).Order("position"), "photos")
}

func selectVehicles(db *gorm.DB, vehicleAccess api.VehicleAccess) *gorm.DB {
	return db.Table("vehicles").Select(vehicleColumns+", ? AS access", vehicleAccess)
}

func buildVehiclePage(page database.Page[vehicleRow]) api.VehiclePage {
	return api.VehiclePage{Items: database.MapRows(page.Rows, buildVehicleResponse), NextCursor: page.NextCursor}
}

func buildVehicleResponse(row vehicleRow) api.Vehicle {
	return api.Vehicle{
		ID:                 row.ID,
		OwnerID:            row.OwnerID,
		OwnerName:          row.OwnerName,
		Access:             row.Access,
		Year:               row.Year,
		Make:               row.Make,
		Model:              row.Model,
		VIN:                row.VIN,
		Mileage:            row.Mileage,
		MileageUnit:        row.MileageUnit,
		Engine:             row.Engine,
		Transmission:       row.Transmission,
		Color:              row.Color,
		Condition:          row.Condition,
		MatchingNumbers:    row.MatchingNumbers,
		PhotoKeys:          row.PhotoKeys,
		LatestMileage:      row.LatestMileage,
		EntryCount:         row.EntryCount,
		VerifiedEntryCount: row.VerifiedEntryCount,
		Revision:           row.Revision,
		ListingID:          row.ListingID,
		ArchivedAt:         row.ArchivedAt,
		CreatedAt:          row.CreatedAt,
	}
}
