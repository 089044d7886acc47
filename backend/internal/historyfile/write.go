package historyfile

import (
	"encoding/csv"
	"io"
	"regexp"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"coachline.app/backend/api"
)

var exportHeaders = map[api.Language][]string{
	api.LanguageEn: {"Date", "Mileage", "Unit", "Title", "Description", "Cost", "Currency", "Specialist", "Verified"},
	api.LanguageNl: {"Datum", "Tellerstand", "Eenheid", "Titel", "Omschrijving", "Kosten", "Valuta", "Specialist", "Geverifieerd"},
	api.LanguageFr: {"Date", "Compteur", "Unité", "Titre", "Description", "Coût", "Devise", "Spécialiste", "Vérifié"},
	api.LanguageDe: {"Datum", "Tachostand", "Einheit", "Titel", "Beschreibung", "Kosten", "Währung", "Fachbetrieb", "Verifiziert"},
}

// formulaPattern includes leading apostrophes, so that escaping is reversible.
var formulaPattern = regexp.MustCompile(`^'*[=+\-@]`)

// WriteCSV writes entries as Excel in language expects them: UTF-8 with a byte order
// mark, and semicolons with decimal commas outside English. Parse reads it back unchanged.
func WriteCSV(output io.Writer, entries []api.ServiceEntry, unit api.MileageUnit, language api.Language) error {
	if _, err := io.WriteString(output, "\ufeff"); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	decimalMark := "."
	if language != api.LanguageEn {
		writer.Comma, decimalMark = ';', ","
	}

	records := [][]string{exportHeaders[language]}
	for _, entry := range entries {
		var mileage, cost string
		if entry.Mileage != nil {
			mileage = strconv.Itoa(*entry.Mileage)
		}
		if entry.Cost != nil {
			cost = strings.Replace(entry.Cost.StringFixed(2), ".", decimalMark, 1)
		}
		records = append(records, []string{
			entry.Date.String(), mileage, string(unit), escapeFormula(entry.Title), escapeFormula(entry.Description),
			cost, lo.FromPtr(entry.Currency), escapeFormula(lo.FromPtr(entry.ProName)), lo.Ternary(entry.Verified, "✓", ""),
		})
	}
	return writer.WriteAll(records)
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if formulaPattern.MatchString(text) {
		return "'" + text
	}
	return text
}

func unescapeFormula(text string) string {
	if formulaPattern.MatchString(text) {
		return strings.TrimPrefix(text, "'")
	}
	return text
}
