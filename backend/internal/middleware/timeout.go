package middleware

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// errorResponseTimeout leaves time to write the error after the context has expired.
const errorResponseTimeout = 5 * time.Second

// SetTimeout bounds the time to read the body, run the handler and write the response.
func SetTimeout(timeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		deadline := time.Now().Add(timeout)
		connectionDeadline := deadline.Add(errorResponseTimeout)
		connection := http.NewResponseController(c.Writer)
		if err := errors.Join(connection.SetReadDeadline(connectionDeadline), connection.SetWriteDeadline(connectionDeadline)); err != nil {
			AbortWithError(c, err)
			return
		}
		ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
		defer cancel()
		// Keep the original request object, because net/http removes its multipart files.
		*c.Request = *c.Request.WithContext(ctx)
		c.Next()
	}
}
