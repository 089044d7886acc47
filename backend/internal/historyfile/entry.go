package historyfile

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"coachline.app/backend/api"
)

// Field limits of the contract's ServiceEntryCreate.
const (
	maxTitleLength       = 120
	maxDescriptionLength = 10_000
)

var (
	maxMileage        = decimal.NewFromInt(2_000_000)
	maxCost           = decimal.RequireFromString("999999999999.99")
	kilometersPerUnit = map[api.MileageUnit]decimal.Decimal{
		api.MileageUnitKm: decimal.NewFromInt(1),
		api.MileageUnitMi: decimal.RequireFromString("1.609344"),
	}
)

func (p *parser) parseEntry(r row) api.ServiceEntryCreate {
	var entry api.ServiceEntryCreate
	p.parseEntryDate(r, &entry)
	p.parseEntryText(r, &entry)
	p.parseEntryMileage(r, &entry)
	p.parseEntryCost(r, &entry)
	return entry
}

func (p *parser) getDateText(r row) string {
	if slices.Contains(p.fields, api.ImportFieldDate) {
		return p.getField(r, api.ImportFieldDate)
	}
	year, month, day := p.getField(r, api.ImportFieldYear), p.getField(r, api.ImportFieldMonth), p.getField(r, api.ImportFieldDay)
	return day + "." + month + "." + year
}

func (p *parser) parseEntryDate(r row, entry *api.ServiceEntryCreate) {
	entry.Date.Time = p.dates.parseDate(p.getDateText(r), p.dateOrder)
	if entry.Date.IsZero() {
		p.addFieldError(r, "invalid_date", api.ImportFieldDate, api.ImportFieldDay)
	} else if !p.dates.isInRange(entry.Date.Time) {
		p.addFieldError(r, "date_out_of_range", api.ImportFieldDate, api.ImportFieldYear)
	}
}

// parseEntryText derives a missing or overlong title from the text, which it keeps whole
// in the description.
func (p *parser) parseEntryText(r row, entry *api.ServiceEntryCreate) {
	title, description := p.joinField(r, api.ImportFieldTitle, ": "), p.joinField(r, api.ImportFieldDescription, "\n")
	if title == "" || utf8.RuneCountInString(title) > maxTitleLength {
		description = strings.TrimSpace(title + "\n" + description)
		firstLine, _, _ := strings.Cut(description, "\n")
		title = strings.TrimSpace(lo.Substring(firstLine, 0, maxTitleLength))
	}
	if title == "" {
		p.addFieldError(r, "missing_title", api.ImportFieldTitle, api.ImportFieldDescription)
	}
	if utf8.RuneCountInString(description) > maxDescriptionLength {
		p.addFieldError(r, "text_too_long", api.ImportFieldDescription, api.ImportFieldTitle)
	}
	entry.Title, entry.Description = title, &description
}

func (p *parser) joinField(r row, field api.ImportField, separator string) string {
	var texts []string
	for columnIndex, cell := range r.cells {
		if p.fields[columnIndex] == field && cell != "" {
			texts = append(texts, unescapeFormula(cell))
		}
	}
	return strings.Join(texts, separator)
}

func (p *parser) parseEntryMileage(r row, entry *api.ServiceEntryCreate) {
	text := p.getField(r, api.ImportFieldMileage)
	if isBlankValue(text) {
		return
	}
	number, label := splitQuantity(text)
	label = lo.CoalesceOrEmpty(label, p.getField(r, api.ImportFieldUnit))
	distance, isNumber := parseNumber(number, "")
	if !isNumber || label != "" && parseUnit(label) == "" {
		p.addFieldError(r, "invalid_mileage", api.ImportFieldMileage)
		return
	}
	// LubeLogger writes a bare 0 for an unknown odometer reading.
	if distance.IsZero() && label == "" {
		return
	}
	unit := lo.CoalesceOrEmpty(parseUnit(label), findHeaderUnit(p.getField(p.header, api.ImportFieldMileage)), lo.FromPtr(p.options.Unit))
	if unit == "" {
		p.askQuestion(api.ImportQuestionTypeUnit, text)
		return
	}
	distance = distance.Mul(kilometersPerUnit[unit]).DivRound(kilometersPerUnit[p.options.TargetUnit], 0)
	if distance.GreaterThan(maxMileage) {
		p.addFieldError(r, "invalid_mileage", api.ImportFieldMileage)
	}
	entry.Mileage = new(int(distance.IntPart()))
}

func (p *parser) parseEntryCost(r row, entry *api.ServiceEntryCreate) {
	text := p.getField(r, api.ImportFieldCost)
	if isBlankValue(text) {
		return
	}
	number, cellLabel := splitQuantity(text)
	cost, isNumber := parseNumber(number, lo.FromPtr(p.options.DecimalMark))
	if !isNumber || cost.GreaterThan(maxCost) || cellLabel != "" && parseCurrency(cellLabel, "") == "" {
		p.addFieldError(r, "invalid_cost", api.ImportFieldCost)
		return
	}
	_, headerLabel := splitHeader(p.getField(p.header, api.ImportFieldCost))
	currency := lo.FromPtr(p.options.Currency)
	// Each label overrides the less specific ones before it.
	for _, label := range lo.Compact([]string{headerLabel, p.getField(r, api.ImportFieldCurrency), cellLabel}) {
		if currency = parseCurrency(label, currency); currency == "" {
			p.addFieldError(r, "invalid_currency", api.ImportFieldCurrency, api.ImportFieldCost)
			return
		}
	}
	if currency == "" {
		p.askQuestion(api.ImportQuestionTypeCurrency, text)
		return
	}
	entry.Cost, entry.Currency = new(cost.Round(2)), &currency
}

func isBlankValue(text string) bool {
	return slices.Contains([]string{"", "-", "–", "?", "n/a"}, strings.ToLower(text))
}
