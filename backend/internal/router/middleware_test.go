package router_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/testutil"
	"coachline.app/backend/internal/testutil/testmedia"
)

const requestBurst = 20

// limitRequests allows requestBurst requests in as many seconds.
func limitRequests(cfg *config.Config, _ *app.Dependencies) {
	cfg.RequestsPerSecond, cfg.RequestBurst = 1, requestBurst
}

func TestRateLimit_AppliesPerUser(t *testing.T) {
	t.Parallel()
	server := testutil.StartServer(t, limitRequests)
	phone, tablet := server.SignIn(t, "anna@example.com"), server.SignIn(t, "anna@example.com")
	testutil.SendConcurrently(requestBurst, func(int) testutil.Response { return phone.Get(t, "/me") })

	response := tablet.Get(t, "/me")

	response.AssertProblem(t, http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
	server.SignIn(t, "ben@example.com").Get(t, "/me").RequireSuccess(t)
	server.CreateGuest().Get(t, "/healthz").RequireSuccess(t)
}

func TestRateLimit_CountsInvalidTokens(t *testing.T) {
	t.Parallel()
	server := testutil.StartServer(t, limitRequests)

	statusCounts := testutil.SendConcurrently(requestBurst+2, func(index int) testutil.Response {
		return server.CreateClient(fmt.Sprint("invalid", index)).Get(t, "/me")
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: requestBurst, http.StatusTooManyRequests: 2}, statusCounts)
}

func TestRateLimit_GroupsGuestsOfTrustedProxyByNetwork(t *testing.T) {
	t.Parallel()
	client := testutil.StartServer(t, limitRequests, func(cfg *config.Config, _ *app.Dependencies) {
		cfg.TrustedProxies = []string{"127.0.0.0/8"}
	}).CreateGuest()

	for addressFormat, expectedCount := range map[string]int{"192.0.2.%d": 0, "2001:db8:%d::1": 0, "2001:db8:f::%d": 2} {
		statusCounts := testutil.SendConcurrently(requestBurst+2, func(index int) testutil.Response {
			return client.SendBytes(t, http.MethodGet, "/healthz", http.Header{"X-Forwarded-For": {fmt.Sprintf(addressFormat, index)}}, nil)
		})
		assert.Equal(t, expectedCount, statusCounts[http.StatusTooManyRequests], addressFormat)
	}
}

func TestResponses_CompressOnlyJSON(t *testing.T) {
	t.Parallel()
	client := testutil.StartServer(t).CreateOwner(t)
	mediaPath := testutil.BuildPath("media", client.UploadFile(t, bytes.Repeat(testmedia.BuildPDF(), 100)))

	assert.True(t, client.Get(t, "/brands").WasCompressed)
	assert.False(t, client.Get(t, mediaPath).WasCompressed)
}

func TestResponses_ForbidCachingOfJSON(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "no-store", testutil.StartServer(t).CreateOwner(t).Get(t, "/me").Header.Get("Cache-Control"))
}

func TestLogs_HoldNoTokenCodeOrAddress(t *testing.T) {
	t.Parallel()
	logFile := lo.Must(os.Create(filepath.Join(t.TempDir(), "requests.log")))
	defer logFile.Close()
	server := testutil.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(logFile, nil))
	})
	const email = "anna@example.com"
	requestID := server.CreateGuest().Post(t, "/auth/email/request", testutil.JSON{"email": email}).Header.Get("X-Request-Id")
	code := server.ListMail(email)[0].Subject[:6]
	session := testutil.Decode[api.Session](t, server.CreateGuest().Post(t, "/auth/email/verify", testutil.JSON{"email": email, "code": code}))

	server.CreateClient(session.Token).Get(t, "/pros?q="+email).RequireSuccess(t)

	logText := string(lo.Must(os.ReadFile(logFile.Name())))
	assert.Contains(t, logText, requestID)
	assert.NotRegexp(t, email+"|"+session.Token+`|[" ]`+code, logText)
}

func TestRequest_SucceedsWhenQueueIsDown(t *testing.T) {
	t.Parallel()
	server := testutil.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Queue = failingQueue{dependencies.Queue}
	})

	pro := server.CreateVerifiedPro(t)

	assert.Equal(t, []uuid.UUID{pro.ProID}, pro.ListIDs(t, "/pros"))
}

type failingQueue struct{ job.Queue }

func (failingQueue) Enqueue(context.Context, job.Task) error { return errors.New("connection refused") }
