package textsearch_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"coachline.app/backend/internal/testutil/property"
	"coachline.app/backend/internal/textsearch"
)

func TestBuildKey_FoldsCaseAccentsAndPunctuation(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"Mercedes-Benz": "mercedesbenz", "CITROËN": "citroen", "Straße": "strasse", "X1/9": "x19", "Cœur": "coeur", "?!": "",
	} {
		assert.Equal(t, expected, textsearch.BuildKey(text))
	}
}

func TestBuildQuery_HoldsOnlyTermsAndItsOwnOperators(t *testing.T) {
	t.Parallel()
	pattern := regexp.MustCompile(`^([\pL\pN]+:\*( [&|] [\pL\pN]+:\*)*)?$`)

	property.Check(t, func(t *rapid.T) {
		assert.Regexp(t, pattern, textsearch.BuildQuery(rapid.String().Draw(t, "text")))
	})
}
