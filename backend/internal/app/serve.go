package app

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"coachline.app/backend/internal/job"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 64 << 10
)

// Serve runs the API on listener, with the event listener, task workers, schedules and
// metrics. When ctx ends, it lets open requests finish and returns.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, a.Handler) })
	group.Go(func() error { return a.serveMetrics(ctx) })
	group.Go(func() error { return a.dependencies.Queue.Run(ctx, a.listTaskHandlers()) })
	group.Go(func() error { return job.RunSchedules(ctx, a.config.DatabaseURL, a.ListSchedules()) })
	a.Services.Hub.Run(ctx, a.config.DatabaseURL)

	if err := group.Wait(); err != nil {
		return err
	}
	return a.rateLimitStore.Close(ctx)
}

func (a *App) serveMetrics(ctx context.Context) error {
	if a.config.MetricsAddr == "" {
		return nil
	}
	listener, err := net.Listen("tcp", a.config.MetricsAddr)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDR: %w", err)
	}
	return serveHTTP(ctx, listener, promhttp.HandlerFor(a.metrics, promhttp.HandlerOpts{}))
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{Handler: handler, ReadHeaderTimeout: readHeaderTimeout, IdleTimeout: idleTimeout, MaxHeaderBytes: maxHeaderBytes}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if server.Shutdown(shutdownCtx) != nil {
		return server.Close()
	}
	return nil
}
