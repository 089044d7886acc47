// Package account implements the caller's settings, data export and deletion.
package account

import (
	"cmp"
	"context"
	"time"
	_ "time/tzdata" // Embeds the time zones, for hosts without zoneinfo files.

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/garage"
	"coachline.app/backend/internal/service/media"
)

// Service implements the account routes and the purge.
type Service struct {
	DB     *gorm.DB
	Queue  job.Queue
	Garage *garage.Service
	Media  *media.Service
}

// UpdateUser changes the given settings of userID.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, patch api.UserPatch) (api.User, error) {
	db := s.DB.WithContext(ctx)
	if err := cmp.Or(input.ValidateCountry(patch.Country), validateTimeZone(db, patch.TimeZone)); err != nil {
		return api.User{}, err
	}
	// Updates skips zero values, which are exactly the omitted fields.
	err := db.Updates(&model.User{
		ID:          userID,
		DisplayName: lo.FromPtr(input.TrimText(patch.DisplayName)),
		Language:    lo.FromPtr(patch.Language),
		Theme:       lo.FromPtr(patch.Theme),
		Country:     patch.Country,
		TimeZone:    lo.FromPtr(patch.TimeZone),
	}).Error
	if err != nil {
		return api.User{}, database.WrapError(err, "update user")
	}
	user, err := auth.FindUser(db, userID)
	return auth.BuildUserResponse(user), err
}

// GetCounts returns the figures for the badges and menu rows of userID.
func (s *Service) GetCounts(ctx context.Context, userID uuid.UUID) (api.AccountCounts, error) {
	db := s.DB.WithContext(ctx)
	return database.FindOne[api.AccountCounts](db.Raw(`
		SELECT (?) AS unread_message_count, (?) AS published_listing_count, (?) AS client_vehicle_count,
			(?) AS portfolio_item_count, (?) AS media_size_bytes`,
		db.Model(&model.ConversationMember{}).Select("coalesce(sum(unread_count), 0)").Where("user_id = ?", userID),
		db.Model(&model.Listing{}).Select("count(*)").Where("seller_id = ?", userID).Where(model.ListingIsPublished),
		access.SelectEffectiveGrants(db, userID).Select("count(*)"),
		db.Model(&model.PortfolioItem{}).Select("count(*)").Where("pro_id = (SELECT id FROM pro_profiles WHERE user_id = ?)", userID),
		media.SelectOwnedFiles(db, userID).Select("coalesce(sum(size_bytes), 0)"),
	), "counts")
}

// validateTimeZone requires a name that both Go and PostgreSQL know, because both compute dates with it.
func validateTimeZone(db *gorm.DB, name *string) error {
	if name == nil {
		return nil
	}
	if _, err := time.LoadLocation(*name); err != nil || *name == "Local" {
		return apperror.NewFieldError("timeZone", "invalid")
	}
	// An unknown name raises a data exception, which the client receives as invalid_value.
	return database.WrapError(db.Exec("SELECT now() AT TIME ZONE ?", *name).Error, "check time zone")
}
