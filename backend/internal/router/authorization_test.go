package router_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
)

// statusAfterAuthorization lists the operations whose request fails for another reason.
var statusAfterAuthorization = map[string]int{
	"/ws":                http.StatusBadRequest,
	"/auth/email/verify": http.StatusUnprocessableEntity,
}

func TestOperations_CoverContract(t *testing.T) {
	t.Parallel()
	coveredIDs := lo.Map(operations, func(o operation, _ int) string { return o.findRoute(t).Operation.OperationID })

	for _, item := range lo.Must(api.LoadSpec()).Paths.Map() {
		for _, declared := range item.Operations() {
			assert.True(t, slices.Contains(coveredIDs, declared.OperationID), "%s has no row in operations", declared.OperationID)
		}
	}
}

func TestOperations_SucceedOnlyForAllowedRoles(t *testing.T) {
	t.Parallel()
	f := createFixture(t, func(cfg *config.Config, _ *app.Dependencies) { cfg.CodesPerEmail = len(everyone) })

	for _, o := range operations {
		getStatus := func(caller role) int {
			client := f.clients[caller]
			if o.path == "/auth/signout" && caller != guest {
				client = f.server.SignIn(t, client.User.Email)
			}
			return o.send(t, client, f.expandPlaceholders(t, client, o.path), f.expandPlaceholders(t, client, o.body)).Status
		}

		// Denied roles go first, while the record is still in its initial state.
		for _, caller := range lo.Without(everyone, o.allowedRoles...) {
			assert.Equal(t, getDenialStatus(t, o, caller), getStatus(caller), "%s %s as %s", o.method, o.path, caller)
		}
		for _, caller := range o.allowedRoles {
			if status := getStatus(caller); status != statusAfterAuthorization[o.path] {
				assert.Less(t, status, http.StatusBadRequest, "%s %s as %s", o.method, o.path, caller)
			}
		}
	}
}

// getDenialStatus returns 404 when the path names a record that caller may not see.
func getDenialStatus(t *testing.T, o operation, caller role) int {
	t.Helper()
	switch {
	case caller == guest && o.findRoute(t).Operation.Security == nil:
		return http.StatusUnauthorized
	case o.path == "/me/pro" && o.method != http.MethodPatch:
		return lo.Ternary(o.method == http.MethodPost, http.StatusConflict, http.StatusNotFound)
	case strings.HasPrefix(o.path, "/me/pro/") && !slices.Contains(verifiedPros, caller):
		return http.StatusForbidden
	case !strings.Contains(o.path, "$"), strings.HasPrefix(o.path, "/moderation/"), strings.HasPrefix(o.path, "/pros/"):
		return http.StatusForbidden
	case strings.HasPrefix(o.path, "/vehicles/") && o.method != http.MethodGet && slices.Contains(readers, caller):
		return http.StatusForbidden
	}
	return http.StatusNotFound
}
