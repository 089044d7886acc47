package geo_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/internal/service/geo"
)

func TestSearchCities_ResolvesNamesInFourLanguages(t *testing.T) {
	t.Parallel()
	for query, expectedName := range map[string]string{
		"Bruxelles":       "Brussels",
		"BRÜSSEL":         "Brussels",
		"Duesseldorf":     "Düsseldorf",
		"dusseldorf":      "Düsseldorf",
		"Giessen":         "Gießen",
		"Straßburg":       "Strasbourg",
		"Rijsel":          "Lille",
		"Lüttich":         "Liège",
		"St Niklaas":      "Sint-Niklaas",
		"st. malo":        "Saint-Malo",
		"s hertogenbosch": "'s-Hertogenbosch",
		"Eindho":          "Eindhoven",
	} {
		cities, err := geo.SearchCities(query, "")

		require.NoError(t, err)
		assert.Equal(t, expectedName, lo.FirstOrEmpty(cities).Name, query)
	}
}

func TestSearchCities_PrefersCountry(t *testing.T) {
	t.Parallel()
	for _, country := range []string{"NO", "NL"} {
		assert.Equal(t, country, lo.Must(geo.SearchCities("Bergen", country))[0].Country)
	}
}

func TestSearchCities_KeepsParenthesesOfName(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Frankfurt (Oder)", lo.Must(geo.SearchCities("Frankfurt (Oder)", ""))[0].Name)
}

func TestSearchCities_IgnoresPostalCode(t *testing.T) {
	t.Parallel()
	for query, expectedName := range map[string]string{
		"70173 Stuttgart":   "Stuttgart",
		"D-70173 Stuttgart": "Stuttgart",
		"3511 AB Utrecht":   "Utrecht",
		"3511AB, Utrecht":   "Utrecht",
		"72000 LE MANS":     "Le Mans",
		"7100 La Louvière":  "La Louvière",
		"Oxford OX1 2JD":    "Oxford",
	} {
		assert.Equal(t, expectedName, lo.FirstOrEmpty(lo.Must(geo.SearchCities(query, ""))).Name, query)
	}
}

func TestSearchCities_RanksNamedAreaAbovePreferredCountry(t *testing.T) {
	t.Parallel()
	for query, expectedCountry := range map[string]string{
		"Bergen, Netherlands": "NL",
		"Bergen, Pays-Bas":    "NL",
		"Bergen (NL)":         "NL",
		"Bergen, Deutsch":     "DE",
		"Paris, Texas":        "US",
	} {
		assert.Equal(t, expectedCountry, lo.FirstOrEmpty(lo.Must(geo.SearchCities(query, "NO"))).Country, query)
	}
}

func TestSearchCities_FindsNothingWithoutLetters(t *testing.T) {
	t.Parallel()
	assert.Empty(t, lo.Must(geo.SearchCities("?!", "")))
}
