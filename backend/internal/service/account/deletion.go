package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/realtime"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/marketplace"
	"coachline.app/backend/internal/service/professional"
)

// hideUserStatements remove or hide everything of a user that another user could read.
var hideUserStatements = []string{
	"UPDATE pro_profiles SET status = 'deleted' WHERE user_id = @userID",
	"UPDATE service_entries SET created_by = NULL WHERE created_by = @userID",
	"DELETE FROM sessions WHERE user_id = @userID",
	"DELETE FROM sign_in_codes WHERE email = @email",
	"DELETE FROM access_grants WHERE pro_id = @proID",
	"DELETE FROM favorites WHERE listing_id IN (SELECT id FROM listings WHERE seller_id = @userID)",
	"DELETE FROM conversations WHERE id IN (SELECT conversation_id FROM conversation_members WHERE user_id = @userID)",
	"DELETE FROM blocks WHERE blocked_id = @userID",
	"DELETE FROM reports WHERE author_id = @userID OR reporter_id = @userID",
	"DELETE FROM transfers WHERE seller_id = @userID OR email = @email",
}

// RequestDeletion hides the content of user, ends their sessions and grants, and frees
// their email address. PurgeUser removes the remaining rows and files later.
func (s *Service) RequestDeletion(ctx context.Context, user model.User) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// This update comes first, because it waits for the holders of auth.LockActiveUser.
		if err := tx.Model(&user).Update("deletion_requested_at", tx.NowFunc()).Error; err != nil {
			return fmt.Errorf("mark user %s as deleted: %w", user.ID, err)
		}
		profile, _, err := database.FindOptional[model.ProProfile](tx.Where("user_id = ?", user.ID), "PRO")
		if err != nil {
			return err
		}
		if err := endSharedActivity(tx, user.ID, profile.ID); err != nil {
			return err
		}
		arguments := map[string]any{"userID": user.ID, "proID": profile.ID, "email": user.Email}
		for _, statement := range hideUserStatements {
			if err := tx.Exec(statement, arguments).Error; err != nil {
				return fmt.Errorf("hide content of user %s: %w", user.ID, err)
			}
		}
		return nil
	})
}

// endSharedActivity makes the changes that recompute ratings or publish events.
func endSharedActivity(tx *gorm.DB, userID, proID uuid.UUID) error {
	if err := marketplace.UnpublishListings(tx, userID, nil, api.ListingStateRemoved); err != nil {
		return err
	}
	// This locks the affected vehicles before their grants and entries change, and makes
	// devices reload the entries that lose the PRO's name.
	err := tx.Exec(`
		UPDATE vehicles SET revision = revision + 1 WHERE id IN (
			SELECT id FROM vehicles WHERE owner_id = @userID
			UNION SELECT vehicle_id FROM access_grants WHERE pro_id = @proID
			UNION SELECT vehicle_id FROM service_entries WHERE pro_id = @proID
		)`, map[string]any{"userID": userID, "proID": proID}).Error
	if err != nil {
		return fmt.Errorf("lock vehicles of user %s: %w", userID, err)
	}
	for _, condition := range []database.Columns{{"owner_id": userID}, {"pro_id": proID}} {
		if err := access.RevokeGrants(tx, condition); err != nil {
			return err
		}
	}
	if err := professional.DeleteAuthorReviews(tx, userID); err != nil {
		return err
	}
	return realtime.PublishEvent(tx, api.RealtimeEvent{Type: api.EventTypeSessionEnded}, realtime.NewUserTopic(userID))
}
