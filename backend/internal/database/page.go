package database

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/internal/apperror"
)

const defaultPageSize = 20

// PageRequest holds the cursor and limit query parameters.
type PageRequest struct {
	Cursor *string
	Limit  *int
}

// GetSize returns the number of rows per page.
func (r PageRequest) GetSize() int {
	return lo.FromPtrOr(r.Limit, defaultPageSize)
}

// Page is one page of rows. NextCursor is null on the last page.
type Page[T any] struct {
	Rows       []T
	NextCursor nullable.Nullable[string]
}

// Keyset is a total order of rows of type T.
type Keyset[T any] struct {
	// Columns are trusted SQL expressions, the last of which is unique.
	Columns   []string
	Ascending bool
	// GetValues returns the values of Columns for row.
	GetValues func(row T) []any
}

// FindPage returns the rows of query that follow request.Cursor in the keyset's order.
func (k Keyset[T]) FindPage(query *gorm.DB, request PageRequest) (Page[T], error) {
	query, err := k.SelectPage(query, request)
	if err != nil {
		return Page[T]{}, err
	}
	rows, err := FindAll[T](query, "page")
	if err != nil {
		return Page[T]{}, err
	}
	return k.buildPage(rows, request.GetSize())
}

// SelectPage restricts query to the requested page and the first row of the next one.
func (k Keyset[T]) SelectPage(query *gorm.DB, request PageRequest) (*gorm.DB, error) {
	query, err := k.SeekCursor(query, request.Cursor)
	if err != nil {
		return nil, err
	}
	direction := lo.Ternary(k.Ascending, " ASC", " DESC")
	return query.Order(strings.Join(k.Columns, direction+", ") + direction).Limit(request.GetSize() + 1), nil
}

// SeekCursor restricts query to the rows after cursor.
func (k Keyset[T]) SeekCursor(query *gorm.DB, cursor *string) (*gorm.DB, error) {
	if lo.FromPtr(cursor) == "" {
		return query, nil
	}
	values, err := decodeCursor(*cursor)
	if err != nil || len(values) != len(k.Columns) {
		return nil, apperror.NewFieldError("cursor", "invalid")
	}
	operator := lo.Ternary(k.Ascending, ">", "<")
	return query.Where(fmt.Sprintf("(%s) %s ?", strings.Join(k.Columns, ", "), operator), values), nil
}

// buildPage cuts rows to pageSize. A row beyond pageSize means that a next page exists.
func (k Keyset[T]) buildPage(rows []T, pageSize int) (Page[T], error) {
	if len(rows) <= pageSize {
		return Page[T]{Rows: rows, NextCursor: nullable.NewNullNullable[string]()}, nil
	}
	encoded, err := json.Marshal(k.GetValues(rows[pageSize-1]))
	if err != nil {
		return Page[T]{}, fmt.Errorf("encode cursor: %w", err)
	}
	cursor := base64.RawURLEncoding.EncodeToString(encoded)
	return Page[T]{Rows: rows[:pageSize], NextCursor: nullable.NewNullableWithValue(cursor)}, nil
}

// decodeCursor returns the cursor's values as text, which PostgreSQL parses by column type.
func decodeCursor(cursor string) ([]string, error) {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return nil, err
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	// A float64 would print 1234567 with an exponent, which is not a valid integer.
	decoder.UseNumber()
	var values []any
	if err := decoder.Decode(&values); err != nil {
		return nil, err
	}
	return MapRows(values, func(value any) string { return fmt.Sprint(value) }), nil
}

// MapRows converts each of rows. The result is never nil.
func MapRows[T, R any](rows []T, convert func(T) R) []R {
	return lo.Map(rows, func(row T, _ int) R { return convert(row) })
}
