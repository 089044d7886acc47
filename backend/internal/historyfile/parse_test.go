package historyfile_test

import (
	"strconv"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/historyfile"
	"coachline.app/backend/internal/testutil/testmedia"
)

type answers = api.ImportServiceEntriesParams

var latestDate = time.Date(2026, time.June, 15, 0, 0, 0, 0, time.UTC)

func parseFile(content string, params answers) (api.EntryImport, error) {
	options := historyfile.Options{ImportServiceEntriesParams: params, TargetUnit: api.MileageUnitKm, LatestDate: latestDate}
	return historyfile.Parse(strings.NewReader(content), options)
}

// describeEntries requires a final result, and returns "date|mileage|title|description|cost" per entry.
func describeEntries(t require.TestingT, content string, params answers) []string {
	result, err := parseFile(content, params)
	require.NoError(t, err)
	require.Empty(t, result.Questions)
	require.Empty(t, result.Errors)
	return lo.Map(result.Entries, func(entry api.ServiceEntryCreate, _ int) string {
		var mileage, cost string
		if entry.Mileage != nil {
			mileage = strconv.Itoa(*entry.Mileage)
		}
		if entry.Cost != nil {
			cost = entry.Cost.String() + " " + *entry.Currency
		}
		return strings.Join([]string{entry.Date.String(), mileage, entry.Title, *entry.Description, cost}, "|")
	})
}

const cleanFile = "Datum;km-Stand;Beschreibung;Kosten\n09.09.2011;9.135;Ölwechsel;39,25 €\n"

var equivalentFiles = map[string]string{
	"clean":           cleanFile,
	"byte order mark": "\ufeff" + cleanFile,
	"Windows-1252":    lo.Must(charmap.Windows1252.NewEncoder().String(cleanFile)),
	"UTF-16":          lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)),
	"CRLF":            strings.ReplaceAll(cleanFile, "\n", "\r\n"),
	"tabs":            strings.ReplaceAll(cleanFile, ";", "\t"),
	"title row":       "Porsche 911, Wartung;;;\n\n" + cleanFile,
	"empty rows":      strings.ReplaceAll(cleanFile, "\n", "\n;;;\n\n"),
	"total row":       cleanFile + "Summe;;;39,25 €\n",
	"English":         "Cost (EUR),Date,Work done,Mileage km\n39.25,9 Sep 2011,Ölwechsel,\"9,135\"\n",
	"Dutch":           "Datum;Kilometerstand;Omschrijving;Bedrag\n9-9-2011;9135;Ölwechsel;€\u00a039,25\n",
	"French":          "Date;Kilométrage;Travaux;Montant;Devise\n9 septembre 2011;9\u202f135;Ölwechsel;39,25;EUR\n",
	"exponents":       "Date,km,Title,Cost €\n2011-09-09,9.135E+03,Ölwechsel,3.925E+01\n",
	"date parts":      "day,month,year,km,description,cost\n9,9,2011,9135,Ölwechsel,€39.25\n",
}

func TestParse_ReadsEquivalentFilesAlike(t *testing.T) {
	t.Parallel()
	for name, content := range equivalentFiles {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"2011-09-09|9135|Ölwechsel||39.25 EUR"}, describeEntries(t, content, answers{}))
		})
	}
}

func TestParse_ReadsLubeLoggerInEveryLocale(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		date, cost       string
		order            api.DateOrder
		expectedCurrency string
	}{
		{"3/5/2024", "$1,234.56", "mdy", "USD"},
		{"05/03/2024", "£1,234.56", "dmy", "GBP"},
		{"5.3.2024", "1.234,56\u00a0€", "dmy", "EUR"},
		{"05/03/2024", "1\u202f234,56\u00a0€", "dmy", "EUR"},
		{"5-3-2024", "€\u00a01.234,56", "dmy", "EUR"},
		{"5.3.2024", "CHF 1'234.56", "dmy", "CHF"},
	} {
		content := "Date,Description,Cost,Notes,Odometer,Tags\n" + testCase.date + `,Brakes,"` + testCase.cost + `",Front,0,a b`

		actual := describeEntries(t, content, answers{DateOrder: &testCase.order})

		assert.Equal(t, []string{"2024-03-05||Brakes|Front|1234.56 " + testCase.expectedCurrency}, actual)
	}
}

func TestParse_ReadsFuellyWithoutCoordinates(t *testing.T) {
	t.Parallel()
	const content = "car_name, model, odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes, latitude, longitude\n" +
		`Blue,MGB,1000.0,78.00,2019-04-02,2020-01-01,,service,"air_filter,engine_oil",By me,52.1,5.1`

	actual := describeEntries(t, content, answers{Unit: new(api.MileageUnitMi), Currency: new("USD")})

	assert.Equal(t, []string{"2019-04-02|1609|service: air_filter,engine_oil|By me|78 USD"}, actual)
}

