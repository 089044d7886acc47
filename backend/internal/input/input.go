// Package input normalizes and validates request fields that several domains share.
package input

import (
	"net/mail"
	"strings"

	"github.com/oapi-codegen/nullable"
	"golang.org/x/text/currency"
	"golang.org/x/text/language"

	"coachline.app/backend/internal/apperror"
)

// NormalizeEmail trims and lower-cases the address in the field "email".
func NormalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(normalized)
	_, domain, _ := strings.Cut(normalized, "@")
	if err != nil || address.Address != normalized || !strings.Contains(domain, ".") {
		return "", apperror.NewFieldError("email", "invalid_email")
	}
	return normalized, nil
}

// ValidateCountry accepts nil or an ISO 3166-1 code in the field "country".
func ValidateCountry(code *string) error {
	if code == nil {
		return nil
	}
	if region, err := language.ParseRegion(*code); err != nil || !region.IsCountry() {
		return apperror.NewFieldError("country", "invalid")
	}
	return nil
}

// ValidateCurrency accepts nil or a current or historic ISO 4217 code in the field "currency".
func ValidateCurrency(code *string) error {
	if code == nil {
		return nil
	}
	if _, err := currency.ParseISO(*code); err != nil {
		return apperror.NewFieldError("currency", "invalid")
	}
	return nil
}

// TrimText returns text without surrounding whitespace, or nil when text is nil.
func TrimText(text *string) *string {
	if text == nil {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// AssignOptional copies value to target unless value is nil.
func AssignOptional[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

// UnwrapNullable returns nil for an omitted field, and otherwise a pointer to the
// field's value, which is nil for null.
func UnwrapNullable[T any](field nullable.Nullable[T]) **T {
	if !field.IsSpecified() {
		return nil
	}
	var value *T
	if !field.IsNull() {
		value = new(field.MustGet())
	}
	return &value
}
