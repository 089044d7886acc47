package middleware

import "github.com/gin-gonic/gin"

// SetDefaultHeaders forbids content sniffing, and caching unless a handler allows it.
func SetDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
