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
		if c.GetHeader("Authorization") == "" {
			return
		}
		principal, err := service.AuthenticateToken(c.Request.Context(), getBearerToken(c))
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

func getBearerToken(c *gin.Context) string {
	_, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	return token
}
