// Package testutil starts a complete server on a database of its own for each test, and
// provides clients and factories for it.
package testutil

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"coachline.app/backend/dev/fake"
	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/testutil/testdb"
)

// StartTime is the time on a new Server's clock.
var StartTime = time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)

// Server is a running server with stand-ins for mail, jobs, Google and the clock.
type Server struct {
	*app.App
	Config config.Config
	DB     *gorm.DB
	Mailer *fake.Mailer
	Queue  *fake.Queue

	httpClient *http.Client
	elapsed    atomic.Int64
}

// Option changes the settings or dependencies of a Server before it starts.
type Option func(cfg *config.Config, dependencies *app.Dependencies)

// StartServer starts a Server that stops when t ends.
func StartServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	databaseURL, dropDatabase, err := testdb.CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	server := &Server{
		Mailer: &fake.Mailer{Logger: logger}, Queue: fake.NewQueue(), httpClient: &http.Client{Transport: &http.Transport{}},
		Config: config.Config{
			Database:       config.Database{DatabaseURL: databaseURL},
			JWTSecret:      "test-secret",
			PublicURL:      url.URL{Scheme: "http", Host: listener.Addr().String()},
			MediaDirectory: t.TempDir(),
			Limits:         config.GetDefaultLimits(),
		},
	}
	db, pool, err := database.Open(t.Context(), databaseURL, 5, server.getTime)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	server.DB = db

	dependencies := app.Dependencies{DB: db, Mailer: server.Mailer, Queue: server.Queue, Google: fake.GoogleVerifier{}, Logger: logger}
	for _, applyOption := range options {
		applyOption(&server.Config, &dependencies)
	}
	server.App, err = app.New(server.Config, dependencies)
	require.NoError(t, err)

	ctx, stop := context.WithCancel(context.Background())
	serveErrors := make(chan error)
	go func() { serveErrors <- server.Serve(ctx, listener) }()
	t.Cleanup(func() {
		server.httpClient.CloseIdleConnections()
		stop()
		assert.NoError(t, <-serveErrors)
	})
	return server
}

// AdvanceClock moves the server's clock forward by duration.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.elapsed.Add(int64(duration))
}

// getTime advances by one microsecond per call, so that creation times are distinct.
func (s *Server) getTime() time.Time {
	return StartTime.Add(time.Duration(s.elapsed.Add(int64(time.Microsecond))))
}
