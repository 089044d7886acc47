// Package app builds the server from a Config and its dependencies.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/sethvargo/go-limiter"
	"gorm.io/gorm"

	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/controller"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/mail"
	"coachline.app/backend/internal/middleware"
	"coachline.app/backend/internal/realtime"
	"coachline.app/backend/internal/router"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/account"
	"coachline.app/backend/internal/service/analytics"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/catalog"
	"coachline.app/backend/internal/service/garage"
	"coachline.app/backend/internal/service/marketplace"
	"coachline.app/backend/internal/service/media"
	"coachline.app/backend/internal/service/messaging"
	"coachline.app/backend/internal/service/moderation"
	"coachline.app/backend/internal/service/professional"
	"coachline.app/backend/internal/service/transfer"
)

// Dependencies holds what differs between production, development and tests.
type Dependencies struct {
	DB     *gorm.DB
	Mailer mail.Mailer
	Queue  job.Queue
	Google auth.GoogleVerifier
	Logger *slog.Logger
}

// App is one server instance.
type App struct {
	// Handler serves the API. An entry point may wrap it before calling Serve.
	Handler  http.Handler
	Services *controller.Controller

	config         config.Config
	dependencies   Dependencies
	metrics        *prometheus.Registry
	rateLimitStore limiter.Store
}

// New builds an App on a migrated database.
func New(cfg config.Config, dependencies Dependencies) (*App, error) {
	pool, err := dependencies.DB.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	services, err := buildServices(cfg, dependencies)
	if err != nil {
		return nil, err
	}
	services.PingDatabase = pool.PingContext

	a := &App{Services: services, config: cfg, dependencies: dependencies, metrics: prometheus.NewRegistry()}
	a.metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "coachline"),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: "coachline_sockets", Help: "Open WebSockets."},
			func() float64 { return float64(services.Hub.CountSockets()) }),
	)
	if a.rateLimitStore, err = middleware.NewRateLimitStore(cfg.Limits); err != nil {
		return nil, err
	}
	a.Handler, err = router.New(services, router.Options{
		Logger: dependencies.Logger, Metrics: a.metrics, RateLimitStore: a.rateLimitStore, TrustedProxies: cfg.TrustedProxies,
	})
	return a, err
}

func buildServices(cfg config.Config, dependencies Dependencies) (*controller.Controller, error) {
	db, queue := dependencies.DB, dependencies.Queue
	catalogs, err := catalog.Load(db)
	if err != nil {
		return nil, err
	}
	storage, err := media.NewStorage(cfg.MediaDirectory)
	if err != nil {
		return nil, err
	}
	services := &controller.Controller{
		Auth:          &auth.Service{DB: db, Mailer: dependencies.Mailer, Google: dependencies.Google, Secret: []byte(cfg.JWTSecret), Limits: cfg.Limits},
		Catalog:       catalogs,
		Access:        &access.Service{DB: db},
		Media:         &media.Service{DB: db, Storage: storage, QuotaBytes: cfg.MediaQuotaBytes},
		Analytics:     &analytics.Service{DB: db},
		Professionals: &professional.Service{DB: db, Catalog: catalogs},
		Garage:        &garage.Service{DB: db, Catalog: catalogs},
		Marketplace:   &marketplace.Service{DB: db, Catalog: catalogs},
		Messaging:     &messaging.Service{DB: db, Queue: queue, PublicURL: cfg.PublicURL, ConversationsPerDay: cfg.ConversationsPerDay},
		Transfers:     &transfer.Service{DB: db, Queue: queue, PublicURL: cfg.PublicURL},
	}
	services.Moderation = &moderation.Service{DB: db, Queue: queue, Professionals: services.Professionals}
	services.Account = &account.Service{DB: db, Queue: queue, Garage: services.Garage, Media: services.Media}
	services.Hub = realtime.NewHub(func(ctx context.Context, token string) ([]realtime.Topic, error) {
		principal, err := services.Auth.AuthenticateToken(ctx, token)
		return []realtime.Topic{realtime.NewUserTopic(principal.User.ID), realtime.NewSessionTopic(principal.SessionID)}, err
	})
	return services, nil
}
