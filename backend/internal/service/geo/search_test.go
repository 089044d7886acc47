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

func TestSearchCities_FindsNothingWithoutLetters(t *testing.T) {
	t.Parallel()
	assert.Empty(t, lo.Must(geo.SearchCities("?!", "")))
}
