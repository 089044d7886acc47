package garage

import (
	"cmp"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
)

const (
	firstModelYear   = 1886
	standardVINYear  = 1981
	vinLength        = 17
	maxMileage       = 2_000_000
	maxVehicleCount  = 500
	maxEntryCount    = 20_000
	maxUTCOffset     = 14 * time.Hour
	lastReminderYear = 2200
)

var standardVINPattern = regexp.MustCompile(`^[A-HJ-NPR-Z0-9]{17}$`)

// NormalizeVIN trims and upper-cases vin.
func NormalizeVIN(vin string) string {
	return strings.ToUpper(strings.TrimSpace(vin))
}

// ValidateYearAndVIN checks a model year, and a normalized VIN, which may be empty.
func ValidateYearAndVIN(year int, vin string, now time.Time) error {
	switch currentYear := now.Add(maxUTCOffset).Year(); {
	case year > currentYear:
		return apperror.NewFieldLimitError("year", "too_large", currentYear)
	case vin != "" && year >= standardVINYear && !standardVINPattern.MatchString(vin):
		return apperror.NewFieldError("vin", "invalid_vin")
	case utf8.RuneCountInString(vin) > vinLength:
		return apperror.NewFieldLimitError("vin", "too_long", vinLength)
	}
	return nil
}

// validatePastDate accepts the field "date" from 1886 to today in any time zone.
func validatePastDate(date, now time.Time) error {
	if date.Year() < firstModelYear || date.After(now.Add(maxUTCOffset)) {
		return apperror.NewFieldError("date", "date_out_of_range")
	}
	return nil
}

func validateEntry(entry model.ServiceEntry, now time.Time) error {
	if entry.Cost != nil && entry.Currency == nil {
		return apperror.NewFieldError("currency", "required")
	}
	return cmp.Or(validatePastDate(entry.Date, now), input.ValidateCurrency(entry.Currency))
}

func validateValuation(valuation model.Valuation, now time.Time) error {
	if !valuation.Amount.IsPositive() {
		return apperror.NewFieldError("amount", "not_positive")
	}
	return cmp.Or(validatePastDate(valuation.Date, now), input.ValidateCurrency(&valuation.Currency))
}

func validateReminder(reminder model.Reminder) error {
	if reminder.DueDate == nil && reminder.DueMileage == nil {
		return apperror.NewFieldError("dueDate", "required")
	}
	if date := reminder.DueDate; date != nil && (date.Year() < firstModelYear || date.Year() > lastReminderYear) {
		return apperror.NewFieldError("dueDate", "invalid")
	}
	return nil
}
