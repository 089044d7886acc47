package garage

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/media"
)

const maxPhotoCount = 30

// CreateVehicle adds a vehicle to the garage of ownerID.
func (s *Service) CreateVehicle(ctx context.Context, ownerID uuid.UUID, body api.VehicleCreate) (api.Vehicle, error) {
	vehicle := model.Vehicle{
		ID:              database.ResolveID(body.ID),
		OwnerID:         ownerID,
		Year:            body.Year,
		Make:            strings.TrimSpace(body.Make),
		Model:           strings.TrimSpace(body.Model),
		VIN:             NormalizeVIN(lo.FromPtr(body.VIN)),
		Mileage:         body.Mileage,
		LatestMileage:   body.Mileage,
		MileageUnit:     body.MileageUnit,
		Engine:          strings.TrimSpace(lo.FromPtr(body.Engine)),
		Transmission:    body.Transmission,
		Color:           strings.TrimSpace(lo.FromPtr(body.Color)),
		Condition:       body.Condition,
		MatchingNumbers: lo.FromPtrOr(body.MatchingNumbers, api.MatchingNumbersUnknown),
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return database.CreateOnce[model.Vehicle](tx, vehicle.ID, database.Columns{"owner_id": ownerID}, func() error {
			if err := ValidateYearAndVIN(vehicle.Year, vehicle.VIN, tx.NowFunc()); err != nil {
				return err
			}
			photoKeys := lo.FromPtr(body.PhotoKeys)
			if err := access.CheckMediaReference(tx, ownerID, "photoKeys", photoKeys, media.PhotoMIMEs); err != nil {
				return err
			}
			return InsertVehicle(tx, vehicle, photoKeys)
		})
	})
	if err != nil {
		return api.Vehicle{}, err
	}
	return s.GetVehicle(ctx, Scope{UserID: ownerID, VehicleID: vehicle.ID})
}

// InsertVehicle stores a valid new vehicle. The caller has authorized photoKeys.
func InsertVehicle(tx *gorm.DB, vehicle model.Vehicle, photoKeys []string) error {
	if err := database.LockKey(tx, "garage:"+vehicle.OwnerID.String()); err != nil {
		return err
	}
	if err := database.CheckCapacity(tx.Model(&model.Vehicle{}).Where("owner_id = ?", vehicle.OwnerID), maxVehicleCount, "vehicle_limit"); err != nil {
		return err
	}
	if err := tx.Create(&vehicle).Error; err != nil {
		return fmt.Errorf("create vehicle %s: %w", vehicle.ID, err)
	}
	return replacePhotos(tx, vehicle.ID, photoKeys)
}

// UpdateVehicle applies patch with last-write-wins per field.
func (s *Service) UpdateVehicle(ctx context.Context, scope Scope, patch api.VehiclePatch) (api.Vehicle, error) {
	err := s.writeRecords(ctx, scope, access.Manage, func(tx *gorm.DB, current access.Vehicle) error {
		vehicle := current.Vehicle
		edit := s.startEdit(&vehicle.FieldTimestamps, patch.EditedAt, patch.SentAt)
		applyVehiclePatch(edit, &vehicle, patch)
		if vehicle.MileageUnit != current.MileageUnit && vehicle.VerifiedEntryCount > 0 {
			return apperror.NewFieldError("mileageUnit", "unit_locked")
		}
		if err := ValidateYearAndVIN(vehicle.Year, vehicle.VIN, tx.NowFunc()); err != nil {
			return err
		}
		if err := applyPhotoPatch(tx, edit, scope, patch); err != nil {
			return err
		}
		return database.UpdateRow(tx, &vehicle, "vehicle")
	})
	if err != nil {
		return api.Vehicle{}, err
	}
	return s.GetVehicle(ctx, scope)
}

