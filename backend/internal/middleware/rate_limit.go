package middleware

import (
	"fmt"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/config"
)

// NewRateLimitStore returns buckets of RequestBurst tokens that refill at RequestsPerSecond.
func NewRateLimitStore(limits config.Limits) (limiter.Store, error) {
	store, err := memorystore.New(&memorystore.Config{
		Tokens:        uint64(limits.RequestBurst),
		Interval:      time.Second * time.Duration(limits.RequestBurst) / time.Duration(limits.RequestsPerSecond),
		SweepInterval: time.Minute,
		SweepMinTTL:   10 * time.Minute,
	})
	if err != nil {
		return nil, fmt.Errorf("create rate limit store: %w", err)
	}
	return store, nil
}

// LimitRate limits requests per user, and per IP address for guests.
func LimitRate(store limiter.Store) gin.HandlerFunc {
	return func(c *gin.Context) {
		user := GetPrincipal(c).User
		key := user.ID.String()
		if user.IsGuest() {
			key = c.ClientIP()
		}
		burst, _, resetNanoseconds, isAllowed, err := store.Take(c.Request.Context(), key)
		if err != nil {
			AbortWithError(c, fmt.Errorf("take rate limit token: %w", err))
			return
		}
		if !isAllowed {
			delay := time.Until(time.Unix(0, int64(resetNanoseconds)))
			c.Header("Retry-After", strconv.Itoa(int(delay.Seconds())+1))
			AbortWithError(c, apperror.New(apperror.RateLimited, "rate_limited", "the burst limit of %d requests is reached", burst))
		}
	}
}
