package middleware

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"coachline.app/backend/internal/service/auth"
)

const principalKey = "principal"

// Authenticate resolves the bearer token. A request without one continues as a guest.
func Authenticate(service *auth.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		header := c.GetHeader("Authorization")
		if header == "" {
			return
		}
		_, token, _ := strings.Cut(header, " ")
		principal, err := service.AuthenticateToken(c.Request.Context(), token)
		if err != nil {
			AbortWithError(c, err)
			return
		}
		c.Set(principalKey, principal)
	}
}

// GetPrincipal returns the caller from a Gin context. A guest has the zero value.
func GetPrincipal(ctx context.Context) auth.Principal {
	principal, _ := ctx.Value(principalKey).(auth.Principal)
	return principal
}
