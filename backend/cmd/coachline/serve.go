package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/mail"
	"coachline.app/backend/internal/service/auth"
)

const googleTimeout = 10 * time.Second

func runServer(command *cobra.Command, _ []string) error {
	ctx := command.Context()
	cfg, err := config.ParseProduction(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	slog.SetDefault(logger)

	mailer, mailerErr := mail.NewSMTPMailer(cfg.SMTP)
	google, googleErr := auth.NewIDTokenVerifier(ctx, cfg.GoogleClientID, &http.Client{Timeout: googleTimeout})
	queue, queueErr := job.NewRedisQueue(cfg.RedisURL, "coachline")
	if err := errors.Join(mailerErr, googleErr, queueErr); err != nil {
		return err
	}
	defer queue.Close()
	db, pool, err := database.Open(ctx, cfg.DatabaseURL, cfg.DatabaseConnections, time.Now)
	if err != nil {
		return err
	}
	defer pool.Close()

	server, err := app.New(cfg.Config, app.Dependencies{DB: db, Mailer: mailer, Queue: queue, Google: google, Logger: logger})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", cfg.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}
