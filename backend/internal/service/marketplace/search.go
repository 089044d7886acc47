package marketplace

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/textsearch"
)

var keysetBySort = map[api.ListingSort]database.Keyset[summaryRow]{
	api.ListingSortNewest: {
		Columns:   []string{"published_at", "id"},
		GetValues: func(row summaryRow) []any { return []any{row.PublishedAt, row.ID} },
	},
	api.ListingSortPriceAsc:  {Columns: []string{"price", "id"}, GetValues: getPriceKey, Ascending: true},
	api.ListingSortPriceDesc: {Columns: []string{"price", "id"}, GetValues: getPriceKey},
}

func getPriceKey(row summaryRow) []any { return []any{row.Price, row.ID} }

// SearchListings returns the published listings that match params.
func (s *Service) SearchListings(ctx context.Context, viewerID uuid.UUID, params api.SearchListingsParams) (api.ListingPage, error) {
	sort := lo.FromPtrOr(params.Sort, api.ListingSortNewest)
	comparesPrices := sort != api.ListingSortNewest || params.PriceMin != nil || params.PriceMax != nil
	if comparesPrices && params.Currency == nil {
		return api.ListingPage{}, apperror.NewFieldError("currency", "required")
	}
	query := selectSummaryColumns(selectMatches(s.DB.WithContext(ctx), params), viewerID)
	page, err := keysetBySort[sort].FindPage(query, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return buildListingPage(page), err
}

func selectMatches(db *gorm.DB, params api.SearchListingsParams) *gorm.DB {
	query := db.Table("listings").Where(model.ListingIsPublished)
	// Every search index starts with kind, so only one seller's listings can mix kinds.
	if params.Kind == nil && params.ProID == nil {
		params.Kind = new(api.ListingKindCar)
	}
	query = filterOptional(query, "kind = ?", params.Kind)
	query = filterOptional(query, "brand IN ?", params.Brand)
	query = filterOptional(query, "year >= ?", params.YearMin)
	query = filterOptional(query, "year <= ?", params.YearMax)
	query = filterOptional(query, "currency = ?", params.Currency)
	query = filterOptional(query, "price >= ?", params.PriceMin)
	query = filterOptional(query, "price <= ?", params.PriceMax)
	query = filterOptional(query, "condition IN ?", params.Condition)
	query = filterOptional(query, "country IN ?", params.Country)
	query = filterOptional(query, "seller_id = (SELECT user_id FROM pro_profiles WHERE id = ? AND status = 'verified')", params.ProID)
	return filterOptional(query, "search_terms @@ CAST(? AS tsquery)", lo.EmptyableToPtr(textsearch.BuildQuery(lo.FromPtr(params.Q))))
}

func filterOptional[T any](query *gorm.DB, condition string, value *T) *gorm.DB {
	if value == nil {
		return query
	}
	return query.Where(condition, *value)
}
