package controller_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil"
)

func TestUpdateCurrentUser_KeepsLanguageWhenThemeChanges(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)
	owner.Patch(t, "/me", testutil.JSON{"language": "de"}).RequireSuccess(t)

	owner.Patch(t, "/me", testutil.JSON{"theme": "dark"}).RequireSuccess(t)

	user := testutil.Decode[api.User](t, owner.Get(t, "/me"))
	assert.Equal(t, api.LanguageDe, user.Language)
	assert.Equal(t, api.ThemeDark, user.Theme)
}

func TestUpdateCurrentUser_IgnoresRoleAndEmail(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)

	actual := testutil.Decode[api.User](t, owner.Patch(t, "/me", testutil.JSON{"role": "moderator", "email": "other@example.com"}))

	assert.Equal(t, owner.User, actual)
}

func TestUpdateCurrentUser_RejectsInvalidSettings(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)

	owner.Patch(t, "/me", testutil.JSON{"timeZone": "Mars/Olympus"}).AssertFieldError(t, "timeZone", "invalid")
	owner.Patch(t, "/me", testutil.JSON{"timeZone": "Local"}).AssertFieldError(t, "timeZone", "invalid")
	owner.Patch(t, "/me", testutil.JSON{"country": "ZZ"}).AssertFieldError(t, "country", "invalid")
	owner.Patch(t, "/me", testutil.JSON{"displayName": "  "}).AssertFieldError(t, "displayName", "required")
}

func TestGetAccountCounts_CountsOwnRecords(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)
	pro.CreatePortfolioItem(t)
	pro.CreateListing(t, testutil.JSON{"state": "draft"})
	owner.StartConversation(t, pro.CreateListing(t))

	actual := testutil.Decode[api.AccountCounts](t, pro.Get(t, "/me/counts"))

	assert.Positive(t, actual.MediaSizeBytes)
	actual.MediaSizeBytes = 0
	assert.Equal(t, api.AccountCounts{UnreadMessageCount: 1, PublishedListingCount: 1, ClientVehicleCount: 1, PortfolioItemCount: 1}, actual)
}
