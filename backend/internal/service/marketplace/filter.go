package marketplace

import (
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/textsearch"
)

func selectMatches(db *gorm.DB, params api.SearchListingsParams) *gorm.DB {
	return applyFilters(db.Table("listings").Where(model.ListingIsPublished), params)
}

func applyFilters(query *gorm.DB, params api.SearchListingsParams) *gorm.DB {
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
	// Naming both kinds lets a search without a kind use their partial text indexes.
	return filterOptional(query, "search_terms @@ CAST(? AS tsquery) AND (kind = 'car' OR kind = 'part')", buildTextQuery(params))
}

// buildTextQuery returns nil when params has no search token.
func buildTextQuery(params api.SearchListingsParams) *string {
	return lo.EmptyableToPtr(textsearch.BuildExactQuery(lo.FromPtr(params.Q)))
}

func filterOptional[T any](query *gorm.DB, condition string, value *T) *gorm.DB {
	if value == nil {
		return query
	}
	return query.Where(condition, *value)
}
