package controller_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/testutil"
	"coachline.app/backend/internal/textsearch"
)

func TestCatalogs_HaveLabelsInFourLanguages(t *testing.T) {
	t.Parallel()
	guest := testutil.StartServer(t).CreateGuest()

	for path, minItemCount := range map[string]int{"/specializations": 20, "/services": 10} {
		items := testutil.Decode[api.CatalogItemList](t, guest.Get(t, path)).Items

		assert.GreaterOrEqual(t, len(items), minItemCount)
		for _, item := range items {
			assert.NotContains(t, []string{item.Labels.En, item.Labels.Nl, item.Labels.Fr, item.Labels.De}, "", item.Key)
		}
	}
}

func TestListBrands_HasHundredBrandsWithDistinctNames(t *testing.T) {
	t.Parallel()
	brands := testutil.Decode[api.BrandList](t, testutil.StartServer(t).CreateGuest().Get(t, "/brands")).Items

	nameKeys := lo.FlatMap(brands, func(brand api.Brand, _ int) []string {
		return lo.Uniq(database.MapRows(append(brand.Aliases, brand.Name), textsearch.BuildKey))
	})

	assert.GreaterOrEqual(t, len(brands), 100)
	assert.Empty(t, lo.FindDuplicates(nameKeys))
}

func TestSearchCities_GeocodesForGuest(t *testing.T) {
	t.Parallel()
	city := testutil.Decode[api.CityList](t, testutil.StartServer(t).CreateGuest().Get(t, "/geo?city=Stuttgart")).Items[0]

	assert.InDelta(t, 48.78, city.Lat, 0.05)
	assert.InDelta(t, 9.18, city.Lng, 0.05)
}

func TestSearchCities_PrefersCountryOfCaller(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)
	owner.Patch(t, "/me", testutil.JSON{"country": "BE"}).RequireSuccess(t)

	assert.Equal(t, "BE", testutil.Decode[api.CityList](t, owner.Get(t, "/geo?city=Waterloo")).Items[0].Country)
}
