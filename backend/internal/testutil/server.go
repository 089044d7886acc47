// Package testutil starts a complete server on a database of its own for each test, and
// provides clients and factories for it.
package testutil

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"coachline.app/backend/dev/fake"
	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/mail"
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
	elapsed    *atomic.Int64
}

// Option changes the settings or dependencies of a Server before it starts.
type Option func(cfg *config.Config, dependencies *app.Dependencies)

// StartServer starts a Server that stops when t ends.
func StartServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	cfg := config.Config{
		Database:       config.Database{DatabaseURL: CreateDatabase(t)},
		JWTSecret:      "test-secret",
		MediaDirectory: t.TempDir(),
		Limits:         config.GetDefaultLimits(),
	}
	cfg.DatabaseConnections, cfg.RequestBurst = 5, 1_000_000
	return startInstance(t, cfg, new(atomic.Int64), options)
}

// StartSecondInstance starts a Server that shares the database, media and clock of s.
func (s *Server) StartSecondInstance(t *testing.T) *Server {
	t.Helper()
	return startInstance(t, s.Config, s.elapsed, nil)
}

// CreateDatabase returns the URL of a migrated database that is dropped when t ends.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, dropDatabase, err := testdb.CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	return databaseURL
}

func startInstance(t *testing.T, cfg config.Config, elapsed *atomic.Int64, options []Option) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	cfg.PublicURL = url.URL{Scheme: "http", Host: listener.Addr().String()}
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	server := &Server{
		Config: cfg, Mailer: &fake.Mailer{Logger: logger}, Queue: fake.NewQueue(),
		httpClient: &http.Client{Transport: &http.Transport{}}, elapsed: elapsed,
	}

	db, pool, err := database.Open(t.Context(), cfg.DatabaseURL, cfg.DatabaseConnections, server.getTime)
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

// RunSchedules runs every schedule once, and waits for the tasks that they queue.
func (s *Server) RunSchedules(t *testing.T) {
	t.Helper()
	for _, schedule := range s.ListSchedules() {
		require.NoError(t, schedule.Run(t.Context()), schedule.Name)
		s.Queue.WaitUntilIdle()
	}
}

// ListMail returns the mail to recipient, newest first, once the queue is idle.
func (s *Server) ListMail(recipient string) []mail.Message {
	s.Queue.WaitUntilIdle()
	return s.Mailer.ListMessages(recipient)
}

// ExecuteSQL runs a statement on the server's database.
func (s *Server) ExecuteSQL(t *testing.T, statement string, arguments ...any) {
	t.Helper()
	require.NoError(t, s.DB.Exec(statement, arguments...).Error)
}

// CloneRow inserts copyCount copies of the row with id into table, under new ids.
func (s *Server) CloneRow(t *testing.T, table string, id uuid.UUID, copyCount int) {
	t.Helper()
	s.ExecuteSQL(t, fmt.Sprintf(`
		INSERT INTO %[1]s SELECT clone.* FROM %[1]s AS source, generate_series(1, ?) AS copy_number,
			jsonb_populate_record(source, jsonb_build_object('id', md5(concat(source.id, copy_number)))) AS clone
		WHERE source.id = ?`, table), copyCount, id)
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(t *testing.T, table string) int {
	t.Helper()
	rowCount, err := database.CountRows(s.DB.Table(table), table)
	require.NoError(t, err)
	return rowCount
}

// ListMediaPaths returns the path of every file in the media directory.
func (s *Server) ListMediaPaths() []string {
	return lo.Must(filepath.Glob(filepath.Join(s.Config.MediaDirectory, "*", "*")))
}

// AdvanceClock moves the server's clock forward by duration.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.elapsed.Add(int64(duration))
}

// getTime advances by one microsecond per call, so that creation times are distinct.
func (s *Server) getTime() time.Time {
	return StartTime.Add(time.Duration(s.elapsed.Add(int64(time.Microsecond))))
}
