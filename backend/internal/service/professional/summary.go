package professional

import (
	"math"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
)

const (
	coverKeyColumn = `(SELECT coalesce(poster_key, media_key) FROM portfolio_items
		WHERE pro_id = pro_profiles.id ORDER BY portfolio_items.position LIMIT 1) AS cover_key`
	summaryColumns = "id, business_name, city, country, lat, lng, specializations, rating_avg, rating_count, " + coverKeyColumn

	// earthDiameterKm matches the SQL function to_earth_point.
	earthDiameterKm = 2 * 6371
)

type summaryRow struct {
	ID              uuid.UUID
	BusinessName    string
	City            string
	Country         string
	Lat             float64
	Lng             float64
	Specializations pq.StringArray `gorm:"type:text[]"`
	RatingAvg       float64
	RatingCount     int
	CoverKey        *string
	// ChordKm is the straight-line distance from the origin through the Earth.
	ChordKm *float64
}

// FindSummaries returns the verified PROs among proIDs, by id. origin may be nil.
func FindSummaries(db *gorm.DB, proIDs []uuid.UUID, origin *api.Location) (map[uuid.UUID]*api.ProSummary, error) {
	rows, err := database.FindAll[summaryRow](selectSummaryColumns(SelectVerified(db), origin).
		Where("id = ANY(?)", pq.Array(proIDs)), "PROs")
	return lo.SliceToMap(rows, func(row summaryRow) (uuid.UUID, *api.ProSummary) {
		return row.ID, new(buildSummaryResponse(row))
	}), err
}

func selectSummaryColumns(query *gorm.DB, origin *api.Location) *gorm.DB {
	if origin == nil {
		return query.Select(summaryColumns)
	}
	return query.Select(summaryColumns+", position <-> to_earth_point(?, ?) AS chord_km", origin.Lat, origin.Lng)
}

func buildSummaryResponse(row summaryRow) api.ProSummary {
	summary := api.ProSummary{
		ID:              row.ID,
		BusinessName:    row.BusinessName,
		City:            row.City,
		Country:         row.Country,
		Location:        api.Location{Lat: row.Lat, Lng: row.Lng},
		Specializations: row.Specializations,
		RatingAvg:       row.RatingAvg,
		RatingCount:     row.RatingCount,
		CoverKey:        row.CoverKey,
	}
	if row.ChordKm != nil {
		summary.DistanceKm = new(math.Round(convertChordToArc(*row.ChordKm)*10) / 10)
	}
	return summary
}

func convertChordToArc(chordKm float64) float64 {
	return earthDiameterKm * math.Asin(min(chordKm/earthDiameterKm, 1))
}

func convertArcToChord(arcKm float64) float64 {
	return earthDiameterKm * math.Sin(arcKm/earthDiameterKm)
}
