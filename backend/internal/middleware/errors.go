// Package middleware holds the Gin handlers that run around every controller.
package middleware

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:        http.StatusInternalServerError,
	apperror.Malformed:       http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.Gone:            http.StatusGone,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.UnsupportedType: http.StatusUnsupportedMediaType,
	apperror.Invalid:         http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
	apperror.StorageFull:     http.StatusInsufficientStorage,
}

// AbortWithError ends the request with the problem details of err, and records err for
// the request log.
func AbortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		// Break the connection, so that the client does not take a partial body for a whole one.
		_ = http.NewResponseController(c.Writer).SetWriteDeadline(time.Unix(0, 1))
		return
	}
	appError := classifyError(err)
	status := statusByKind[appError.Kind]
	c.Writer.Header().Del("Content-Disposition")
	c.Header("Content-Type", "application/problem+json")
	c.JSON(status, api.Problem{
		Title:  http.StatusText(status),
		Status: status,
		Code:   appError.Code,
		Detail: appError.Detail,
		Params: lo.EmptyableToPtr(appError.Params),
		Errors: lo.EmptyableToPtr(appError.Fields),
	})
}

// RecoverPanics turns a panic into a 500 response.
func RecoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(io.Discard, func(c *gin.Context, recovered any) {
		AbortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	var sqlState string
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		sqlState = pgError.Code
	}

	switch {
	case pgerrcode.IsDataException(sqlState):
		return apperror.New(apperror.Invalid, "invalid_value", "a value is out of range or contains a NUL byte or invalid UTF-8")
	case errors.Is(err, context.Canceled):
		return apperror.New(apperror.Malformed, "request_cancelled", "the client closed the connection")
	case errors.Is(err, syscall.ENOSPC), errors.Is(err, syscall.EDQUOT):
		return apperror.New(apperror.StorageFull, "server_storage_full", "the server has no free disk space")
	case pgerrcode.IsTransactionRollback(sqlState), sqlState == pgerrcode.ForeignKeyViolation:
		return apperror.New(apperror.Unavailable, "unavailable", "a concurrent request changed the same records; retry the request")
	case isConnectionError(err), pgerrcode.IsOperatorIntervention(sqlState), pgerrcode.IsInsufficientResources(sqlState):
		return apperror.New(apperror.Unavailable, "unavailable", "the database is unavailable; retry the request")
	}
	return apperror.New(apperror.Internal, "internal_error", "the server failed; X-Request-Id identifies the log entry")
}

func isConnectionError(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded)
}
