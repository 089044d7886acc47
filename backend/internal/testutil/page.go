package testutil

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// ListIDs follows every cursor of the list at path, and returns the ids of its items.
func (c *Client) ListIDs(t *testing.T, path string) []uuid.UUID {
	t.Helper()
	type idPage struct {
		Items      []struct{ ID uuid.UUID }
		NextCursor string
	}
	var ids []uuid.UUID
	for pagePath := path; ; {
		page := Decode[idPage](t, c.Get(t, pagePath))
		for _, item := range page.Items {
			require.NotContains(t, ids, item.ID, "%s repeats an item", path)
			ids = append(ids, item.ID)
		}
		if page.NextCursor == "" {
			return ids
		}
		pagePath = path + lo.Ternary(strings.Contains(path, "?"), "&", "?") + "cursor=" + page.NextCursor
	}
}