// DeleteVehicle deletes the vehicle and its records, unless it has a published listing.
func (s *Service) DeleteVehicle(ctx context.Context, scope Scope) error {
	return s.writeRecords(ctx, scope, access.Delete, func(tx *gorm.DB, vehicle access.Vehicle) error {
		listing, isListed, err := database.FindOptional[model.Listing](tx.Where("vehicle_id = ?", vehicle.ID).Where(model.ListingIsPublished), "listing")
		if err != nil {
			return err
		}
		if isListed {
			return NewVehicleListedError(listing.ID)
		}
		if err := access.RevokeGrants(tx, database.Columns{"vehicle_id": vehicle.ID}); err != nil {
			return err
		}
		return database.DeleteWithTombstone[model.Vehicle](tx, vehicle.ID, database.Columns{"owner_id": scope.UserID}, "vehicle")
	})
}

// NewVehicleListedError reports that the published listing listingID blocks the request.
func NewVehicleListedError(listingID uuid.UUID) error {
	return apperror.New(apperror.Conflict, "vehicle_listed", "the vehicle has the published listing %s", listingID).WithParam("listingId", listingID)
}

func applyVehiclePatch(edit recordEdit, vehicle *model.Vehicle, patch api.VehiclePatch) {
	setField(edit, "year", &vehicle.Year, patch.Year)
	setField(edit, "make", &vehicle.Make, input.TrimText(patch.Make))
	setField(edit, "model", &vehicle.Model, input.TrimText(patch.Model))
	setField(edit, "vin", &vehicle.VIN, patch.VIN)
	setField(edit, "mileage", &vehicle.Mileage, patch.Mileage)
	setField(edit, "mileageUnit", &vehicle.MileageUnit, patch.MileageUnit)
	setField(edit, "engine", &vehicle.Engine, input.TrimText(patch.Engine))
	setField(edit, "transmission", &vehicle.Transmission, patch.Transmission)
	setField(edit, "color", &vehicle.Color, input.TrimText(patch.Color))
	setField(edit, "condition", &vehicle.Condition, patch.Condition)
	setField(edit, "matchingNumbers", &vehicle.MatchingNumbers, patch.MatchingNumbers)
	vehicle.VIN = NormalizeVIN(vehicle.VIN)
}

// applyPhotoPatch adds and removes photos by key, so that two devices keep each other's.
func applyPhotoPatch(tx *gorm.DB, edit recordEdit, scope Scope, patch api.VehiclePatch) error {
	currentKeys, err := ListPhotoKeys(tx, scope.VehicleID)
	if err != nil {
		return err
	}
	keys := editSet(edit, currentKeys, lo.FromPtr(patch.AddPhotoKeys), lo.FromPtr(patch.RemovePhotoKeys))
	if err := access.CheckMediaReference(tx, scope.UserID, "photoKeys", lo.Without(keys, currentKeys...), media.PhotoMIMEs); err != nil {
		return err
	}
	var coverKey string
	setField(edit, "coverPhotoKey", &coverKey, patch.CoverPhotoKey)
	if slices.Contains(keys, coverKey) {
		keys = lo.Union([]string{coverKey}, keys)
	}
	if len(keys) > maxPhotoCount {
		return apperror.NewFieldLimitError("photoKeys", "too_many", maxPhotoCount)
	}
	if slices.Equal(keys, currentKeys) {
		return nil
	}
	return replacePhotos(tx, scope.VehicleID, keys)
}

func replacePhotos(tx *gorm.DB, vehicleID uuid.UUID, keys []string) error {
	if err := tx.Delete(&model.VehiclePhoto{}, "vehicle_id = ?", vehicleID).Error; err != nil {
		return fmt.Errorf("delete photos of vehicle %s: %w", vehicleID, err)
	}
	return database.InsertRows(tx, lo.Map(keys, func(key string, index int) model.VehiclePhoto {
		return model.VehiclePhoto{VehicleID: vehicleID, MediaKey: key, Position: index}
	}), "vehicle photos")
}
