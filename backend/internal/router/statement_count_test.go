package router_test

import (
	"context"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm/logger"

	"coachline.app/backend/internal/app"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/testutil"
)

// statementCounter counts the SQL statements of handlers, and not those of schedules.
type statementCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *statementCounter) Trace(ctx context.Context, _ time.Time, _ func() (string, int64), _ error) {
	if ctx.Value(gin.ContextKey) != nil {
		c.count.Add(1)
	}
}

func TestLists_RunSameStatementCountForAnyPageSize(t *testing.T) {
	t.Parallel()
	counter := &statementCounter{Interface: logger.Discard}
	f := createFixture(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.DB.Logger = counter })
	f.server.SuspendPro(t, f.server.CreateVerifiedPro(t))
	f.addRecords(t)
	f.addRecords(t)

	for _, o := range operations {
		if o.findRoute(t).Operation.Parameters.GetByInAndName(openapi3.ParameterInQuery, "limit") == nil {
			continue
		}
		client := f.clients[o.allowedRoles[0]]
		path := f.expandPlaceholders(t, client, o.path) + lo.Ternary(strings.Contains(o.path, "?"), "&", "?")

		counter.count.Store(0)
		client.Get(t, path+"limit=1").RequireSuccess(t)
		expectedCount := counter.count.Swap(0)
		page := testutil.Decode[struct{ Items []any }](t, client.Get(t, path+"limit=100"))

		assert.Greater(t, len(page.Items), 1, o.path)
		assert.Positive(t, expectedCount, o.path)
		assert.Equal(t, expectedCount, counter.count.Load(), o.path)
	}
}
