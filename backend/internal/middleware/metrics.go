package middleware

import (
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// RecordMetrics observes the duration of each request by route and status.
func RecordMetrics(registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "coachline_http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: prometheus.ExponentialBuckets(0.001, 3, 9),
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		route := "unmatched"
		if c.FullPath() != "" {
			route = getRouteKey(c)
		}
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
	}
}
