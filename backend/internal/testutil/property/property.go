// Package property runs rapid properties with a fixed seed.
package property

import (
	"flag"
	"testing"

	"github.com/samber/lo"
	"pgregory.net/rapid"
)

func init() {
	// The -rapid.seed argument is parsed later, so it overrides this default.
	lo.Must0(flag.Set("rapid.seed", "1"))
}

// Check fails t if rapid finds a counterexample to verify.
func Check(t *testing.T, verify func(t *rapid.T)) {
	t.Helper()
	rapid.Check(t, verify)
}
