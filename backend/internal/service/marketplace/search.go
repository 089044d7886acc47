package marketplace

import (
	"cmp"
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
	db := s.DB.WithContext(ctx)
	if !isIndexPrefix(params) {
		db = database.WithCustomPlans(db)
	}
	keyset, request := keysetBySort[sort], database.PageRequest{Cursor: params.Cursor, Limit: params.Limit}
	matches, err := selectMatchesOfKinds(db, params, keyset, request)
	if err != nil {
		return api.ListingPage{}, err
	}
	page, err := keyset.FindPage(selectSummaryColumns(matches, viewerID), request)
	return buildListingPage(page), err
}

// isIndexPrefix reports that an index returns the matches in order whatever the values are.
func isIndexPrefix(params api.SearchListingsParams) bool {
	indexed := api.SearchListingsParams{Kind: params.Kind, Brand: params.Brand, Sort: params.Sort, Cursor: params.Cursor, Limit: params.Limit}
	if lo.FromPtrOr(params.Sort, api.ListingSortNewest) != api.ListingSortNewest {
		indexed.Currency = params.Currency
	}
	return params == indexed && len(lo.FromPtr(params.Brand)) <= 1
}

// selectMatchesOfKinds merges a page of each kind when params names none, because every
// search index starts with kind.
func selectMatchesOfKinds(db *gorm.DB, params api.SearchListingsParams, keyset database.Keyset[summaryRow], request database.PageRequest) (*gorm.DB, error) {
	if params.Kind != nil || params.ProID != nil {
		return selectMatches(db, params), nil
	}
	cars, carErr := keyset.SelectPage(selectMatches(db, params).Where("kind = 'car'"), request)
	parts, partErr := keyset.SelectPage(selectMatches(db, params).Where("kind = 'part'"), request)
	if err := cmp.Or(carErr, partErr); err != nil {
		return nil, err
	}
	return db.Table("((?) UNION ALL (?)) AS listings", cars, parts), nil
}

func selectMatches(db *gorm.DB, params api.SearchListingsParams) *gorm.DB {
	query := db.Table("listings").Where(model.ListingIsPublished)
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
