package database

import (
	"fmt"
	"strings"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"coachline.app/backend/internal/apperror"
)

// ForUpdate locks the selected rows of the query's main table until the transaction ends.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}}

// IgnoreConflict turns an insert of an existing row into a no-op.
var IgnoreConflict = clause.OnConflict{DoNothing: true}

// FindOne returns the first row of query, or a not-found error that names resource.
func FindOne[T any](query *gorm.DB, resource string) (T, error) {
	row, isFound, err := FindOptional[T](query, resource)
	if err == nil && !isFound {
		return row, apperror.NewNotFound(resource)
	}
	return row, err
}

// FindOptional returns the first row of query, and whether there is one.
func FindOptional[T any](query *gorm.DB, resource string) (T, bool, error) {
	rows, err := FindAll[T](query.Limit(1), resource)
	return lo.FirstOrEmpty(rows), err == nil && len(rows) > 0, err
}

// FindAll returns every row of query. The result is never nil.
func FindAll[T any](query *gorm.DB, resource string) ([]T, error) {
	rows := []T{}
	err := scanRows(query, &rows)
	return rows, WrapError(err, "load "+resource)
}

// CountRows returns the number of rows of query.
func CountRows(query *gorm.DB, resource string) (int, error) {
	var rowCount int64
	err := query.Count(&rowCount).Error
	return int(rowCount), WrapError(err, "count "+resource)
}

// CheckCapacity returns a conflict named code when query already has limit rows. The
// caller must hold a lock that serializes inserts into query.
func CheckCapacity(query *gorm.DB, limit int, code string) error {
	rowCount, err := CountRows(query, "rows for "+code)
	if err == nil && rowCount >= limit {
		return apperror.NewLimitError(code, limit)
	}
	return err
}

// InsertRows inserts rows, which may be empty, in batches.
func InsertRows[T any](tx *gorm.DB, rows []T, resource string) error {
	if len(rows) == 0 {
		return nil
	}
	return WrapError(tx.Create(&rows).Error, "insert "+resource)
}

// UpdateRow writes every column of row. Unlike Save, it never inserts.
func UpdateRow(tx *gorm.DB, row any, resource string) error {
	return WrapError(tx.Model(row).Select("*").Updates(row).Error, "update "+resource)
}

// LockKey holds an advisory lock on key until tx ends.
func LockKey(tx *gorm.DB, key string) error {
	return WrapError(tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error, "acquire advisory lock")
}

// WrapError prefixes a non-nil err with operation.
func WrapError(err error, operation string) error {
	if err != nil {
		return fmt.Errorf("%s: %w", operation, err)
	}
	return nil
}

// Transact runs action in a transaction and returns its result.
func Transact[T any](db *gorm.DB, action func(tx *gorm.DB) (T, error)) (T, error) {
	var result T
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		result, err = action(tx)
		return err
	})
	return result, err
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns a LIKE pattern that matches text literally at any position.
func BuildContainsPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}
