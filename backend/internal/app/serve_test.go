package app_test

import (
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/testutil"
)

func TestServe_PublishesMetricsOnSeparateAddress(t *testing.T) {
	t.Parallel()
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	require.NoError(t, listener.Close())
	server := testutil.StartServer(t, func(cfg *config.Config, _ *app.Dependencies) { cfg.MetricsAddr = listener.Addr().String() })

	server.CreateGuest().Get(t, testutil.BuildPath("listings", uuid.New())).AssertNotFound(t)

	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Contains(t, fetchMetrics(t, server.Config.MetricsAddr),
			`coachline_http_request_duration_seconds_count{route="GET /listings/:listingId",status="404"} 1`)
	}, testutil.WaitTimeout, 10*time.Millisecond)
	assert.Contains(t, fetchMetrics(t, server.Config.PublicURL.Host), "not_found")
}

func fetchMetrics(t require.TestingT, address string) string {
	response, err := http.Get("http://" + address + "/metrics")
	require.NoError(t, err)
	defer response.Body.Close()
	return string(lo.Must(io.ReadAll(response.Body)))
}
