// Package router assembles the middleware and the routes.
package router

import (
	"compress/gzip"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/sethvargo/go-limiter"

	"coachline.app/backend/api"
	"coachline.app/backend/api/server"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/controller"
	"coachline.app/backend/internal/middleware"
)

const (
	requestTimeout   = 30 * time.Second
	streamingTimeout = 2 * time.Hour
	// Larger uploads are spooled to a temporary file.
	maxMultipartMemoryBytes = 1 << 20
)

// Options holds the dependencies of the middleware.
type Options struct {
	Logger         *slog.Logger
	Metrics        prometheus.Registerer
	RateLimitStore limiter.Store
	TrustedProxies []string
}

func init() {
	gin.SetMode(gin.ReleaseMode)
	// Requests are validated against openapi.yaml, not by struct tags.
	binding.Validator = nil
}

// New returns the handler of every operation in openapi.yaml.
func New(handlers *controller.Controller, options Options) (http.Handler, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.MaxMultipartMemory = maxMultipartMemoryBytes
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("apply TRUSTED_PROXIES: %w", err)
	}
	engine.Use(
		middleware.LogRequests(options.Logger),
		middleware.RecordMetrics(options.Metrics),
		middleware.RecoverPanics(),
		middleware.SetDefaultHeaders,
	)
	engine.NoRoute(handleErrors(func(*gin.Context) error { return apperror.NewNotFound("route") }))
	guards := []gin.HandlerFunc{
		middleware.LimitRate(options.RateLimitStore, handlers.Auth),
		middleware.Authenticate(handlers.Auth),
		middleware.ValidateRequest(spec),
	}

	streaming := engine.Group("", middleware.SetTimeout(streamingTimeout)).Group("", guards...)
	streaming.POST("/media", handleErrors(handlers.UploadMedia))
	streaming.GET("/media/:key", handleErrors(handlers.GetMedia))
	streaming.POST("/vehicles/:vehicleId/entry-imports", handleErrors(handlers.ImportServiceEntries))
	streaming.GET("/me/export", handleErrors(handlers.ExportAccount))
	streaming.GET("/ws", handleErrors(handlers.OpenSocket))

	registerGeneratedRoutes(engine.Group("", middleware.SetTimeout(requestTimeout)).Group("", guards...), handlers)
	return compressJSON(engine)
}

// compressJSON leaves media and exports as they are, because they are already compressed.
func compressJSON(handler http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{gin.MIMEJSON}), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrap(handler), nil
}

func registerGeneratedRoutes(group gin.IRouter, handlers server.StrictServerInterface) {
	rejectMalformed := func(c *gin.Context, err error) {
		middleware.AbortWithError(c, apperror.New(apperror.Malformed, "malformed_request", "%s", err))
	}
	strictHandler := server.NewStrictHandlerWithOptions(handlers, []server.StrictMiddlewareFunc{copyContext}, server.StrictGinServerOptions{
		RequestErrorHandlerFunc:  rejectMalformed,
		HandlerErrorFunc:         middleware.AbortWithError,
		ResponseErrorHandlerFunc: middleware.AbortWithError,
	})
	server.RegisterHandlersWithOptions(group, strictHandler, server.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { rejectMalformed(c, err) },
	})
}

// copyContext passes handlers an unpooled context, because database/sql can still read
// it after Gin has reused the original for another request.
func copyContext(next server.StrictHandlerFunc, _ string) server.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func handleErrors(handle func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handle(c); err != nil {
			middleware.AbortWithError(c, err)
		}
	}
}