func TestParse_InfersFormatFromOtherRowsOfColumn(t *testing.T) {
	t.Parallel()
	actual := describeEntries(t, "Date;Title;Cost €\n01/02/2024;A;1.234\n01/13/2024;B;5,50\n", answers{})

	assert.Equal(t, []string{"2024-01-02||A||1234 EUR", "2024-01-13||B||5.5 EUR"}, actual)
}

func TestParse_AsksInsteadOfGuessing(t *testing.T) {
	t.Parallel()
	for expectedParameter, content := range map[api.ImportQuestionType]string{
		"columns":     "When,What\n2024-01-02,Oil\n",
		"dateOrder":   "Date,Title\n01/02/2024,Oil\n",
		"decimalMark": "Date,Title,Cost\n2024-01-02,Oil,€1.234\n",
		"currency":    "Date,Title,Cost\n2024-01-02,Oil,12\n",
		"unit":        "Date,Title,Odometer\n2024-01-02,Oil,12\n",
	} {
		questions := lo.Must(parseFile(content, answers{})).Questions

		require.Len(t, questions, 1, content)
		assert.Equal(t, expectedParameter, questions[0].Parameter)
	}
}

func TestParse_NamesLineAndColumnOfError(t *testing.T) {
	t.Parallel()
	for line, expected := range map[string]api.ImportRowError{
		",Oil,1,1 €,A":            {Column: "Date", Code: "invalid_date"},
		"2023-02-29,Oil,1,1 €,A":  {Column: "Date", Code: "invalid_date", Value: "2023-02-29"},
		"2030-01-01,Oil,1,1 €,A":  {Column: "Date", Code: "date_out_of_range", Value: "2030-01-01"},
		"2020-01-01,,1,1 €,A":     {Column: "Title", Code: "missing_title"},
		"2020-01-01,Oil,9k,1 €,A": {Column: "km", Code: "invalid_mileage", Value: "9k"},
		"2020-01-01,Oil,1,-5 €,A": {Column: "Cost", Code: "invalid_cost", Value: "-5 €"},
		"2020-01-01,Oil,1,(5),A":  {Column: "Cost", Code: "invalid_cost", Value: "(5)"},
		"2020-01-01,Oil,1,1 €,B":  {Column: "Car", Code: "several_vehicles", Value: "B"},
	} {
		expected.Line = 5

		result := lo.Must(parseFile("Date,Title,km,Cost,Car\n2019-01-01,\"Two\nlines\",,,A\n\n"+line, answers{}))

		assert.Equal(t, []api.ImportRowError{expected}, result.Errors)
	}
}

func TestParse_ReportsUnquotedDelimiter(t *testing.T) {
	t.Parallel()
	result := lo.Must(parseFile("Date,Title,Cost (EUR)\n2020-01-01,Oil,39,25", answers{}))

	assert.Equal(t, []api.ImportRowError{{Line: 2, Column: "4", Code: "extra_cell", Value: "25"}}, result.Errors)
}

func TestParse_RejectsUnusableFile(t *testing.T) {
	t.Parallel()
	for expectedCode, content := range map[string]string{
		"import_empty":         "Date,Title\n",
		"import_unreadable":    string(testmedia.BuildPDF()),
		"import_bad_quote":     "Date,Title\n2020-01-01,\"Oil\n2020-01-02,Brakes\n",
		"import_too_many_rows": "Date,Title\n" + strings.Repeat(",", 2_000_000),
	} {
		_, err := parseFile(content, answers{})

		var appError *apperror.Error
		require.ErrorAs(t, err, &appError, expectedCode)
		assert.Equal(t, expectedCode, appError.Code)
	}
}

func FuzzParse(f *testing.F) {
	for _, content := range equivalentFiles {
		f.Add(content)
	}
	f.Add(buildWorkbook(`#,##0.00 "€"`, 39.25))

	f.Fuzz(func(t *testing.T, content string) {
		result, err := parseFile(content, answers{Unit: new(api.MileageUnitMi), Currency: new("EUR")})
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
		}
		for _, entry := range result.Entries {
			assert.WithinRange(t, entry.Date.Time, time.Date(1886, time.January, 1, 0, 0, 0, 0, time.UTC), latestDate)
			assert.Regexp(t, `^[^\x00]{1,120}$`, entry.Title)
			assert.True(t, utf8.ValidString(entry.Title+*entry.Description))
			assert.InDelta(t, 1_000_000, lo.FromPtr(entry.Mileage), 1_000_000)
			assert.Regexp(t, `^\d{1,12}(\.\d\d?)?$`, lo.FromPtr(entry.Cost).String())
		}
	})
}
