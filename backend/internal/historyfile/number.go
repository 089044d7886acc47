package historyfile

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/unicode/norm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/textsearch"
)

var (
	// quantityPattern splits "€ 1.234,56" or "9135 km". It drops the ",-" of a whole amount.
	quantityPattern = regexp.MustCompile(`^([^\d-]*?)\s*(\d(?:[\d.,'’ ]*\d)?(?:[eE]\+?\d\d?)?)(?:[.,][-–]+)?\s*([^\d-]*)$`)

	// Each pattern captures the integer part, with valid grouping, and the rest.
	numberPatterns = map[api.DecimalMark]*regexp.Regexp{
		api.DecimalMarkPoint: regexp.MustCompile(`^(\d+|[1-9]\d{0,2}(?:[,'’ ]\d{3})+)((?:\.\d+)?(?:[eE].+)?)$`),
		api.DecimalMarkComma: regexp.MustCompile(`^(\d+|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)((?:,\d+)?(?:[eE].+)?)$`),
	}
	nonDigitPattern = regexp.MustCompile(`\D`)

	currencyBySymbol = map[string]string{
		"€": "EUR", "EURO": "EUR", "EUROS": "EUR", "£": "GBP", "$": "USD", "US$": "USD",
		"DM": "DEM", "FL": "NLG", "Ƒ": "NLG", "FF": "FRF", "SFR": "CHF",
	}
	dollarCurrencies = []string{"AUD", "CAD", "NZD"}

	kilometerKeys = strings.Fields("km kms kilometer kilometers kilometre kilometres kmstand kilometerstand kilometrage")
	mileKeys      = strings.Fields("mi mile miles mijl mijlen meilen")
)

// splitQuantity separates the digits of text from the unit or currency around them.
// number is empty when text is not a non-negative quantity.
func splitQuantity(text string) (number, label string) {
	match := quantityPattern.FindStringSubmatch(norm.NFKC.String(text))
	if match == nil {
		return "", ""
	}
	return match[2], match[1] + match[3]
}

// listReadings returns the value of number under each decimal mark for which it is valid.
func listReadings(number string) map[api.DecimalMark]decimal.Decimal {
	readings := map[api.DecimalMark]decimal.Decimal{}
	for mark, pattern := range numberPatterns {
		match := pattern.FindStringSubmatch(number)
		// A number with an exponent has no grouping: "9.135E+03" is 9135.
		if match == nil || strings.ContainsAny(match[2], "eE") && nonDigitPattern.MatchString(match[1]) {
			continue
		}
		value, err := decimal.NewFromString(nonDigitPattern.ReplaceAllString(match[1], "") + strings.Replace(match[2], ",", ".", 1))
		if err == nil {
			readings[mark] = value
		}
	}
	return readings
}

// parseNumber prefers the reading under preferredMark, which may be empty. Otherwise it
// reads a single mark before three digits as grouping, so "9.135" is 9135.
func parseNumber(number string, preferredMark api.DecimalMark) (decimal.Decimal, bool) {
	readings := listReadings(number)
	if value, isValid := readings[preferredMark]; isValid {
		return value, true
	}
	return decimal.Max(decimal.Zero, lo.Values(readings)...), len(readings) > 0
}

// findAmbiguousAmount returns a value such as "1.234" unless the other values prove
// that its mark is grouping. It returns "" when there is none.
func findAmbiguousAmount(values []string) string {
	provenMarks := map[api.DecimalMark]bool{}
	examplesByRequiredMark := map[api.DecimalMark]string{}
	for _, value := range values {
		number, _ := splitQuantity(value)
		readings := listReadings(number)
		withPoint, withComma := readings[api.DecimalMarkPoint], readings[api.DecimalMarkComma]
		if len(readings) == 1 {
			provenMarks[lo.Keys(readings)[0]] = true
		} else if !withPoint.Equal(withComma) {
			examplesByRequiredMark[lo.Ternary(withPoint.GreaterThan(withComma), api.DecimalMarkPoint, api.DecimalMarkComma)] = value
		}
	}
	for _, mark := range []api.DecimalMark{api.DecimalMarkPoint, api.DecimalMarkComma} {
		if example := examplesByRequiredMark[mark]; example != "" && (!provenMarks[mark] || len(provenMarks) > 1) {
			return example
		}
	}
	return ""
}

// parseCurrency returns the ISO code that label names, or "". A dollar sign means USD
// unless preferredCurrency is another dollar.
func parseCurrency(label, preferredCurrency string) string {
	label = strings.ToUpper(strings.Trim(norm.NFKC.String(label), ". "))
	if label == "$" && slices.Contains(dollarCurrencies, preferredCurrency) {
		return preferredCurrency
	}
	if _, err := currency.ParseISO(label); err == nil {
		return label
	}
	return currencyBySymbol[label]
}

// parseUnit returns the distance unit that label names, or "".
func parseUnit(label string) api.MileageUnit {
	switch key := textsearch.BuildKey(label); {
	case slices.Contains(kilometerKeys, key):
		return api.MileageUnitKm
	case slices.Contains(mileKeys, key):
		return api.MileageUnitMi
	}
	return ""
}
