package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/model"
)

// Columns maps column names to values, as a condition or an update.
type Columns = map[string]any

// ResolveID returns the client's id for a new record, or a random one if it sent none.
func ResolveID(requestedID *uuid.UUID) uuid.UUID {
	if requestedID == nil || *requestedID == uuid.Nil {
		return uuid.New()
	}
	return *requestedID
}

// CreateOnce calls create unless the request is a replay: a row of type T has id and
// matches the creator's columns. The id of a deleted row or of another creator's row is
// an error. Concurrent creates with one id are serialized until tx ends.
func CreateOnce[T any](tx *gorm.DB, id uuid.UUID, creator Columns, create func() error) error {
	if err := LockKey(tx, id.String()); err != nil {
		return err
	}
	state, err := FindOne[struct{ IsUsed, IsReplay, IsDeleted bool }](tx.Raw(
		"SELECT EXISTS (?) AS is_used, EXISTS (?) AS is_replay, EXISTS (?) AS is_deleted",
		tx.Model(new(T)).Where("id = ?", id),
		tx.Model(new(T)).Where("id = ?", id).Where(creator),
		tx.Model(&model.Tombstone{}).Where("id = ?", id),
	), "id state")
	switch {
	case err != nil || state.IsReplay:
		return err
	case state.IsDeleted:
		return apperror.New(apperror.Gone, "record_deleted", "record %s was deleted", id)
	case state.IsUsed:
		return apperror.New(apperror.Conflict, "id_in_use", "id %s is in use", id)
	}
	return create()
}

// DeleteWithTombstone deletes the row of type T that has id and matches the owner's
// columns, and records id so that CreateOnce refuses it.
func DeleteWithTombstone[T any](tx *gorm.DB, id uuid.UUID, owner Columns, resource string) error {
	result := tx.Where("id = ?", id).Where(owner).Delete(new(T))
	if result.Error != nil {
		return WrapError(result.Error, "delete "+resource)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound(resource)
	}
	return WrapError(tx.Clauses(IgnoreConflict).Create(&model.Tombstone{ID: id}).Error, "create tombstone")
}
