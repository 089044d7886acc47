package router_test

import (
	"encoding/json"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil"
)

// operation is a valid request and the roles for which it succeeds.
type operation struct {
	method, path string
	allowedRoles []role
	body         string
}

var (
	ownerOnly     = []role{owner}
	moderatorOnly = []role{moderator}
	writers       = []role{owner, writePro}
	readers       = []role{owner, writePro, readPro}
	verifiedPros  = []role{owner, writePro, readPro, revokedPro, expiredPro}
	users         = slices.Concat(verifiedPros, []role{suspendedPro, otherUser, moderator})
	everyone      = slices.Concat(users, []role{guest})
)

// operations run in this order on one fixture, so a deletion follows every use of its record.
var operations = []operation{
	{"GET", "/healthz", everyone, ""},
	{"GET", "/readyz", everyone, ""},
	{"GET", "/ws", everyone, ""},
	{"GET", "/links/listings/$listing", everyone, ""},
	{"POST", "/auth/email/request", everyone, `{"email": "anna@example.com"}`},
	{"POST", "/auth/email/verify", everyone, `{"email": "unknown@example.com", "code": "123456"}`},
	{"POST", "/auth/google", everyone, `{"idToken": "$login"}`},
	{"GET", "/me", users, ""},
	{"PATCH", "/me", users, `{"theme": "dark"}`},
	{"GET", "/me/counts", users, ""},
	{"GET", "/me/export", users, ""},
	{"POST", "/media", users, "%PDF-1.4\n"},
	{"GET", "/media/$file", readers, ""},

	{"GET", "/vehicles", users, ""},
	{"POST", "/vehicles", users, string(lo.Must(json.Marshal(testutil.BuildVehicle())))},
	{"GET", "/vehicles/$vehicle", readers, ""},
	{"PATCH", "/vehicles/$vehicle", ownerOnly, `{"color": "Red"}`},
	{"GET", "/vehicles/$vehicle/recalls", readers, ""},
	{"GET", "/vehicles/$vehicle/entries", readers, ""},
	{"POST", "/vehicles/$vehicle/entries", writers, `{"date": "2020-01-01", "title": "Oil", "currency": "EUR"}`},
	{"GET", "/vehicles/$vehicle/entries/$entry", readers, ""},
	{"PATCH", "/vehicles/$vehicle/entries/$entry", writers, `{"title": "Oil change"}`},
	{"DELETE", "/vehicles/$vehicle/entries/$entry", ownerOnly, ""},
	{"POST", "/vehicles/$vehicle/entry-imports", ownerOnly, "Date,Title,km,Cost\n2020-01-01,Oil,1,€1\n"},
	{"GET", "/vehicles/$vehicle/documents", readers, ""},
	{"POST", "/vehicles/$vehicle/documents", writers, `{"name": "Invoice", "mediaKey": "$upload"}`},
	{"GET", "/vehicles/$vehicle/documents/$document", readers, ""},
	{"PATCH", "/vehicles/$vehicle/documents/$document", ownerOnly, `{"name": "Receipt"}`},
	{"DELETE", "/vehicles/$vehicle/documents/$document", ownerOnly, ""},
	{"GET", "/me/valuations", users, ""},
	{"GET", "/vehicles/$vehicle/valuations", ownerOnly, ""},
	{"POST", "/vehicles/$vehicle/valuations", ownerOnly, string(lo.Must(json.Marshal(testutil.BuildValuation())))},
	{"GET", "/vehicles/$vehicle/valuations/$valuation", ownerOnly, ""},
	{"PATCH", "/vehicles/$vehicle/valuations/$valuation", ownerOnly, `{"amount": "1"}`},
	{"DELETE", "/vehicles/$vehicle/valuations/$valuation", ownerOnly, ""},
	{"GET", "/me/reminders", users, ""},
	{"GET", "/vehicles/$vehicle/reminders", readers, ""},
	{"POST", "/vehicles/$vehicle/reminders", ownerOnly, `{"title": "Oil", "dueMileage": 1}`},
	{"GET", "/vehicles/$vehicle/reminders/$reminder", readers, ""},
	{"PATCH", "/vehicles/$vehicle/reminders/$reminder", ownerOnly, `{"title": "Oil"}`},
	{"POST", "/vehicles/$vehicle/reminders/$reminder/complete", ownerOnly, `{"completedOn": "2026-01-01"}`},
	{"DELETE", "/vehicles/$vehicle/reminders/$reminder", ownerOnly, ""},
	{"GET", "/vehicles/$vehicle/grants", ownerOnly, ""},
	{"POST", "/vehicles/$vehicle/grants", ownerOnly, `{"proId": "$newPro", "scope": "read"}`},
	{"DELETE", "/vehicles/$vehicle/grants/$grant", ownerOnly, ""},
	{"GET", "/me/pro/vehicles", users, ""},
	{"POST", "/vehicles/$vehicle/transfers", ownerOnly, `{"email": "anna@example.com"}`},
	{"GET", "/transfers", users, ""},
	{"DELETE", "/transfers/$firstOffer", nil, ""},
	{"POST", "/transfers/$sentOffer/accept", nil, ""},
	{"DELETE", "/transfers/$sentOffer", ownerOnly, ""},
	{"POST", "/transfers/$firstOffer/accept", ownerOnly, ""},
	{"POST", "/transfers/$secondOffer/decline", ownerOnly, ""},
	{"DELETE", "/vehicles/$vehicle", ownerOnly, ""},

	{"GET", "/specializations", everyone, ""},
	{"GET", "/services", everyone, ""},
	{"GET", "/brands", everyone, ""},
	{"GET", "/geo?city=Gent", everyone, ""},
	{"GET", "/pros?lat=52&lng=5", everyone, ""},
	{"GET", "/pros/map?bbox=0,40,20,60&lat=52&lng=5", everyone, ""},
	{"GET", "/pros/$pro", everyone, ""},
	{"GET", "/pros/$pro/portfolio", everyone, ""},
	{"GET", "/pros/$pro/reviews", everyone, ""},
	{"PUT", "/pros/$pro/review", lo.Without(users, owner, moderator), `{"rating": 5}`},
	{"DELETE", "/pros/$pro/review", users, ""},
	{"GET", "/me/favorites", users, ""},
	{"PUT", "/me/favorites/pro/$pro", users, ""},
	{"DELETE", "/me/favorites/pro/$pro", users, ""},
	{"GET", "/me/pro", lo.Without(users, otherUser, moderator), ""},
	{"POST", "/me/pro", []role{otherUser, moderator}, `{
		"businessName": "Garage", "specializations": ["paint"], "address": "Markt 1", "city": "Gent", "country": "BE",
		"registrationDocumentKey": "$upload"
	}`},
	{"PATCH", "/me/pro", verifiedPros, `{"about": "Since 1970"}`},
	{"GET", "/me/pro/portfolio", verifiedPros, ""},
	{"POST", "/me/pro/portfolio", verifiedPros, `{"mediaKey": "$upload"}`},
	{"PATCH", "/me/pro/portfolio/$item", ownerOnly, `{"caption": "Before"}`},
	{"DELETE", "/me/pro/portfolio/$item", ownerOnly, ""},
	{"GET", "/me/pro/analytics?days=7", verifiedPros, ""},
	{"POST", "/analytics/events", everyone, `{"type": "view", "proId": "$pro", "installationId": "$draft"}`},

	{"GET", "/listings?currency=EUR", everyone, ""},
	{"POST", "/listings", users, `{"kind": "car", "state": "draft"}`},
	{"GET", "/listings/$listing", everyone, ""},
	{"GET", "/listings/$draft", ownerOnly, ""},
	{"PATCH", "/listings/$listing", ownerOnly, `{"state": "reserved"}`},
	{"DELETE", "/listings/$draft", ownerOnly, ""},
	{"GET", "/listings/$listing/history", everyone, ""},
	{"GET", "/me/listings", users, ""},
	{"GET", "/conversations", users, ""},
	{"POST", "/conversations", lo.Without(users, owner), `{"listingId": "$listing", "text": "Hello"}`},
	{"GET", "/conversations/$conversation", ownerOnly, ""},
	{"POST", "/conversations/$conversation/read", ownerOnly, ""},
	{"GET", "/conversations/$conversation/messages", ownerOnly, ""},
	{"POST", "/conversations/$conversation/messages", ownerOnly, `{"text": "Hello"}`},
	{"GET", "/me/blocks", users, ""},
	{"PUT", "/me/blocks/$blocked", ownerOnly, ""},
	{"DELETE", "/me/blocks/$blocked", users, ""},

	{"POST", "/reports", lo.Without(users, owner), `{"targetType": "listing", "targetId": "$listing", "reason": "Fraud"}`},
	{"GET", "/moderation/verifications", moderatorOnly, ""},
	{"POST", "/moderation/verifications/$pendingPro", moderatorOnly, `{"decision": "approve"}`},
	{"GET", "/moderation/reports", moderatorOnly, ""},
	{"POST", "/moderation/reports/$report", moderatorOnly, `{"decision": "dismiss", "reason": "Allowed"}`},
	{"GET", "/moderation/suspensions", moderatorOnly, ""},
	{"DELETE", "/moderation/suspensions/$suspendedPro", moderatorOnly, ""},

	{"POST", "/auth/signout", users, ""},
	{"DELETE", "/me", users, ""},
}

// findRoute returns the contract's description of o.
func (o operation) findRoute(t *testing.T) *routers.Route {
	t.Helper()
	return testutil.FindRoute(t, httptest.NewRequest(o.method, o.path, nil))
}

// send sends body as a file to a streaming operation, and as JSON to any other.
func (o operation) send(t *testing.T, client *testutil.Client, path, body string) testutil.Response {
	t.Helper()
	if body != "" && slices.Contains(o.findRoute(t).Operation.Tags, api.StreamingTag) {
		return client.PostFile(t, path, []byte(body))
	}
	return sendJSON(t, client, o.method, path, body)
}
