package geo

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/textsearch"
)

const (
	maxResultCount  = 10
	minPrefixLength = 3

	// Factors on a city's population.
	exactMatchWeight  = 200
	primaryNameWeight = 5
	countryWeight     = 30

	// namedAreaBonus exceeds every weighted population.
	namedAreaBonus = 1 << 50
)

var saintTokens = []string{"saint", "sainte", "sint", "sankt", "ste"}

// BuildSearchKey folds a city name: "Saint-Étienne" and "St. Etienne" become "stetienne".
func BuildSearchKey(name string) string {
	tokens := textsearch.SplitTokens(name)
	for index, token := range tokens {
		if slices.Contains(saintTokens, token) {
			tokens[index] = "st"
		}
	}
	return strings.Join(tokens, "")
}

// SearchCities returns the cities whose name in any language starts with the name in text,
// best match first. Cities in preferredCountry rank higher.
func SearchCities(text, preferredCountry string) ([]api.City, error) {
	index, err := loadIndex()
	if err != nil {
		return nil, err
	}
	query := index.parseQuery(text)
	scores := map[api.City]int{}
	for _, key := range index.findKeys(query.nameKey, len(query.nameKey) >= minPrefixLength) {
		match, err := index.parseCity(key)
		if err != nil {
			return nil, fmt.Errorf("parse city at offset %d: %w", key.start, err)
		}
		scores[match.City] = max(scores[match.City], scoreMatch(match, index.getKey(key), query, preferredCountry))
	}
	cities := slices.SortedFunc(maps.Keys(scores), func(a, b api.City) int {
		return cmp.Or(cmp.Compare(scores[b], scores[a]), cmp.Compare(a.Lat, b.Lat))
	})
	return append([]api.City{}, lo.Slice(cities, 0, maxResultCount)...), nil
}

func scoreMatch(match city, matchedKey string, query cityQuery, preferredCountry string) int {
	score := match.population + 1
	if matchedKey == query.nameKey {
		score *= exactMatchWeight
		if matchedKey == BuildSearchKey(match.Name) {
			score *= primaryNameWeight
		}
	}
	if match.Country == preferredCountry {
		score *= countryWeight
	}
	if query.matchesArea(match.City) {
		score += namedAreaBonus
	}
	return score
}
