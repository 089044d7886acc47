// Package analytics counts interactions with PROs and their listings.
package analytics

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

// eventTypeSave is recorded only by the server, when a user saves a favorite.
const eventTypeSave api.AnalyticsEventType = "save"

const repeatWindow = 30 * time.Minute

// Service records events and builds reports.
type Service struct {
	DB *gorm.DB
}

// RecordEvent counts a view or contact click by viewer, who may be a guest.
func (s *Service) RecordEvent(ctx context.Context, viewer model.User, body api.AnalyticsEvent) error {
	event := model.AnalyticsEvent{Type: body.Type, ViewerID: viewer.ID}
	if viewer.IsGuest() {
		if body.InstallationID == nil {
			return apperror.NewFieldError("installationId", "required")
		}
		event.ViewerID = *body.InstallationID
	}
	switch isListingView := body.Type == api.AnalyticsEventTypeListingView; {
	case isListingView && body.ListingID == nil:
		return apperror.NewFieldError("listingId", "required")
	case isListingView:
		event.ListingID = body.ListingID
	case body.ProID == nil:
		return apperror.NewFieldError("proId", "required")
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return insertEvent(tx, event, body.ProID) })
}

// RecordSave counts that a user saved a PRO or one of a PRO's listings.
func RecordSave(tx *gorm.DB, favorite model.Favorite) error {
	return insertEvent(tx, model.AnalyticsEvent{Type: eventTypeSave, ViewerID: favorite.UserID, ListingID: favorite.ListingID}, favorite.ProID)
}

// insertEvent attributes event to the seller of its listing, or else to proID. It
// ignores a PRO's own activity, unverified PROs and private sellers.
func insertEvent(tx *gorm.DB, event model.AnalyticsEvent, proID *uuid.UUID) error {
	query := tx.Select("id").Where("status = 'verified' AND user_id <> ?", event.ViewerID)
	if event.ListingID != nil {
		query = query.Where("user_id = (SELECT seller_id FROM listings WHERE id = ? AND "+model.ListingIsPublished+")", event.ListingID)
	} else {
		query = query.Where("id = ?", proID)
	}
	pro, isFound, err := database.FindOptional[model.ProProfile](query, "PRO")
	if !isFound {
		return err
	}
	event.ProID = pro.ID

	if event.Type != api.AnalyticsEventTypeContactClick {
		if isRepeat, err := isRepeatedEvent(tx, event); err != nil || isRepeat {
			return err
		}
	}
	return database.WrapError(tx.Create(&event).Error, "create analytics event")
}

func isRepeatedEvent(tx *gorm.DB, event model.AnalyticsEvent) (bool, error) {
	if err := database.LockKey(tx, "viewer:"+event.ViewerID.String()); err != nil {
		return false, err
	}
	eventCount, err := database.CountRows(tx.Model(&model.AnalyticsEvent{}).
		Where("viewer_id = ? AND pro_id = ? AND type = ?", event.ViewerID, event.ProID, event.Type).
		Where("listing_id IS NOT DISTINCT FROM ?", event.ListingID).
		Where("created_at > ?", tx.NowFunc().Add(-repeatWindow)), "recent events")
	return eventCount > 0, err
}
