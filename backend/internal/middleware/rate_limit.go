package middleware

import (
	"fmt"
	"net/netip"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/service/auth"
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

// LimitRate limits requests per user, and per client network without a signed token.
// It runs before Authenticate, so that a refused request costs no query.
func LimitRate(store limiter.Store, sessions *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		key := GetClientNetwork(c)
		if token := getBearerToken(c); token != "" {
			if claims, err := sessions.ParseToken(token); err == nil {
				key = claims.Subject
			}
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

// GetClientNetwork returns the client's IPv4 address or IPv6 /64 prefix. One IPv6
// subscriber can use every address in that prefix.
func GetClientNetwork(c *gin.Context) string {
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return clientIP
}
