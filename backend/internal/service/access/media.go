package access

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

// mediaReference is a row of the view media_references.
type mediaReference struct {
	OwnerID   uuid.UUID
	VehicleID *uuid.UUID
	Audience  string
}

// MediaRight is the reason that a caller may read a file.
type MediaRight int

// The values of MediaRight.
const (
	// MediaDelegated is the right of a grantee or a moderator.
	MediaDelegated MediaRight = iota
	MediaOwned
	MediaPublic
)

// CheckMediaRead returns a not-found error unless viewer may read a record that
// references key, or uploaded the file and nothing references it.
func CheckMediaRead(db *gorm.DB, viewer model.User, key string) (MediaRight, error) {
	references, err := database.FindAll[mediaReference](db.Where("media_key = ?", key), "media references")
	switch {
	case err != nil:
		return 0, err
	case len(references) == 0:
		_, err := database.FindOne[model.MediaFile](db.Where("key = ? AND uploader_id = ?", key, viewer.ID), "file")
		return MediaOwned, err
	case slices.ContainsFunc(references, func(reference mediaReference) bool { return reference.Audience == "public" }):
		return MediaPublic, nil
	case slices.ContainsFunc(references, func(reference mediaReference) bool { return reference.OwnerID == viewer.ID }):
		return MediaOwned, nil
	}
	for _, reference := range references {
		if isReader, err := canReadReference(db, viewer, reference); err != nil || isReader {
			return MediaDelegated, err
		}
	}
	return 0, apperror.NewNotFound("file")
}

// CheckMediaReference returns an error on field unless each of keys has one of
// allowedMIMEs and was uploaded by userID or belongs to one of userID's records.
func CheckMediaReference(tx *gorm.DB, userID uuid.UUID, field string, keys, allowedMIMEs []string) error {
	if len(keys) == 0 {
		return nil
	}
	mimes, err := database.FindAll[string](tx.Model(&model.MediaFile{}).Select("mime").
		Where("key IN ?", keys).
		Where("uploader_id = ? OR EXISTS (SELECT FROM media_references WHERE media_key = key AND owner_id = ?)", userID, userID),
		"referenced files")
	switch {
	case err != nil:
		return err
	case len(mimes) < len(lo.Uniq(keys)):
		return apperror.NewFieldError(field, "file_not_found")
	case !lo.Every(allowedMIMEs, mimes):
		return apperror.NewFieldError(field, "wrong_file_type")
	}
	return nil
}

func canReadReference(db *gorm.DB, viewer model.User, reference mediaReference) (bool, error) {
	var query *gorm.DB
	switch {
	case reference.Audience == "grantees":
		query = SelectEffectiveGrants(db, viewer.ID).Where("vehicle_id = ?", reference.VehicleID)
	case reference.Audience == "moderators" && viewer.Role == api.RoleModerator:
		query = db.Model(&model.User{}).Where("id = ? AND deletion_requested_at IS NULL", reference.OwnerID)
	default:
		return false, nil
	}
	rowCount, err := database.CountRows(query, "reader permissions")
	return rowCount > 0, err
}
