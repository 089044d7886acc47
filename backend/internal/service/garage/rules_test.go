package garage

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"coachline.app/backend/internal/testutil/property"
)

func TestValidateYearAndVIN(t *testing.T) {
	t.Parallel()
	now := time.Date(2026, time.June, 15, 0, 0, 0, 0, time.UTC)

	for _, testCase := range []struct {
		year    int
		vin     string
		isValid bool
	}{
		{1981, "", true},
		{1980, "I", true},
		{1980, "113.044-10-00OQ/1", true},
		{1980, "113.044-10-00OQ/12", false},
		{1981, "WP0ZZZ91ZBS100123", true},
		{1981, "WP0ZZZ91ZBS10012", false},
		{1981, "WP0ZZZ91ZBS1001234", false},
		{1981, "WPOZZZ91ZBS100123", false},
		{1981, "WP0ZZZ9IZBS100123", false},
		{1981, "WP0ZZZ91ZBS1Q0123", false},
		{2027, "", false},
	} {
		assert.Equal(t, testCase.isValid, ValidateYearAndVIN(testCase.year, testCase.vin, now) == nil, "%+v", testCase)
	}
}

func TestAddMonths_KeepsDayOrEndsOnLastDayOfMonth(t *testing.T) {
	t.Parallel()
	property.Check(t, func(t *rapid.T) {
		date := time.Date(2000, time.January, rapid.IntRange(1, 10_000).Draw(t, "day"), 0, 0, 0, 0, time.UTC)
		monthCount := rapid.IntRange(1, 600).Draw(t, "monthCount")

		actual := addMonths(date, monthCount)

		assert.Equal(t, monthCount, (actual.Year()-date.Year())*12+int(actual.Month()-date.Month()))
		assert.True(t, actual.Day() == date.Day() || actual.Day() < date.Day() && actual.AddDate(0, 0, 1).Day() == 1, "%s", actual)
	})
}
