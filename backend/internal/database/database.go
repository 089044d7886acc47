// Package database opens and migrates PostgreSQL, and holds shared query helpers.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"coachline.app/backend/migrations"
)

const connectTimeout = 5 * time.Second

// Open connects to databaseURL and applies the pending migrations. Services read the
// current time from db.NowFunc, which is getTime. The caller closes pool.
func Open(ctx context.Context, databaseURL string, maxConnections int, getTime func() time.Time) (db *gorm.DB, pool *sql.DB, err error) {
	if pool, err = openPool(ctx, databaseURL, maxConnections); err != nil {
		return nil, nil, err
	}
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, nil, errors.Join(err, pool.Close())
	}
	db, err = openORM(pool, getTime)
	return db, pool, err
}

func openPool(ctx context.Context, databaseURL string, maxConnections int) (*sql.DB, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig.ConnectTimeout = connectTimeout
	connConfig.RuntimeParams["jit"] = "off"
	connConfig.RuntimeParams["random_page_cost"] = "1.1"
	connConfig.RuntimeParams["timezone"] = "UTC"

	pool := stdlib.OpenDB(*connConfig)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	if err := pool.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

func openORM(pool *sql.DB, getTime func() time.Time) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		CreateBatchSize:        1000,
		Logger:                 logger.Discard,
		NowFunc:                func() time.Time { return getTime().UTC().Truncate(time.Microsecond) },
	})
	if err != nil {
		return nil, fmt.Errorf("open GORM: %w", err)
	}
	db.ClauseBuilders["LIMIT"] = buildLiteralLimit
	return db, nil
}

// applyMigrations holds an advisory lock, so that instances can start together.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
