// Command dev runs the server with stand-ins for SMTP, Redis and Google, on a database
// that it creates, migrates and seeds.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"log/slog"
	"net"
	"net/url"
	"os"
	"os/signal"
	"syscall"
	"time"

	"coachline.app/backend/dev/fake"
	"coachline.app/backend/dev/seed"
	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/testutil/testdb"
)

const (
	raisedLimit = 100_000

	startupMessage = `
Coachline is running
  API              %[1]s
  Sent mail        %[1]s/dev/mail
  Browser preview  http://localhost:8082
  Phone            scan Expo's QR code
  Test logins      backend/dev/README.md

`
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and media directory, and delete both on exit")
	flag.Parse()
	if err := run(*isTemporary); err != nil {
		log.Fatal(err)
	}
}

func run(isTemporary bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if isTemporary {
		return serveTemporary(ctx)
	}
	databaseURL, err := testdb.CreateConfiguredDatabase(ctx)
	if err != nil {
		return err
	}
	return serve(ctx, databaseURL, cmp.Or(os.Getenv("MEDIA_DIR"), ".media"))
}

func serveTemporary(ctx context.Context) error {
	databaseURL, dropDatabase, err := testdb.CreateTemporaryDatabase(ctx)
	if err != nil {
		return err
	}
	mediaDirectory, err := os.MkdirTemp("", "coachline-media-")
	if err == nil {
		err = serve(ctx, databaseURL, mediaDirectory)
	}
	return errors.Join(err, os.RemoveAll(mediaDirectory), dropDatabase())
}

func serve(ctx context.Context, databaseURL, mediaDirectory string) error {
	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("HTTP_ADDR"), ":8080"))
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	cfg := config.Config{
		Database:       config.Database{DatabaseURL: databaseURL},
		JWTSecret:      "development-only-secret",
		PublicURL:      url.URL{Scheme: "http", Host: fmt.Sprint("localhost:", listener.Addr().(*net.TCPAddr).Port)},
		MediaDirectory: mediaDirectory,
		Limits:         config.GetDefaultLimits(),
	}
	cfg.CodesPerEmail, cfg.CodesPerIP = raisedLimit, raisedLimit

	db, pool, err := database.Open(ctx, databaseURL, cfg.DatabaseConnections, time.Now)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := seed.FillIfEmpty(context.WithoutCancel(ctx), cfg, db); err != nil {
		return fmt.Errorf("seed database: %w", err)
	}

	mailer := &fake.Mailer{Logger: slog.Default()}
	server, err := app.New(cfg, app.Dependencies{
		DB: db, Mailer: mailer, Queue: fake.NewQueue(), Google: fake.GoogleVerifier{},
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return err
	}
	server.Handler = addDevRoutes(server.Handler, mailer)
	fmt.Printf(startupMessage, cfg.PublicURL.String())
	return server.Serve(ctx, listener)
}
