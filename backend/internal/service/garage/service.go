// Package garage implements vehicles and their entries, documents, valuations and reminders.
package garage

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/catalog"
	"coachline.app/backend/internal/service/recall"
)

// belongsToOwner is the SQL condition for the records of all vehicles of one owner.
const belongsToOwner = "vehicle_id IN (SELECT id FROM vehicles WHERE owner_id = ?)"

// Service implements the garage routes.
type Service struct {
	DB      *gorm.DB
	Catalog *catalog.Catalog
}

// Scope identifies the caller and the vehicle of a request.
type Scope struct {
	UserID    uuid.UUID
	VehicleID uuid.UUID
}

// GetRecalls matches the vehicle against the imported recall data.
func (s *Service) GetRecalls(ctx context.Context, scope Scope) (api.RecallResult, error) {
	db := s.DB.WithContext(ctx)
	vehicle, err := access.FindVehicle(db, scope.UserID, scope.VehicleID, access.ReadShared)
	if err != nil {
		return api.RecallResult{}, err
	}
	return recall.FindRecalls(db, s.Catalog, vehicle.GetIdentity())
}

// RefreshVehicle recomputes the derived columns of a locked vehicle and the state of its reminders.
func RefreshVehicle(tx *gorm.DB, vehicleID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE vehicles SET
			revision = revision + 1,
			entry_count = (SELECT count(*) FROM service_entries WHERE vehicle_id = vehicles.id),
			verified_entry_count = (SELECT count(*) FROM service_entries WHERE vehicle_id = vehicles.id AND verified),
			latest_mileage = greatest(mileage, (
				SELECT entry.mileage FROM service_entries AS entry
				WHERE vehicle_id = vehicles.id AND entry.mileage IS NOT NULL
				ORDER BY date DESC, entry.mileage DESC LIMIT 1
			))
		WHERE id = ?`, vehicleID).Error
	if err != nil {
		return fmt.Errorf("refresh vehicle %s: %w", vehicleID, err)
	}
	return evaluateReminders(tx, gorm.Expr("vehicles.id = ?", vehicleID))
}

// readRecords returns a query restricted to the vehicle's records, if the caller has permission.
func (s *Service) readRecords(ctx context.Context, scope Scope, permission access.Permission) (*gorm.DB, error) {
	db := s.DB.WithContext(ctx)
	if _, err := access.FindVehicle(db, scope.UserID, scope.VehicleID, permission); err != nil {
		return nil, err
	}
	return db.Where("vehicle_id = ?", scope.VehicleID), nil
}

// writeRecords runs write and RefreshVehicle under the vehicle's lock, if the caller has permission.
func (s *Service) writeRecords(ctx context.Context, scope Scope, permission access.Permission, write func(tx *gorm.DB, vehicle access.Vehicle) error) error {
	return access.WriteVehicle(s.DB.WithContext(ctx), scope.UserID, scope.VehicleID, permission, func(tx *gorm.DB, vehicle access.Vehicle) error {
		if err := write(tx, vehicle); err != nil {
			return err
		}
		return RefreshVehicle(tx, vehicle.ID)
	})
}

func createRecord[T any](ctx context.Context, s *Service, scope Scope, recordID uuid.UUID, record T) error {
	return s.writeRecords(ctx, scope, access.Manage, func(tx *gorm.DB, _ access.Vehicle) error {
		return database.CreateOnce[T](tx, recordID, database.Columns{"vehicle_id": scope.VehicleID}, func() error {
			return database.WrapError(tx.Create(&record).Error, "create record")
		})
	})
}

// updateRecord loads the vehicle's record with recordID, lets edit change it, and stores it.
func updateRecord[T any](ctx context.Context, s *Service, scope Scope, recordID uuid.UUID, edit func(record *T) error) (T, error) {
	var record T
	err := s.writeRecords(ctx, scope, access.Manage, func(tx *gorm.DB, _ access.Vehicle) (err error) {
		if record, err = findRecord[T](tx, scope, recordID); err != nil {
			return err
		}
		if err := edit(&record); err != nil {
			return err
		}
		return database.UpdateRow(tx, &record, "record")
	})
	return record, err
}

func deleteRecord[T any](ctx context.Context, s *Service, scope Scope, recordID uuid.UUID) error {
	return s.writeRecords(ctx, scope, access.Manage, func(tx *gorm.DB, _ access.Vehicle) error {
		return database.DeleteWithTombstone[T](tx, recordID, database.Columns{"vehicle_id": scope.VehicleID}, "record")
	})
}

func findRecord[T any](tx *gorm.DB, scope Scope, recordID uuid.UUID) (T, error) {
	return database.FindOne[T](tx.Where("id = ? AND vehicle_id = ?", recordID, scope.VehicleID), "record")
}
