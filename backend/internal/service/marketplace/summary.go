// Package marketplace implements listings and favorites.
package marketplace

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/catalog"
)

const summaryColumns = `listings.id, kind, state, title, price, currency, listings.country, condition, make, year, mileage,
	mileage_unit, transmission, matching_numbers, part_number, moderated_at, published_at, listings.created_at,
	(SELECT media_key FROM listing_photos WHERE listing_id = listings.id AND position = 0),
	CASE WHEN show_history THEN (SELECT verified_entry_count FROM vehicles WHERE vehicles.id = vehicle_id) END`

// Service implements the Market routes.
type Service struct {
	DB      *gorm.DB
	Catalog *catalog.Catalog
}

type summaryRow struct {
	api.ListingSummary
	PublishedAt *time.Time
	CreatedAt   time.Time
}

// ListScanTargets follows the order of buildSummaryColumns.
func (r *summaryRow) ListScanTargets() []any {
	return []any{
		&r.ID, &r.Kind, &r.State, &r.Title, &r.Price, &r.Currency, &r.Country, &r.Condition, &r.Make, &r.Year, &r.Mileage,
		&r.MileageUnit, &r.Transmission, &r.MatchingNumbers, &r.PartNumber, &r.ModeratedAt, &r.PublishedAt, &r.CreatedAt,
		&r.CoverKey, &r.VerifiedEntryCount, &r.IsOwn, &r.IsSaved,
	}
}

var ownListingKeyset = database.Keyset[summaryRow]{
	Columns:   []string{"created_at", "id"},
	GetValues: func(row summaryRow) []any { return []any{row.CreatedAt, row.ID} },
}

// ListOwnListings returns the listings of sellerID in every state, newest first.
func (s *Service) ListOwnListings(ctx context.Context, sellerID uuid.UUID, request database.PageRequest) (api.ListingPage, error) {
	query := selectSummaryColumns(s.DB.WithContext(ctx).Table("listings"), sellerID).Where("seller_id = ?", sellerID)
	page, err := ownListingKeyset.FindPage(query, request)
	return buildListingPage(page), err
}

// FindSummaries returns listingIDs by id. Of another seller's listing that has left the
// Market, it returns only the state and the title.
func FindSummaries(db *gorm.DB, viewerID uuid.UUID, listingIDs []uuid.UUID) (map[uuid.UUID]*api.ListingSummary, error) {
	rows, err := database.FindAll[summaryRow](selectSummaryColumns(db.Table("listings"), viewerID).Where("id = ANY(?)", pq.Array(listingIDs)), "listings")
	return lo.SliceToMap(rows, func(row summaryRow) (uuid.UUID, *api.ListingSummary) {
		if row.IsOwn || (model.Listing{State: row.State}).IsPublished() {
			return row.ID, &row.ListingSummary
		}
		return row.ID, new(redactSummary(row.ListingSummary))
	}), err
}

func redactSummary(summary api.ListingSummary) api.ListingSummary {
	return api.ListingSummary{
		ID: summary.ID, Kind: summary.Kind, State: summary.State, IsSaved: summary.IsSaved,
		Title:    lo.Ternary(summary.ModeratedAt == nil, summary.Title, ""),
		Currency: summary.Currency, Condition: summary.Condition, MileageUnit: summary.MileageUnit,
		Transmission: summary.Transmission, MatchingNumbers: api.MatchingNumbersUnknown,
	}
}

func selectSummaryColumns(query *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return query.Select("?", buildSummaryColumns(viewerID))
}

func buildSummaryColumns(viewerID uuid.UUID) clause.Expr {
	if viewerID == uuid.Nil {
		return gorm.Expr(summaryColumns + ", false, false")
	}
	return gorm.Expr(summaryColumns+", seller_id = ?, EXISTS (SELECT FROM favorites WHERE listing_id = listings.id AND user_id = ?)", viewerID, viewerID)
}

func buildListingPage(page database.Page[summaryRow]) api.ListingPage {
	return api.ListingPage{
		Items:      database.MapRows(page.Rows, func(row summaryRow) api.ListingSummary { return row.ListingSummary }),
		NextCursor: page.NextCursor,
	}
}
