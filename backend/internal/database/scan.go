package database

import (
	"github.com/samber/lo"
	"gorm.io/gorm"
)

// positionalRow is a row type that is scanned by column position. The most requested rows
// implement it, because GORM's mapping by name takes a third of the time of such a request.
type positionalRow interface {
	// ListScanTargets returns a pointer for each selected column, in order.
	ListScanTargets() []any
}

func scanRows[T any](query *gorm.DB, result *[]T) error {
	var row T
	positional, isPositional := any(&row).(positionalRow)
	if !isPositional {
		return query.Find(result).Error
	}
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	targets := positional.ListScanTargets()
	for rows.Next() {
		// Reset row, so that no scanner reuses a slice of the previous one.
		row = lo.Empty[T]()
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		*result = append(*result, row)
	}
	return rows.Err()
}
