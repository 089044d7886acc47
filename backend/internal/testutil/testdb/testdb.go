// Package testdb creates the databases of development and tests on the PostgreSQL server
// at DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/joho/godotenv"
	"github.com/samber/lo"

	"coachline.app/backend/internal/database"
	"coachline.app/backend/migrations"
)

const defaultURL = "postgres:///coachline_dev"

// loadConfiguredURL reads DATABASE_URL from the environment or from the root .env file.
var loadConfiguredURL = sync.OnceValues(func() (*url.URL, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	if err := godotenv.Load(filepath.Join(filepath.Dir(sourcePath), "../../../../.env")); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("read .env: %w", err)
	}
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") || len(parsed.Path) < 2 {
		return nil, errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	return parsed, nil
})

// createTemplate returns the name of a migrated database, which contains a hash of the
// migrations. It gets that name only when complete.
var createTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	hash := sha256.New()
	for _, entry := range lo.Must(migrations.Files.ReadDir(".")) {
		hash.Write(lo.Must(migrations.Files.ReadFile(entry.Name())))
	}
	var name string
	err := withAdminConnection(ctx, func(conn *pgx.Conn) error {
		// Only its owner may copy a database, so each role has a template of its own.
		hash.Write([]byte(conn.Config().User))
		name = fmt.Sprintf("coachline_template_%x", hash.Sum(nil)[:6])
		return createIfMissing(ctx, conn, name, func() error { return buildTemplate(ctx, conn, name) })
	})
	return name, err
})

// CreateConfiguredDatabase creates the database that DATABASE_URL names, if it is
// missing, and returns its URL.
func CreateConfiguredDatabase(ctx context.Context) (string, error) {
	configuredURL, err := loadConfiguredURL()
	if err != nil {
		return "", err
	}
	name := strings.TrimPrefix(configuredURL.Path, "/")
	return configuredURL.String(), withAdminConnection(ctx, func(conn *pgx.Conn) error {
		return createIfMissing(ctx, conn, name, func() error { return executeDDL(ctx, conn, "CREATE DATABASE %s", name) })
	})
}

// CreateTemporaryDatabase returns the URL of a new migrated database, and a function that drops it.
func CreateTemporaryDatabase(ctx context.Context) (databaseURL string, drop func() error, err error) {
	templateName, err := createTemplate()
	if err != nil {
		return "", nil, err
	}
	name := generateName()
	ctx = context.WithoutCancel(ctx)
	drop = func() error {
		return withAdminConnection(ctx, func(conn *pgx.Conn) error { return executeDDL(ctx, conn, "DROP DATABASE %s", name) })
	}
	return buildURL(name), drop, withAdminConnection(ctx, func(conn *pgx.Conn) error {
		return executeDDL(ctx, conn, "CREATE DATABASE %s TEMPLATE %s", name, templateName)
	})
}

func buildTemplate(ctx context.Context, conn *pgx.Conn, name string) error {
	draftName := generateName()
	if err := executeDDL(ctx, conn, "CREATE DATABASE %s", draftName); err != nil {
		return err
	}
	_, pool, err := database.Open(ctx, buildURL(draftName), 2, time.Now)
	if err != nil {
		return errors.Join(err, executeDDL(ctx, conn, "DROP DATABASE %s", draftName))
	}
	return errors.Join(pool.Close(), executeDDL(ctx, conn, "ALTER DATABASE %s RENAME TO %s", draftName, name))
}

func createIfMissing(ctx context.Context, conn *pgx.Conn, name string, create func() error) error {
	if _, err := conn.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return fmt.Errorf("lock database name %s: %w", name, err)
	}
	var exists bool
	if err := conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil || exists {
		return err
	}
	return create()
}

func withAdminConnection(ctx context.Context, action func(conn *pgx.Conn) error) error {
	configuredURL, err := loadConfiguredURL()
	if err != nil {
		return err
	}
	conn, err := pgx.Connect(ctx, buildURL("postgres"))
	if err != nil {
		return fmt.Errorf("cannot reach PostgreSQL at %s. Start it, and set DATABASE_URL in .env (see .env.example) to a role with CREATEDB: %w",
			configuredURL.Redacted(), err)
	}
	defer conn.Close(ctx)
	return action(conn)
}

func executeDDL(ctx context.Context, conn *pgx.Conn, format string, identifiers ...string) error {
	statement := fmt.Sprintf(format, database.MapRows(identifiers, func(name string) any { return pgx.Identifier{name}.Sanitize() })...)
	_, err := conn.Exec(ctx, statement)
	return database.WrapError(err, statement)
}

// buildURL requires that loadConfiguredURL has succeeded.
func buildURL(name string) string {
	databaseURL := *lo.Must(loadConfiguredURL())
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func generateName() string {
	return "coachline_test_" + strings.ToLower(rand.Text())
}
