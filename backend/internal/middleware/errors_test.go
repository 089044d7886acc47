package middleware

import (
	"context"
	"fmt"
	"io/fs"
	"net"
	"syscall"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestClassifyError_SeparatesRetryableFailuresFromBugs(t *testing.T) {
	t.Parallel()
	for cause, expectedCode := range map[error]string{
		&pgconn.PgError{Code: pgerrcode.DeadlockDetected}:    "unavailable",
		&pgconn.PgError{Code: pgerrcode.ForeignKeyViolation}: "unavailable",
		&pgconn.PgError{Code: pgerrcode.AdminShutdown}:       "unavailable",
		&pgconn.PgError{Code: pgerrcode.DiskFull}:            "unavailable",
		&net.OpError{Op: "read", Err: syscall.ECONNRESET}:    "unavailable",
		context.DeadlineExceeded:                             "unavailable",
		&fs.PathError{Op: "write", Err: syscall.ENOSPC}:      "server_storage_full",
		&pgconn.PgError{Code: pgerrcode.SyntaxError}:         "internal_error",
	} {
		assert.Equal(t, expectedCode, classifyError(fmt.Errorf("load vehicle: %w", cause)).Code, "%v", cause)
	}
}
