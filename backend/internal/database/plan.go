package database

import (
	"context"
	"database/sql"
	"strconv"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// WithCustomPlans returns a session whose queries PostgreSQL plans for their values. Search
// filters are skewed, so a cached generic plan can be 50 times slower.
func WithCustomPlans(db *gorm.DB) *gorm.DB {
	session := db.WithContext(db.Statement.Context)
	session.Statement.ConnPool = unnamedStatementPool{db.Statement.ConnPool}
	return session
}

// unnamedStatementPool runs queries as unnamed statements, whose plans are never cached.
type unnamedStatementPool struct{ gorm.ConnPool }

func (p unnamedStatementPool) QueryContext(ctx context.Context, query string, args ...any) (*sql.Rows, error) {
	return p.ConnPool.QueryContext(ctx, query, append([]any{pgx.QueryExecModeCacheDescribe}, args...)...)
}

// buildLiteralLimit writes LIMIT without a parameter. With one, PostgreSQL assumes that a
// tenth of the rows is read, and plans the statement again on every execution.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit, _ := limitClause.Expression.(clause.Limit)
	if limit.Limit == nil || *limit.Limit < 0 || limit.Offset > 0 {
		limitClause.Build(builder)
		return
	}
	clause.Expr{SQL: "LIMIT " + strconv.Itoa(*limit.Limit)}.Build(builder)
}
