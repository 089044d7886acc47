package historyfile_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/historyfile"
	"coachline.app/backend/internal/testutil/property"
)

func TestWriteCSV_ImportsBackUnchanged(t *testing.T) {
	t.Parallel()
	text := rapid.StringMatching(`[a-zÖ=+@'",;-]([a-zé0-9=+'",; \t\n-]{0,30}[a-z"])?`)

	property.Check(t, func(t *rapid.T) {
		language := rapid.SampledFrom([]api.Language{"en", "nl", "fr", "de"}).Draw(t, "language")
		entry := api.ServiceEntry{
			Date:        api.CalendarDate{Time: latestDate.AddDate(0, 0, -rapid.IntRange(0, 51_000).Draw(t, "ageDays"))},
			Mileage:     new(rapid.IntRange(0, 2_000_000).Draw(t, "mileage")),
			Title:       text.Draw(t, "title"),
			Description: text.Draw(t, "description"),
			Cost:        new(decimal.New(rapid.Int64Range(0, 1e14-1).Draw(t, "cents"), -2)),
			Currency:    new(rapid.SampledFrom([]string{"EUR", "USD", "DEM"}).Draw(t, "currency")),
		}
		var content strings.Builder
		require.NoError(t, historyfile.WriteCSV(&content, []api.ServiceEntry{entry}, api.MileageUnitKm, language))

		expected := fmt.Sprintf("%s|%d|%s|%s|%s %s", entry.Date, *entry.Mileage, entry.Title, entry.Description, entry.Cost, *entry.Currency)
		assert.Equal(t, []string{expected}, describeEntries(t, content.String(), answers{}))
	})
}

func TestWriteCSV_UsesExcelConventionsOfLanguage(t *testing.T) {
	t.Parallel()
	entry := api.ServiceEntry{Date: api.CalendarDate{Time: latestDate}, Title: "=1+1", Cost: new(decimal.New(395, -1)), Currency: new("EUR")}
	var content strings.Builder

	require.NoError(t, historyfile.WriteCSV(&content, []api.ServiceEntry{entry}, api.MileageUnitKm, api.LanguageDe))

	assert.Regexp(t, "^\ufeffDatum;", content.String())
	assert.Contains(t, content.String(), "\r\n2026-06-15;;km;'=1+1;;39,50;EUR;;\r\n")
}
