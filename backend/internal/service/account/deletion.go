package account

import (
	"cmp"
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
	"UPDATE users SET deletion_requested_at = @now WHERE id = @userID",
	"UPDATE pro_profiles SET status = 'deleted' WHERE user_id = @userID",
	"UPDATE service_entries SET created_by = NULL WHERE created_by = @userID",
	"UPDATE vehicles SET revision = revision + 1 WHERE id IN (SELECT vehicle_id FROM service_entries WHERE pro_id = @proID)",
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
		profile, _, err := database.FindOptional[model.ProProfile](tx.Where("user_id = ?", user.ID), "PRO")
		if err != nil {
			return err
		}
		if err := endSharedActivity(tx, user.ID, profile.ID); err != nil {
			return err
		}
		arguments := map[string]any{"userID": user.ID, "proID": profile.ID, "email": user.Email, "now": tx.NowFunc()}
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
	return cmp.Or(
		marketplace.UnpublishListings(tx, userID, nil, api.ListingStateRemoved),
		access.RevokeGrants(tx, database.Columns{"owner_id": userID}),
		access.RevokeGrants(tx, database.Columns{"pro_id": proID}),
		professional.DeleteAuthorReviews(tx, userID),
		realtime.PublishEvent(tx, api.RealtimeEvent{Type: api.EventTypeSessionEnded}, realtime.NewUserTopic(userID)),
	)
}
