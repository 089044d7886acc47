package account

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/model"
)

const purgeDelay = 7 * 24 * time.Hour

// EnqueuePurges queues a task for each user whose deletion is due. It reads only
// database state, so a task that Redis lost is queued again on the next run.
func (s *Service) EnqueuePurges(ctx context.Context) error {
	userIDs, err := database.FindAll[string](selectPurgeableUsers(s.DB.WithContext(ctx)).Select("id"), "users to purge")
	if err != nil {
		return err
	}
	for _, userID := range userIDs {
		if err := s.Queue.Enqueue(ctx, job.Task{Type: job.TypePurgeUser, Payload: []byte(userID)}); err != nil {
			return err
		}
	}
	return nil
}

// PurgeUser is the handler of job.TypePurgeUser. It deletes the user's rows, and their
// files unless another user's record references them. It is safe to repeat.
func (s *Service) PurgeUser(ctx context.Context, payload []byte) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, isFound, err := database.FindOptional[model.User](selectPurgeableUsers(tx).Clauses(database.ForUpdate).Where("id = ?", string(payload)), "user")
		if !isFound {
			return err
		}
		mediaKeys, err := database.FindAll[string](tx.Raw(`
			SELECT key FROM media_files WHERE uploader_id = ?
			UNION SELECT media_key FROM media_references WHERE owner_id = ?`, user.ID, user.ID), "files to purge")
		if err != nil {
			return err
		}
		if err := tx.Model(&model.AnalyticsEvent{}).Where("viewer_id = ?", user.ID).Update("viewer_id", nil).Error; err != nil {
			return fmt.Errorf("anonymize events of user %s: %w", user.ID, err)
		}
		if err := tx.Delete(&user).Error; err != nil {
			return fmt.Errorf("delete user %s: %w", user.ID, err)
		}
		return s.Media.PurgeKeys(tx, mediaKeys)
	})
}

func selectPurgeableUsers(db *gorm.DB) *gorm.DB {
	return db.Model(&model.User{}).Where("deletion_requested_at <= ?", db.NowFunc().Add(-purgeDelay))
}
