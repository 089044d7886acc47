package api

import "time"

// WrapDate converts an optional date column to its API type.
func WrapDate(date *time.Time) *CalendarDate {
	if date == nil {
		return nil
	}
	return &CalendarDate{Time: *date}
}

// UnwrapDate converts an optional API date to its column type.
func UnwrapDate(date *CalendarDate) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
