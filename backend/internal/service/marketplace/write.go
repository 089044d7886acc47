package marketplace

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/realtime"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/media"
)

// CreateListing stores a new listing, which is active unless body.State says otherwise.
func (s *Service) CreateListing(ctx context.Context, seller model.User, body api.ListingInput) (api.Listing, error) {
	if body.Kind == nil {
		return api.Listing{}, apperror.NewFieldError("kind", "required")
	}
	listing := newListing(seller, body)
	err := s.writeListings(ctx, seller.ID, func(tx *gorm.DB) error {
		return database.CreateOnce[model.Listing](tx, listing.ID, database.Columns{"seller_id": seller.ID}, func() error {
			photoKeys, err := copyVehicleFields(tx, &listing)
			if err != nil {
				return err
			}
			return s.saveListing(tx, listing, photoKeys, body)
		})
	})
	if err != nil {
		return api.Listing{}, err
	}
	return s.GetListing(ctx, seller.ID, listing.ID)
}

// UpdateListing changes the given fields and the state of a listing of sellerID.
func (s *Service) UpdateListing(ctx context.Context, sellerID, listingID uuid.UUID, body api.ListingInput) (api.Listing, error) {
	err := s.writeListings(ctx, sellerID, func(tx *gorm.DB) error {
		listing, err := database.FindOne[model.Listing](tx.Where("id = ? AND seller_id = ?", listingID, sellerID), "listing")
		switch {
		case err != nil:
			return err
		case listing.ModeratedAt != nil:
			return apperror.New(apperror.Conflict, "content_moderated", "a moderator removed listing %s", listingID)
		case listing.PublishedAt != nil && lo.FromPtr(body.State) == api.ListingStateDraft:
			return apperror.NewFieldError("state", "invalid")
		}
		photoKeys, err := database.FindAll[string](tx.Model(&model.ListingPhoto{}).Select("media_key").Where("listing_id = ?", listingID).Order("position"), "photos")
		if err != nil {
			return err
		}
		return s.saveListing(tx, listing, photoKeys, body)
	})
	if err != nil {
		return api.Listing{}, err
	}
	return s.GetListing(ctx, sellerID, listingID)
}

// DeleteDraft deletes a listing of sellerID that was never published.
func (s *Service) DeleteDraft(ctx context.Context, sellerID, listingID uuid.UUID) error {
	return s.writeListings(ctx, sellerID, func(tx *gorm.DB) error {
		return database.DeleteWithTombstone[model.Listing](tx, listingID, database.Columns{"seller_id": sellerID, "state": api.ListingStateDraft}, "draft")
	})
}

// LockSeller serializes the listing writes and transfers of sellerID until tx ends. The
// lock order is user, seller, vehicle, then the vehicle's records.
func LockSeller(tx *gorm.DB, sellerID uuid.UUID) error {
	return database.LockKey(tx, "seller:"+sellerID.String())
}

// UnpublishListings moves the published listings of sellerID that match condition to state.
func UnpublishListings(tx *gorm.DB, sellerID uuid.UUID, condition database.Columns, state api.ListingState) error {
	if err := LockSeller(tx, sellerID); err != nil {
		return err
	}
	var listings []model.Listing
	err := tx.Model(&listings).Clauses(clause.Returning{}).
		Where("seller_id = ?", sellerID).Where(model.ListingIsPublished).Where(condition).
		Update("state", state).Error
	if err != nil {
		return fmt.Errorf("set listings to %s: %w", state, err)
	}
	for _, listing := range listings {
		if err := publishListingEvent(tx, listing.ID); err != nil {
			return err
		}
	}
	return nil
}

// ModerateListing removes listingID so that its seller cannot edit or relist it.
func ModerateListing(tx *gorm.DB, sellerID, listingID uuid.UUID) error {
	if err := UnpublishListings(tx, sellerID, database.Columns{"id": listingID}, api.ListingStateRemoved); err != nil {
		return err
	}
	return database.WrapError(tx.Model(&model.Listing{ID: listingID}).Update("moderated_at", tx.NowFunc()).Error, "moderate listing")
}

func (s *Service) writeListings(ctx context.Context, sellerID uuid.UUID, write func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := auth.LockActiveUser(tx, sellerID); err != nil {
			return err
		}
		if err := LockSeller(tx, sellerID); err != nil {
			return err
		}
		return write(tx)
	})
}

// saveListing applies body to listing and its current photoKeys, validates the result,
// and inserts or updates it.
func (s *Service) saveListing(tx *gorm.DB, listing model.Listing, photoKeys []string, body api.ListingInput) error {
	applyFields(&listing, body)
	s.indexListing(&listing)
	photoKeys = lo.FromPtrOr(body.PhotoKeys, photoKeys)
	if listing.IsPublished() && listing.PublishedAt == nil {
		listing.PublishedAt = new(tx.NowFunc())
	}
	if err := validateListing(tx, listing, len(photoKeys)); err != nil {
		return err
	}
	if err := access.CheckMediaReference(tx, listing.SellerID, "photoKeys", photoKeys, media.PhotoMIMEs); err != nil {
		return err
	}
	if err := tx.Save(&listing).Error; err != nil {
		return fmt.Errorf("save listing %s: %w", listing.ID, err)
	}
	if err := replacePhotos(tx, listing.ID, photoKeys); err != nil {
		return err
	}
	return publishListingEvent(tx, listing.ID)
}

func replacePhotos(tx *gorm.DB, listingID uuid.UUID, keys []string) error {
	if err := tx.Delete(&model.ListingPhoto{}, "listing_id = ?", listingID).Error; err != nil {
		return fmt.Errorf("delete photos of listing %s: %w", listingID, err)
	}
	return database.InsertRows(tx, lo.Map(keys, func(key string, index int) model.ListingPhoto {
		return model.ListingPhoto{ListingID: listingID, MediaKey: key, Position: index}
	}), "listing photos")
}

func publishListingEvent(tx *gorm.DB, listingID uuid.UUID) error {
	return realtime.PublishEvent(tx, api.RealtimeEvent{Type: api.EventTypeListingChanged, ID: &listingID}, realtime.NewListingTopic(listingID))
}
