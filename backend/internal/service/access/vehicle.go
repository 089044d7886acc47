// Package access is the only code that decides who may read or write a vehicle or a file.
package access

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

// Permission is an action on a vehicle.
type Permission int

// The values of Permission.
const (
	// ReadShared covers the vehicle, its history, documents, reminders and recalls.
	ReadShared Permission = iota
	// ReadPrivate covers valuations and grants.
	ReadPrivate
	// AddEntries covers new entries and their documents.
	AddEntries
	// Manage covers every other write, except deleting the vehicle.
	Manage
	// Delete is the only write that an archived vehicle allows.
	Delete
)

// Vehicle is a vehicle with the caller's access to it.
type Vehicle struct {
	model.Vehicle
	Access api.VehicleAccess
	// GranteeID is the caller's PRO profile, or nil when the caller is the owner.
	GranteeID *uuid.UUID
}

// FindVehicle returns vehicleID if userID has permission. db must not be a transaction,
// because a grant that is found to be overdue must stay expired when the request fails.
func FindVehicle(db *gorm.DB, userID, vehicleID uuid.UUID, permission Permission) (Vehicle, error) {
	vehicle, err := authorizeVehicle(db, db.Where("id = ?", vehicleID), userID, permission)
	return vehicle, expireGrantsOnDenial(db, err)
}

// LockVehicle returns vehicleID if userID has permission, and locks it until tx ends.
// Every write to a vehicle, its records and its grants holds this lock.
func LockVehicle(tx *gorm.DB, userID, vehicleID uuid.UUID, permission Permission) (Vehicle, error) {
	return authorizeVehicle(tx, tx.Clauses(database.ForUpdate).Where("id = ?", vehicleID), userID, permission)
}

// WriteVehicle runs write in a transaction that starts with LockVehicle.
func WriteVehicle(db *gorm.DB, userID, vehicleID uuid.UUID, permission Permission, write func(tx *gorm.DB, vehicle Vehicle) error) error {
	return expireGrantsOnDenial(db, db.Transaction(func(tx *gorm.DB) error {
		vehicle, err := LockVehicle(tx, userID, vehicleID, permission)
		if err != nil {
			return err
		}
		return write(tx, vehicle)
	}))
}

// CheckEntryEdit allows the owner to edit any entry, and a PRO only their own verified one.
func (v Vehicle) CheckEntryEdit(entry model.ServiceEntry) error {
	if v.GranteeID == nil || entry.Verified && entry.ProID != nil && *entry.ProID == *v.GranteeID {
		return nil
	}
	return apperror.New(apperror.Forbidden, "forbidden", "entry %s was not written by this PRO", entry.ID)
}

// SelectEffectiveGrants selects the grants that give userID access now.
func SelectEffectiveGrants(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&model.AccessGrant{}).
		Where("pro_id = (SELECT id FROM pro_profiles WHERE user_id = ? AND status = 'verified')", userID).
		Where("state = 'active' AND (expires_at IS NULL OR expires_at > ?)", db.NowFunc())
}

func authorizeVehicle(db, vehicleQuery *gorm.DB, userID uuid.UUID, permission Permission) (Vehicle, error) {
	row, err := database.FindOne[model.Vehicle](vehicleQuery, "vehicle")
	if err != nil {
		return Vehicle{}, err
	}
	if row.OwnerID == userID {
		if row.ArchivedAt != nil && slices.Contains([]Permission{AddEntries, Manage}, permission) {
			return Vehicle{}, apperror.New(apperror.Conflict, "vehicle_archived", "vehicle %s was transferred and is read-only", row.ID)
		}
		return Vehicle{Vehicle: row, Access: api.VehicleAccessOwner}, nil
	}

	grant, err := database.FindOne[model.AccessGrant](SelectEffectiveGrants(db, userID).Where("vehicle_id = ?", row.ID), "vehicle")
	switch {
	case err != nil:
		return Vehicle{}, err
	case permission == ReadShared, permission == AddEntries && grant.Scope == api.GrantScopeReadWrite:
		return Vehicle{Vehicle: row, Access: api.VehicleAccess(grant.Scope), GranteeID: &grant.ProID}, nil
	case permission == ReadPrivate:
		return Vehicle{}, apperror.NewNotFound("record")
	}
	return Vehicle{}, apperror.New(apperror.Forbidden, "forbidden", "a grant with scope %s does not allow this write", grant.Scope)
}

// expireGrantsOnDenial returns err, after expiring overdue grants if err is not-found.
func expireGrantsOnDenial(db *gorm.DB, err error) error {
	if apperror.IsKind(err, apperror.NotFound) {
		if expiryErr := ExpireGrants(db); expiryErr != nil {
			return expiryErr
		}
	}
	return err
}
