package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"coachline.app/backend/internal/model"
)

const (
	unreferencedRetention = 30 * 24 * time.Hour
	temporaryRetention    = 24 * time.Hour

	isReferenced = "EXISTS (SELECT FROM media_references WHERE media_key = key)"
)

// SelectOwnedFiles selects the files that the records of userID reference.
func SelectOwnedFiles(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&model.MediaFile{}).Where("key IN (SELECT media_key FROM media_references WHERE owner_id = ?)", userID)
}

// PurgeExpired deletes the files that no record has referenced for 30 days.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	now := db.NowFunc()
	if err := db.Model(&model.MediaFile{}).Where(isReferenced).Update("last_referenced_at", now).Error; err != nil {
		return fmt.Errorf("mark referenced files: %w", err)
	}
	err := db.Transaction(func(tx *gorm.DB) error {
		return s.deleteUnreferenced(tx.Where("last_referenced_at < ?", now.Add(-unreferencedRetention)))
	})
	if err != nil {
		return err
	}
	return s.Storage.deleteTemporaryFiles(now.Add(-temporaryRetention))
}

// PurgeKeys deletes those of keys that no record references. It must be the last step of
// tx: if tx does not commit, the rows remain and a retry finishes the work.
func (s *Service) PurgeKeys(tx *gorm.DB, keys []string) error {
	return s.deleteUnreferenced(tx.Where("key = ANY(?)", pq.StringArray(keys)))
}

func (s *Service) deleteUnreferenced(query *gorm.DB) error {
	var files []model.MediaFile
	if err := query.Clauses(clause.Returning{}).Where("NOT " + isReferenced).Delete(&files).Error; err != nil {
		return fmt.Errorf("delete unreferenced file rows: %w", err)
	}
	for _, file := range files {
		if err := s.Storage.deleteFiles(file.Key); err != nil {
			return fmt.Errorf("delete file %s: %w", file.Key, err)
		}
	}
	return nil
}
