package geo

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"coachline.app/backend/api"
)

var (
	// postalCodePattern matches the Dutch "3511 AB", and any word with a digit, as in "D-70173".
	postalCodePattern = regexp.MustCompile(`\b\d{4} [A-Z]{2}(?:\s|,|$)|\b(?:[A-Z]{1,2}-)?\w*\d\w*`)
	separatorPattern  = regexp.MustCompile(`[,(]`)

	countryNamers = []display.Namer{
		display.English.Regions(), display.Dutch.Regions(), display.French.Regions(), display.German.Regions(),
	}
)

// cityQuery holds the search keys of a text such as "75001 Paris, France".
type cityQuery struct {
	nameKey string
	// areaKey is the start of a country or region name, or a country code. It can be empty.
	areaKey string
}

func (i *cityIndex) parseQuery(text string) cityQuery {
	// A name can contain a separator or a digit, as in "Frankfurt (Oder)".
	if wholeKey := BuildSearchKey(text); len(i.findKeys(wholeKey, false)) > 0 {
		return cityQuery{nameKey: wholeKey}
	}
	parts := separatorPattern.Split(postalCodePattern.ReplaceAllString(text, " "), -1)
	keys := lo.Compact(lo.Map(parts, func(part string, _ int) string { return BuildSearchKey(part) }))
	return cityQuery{nameKey: lo.FirstOrEmpty(keys), areaKey: lo.NthOrEmpty(keys, 1)}
}

func (q cityQuery) matchesArea(candidate api.City) bool {
	if len(q.areaKey) <= len(candidate.Country) {
		return strings.EqualFold(q.areaKey, candidate.Country)
	}
	areaNames := []string{candidate.Region}
	if country, err := language.ParseRegion(candidate.Country); err == nil {
		for _, namer := range countryNamers {
			areaNames = append(areaNames, namer.Name(country))
		}
	}
	return slices.ContainsFunc(areaNames, func(name string) bool { return strings.HasPrefix(BuildSearchKey(name), q.areaKey) })
}
