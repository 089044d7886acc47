package router_test

import (
	"fmt"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/api"
	"coachline.app/backend/dev/fake"
	"coachline.app/backend/internal/testutil"
)

// role is a caller's relation to the records of a fixture.
type role string

const (
	guest        role = "guest"
	otherUser    role = "other user"
	owner        role = "owner"
	readPro      role = "read PRO"
	writePro     role = "write PRO"
	revokedPro   role = "revoked PRO"
	expiredPro   role = "expired PRO"
	suspendedPro role = "suspended PRO"
	moderator    role = "moderator"
)

// fixture is a server on which owner, who is also a PRO, has records of every kind.
type fixture struct {
	server  *testutil.Server
	clients map[role]*testutil.Client
	vehicle api.Vehicle
	// values replaces the placeholders in an operation's path and body.
	values map[string]any
}

func createFixture(t *testing.T, options ...testutil.Option) *fixture {
	t.Helper()
	server := testutil.StartServer(t, options...)
	clients := map[role]*testutil.Client{
		guest: server.CreateGuest(), otherUser: server.CreateOwner(t), owner: server.CreateVerifiedPro(t), moderator: server.CreateModerator(t),
	}
	f := &fixture{server: server, clients: clients, vehicle: clients[owner].CreateVehicle(t)}

	var revokedGrant api.AccessGrant
	clients[readPro], _ = clients[owner].CreateGrantee(t, f.vehicle, testutil.JSON{"scope": "read"})
	clients[writePro], _ = clients[owner].CreateGrantee(t, f.vehicle)
	clients[revokedPro], revokedGrant = clients[owner].CreateGrantee(t, f.vehicle)
	clients[expiredPro], _ = clients[owner].CreateGrantee(t, f.vehicle, testutil.JSON{"expiresAt": testutil.StartTime.Add(time.Hour)})
	clients[suspendedPro], _ = clients[owner].CreateGrantee(t, f.vehicle)
	clients[owner].RevokeGrant(t, revokedGrant)
	server.SuspendPro(t, clients[suspendedPro])
	f.addRecords(t)
	server.AdvanceClock(time.Hour)
	return f
}

// addRecords adds one item to every list, and points the placeholders at the new records.
func (f *fixture) addRecords(t *testing.T) {
	t.Helper()
	user, peer, blocked := f.clients[owner], f.server.CreateVerifiedPro(t), f.server.CreateOwner(t)
	document := user.CreateDocument(t, f.vehicle)
	listedVehicle := user.CreateVehicle(t)
	user.CreateEntry(t, listedVehicle)
	user.CreateEntry(t, listedVehicle)
	listing := user.CreateListing(t, testutil.JSON{"vehicleId": listedVehicle.ID, "showHistory": true})
	blocked.StartConversation(t, listing)
	user.Put(t, testutil.BuildPath("me/blocks", blocked.User.ID), nil).RequireSuccess(t)
	user.Put(t, testutil.BuildPath("me/favorites/pro", peer.ProID), nil).RequireSuccess(t)
	peer.CreateGrant(t, peer.CreateVehicle(t), user)
	peer.StartConversation(t, listing)
	peer.CreateReview(t, user, 5)
	peer.CreateReport(t, "listing", listing.ID)

	f.values = map[string]any{
		"vehicle":      f.vehicle.ID,
		"entry":        f.clients[writePro].CreateEntry(t, f.vehicle, testutil.JSON{"attachmentIds": []uuid.UUID{document.ID}}).ID,
		"document":     document.ID,
		"file":         document.MediaKey,
		"valuation":    user.CreateValuation(t, f.vehicle).ID,
		"reminder":     user.CreateReminder(t, f.vehicle, testutil.JSON{"dueMileage": 1, "repeatMonths": 6}).ID,
		"grant":        user.CreateGrant(t, f.vehicle, peer).ID,
		"sentOffer":    user.CreateTransfer(t, listedVehicle, peer).ID,
		"firstOffer":   peer.CreateTransfer(t, peer.CreateVehicle(t), user).ID,
		"secondOffer":  peer.CreateTransfer(t, peer.CreateVehicle(t), user).ID,
		"pro":          user.ProID,
		"newPro":       f.server.CreateVerifiedPro(t).ProID,
		"suspendedPro": f.clients[suspendedPro].ProID,
		"pendingPro":   f.server.CreatePendingPro(t).ProID,
		"item":         user.CreatePortfolioItem(t).ID,
		"listing":      listing.ID,
		"draft":        user.CreateListing(t, testutil.JSON{"state": "draft"}).ID,
		"conversation": peer.StartConversation(t, listing).ID,
		"blocked":      blocked.User.ID,
		"report":       f.clients[moderator].ListIDs(t, "/moderation/reports")[0],
		"login":        "anna" + fake.TestLoginSuffix,
	}
}

// expandPlaceholders replaces each $name in text. $upload becomes a new photo of client.
func (f *fixture) expandPlaceholders(t *testing.T, client *testutil.Client, text string) string {
	t.Helper()
	return os.Expand(text, func(name string) string {
		if name == "upload" {
			return lo.Ternary(client.Token == "", f.clients[owner], client).UploadPhoto(t)
		}
		require.Contains(t, f.values, name)
		return fmt.Sprint(f.values[name])
	})
}

func sendJSON(t *testing.T, client *testutil.Client, method, path, body string) testutil.Response {
	t.Helper()
	return client.SendBytes(t, method, path, http.Header{"Content-Type": {"application/json"}}, []byte(body))
}
