package historyfile_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"coachline.app/backend/api"
)

// buildWorkbook returns an .xlsx file with one entry whose cost cell has costFormat.
func buildWorkbook(costFormat string, cost float64) string {
	const sheetName = "Sheet1"
	workbook := excelize.NewFile()
	defer workbook.Close()
	lo.Must0(workbook.SetSheetRow(sheetName, "B2", &[]any{"Date", "Odometer", "Title", "Cost"}))
	lo.Must0(workbook.SetSheetRow(sheetName, "B4", &[]any{time.Date(2011, time.February, 1, 0, 0, 0, 0, time.UTC), 1000, "Oil", cost}))
	for cell, format := range map[string]string{"C4": `#,##0 "mi"`, "E4": costFormat} {
		lo.Must0(workbook.SetCellStyle(sheetName, cell, cell, lo.Must(workbook.NewStyle(&excelize.Style{CustomNumFmt: &format}))))
	}
	return lo.Must(workbook.WriteToBuffer()).String()
}

func TestParse_ReadsCurrencyAndUnitFromNumberFormat(t *testing.T) {
	t.Parallel()
	for format, expectedCurrency := range map[string]string{
		`#,##0.00\ "€"`:        "EUR",
		`#,##0\ [$€-407]`:      "EUR",
		`[$£-809]#,##0.00`:     "GBP",
		`[$CHF-807]\ #,##0.00`: "CHF",
		`#,##0.00`:             "SEK",
		`_-* #,##0.00\ "€"_-;\-* #,##0.00\ "€"_-;_-* "-"??\ "€"_-;_-@_-`: "EUR",
		`_("$"* #,##0.00_);_("$"* \(#,##0.00\);_("$"* "-"??_);_(@_)`:     "USD",
	} {
		actual := describeEntries(t, buildWorkbook(format, 1234.56), answers{Currency: new("SEK")})

		assert.Equal(t, []string{"2011-02-01|1609|Oil||1234.56 " + expectedCurrency}, actual, format)
	}
}

func TestParse_NeverReadsPointOfNumericCellAsGrouping(t *testing.T) {
	t.Parallel()
	actual := describeEntries(t, buildWorkbook(`0.00 "€"`, 121.275), answers{DecimalMark: new(api.DecimalMarkComma)})

	assert.Equal(t, []string{"2011-02-01|1609|Oil||121.28 EUR"}, actual)
}

// buildYearSheets returns an .xlsx file with an empty active sheet and one entry on the sheet "2011".
func buildYearSheets() string {
	workbook := excelize.NewFile()
	defer workbook.Close()
	lo.Must(workbook.NewSheet("2011"))
	lo.Must0(workbook.SetSheetRow("2011", "A1", &[]any{"Date", "Title"}))
	lo.Must0(workbook.SetSheetRow("2011", "A2", &[]any{"2011-02-01", "Oil"}))
	return lo.Must(workbook.WriteToBuffer()).String()
}

func TestParse_ListsSheetsWhenActiveSheetIsEmpty(t *testing.T) {
	t.Parallel()
	actual, err := parseFile(buildYearSheets(), answers{})

	require.NoError(t, err)
	assert.Equal(t, &api.ImportWorkbook{Sheet: "Sheet1", SheetNames: []string{"Sheet1", "2011"}}, actual.Workbook)
}

func TestParse_ReadsNamedSheet(t *testing.T) {
	t.Parallel()
	actual := describeEntries(t, buildYearSheets(), answers{Sheet: new("2011")})

	assert.Equal(t, []string{"2011-02-01||Oil||"}, actual)
}

func TestParse_RejectsSheetWithTooManyCells(t *testing.T) {
	t.Parallel()
	workbook := excelize.NewFile()
	defer workbook.Close()
	writer := lo.Must(workbook.NewStreamWriter("Sheet1"))
	for rowIndex := range 100 {
		require.NoError(t, writer.SetRow(fmt.Sprint("XFD", rowIndex+1), []any{1}))
	}
	require.NoError(t, writer.Flush())

	_, err := parseFile(lo.Must(workbook.WriteToBuffer()).String(), answers{})

	assert.ErrorContains(t, err, "exceeds 1000000 cells")
}
