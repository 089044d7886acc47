package professional

import (
	"context"

	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/textsearch"
)

// Filter holds the query parameters that the list and the map share. The keys of one
// catalog are alternatives; different fields all apply.
type Filter struct {
	Text            *string
	Specializations *[]string
	Brands          *[]string
	Services        *[]string
	Lat             *float64
	Lng             *float64
	RadiusKm        *float64
}

var (
	ratingKeyset = database.Keyset[summaryRow]{
		Columns:   []string{"rating_avg", "rating_count", "id"},
		GetValues: func(row summaryRow) []any { return []any{row.RatingAvg, row.RatingCount, row.ID} },
	}
	distanceKeyset = database.Keyset[summaryRow]{
		Columns:   []string{"chord_km", "id"},
		Ascending: true,
		GetValues: func(row summaryRow) []any { return []any{row.ChordKm, row.ID} },
	}
)

// SearchPros returns verified PROs, nearest first, or best rated first without an origin.
func (s *Service) SearchPros(ctx context.Context, filter Filter, request database.PageRequest) (api.ProPage, error) {
	db := database.WithCustomPlans(s.DB.WithContext(ctx))
	matches, err := filter.selectMatches(db)
	if err != nil {
		return api.ProPage{}, err
	}
	var page database.Page[summaryRow]
	if origin := filter.getOrigin(); origin != nil {
		page, err = findNearestPage(db, selectSummaryColumns(matches, origin), request)
	} else {
		page, err = ratingKeyset.FindPage(selectSummaryColumns(matches, nil), request)
	}
	return api.ProPage{Items: database.MapRows(page.Rows, buildSummaryResponse), NextCursor: page.NextCursor}, err
}

// findNearestPage orders by distance alone in the inner query, because a second sort
// key disables the nearest-neighbour index scan. WITH TIES keeps all PROs at the last
// distance, so that the outer query can order them by id.
func findNearestPage(db, matches *gorm.DB, request database.PageRequest) (database.Page[summaryRow], error) {
	remaining, err := distanceKeyset.SeekCursor(db.Table("(?) AS matches", matches), request.Cursor)
	if err != nil {
		return database.Page[summaryRow]{}, err
	}
	nearest := db.Table("(? ORDER BY chord_km FETCH FIRST (?) ROWS WITH TIES) AS nearest", remaining, request.GetSize()+1)
	return distanceKeyset.FindPage(nearest, database.PageRequest{Limit: request.Limit})
}

func (f Filter) getOrigin() *api.Location {
	if f.Lat == nil || f.Lng == nil {
		return nil
	}
	return &api.Location{Lat: *f.Lat, Lng: *f.Lng}
}

func (f Filter) selectMatches(db *gorm.DB) (*gorm.DB, error) {
	origin := f.getOrigin()
	if origin == nil && lo.CoalesceOrEmpty(f.Lat, f.Lng, f.RadiusKm) != nil {
		return nil, apperror.NewFieldError(lo.Ternary(f.Lat == nil, "lat", "lng"), "required")
	}
	query := SelectVerified(db)
	if textQuery := textsearch.BuildQuery(lo.FromPtr(f.Text)); textQuery != "" {
		query = query.Where("search_terms @@ CAST(? AS tsquery)", textQuery)
	}
	if f.Specializations != nil {
		query = query.Where("specializations && ?", pq.StringArray(*f.Specializations))
	}
	if f.Brands != nil {
		query = query.Where("brands && ?", pq.StringArray(*f.Brands))
	}
	if f.Services != nil {
		query = query.Where("services && ?", pq.StringArray(*f.Services))
	}
	if f.RadiusKm != nil {
		// The bounding cube limits the index scan; the distance makes it a sphere.
		query = query.Where(`position <@ cube_enlarge(to_earth_point(@lat, @lng), @chord, 3)
			AND position <-> to_earth_point(@lat, @lng) <= @chord`,
			map[string]any{"lat": origin.Lat, "lng": origin.Lng, "chord": convertArcToChord(*f.RadiusKm)})
	}
	return query, nil
}
