package professional

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
)

// The most grid cells that fit across a bounding box.
const (
	maxGridColumns = 9
	maxGridRows    = 16
)

type boundingBox struct{ west, south, east, north float64 }

type clusterRow struct {
	Lat         float64
	Lng         float64
	ProCount    int
	SpanDegrees float64
	// ProID is set when the cell holds one PRO.
	ProID *uuid.UUID
}

// ListMapClusters groups the PROs that match filter inside bbox into grid cells.
func (s *Service) ListMapClusters(ctx context.Context, filter Filter, bbox string) (api.MapClusterList, error) {
	box, err := parseBoundingBox(bbox)
	if err != nil {
		return api.MapClusterList{}, err
	}
	db := database.WithCustomPlans(s.DB.WithContext(ctx))
	matches, err := filter.selectMatches(db)
	if err != nil {
		return api.MapClusterList{}, err
	}
	cellWidth, cellHeight := box.getCellSize()
	cells := matches.Select("id, lat, lng, floor(lng / ?) AS grid_column, floor(lat / ?) AS grid_row", cellWidth, cellHeight).
		Where("lat BETWEEN ? AND ?", box.south, box.north).
		Where(lo.Ternary(box.crossesAntimeridian(), "lng >= ? OR lng <= ?", "lng BETWEEN ? AND ?"), box.west, box.east)
	rows, err := database.FindAll[clusterRow](db.Table("(?) AS cells", cells).Group("grid_column, grid_row").Select(`
		avg(lat) AS lat, avg(lng) AS lng, count(*) AS pro_count,
		greatest(max(lat) - min(lat), max(lng) - min(lng)) AS span_degrees,
		CASE WHEN count(*) = 1 THEN (array_agg(id))[1] END AS pro_id`), "map clusters")
	if err != nil {
		return api.MapClusterList{}, err
	}

	getProID := func(row clusterRow) uuid.UUID { return lo.FromPtr(row.ProID) }
	pros, err := FindSummaries(db, lo.Compact(database.MapRows(rows, getProID)), filter.getOrigin())
	return api.MapClusterList{Items: database.MapRows(rows, func(row clusterRow) api.MapCluster {
		return api.MapCluster{
			Location: api.Location{Lat: row.Lat, Lng: row.Lng}, Count: row.ProCount, SpanDegrees: row.SpanDegrees, Pro: pros[getProID(row)],
		}
	})}, err
}

func parseBoundingBox(text string) (boundingBox, error) {
	var box boundingBox
	_, err := fmt.Sscanf(text+"\n", "%g,%g,%g,%g\n", &box.west, &box.south, &box.east, &box.north)
	isInRange := max(math.Abs(box.west), math.Abs(box.east)) <= 180 && max(math.Abs(box.south), math.Abs(box.north)) <= 90
	if err != nil || !isInRange || box.south > box.north {
		return box, apperror.NewFieldError("bbox", "invalid")
	}
	return box, nil
}

func (b boundingBox) crossesAntimeridian() bool {
	return b.west > b.east
}

// getCellSize returns powers of two in degrees, so that panning does not regroup PROs.
func (b boundingBox) getCellSize() (width, height float64) {
	const minCellDegrees = 1e-6
	roundUp := func(degrees float64) float64 { return math.Exp2(math.Ceil(math.Log2(max(degrees, minCellDegrees)))) }
	boxWidth := b.east - b.west + lo.Ternary(b.crossesAntimeridian(), 360.0, 0)
	return roundUp(boxWidth / maxGridColumns), roundUp((b.north - b.south) / maxGridRows)
}
