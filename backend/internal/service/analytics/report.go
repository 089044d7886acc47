package analytics

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

// retentionDays covers a 90-day report, its previous period and any time zone offset.
const retentionDays = 182

type countRow struct {
	Date       time.Time
	Type       api.AnalyticsEventType
	EventCount int
}

// BuildReport counts the events of proID in the last dayCount calendar days of
// timeZone, today included, and in the dayCount days before those.
func (s *Service) BuildReport(ctx context.Context, proID uuid.UUID, timeZone string, dayCount int) (api.AnalyticsReport, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return api.AnalyticsReport{}, fmt.Errorf("load time zone %s: %w", timeZone, err)
	}
	year, month, today := s.DB.NowFunc().In(location).Date()
	firstDate := time.Date(year, month, today-dayCount+1, 0, 0, 0, 0, time.UTC)
	previousStart := time.Date(year, month, today-2*dayCount+1, 0, 0, 0, 0, location)

	rows, err := database.FindAll[countRow](s.DB.WithContext(ctx).Raw(`
		SELECT date(created_at AT TIME ZONE ?), type, count(*) AS event_count
		FROM analytics_events WHERE pro_id = ? AND created_at >= ? GROUP BY 1, 2`,
		timeZone, proID, previousStart), "event counts")

	report := api.AnalyticsReport{Daily: make([]api.DailyEventCounts, dayCount)}
	for dayIndex := range report.Daily {
		report.Daily[dayIndex].Date.Time = firstDate.AddDate(0, 0, dayIndex)
	}
	for _, row := range rows {
		switch dayIndex := int(row.Date.Sub(firstDate).Hours()) / 24; {
		case dayIndex < 0:
			addCount(&report.PreviousTotals, row)
		case dayIndex < dayCount:
			addCount(&report.Totals, row)
			addCount(&report.Daily[dayIndex].Counts, row)
		}
	}
	return report, err
}

// PurgeExpired deletes the events that no report includes.
func (s *Service) PurgeExpired(ctx context.Context) error {
	cutoff := s.DB.NowFunc().AddDate(0, 0, -retentionDays)
	return database.WrapError(s.DB.WithContext(ctx).Delete(&model.AnalyticsEvent{}, "created_at < ?", cutoff).Error, "purge analytics events")
}

func addCount(counts *api.EventCounts, row countRow) {
	switch row.Type {
	case api.AnalyticsEventTypeView:
		counts.View += row.EventCount
	case api.AnalyticsEventTypeContactClick:
		counts.ContactClick += row.EventCount
	case api.AnalyticsEventTypeListingView:
		counts.ListingView += row.EventCount
	case eventTypeSave:
		counts.Save += row.EventCount
	}
}
