package marketplace

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/garage"
)

const detailColumns = `description, model, vin, engine, color, fits_models, vehicle_id,
	ARRAY(SELECT media_key FROM listing_photos WHERE listing_id = listings.id ORDER BY position),
	CASE WHEN show_history THEN (SELECT entry_count FROM vehicles WHERE vehicles.id = vehicle_id) END,
	seller_id, coalesce(business_name, display_name), pro_profiles.id, users.created_at`

type detailRow struct {
	summaryRow
	Description     string
	Model           string
	VIN             string
	Engine          string
	Color           string
	FitsModels      pq.StringArray
	VehicleID       *uuid.UUID
	PhotoKeys       pq.StringArray
	EntryCount      *int
	SellerID        uuid.UUID
	SellerName      string
	SellerProID     *uuid.UUID
	SellerCreatedAt time.Time
	ConversationID  *uuid.UUID
}

// ListScanTargets follows the order of the columns in GetListing.
func (r *detailRow) ListScanTargets() []any {
	return append(r.summaryRow.ListScanTargets(),
		&r.Description, &r.Model, &r.VIN, &r.Engine, &r.Color, &r.FitsModels, &r.VehicleID, &r.PhotoKeys, &r.EntryCount,
		&r.SellerID, &r.SellerName, &r.SellerProID, &r.SellerCreatedAt, &r.ConversationID)
}

// GetListing returns a published listing, or any listing of viewerID.
func (s *Service) GetListing(ctx context.Context, viewerID, listingID uuid.UUID) (api.Listing, error) {
	conversationID := gorm.Expr("CAST(NULL AS uuid)")
	if viewerID != uuid.Nil {
		conversationID = gorm.Expr("(SELECT id FROM conversations WHERE listing_id = listings.id AND buyer_id = ?)", viewerID)
	}
	row, err := database.FindOne[detailRow](selectReadable(s.DB.WithContext(ctx), viewerID, listingID).
		Select("?, "+detailColumns+", ?", buildSummaryColumns(viewerID), conversationID).
		Joins("JOIN users ON users.id = seller_id LEFT JOIN pro_profiles ON user_id = seller_id AND status = 'verified'"), "listing")
	return buildListingResponse(row), err
}

// ListHistory returns the public service history of a listing that shares it.
func (s *Service) ListHistory(ctx context.Context, viewerID, listingID uuid.UUID, request database.PageRequest) (api.PublicEntryPage, error) {
	db := s.DB.WithContext(ctx)
	listing, err := database.FindOne[model.Listing](selectReadable(db, viewerID, listingID).
		Select("vehicle_id").Where("show_history AND vehicle_id IS NOT NULL"), "history")
	if err != nil {
		return api.PublicEntryPage{}, err
	}
	return garage.ListPublicEntries(db, *listing.VehicleID, request)
}

// FindPublished returns listingID if it is in the Market, or a not-found error.
func FindPublished(db *gorm.DB, listingID uuid.UUID) (model.Listing, error) {
	return database.FindOne[model.Listing](db.Where("id = ?", listingID).Where(model.ListingIsPublished), "listing")
}

func selectReadable(db *gorm.DB, viewerID, listingID uuid.UUID) *gorm.DB {
	return db.Table("listings").Where("listings.id = ? AND (seller_id = ? OR "+model.ListingIsPublished+")", listingID, viewerID)
}

func buildListingResponse(row detailRow) api.Listing {
	return api.Listing{
		ID:                 row.ID,
		Kind:               row.Kind,
		State:              row.State,
		Title:              row.Title,
		Description:        row.Description,
		Price:              row.Price,
		Currency:           row.Currency,
		Country:            row.Country,
		Condition:          row.Condition,
		Make:               row.Make,
		Model:              row.Model,
		Year:               row.Year,
		VIN:                row.VIN,
		Mileage:            row.Mileage,
		MileageUnit:        row.MileageUnit,
		Engine:             row.Engine,
		Transmission:       row.Transmission,
		Color:              row.Color,
		MatchingNumbers:    row.MatchingNumbers,
		PartNumber:         row.PartNumber,
		FitsModels:         row.FitsModels,
		PhotoKeys:          row.PhotoKeys,
		ShowHistory:        row.EntryCount != nil,
		EntryCount:         row.EntryCount,
		VerifiedEntryCount: row.VerifiedEntryCount,
		IsOwn:              row.IsOwn,
		IsSaved:            row.IsSaved,
		VehicleID:          lo.Ternary(row.IsOwn, row.VehicleID, nil),
		ConversationID:     row.ConversationID,
		ModeratedAt:        row.ModeratedAt,
		PublishedAt:        row.PublishedAt,
		CreatedAt:          row.CreatedAt,
		Seller: api.Seller{
			ID:          row.SellerID,
			Type:        lo.Ternary(row.SellerProID != nil, api.SellerTypeBusiness, api.SellerTypePrivate),
			Name:        row.SellerName,
			ProID:       row.SellerProID,
			MemberSince: row.SellerCreatedAt,
		},
	}
}
