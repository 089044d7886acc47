package middleware

import (
	"errors"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"coachline.app/backend/api"
)

// nonBlankPattern is the contract's pattern for text that must not be blank.
const nonBlankPattern = `[^\s\p{Z}\x0b\x85]`

// collectFieldErrors returns the first schema violation in err for each top-level field.
func collectFieldErrors(err error) []api.FieldError {
	if children, ok := errors.AsType[openapi3.MultiError](err); ok {
		fieldErrors := lo.FlatMap(children, func(child error, _ int) []api.FieldError { return collectFieldErrors(child) })
		return lo.UniqBy(fieldErrors, func(fieldError api.FieldError) string { return fieldError.Field })
	}
	violation, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return nil
	}
	fieldError := describeViolation(violation)
	fieldError.Field = lo.FirstOrEmpty(violation.JSONPointer())
	return []api.FieldError{fieldError}
}

func describeViolation(violation *openapi3.SchemaError) api.FieldError {
	schema := violation.Schema
	switch violation.SchemaField {
	case "allOf":
		if nested := collectFieldErrors(violation.Origin); len(nested) > 0 {
			return nested[0]
		}
	case "required", "minLength":
		return api.FieldError{Code: "required"}
	case "pattern":
		if schema.Pattern == nonBlankPattern {
			return api.FieldError{Code: "required"}
		}
	case "maxLength":
		return api.FieldError{Code: "too_long", Limit: new(int(*schema.MaxLength))}
	case "maxItems":
		return api.FieldError{Code: "too_many", Limit: new(int(*schema.MaxItems))}
	case "minimum":
		return api.FieldError{Code: "too_small", Limit: new(int(*schema.Min))}
	case "maximum":
		return api.FieldError{Code: "too_large", Limit: new(int(*schema.Max))}
	}
	return api.FieldError{Code: "invalid"}
}
