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
)

// A text search reads sampleSize listings in sort order. With minSampleMatches among them it
// reads on, up to maxScanSize, and otherwise it uses the text index.
const (
	sampleSize       = 400
	minSampleMatches = 2
	maxScanSize      = 12_000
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

// search is one request for a page of the Market.
type search struct {
	params   api.SearchListingsParams
	viewerID uuid.UUID
	keyset   database.Keyset[summaryRow]
	// indexPrefix holds the parameters that precede the sort columns in an index.
	indexPrefix api.SearchListingsParams
}

// SearchListings returns the published listings that match params.
func (s *Service) SearchListings(ctx context.Context, viewerID uuid.UUID, params api.SearchListingsParams) (api.ListingPage, error) {
	sort := lo.FromPtrOr(params.Sort, api.ListingSortNewest)
	sortsByPrice := sort != api.ListingSortNewest
	if (sortsByPrice || params.PriceMin != nil || params.PriceMax != nil) && params.Currency == nil {
		return api.ListingPage{}, apperror.NewFieldError("currency", "required")
	}
	page, err := search{params: params, viewerID: viewerID, keyset: keysetBySort[sort], indexPrefix: api.SearchListingsParams{
		Kind: params.Kind, Brand: params.Brand, Currency: lo.Ternary(sortsByPrice, params.Currency, nil),
		Sort: params.Sort, Cursor: params.Cursor, Limit: params.Limit,
	}}.findPage(s.DB.WithContext(ctx))
	return buildListingPage(page), err
}

func (s search) findPage(db *gorm.DB) (database.Page[summaryRow], error) {
	// One plan suits all values only when the page is a single range of an index.
	if s.params != s.indexPrefix || len(lo.FromPtr(s.params.Brand)) > 1 {
		db = database.WithCustomPlans(db)
	}
	if buildTextQuery(s.params) != nil && s.params.ProID == nil {
		return s.findTextPage(db)
	}
	matches, err := s.selectSortable(db, s.params)
	if err != nil {
		return database.Page[summaryRow]{}, err
	}
	return s.findPageIn(matches)
}

// findTextPage chooses the plan from a sample. The planner takes words to be independent,
// and would read every listing in order for two common words that never occur together.
func (s search) findTextPage(db *gorm.DB) (database.Page[summaryRow], error) {
	page, err := s.findPageInLeading(db, sampleSize)
	if err == nil && page.NextCursor.IsNull() && len(page.Rows) >= minSampleMatches {
		page, err = s.findPageInLeading(db, maxScanSize)
	}
	if err != nil || !page.NextCursor.IsNull() {
		return page, err
	}
	// OFFSET 0 makes PostgreSQL plan the subquery without regard to the outer order.
	return s.findPageIn(db.Table("(? OFFSET 0) AS listings", selectMatches(db, s.params)))
}

// findPageInLeading searches only the first rowCount listings in sort order.
func (s search) findPageInLeading(db *gorm.DB, rowCount int) (database.Page[summaryRow], error) {
	leadingParams := s.indexPrefix
	leadingParams.Limit = &rowCount
	leading, err := s.selectSortable(db, leadingParams)
	if err == nil {
		leading, err = s.keyset.SelectPage(leading, getPageRequest(leadingParams))
	}
	if err != nil {
		return database.Page[summaryRow]{}, err
	}
	return s.findPageIn(applyFilters(db.Table("(?) AS listings", leading), s.params))
}

func (s search) findPageIn(matches *gorm.DB) (database.Page[summaryRow], error) {
	return s.keyset.FindPage(selectSummaryColumns(matches, s.viewerID), getPageRequest(s.params))
}

// selectSortable selects the matches of params. Without a kind it merges a page of each
// kind, because every search index starts with kind.
func (s search) selectSortable(db *gorm.DB, params api.SearchListingsParams) (*gorm.DB, error) {
	if params.Kind != nil || params.ProID != nil {
		return selectMatches(db, params), nil
	}
	cars, carErr := s.keyset.SelectPage(selectMatches(db, params).Where("kind = 'car'"), getPageRequest(params))
	parts, partErr := s.keyset.SelectPage(selectMatches(db, params).Where("kind = 'part'"), getPageRequest(params))
	if err := cmp.Or(carErr, partErr); err != nil {
		return nil, err
	}
	return db.Table("((?) UNION ALL (?)) AS listings", cars, parts), nil
}

func getPageRequest(params api.SearchListingsParams) database.PageRequest {
	return database.PageRequest{Cursor: params.Cursor, Limit: params.Limit}
}
