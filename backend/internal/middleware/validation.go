package middleware

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
)

const maxJSONBodyBytes = 1 << 20

var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// ValidateRequest enforces the security, parameters and JSON body that spec declares for
// the matched route. The body of a streaming operation is left to its handler.
func ValidateRequest(spec *openapi3.T) gin.HandlerFunc {
	routes := map[string]*routers.Route{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[method+" "+ginPathReplacer.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return func(c *gin.Context) {
		if err := validateRoute(c, routes[getRouteKey(c)]); err != nil {
			AbortWithError(c, err)
		}
	}
}

func getRouteKey(c *gin.Context) string {
	return c.Request.Method + " " + c.FullPath()
}

func validateRoute(c *gin.Context, route *routers.Route) error {
	// An operation that declares no security inherits the contract's bearer requirement.
	if route.Operation.Security == nil && GetPrincipal(c).User.IsGuest() {
		return apperror.New(apperror.Unauthenticated, "unauthenticated", "a bearer token is required")
	}

	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		Route:      route,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{MultiError: true, KeepValidatedValue: true, SkipSettingDefaults: true},
	}
	for _, param := range c.Params {
		input.PathParams[param.Key] = param.Value
	}
	for _, parameter := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		if err := validateParameter(input, parameter.Value); err != nil {
			return err
		}
	}
	if route.Operation.RequestBody == nil || slices.Contains(route.Operation.Tags, api.StreamingTag) {
		return nil
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes)
	return validateJSONBody(input, c.ContentType())
}

func validateParameter(input *openapi3filter.RequestValidationInput, parameter *openapi3.Parameter) error {
	err := openapi3filter.ValidateParameter(input.Request.Context(), input, parameter)
	if err == nil {
		return nil
	}
	if parameter.In == openapi3.ParameterInPath {
		return apperror.NewNotFound(parameter.Name)
	}
	fieldError := api.FieldError{Code: "invalid"}
	if fieldErrors := collectFieldErrors(err); len(fieldErrors) > 0 {
		fieldError = fieldErrors[0]
	}
	fieldError.Field = parameter.Name
	return apperror.NewValidationError(fieldError)
}

func validateJSONBody(input *openapi3filter.RequestValidationInput, contentType string) error {
	if contentType != gin.MIMEJSON {
		return apperror.New(apperror.UnsupportedType, "unsupported_content_type", "Content-Type must be application/json")
	}
	err := openapi3filter.ValidateRequestBody(input.Request.Context(), input, input.Route.Operation.RequestBody.Value)
	if err == nil {
		return nil
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.TooLarge, "body_too_large", "the JSON body exceeds 1 MiB")
	}
	if fieldErrors := collectFieldErrors(err); len(fieldErrors) > 0 {
		return apperror.NewValidationError(fieldErrors...)
	}
	return apperror.New(apperror.Malformed, "malformed_request", "the body is not valid JSON")
}
