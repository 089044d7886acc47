package historyfile

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/textsearch"
)

const headerSearchRows = 30

// Header names as search keys, in English, Dutch, French and German.
var (
	headerKeysByField = map[api.ImportField][]string{
		api.ImportFieldDate:        strings.Fields("date datum servicedate fuelupdate invoicedate factuurdatum rechnungsdatum datedintervention"),
		api.ImportFieldDay:         strings.Fields("day dag jour tag"),
		api.ImportFieldMonth:       strings.Fields("month maand mois monat"),
		api.ImportFieldYear:        strings.Fields("year jaar annee jahr"),
		api.ImportFieldTitle:       strings.Fields("title titel titre work workdone job service servicetype subservicetypes werkzaamheden onderhoud travaux intervention operation arbeit arbeiten leistung tatigkeit"),
		api.ImportFieldDescription: strings.Fields("notes note comment comments remarks details opmerking opmerkingen notities remarque remarques commentaire commentaires bemerkung bemerkungen notiz notizen kommentar"),
		api.ImportFieldMileage:     strings.Fields("mileage odometer odo km kms kilometers kilometres kilometer mi miles mijlen meilen kmstand kilometerstand tellerstand kilometrage compteur tachostand laufleistung"),
		api.ImportFieldUnit:        strings.Fields("unit eenheid unite einheit"),
		api.ImportFieldCost:        strings.Fields("cost costs price amount total totalcost totalprice kosten prijs bedrag totaal cout prix montant preis betrag gesamtpreis"),
		api.ImportFieldCurrency:    strings.Fields("currency valuta munt devise monnaie wahrung waehrung"),
	}
	// summaryHeaderKeys name the title in a file that has no other title column.
	summaryHeaderKeys = strings.Fields("description omschrijving beschrijving libelle designation beschreibung bezeichnung")
	vehicleHeaderKeys = strings.Fields("carname car vehicle auto voertuig vehicule voiture fahrzeug")
	totalLabelKeys    = strings.Fields("total totals sum subtotal totaal somme summe gesamt")

	// annotatedHeaderPattern matches "Cost (EUR)", "Kosten in €" and "Mileage km".
	annotatedHeaderPattern = regexp.MustCompile(`^(.+?)(?:\s*[(\[](.+)[)\]]|[\s_/]+(?:in |en )?(\S+))$`)
)

// findHeaderIndex returns the index of the row with the most known headers. Without one,
// it is the row above the first date, which is -1 when the file starts with data.
func (s *sheet) findHeaderIndex() int {
	candidates := lo.Slice(s.rows, 0, headerSearchRows)
	counts := lo.Map(candidates, func(candidate row, _ int) int { return countKnownHeaders(candidate) })
	if bestCount := lo.Max(counts); bestCount >= 2 {
		return slices.Index(counts, bestCount)
	}
	firstDataIndex := slices.IndexFunc(candidates, func(candidate row) bool {
		return len(candidate.cells) > 1 && slices.ContainsFunc(candidate.cells, looksLikeDate)
	})
	return lo.Ternary(firstDataIndex < 0, 0, firstDataIndex-1)
}

// scoreStructure ranks the results of different delimiters by known headers, then by dates.
func (s *sheet) scoreStructure() int {
	return lo.SumBy(lo.Slice(s.rows, 0, headerSearchRows), func(candidate row) int {
		return countKnownHeaders(candidate)*headerSearchRows + lo.CountBy(candidate.cells, looksLikeDate)
	})
}

func countKnownHeaders(candidate row) int {
	return len(lo.Without(lo.Uniq(detectFields(candidate.cells)), api.ImportFieldIgnore))
}

// detectFields maps each header to a field. Only text fields can have several columns.
func detectFields(headers []string) []api.ImportField {
	keys := lo.Map(headers, func(header string, _ int) string {
		name, _ := splitHeader(header)
		return textsearch.BuildKey(name)
	})
	hasTitle := lo.Some(keys, headerKeysByField[api.ImportFieldTitle])
	fields := make([]api.ImportField, len(headers))
	for index, key := range keys {
		field, isKnown := lo.FindKeyBy(headerKeysByField, func(_ api.ImportField, fieldKeys []string) bool { return slices.Contains(fieldKeys, key) })
		isText := field == api.ImportFieldTitle || field == api.ImportFieldDescription
		switch {
		case slices.Contains(summaryHeaderKeys, key):
			field, hasTitle = lo.Ternary(hasTitle, api.ImportFieldDescription, api.ImportFieldTitle), true
		case !isKnown, !isText && slices.Contains(fields, field):
			field = api.ImportFieldIgnore
		}
		fields[index] = field
	}
	return fields
}

// splitHeader separates a trailing unit or currency from the column's name.
func splitHeader(header string) (name, annotation string) {
	match := annotatedHeaderPattern.FindStringSubmatch(norm.NFKC.String(header))
	if match == nil {
		return header, ""
	}
	annotation = match[2] + match[3]
	if parseUnit(annotation) == "" && parseCurrency(annotation, "") == "" {
		return header, ""
	}
	return match[1], annotation
}

// findHeaderUnit returns the distance unit that any word of header names, or "".
func findHeaderUnit(header string) api.MileageUnit {
	return lo.CoalesceOrEmpty(lo.Map(textsearch.SplitTokens(header), func(token string, _ int) api.MileageUnit { return parseUnit(token) })...)
}
