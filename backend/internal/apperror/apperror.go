// Package apperror defines the errors that are reported to API clients.
package apperror

import (
	"errors"
	"fmt"

	"coachline.app/backend/api"
)

// Kind classifies an Error. Package middleware maps each Kind to an HTTP status.
type Kind int

// The kinds of Error.
const (
	Internal Kind = iota
	Malformed
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	Gone
	TooLarge
	UnsupportedType
	Invalid
	RateLimited
	Unavailable
	StorageFull
)

// Error is a failure that a client may see. Code is stable, and clients translate it
// with Params. Detail is technical English and must contain no personal data.
type Error struct {
	Kind   Kind
	Code   string
	Detail string
	Params map[string]any
	Fields []api.FieldError
	cause  error
}

// New returns an Error whose Detail is formatted from format and args.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewNotFound reports that resource does not exist or that the caller may not read it.
func NewNotFound(resource string) *Error {
	return New(NotFound, "not_found", "%s not found", resource)
}

// NewLimitError reports that the collection named by code already has limit records.
func NewLimitError(code string, limit int) *Error {
	return New(Conflict, code, "the limit of %d is reached", limit).WithParam("limit", limit)
}

// NewFieldError reports that the request field violates the rule named code.
func NewFieldError(field, code string) *Error {
	return NewValidationError(api.FieldError{Field: field, Code: code})
}

// NewFieldLimitError reports that the request field is beyond limit.
func NewFieldLimitError(field, code string, limit int) *Error {
	return NewValidationError(api.FieldError{Field: field, Code: code, Limit: &limit})
}

// NewValidationError reports one or more invalid fields.
func NewValidationError(fields ...api.FieldError) *Error {
	err := New(Invalid, "validation_failed", "field %q is invalid: %s", fields[0].Field, fields[0].Code)
	err.Fields = fields
	return err
}

// WithParam adds a value for the client's translated message.
func (e *Error) WithParam(name string, value any) *Error {
	if e.Params == nil {
		e.Params = map[string]any{}
	}
	e.Params[name] = value
	return e
}

// WithCause records the underlying error, which is logged but not sent to the client.
func (e *Error) WithCause(cause error) *Error {
	e.cause = cause
	return e
}

func (e *Error) Error() string {
	if e.cause != nil {
		return e.Detail + ": " + e.cause.Error()
	}
	return e.Detail
}

func (e *Error) Unwrap() error { return e.cause }

// IsKind reports whether err is or wraps an Error of kind.
func IsKind(err error, kind Kind) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Kind == kind
}
