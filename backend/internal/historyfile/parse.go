// Package historyfile reads service history from CSV and .xlsx files, and writes it as CSV.
package historyfile

import (
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/textsearch"
)

// MaxFileBytes is the size limit of an imported file.
const MaxFileBytes = 10 << 20

const (
	maxRowCount      = 10_000
	maxExampleLength = 80
)

// Options holds the user's answers and the context of an import.
type Options struct {
	api.ImportServiceEntriesParams
	// TargetUnit is the unit to which distances are converted.
	TargetUnit api.MileageUnit
	LatestDate time.Time
}

type parser struct {
	options   Options
	header    row
	rows      []row
	fields    []api.ImportField
	dates     dateParser
	dateOrder api.DateOrder
	result    api.EntryImport
}

// Parse returns the column mapping, open questions, row errors and entries of a file.
// The entries are final only when there is no question and no error.
func Parse(content io.Reader, options Options) (api.EntryImport, error) {
	contentBytes, err := io.ReadAll(content)
	if err != nil {
		return api.EntryImport{}, fmt.Errorf("read history file: %w", err)
	}
	table, err := readSheet(contentBytes, lo.FromPtr(options.Sheet))
	if err != nil {
		return api.EntryImport{}, err
	}

	p := parser{options: options, dates: dateParser{latestDate: options.LatestDate, uses1904Epoch: table.uses1904Epoch}}
	p.result = api.EntryImport{
		Workbook: table.workbook, Columns: []api.ImportColumn{}, Questions: []api.ImportQuestion{},
		Errors: []api.ImportRowError{}, Entries: []api.ServiceEntryCreate{},
	}
	headerIndex := table.findHeaderIndex()
	p.rows = lo.Drop(table.rows, headerIndex+1)
	switch {
	case len(p.rows) == 0 && table.workbook != nil:
		// The caller can choose another sheet.
		return p.result, nil
	case len(p.rows) == 0:
		return api.EntryImport{}, apperror.New(apperror.Invalid, "import_empty", "the file has no data rows")
	case len(p.rows) > maxRowCount:
		return api.EntryImport{}, newTooManyRowsError()
	case headerIndex >= 0:
		p.header = table.rows[headerIndex]
	}

	p.mapColumns()
	if !p.hasRequiredFields() {
		p.askQuestion(api.ImportQuestionTypeColumns, "")
		return p.result, nil
	}
	if table.isDelimited && headerIndex >= 0 {
		p.checkRowWidths()
	}
	p.parseRows()
	return p.result, nil
}

func (p *parser) mapColumns() {
	columnCount := max(len(p.header.cells), lo.Max(lo.Map(p.rows, func(r row, _ int) int { return len(r.cells) })))
	headers := lo.Times(columnCount, p.header.getCell)
	p.fields = detectFields(headers)
	copy(p.fields, lo.FromPtr(p.options.Columns))
	for columnIndex, header := range headers {
		exampleRow, _ := lo.Find(p.rows, func(r row) bool { return r.getCell(columnIndex) != "" })
		p.result.Columns = append(p.result.Columns, api.ImportColumn{
			Header: shortenExample(header), Example: shortenExample(exampleRow.getCell(columnIndex)), Field: p.fields[columnIndex],
		})
	}
}

func (p *parser) hasRequiredFields() bool {
	hasDate := slices.Contains(p.fields, api.ImportFieldDate) ||
		lo.Every(p.fields, []api.ImportField{api.ImportFieldDay, api.ImportFieldMonth, api.ImportFieldYear})
	return hasDate && lo.Some(p.fields, []api.ImportField{api.ImportFieldTitle, api.ImportFieldDescription})
}

// checkRowWidths reports rows that are wider than the header, unless the extra column is
// mapped. An unquoted delimiter, as in 39,25, shifts the cells after it.
func (p *parser) checkRowWidths() {
	for _, dataRow := range p.rows {
		lastIndex := len(dataRow.cells) - 1
		if lastIndex >= p.header.width && p.fields[lastIndex] == api.ImportFieldIgnore {
			p.addColumnError(dataRow, lastIndex, "extra_cell")
		}
	}
}

func (p *parser) parseRows() {
	p.rows = slices.DeleteFunc(p.rows, p.isTotalRow)
	p.checkSingleVehicle()

	order, ambiguousDate := p.dates.detectOrder(lo.Map(p.rows, func(r row, _ int) string { return p.getDateText(r) }))
	p.dateOrder = lo.FromPtrOr(p.options.DateOrder, order)
	if ambiguousDate != "" && p.options.DateOrder == nil {
		p.askQuestion(api.ImportQuestionTypeDateOrder, ambiguousDate)
	}
	costs := lo.Map(p.rows, func(r row, _ int) string { return p.getField(r, api.ImportFieldCost) })
	if ambiguousCost := findAmbiguousAmount(costs); ambiguousCost != "" && p.options.DecimalMark == nil {
		p.askQuestion(api.ImportQuestionTypeDecimalMark, ambiguousCost)
	}

	for _, dataRow := range p.rows {
		previousErrorCount := len(p.result.Errors)
		if entry := p.parseEntry(dataRow); len(p.result.Errors) == previousErrorCount {
			p.result.Entries = append(p.result.Entries, entry)
		}
	}
}

func (p *parser) isTotalRow(r row) bool {
	return slices.Contains(totalLabelKeys, textsearch.BuildKey(lo.CoalesceOrEmpty(r.cells...))) && !looksLikeDate(p.getDateText(r))
}

// checkSingleVehicle rejects an export that holds the histories of several vehicles.
func (p *parser) checkSingleVehicle() {
	columnIndex := slices.IndexFunc(p.header.cells, func(header string) bool {
		return slices.Contains(vehicleHeaderKeys, textsearch.BuildKey(header))
	})
	getVehicleKey := func(r row) string { return textsearch.BuildKey(r.getCell(columnIndex)) }
	firstRows := slices.DeleteFunc(lo.UniqBy(p.rows, getVehicleKey), func(r row) bool { return getVehicleKey(r) == "" })
	if len(firstRows) > 1 {
		p.addColumnError(firstRows[1], columnIndex, "several_vehicles")
	}
}

func (p *parser) getField(r row, field api.ImportField) string {
	return r.getCell(slices.Index(p.fields, field))
}

func (p *parser) askQuestion(parameter api.ImportQuestionType, example string) {
	if !slices.ContainsFunc(p.result.Questions, func(question api.ImportQuestion) bool { return question.Parameter == parameter }) {
		p.result.Questions = append(p.result.Questions, api.ImportQuestion{Parameter: parameter, Example: shortenExample(example)})
	}
}

// addFieldError reports the first column that is mapped to one of fields.
func (p *parser) addFieldError(r row, code string, fields ...api.ImportField) {
	mappedField, _ := lo.Find(fields, func(field api.ImportField) bool { return slices.Contains(p.fields, field) })
	p.addColumnError(r, slices.Index(p.fields, mappedField), code)
}

func (p *parser) addColumnError(r row, columnIndex int, code string) {
	p.result.Errors = append(p.result.Errors, api.ImportRowError{
		Line:   r.line,
		Column: lo.CoalesceOrEmpty(shortenExample(p.header.getCell(columnIndex)), fmt.Sprint(columnIndex+1)),
		Code:   code,
		Value:  shortenExample(r.getCell(columnIndex)),
	})
}

func shortenExample(text string) string {
	return lo.Substring(text, 0, maxExampleLength)
}
