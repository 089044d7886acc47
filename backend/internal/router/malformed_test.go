package router_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"math"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/testutil"
)

// malformedTexts are sent as JSON strings, query values and path segments.
var malformedTexts = []string{
	"", " ", "a\x00b", "\xff", "-1", "0", "101", "1e400", "NaN", "99999999999999999999", "a,b", `'"\:*&|!%_?@a`,
	"0000-01-01", "9999-12-31", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2020-01-01T00:00:00+24:00",
	uuid.Nil.String(), "urn:uuid:" + uuid.Max.String(),
	strings.Repeat("a", 121), strings.Repeat("a", 10_001),
	// Unicode normalization expands this character to 18.
	strings.Repeat("\ufdfa", 120),
}

var malformedCursors = []string{
	`[]`, `{}`, `[null]`, `["a"]`, `["a", "b"]`, `[null, null]`, `[[1], {}]`, `[1e999, 1]`, `["\u0000", 1, 2]`, `[1, 2, 3]`,
	`["NaN", "` + uuid.Nil.String() + `"]`, `["infinity", "` + uuid.Nil.String() + `"]`,
}

var malformedBodies = []string{
	" ", "null", "[]", "{", `"text"`, "{}", "{}{}", "\x00", strings.Repeat("[", 100_000),
	strings.Repeat(`{"a":`, 9000) + "1" + strings.Repeat("}", 9000),
}

var malformedValues = slices.Concat(lo.ToAnySlice(malformedTexts), []any{
	nil, true, -1, 0, 1.5, 2_000_001, math.MaxInt64, 1e300, json.RawMessage("1e400"), json.RawMessage("2.0e3"),
	[]any{}, []any{nil}, []string{"a\x00"}, []uuid.UUID{uuid.Nil}, make([]int, 1000), testutil.JSON{}, testutil.JSON{"lat": "a", "lng": 1e300},
})

type malformedRequest struct{ path, body string }

func TestMalformedRequests_NeverCauseServerError(t *testing.T) {
	t.Parallel()
	f := createFixture(t, func(cfg *config.Config, _ *app.Dependencies) { cfg.CodesPerEmail, cfg.CodesPerIP = 1000, 1000 })
	random := rand.New(rand.NewPCG(1, 1))

	for _, o := range operations {
		client := f.clients[lo.FirstOr(o.allowedRoles, owner)]
		valid := malformedRequest{f.expandPlaceholders(t, client, o.path), f.expandPlaceholders(t, client, o.body)}
		route := o.findRoute(t)

		for _, request := range slices.Concat(mutatePath(valid, route), mutateQuery(valid, route), mutateBody(valid, route, random)) {
			status := o.send(t, client, request.path, request.body).Status
			assert.Less(t, status, http.StatusInternalServerError, "%s %.200s %.300s", o.method, request.path, request.body)
		}
	}
}

func TestRequest_NamesExceededLimit(t *testing.T) {
	t.Parallel()
	client := testutil.StartServer(t).CreateOwner(t)

	client.Get(t, "/vehicles?limit=101").AssertFieldError(t, "limit", "too_large")
	client.Patch(t, "/me", testutil.JSON{"padding": strings.Repeat("a", 1<<20)}).AssertProblem(t, http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestRequest_CannotSkipValidationByFieldNameCase(t *testing.T) {
	t.Parallel()
	_, client, vehicle := testutil.StartGarage(t)

	for _, body := range []string{`{"Model": ""}`, `{"Model": "", "year": 1973.0}`, `{"Model": "", "year": 1973, "sentAt": "2020-01-01T00:00:00Z"}`} {
		sendJSON(t, client, http.MethodPatch, testutil.BuildVehiclePath(vehicle), body)
	}

	assert.Equal(t, vehicle.Model, client.ReloadVehicle(t, vehicle).Model)
}

func mutatePath(valid malformedRequest, route *routers.Route) (requests []malformedRequest) {
	for index, segment := range strings.Split(route.Path, "/") {
		if !strings.HasPrefix(segment, "{") {
			continue
		}
		for _, text := range lo.Compact(malformedTexts) {
			segments := strings.Split(valid.path, "/")
			segments[index] = url.PathEscape(text)
			requests = append(requests, malformedRequest{strings.Join(segments, "/"), valid.body})
		}
	}
	return requests
}

func mutateQuery(valid malformedRequest, route *routers.Route) (requests []malformedRequest) {
	path, rawQuery, _ := strings.Cut(valid.path, "?")
	for _, parameter := range route.Operation.Parameters {
		valueLists := append(lo.Chunk(malformedTexts, 1), []string{"1", "-1"})
		if parameter.Value.Name == "cursor" {
			for _, cursor := range malformedCursors {
				valueLists = append(valueLists, []string{base64.RawURLEncoding.EncodeToString([]byte(cursor))})
			}
		}
		for _, values := range valueLists {
			query := lo.Must(url.ParseQuery(rawQuery))
			query[parameter.Value.Name] = values
			requests = append(requests, malformedRequest{path + "?" + query.Encode(), valid.body})
		}
	}
	return requests
}

// mutateBody sets each field to each of malformedValues, alone and with a random second field.
func mutateBody(valid malformedRequest, route *routers.Route, random *rand.Rand) (requests []malformedRequest) {
	if valid.body == "" {
		return nil
	}
	for _, body := range malformedBodies {
		requests = append(requests, malformedRequest{valid.path, body})
	}
	var validFields testutil.JSON
	if json.Unmarshal([]byte(valid.body), &validFields) != nil {
		return requests
	}
	addRequest := func(fields testutil.JSON) {
		requests = append(requests, malformedRequest{valid.path, string(lo.Must(json.Marshal(lo.Assign(validFields, fields))))})
	}
	names := slices.Sorted(maps.Keys(route.Operation.RequestBody.Value.Content.Get("application/json").Schema.Value.Properties))
	for _, name := range names {
		for _, value := range malformedValues {
			addRequest(testutil.JSON{name: value})
		}
		addRequest(testutil.JSON{name: lo.SampleBy(malformedValues, random.IntN), lo.SampleBy(names, random.IntN): lo.SampleBy(malformedValues, random.IntN)})
	}
	return requests
}
