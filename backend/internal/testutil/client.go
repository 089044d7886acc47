package testutil

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/api"
)

var loadContractRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(gorillamux.NewRouter(lo.Must(api.LoadSpec())))
})

// JSON is a request body.
type JSON = map[string]any

// Client sends requests as one user, or as a guest when Token is empty.
type Client struct {
	User  api.User
	Token string
	// ProID is the id of the user's PRO profile, once they have applied.
	ProID  uuid.UUID
	server *Server
}

// Response is a response that has been validated against openapi.yaml.
type Response struct {
	Status        int
	Header        http.Header
	Body          []byte
	WasCompressed bool
}

// BuildPath joins segments with slashes.
func BuildPath(segments ...any) string {
	return "/" + strings.Join(lo.Map(segments, func(segment any, _ int) string { return fmt.Sprint(segment) }), "/")
}

// Get sends a GET request.
func (c *Client) Get(t *testing.T, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(t *testing.T, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(t *testing.T, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPatch, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(t *testing.T, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t *testing.T, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodDelete, path, nil)
}

// Send sends body, unless it is nil, as JSON.
func (c *Client) Send(t *testing.T, method, path string, body any) Response {
	t.Helper()
	if body == nil {
		return c.SendBytes(t, method, path, http.Header{}, nil)
	}
	return c.SendBytes(t, method, path, http.Header{"Content-Type": {"application/json"}}, lo.Must(json.Marshal(body)))
}

// PostFile sends content as the multipart part "file".
func (c *Client) PostFile(t *testing.T, path string, content []byte) Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	lo.Must(lo.Must(form.CreateFormFile("file", "upload")).Write(content))
	require.NoError(t, form.Close())
	return c.SendBytes(t, http.MethodPost, path, http.Header{"Content-Type": {form.FormDataContentType()}}, body.Bytes())
}

// SendBytes sends body with header, and fails t if the response violates the contract.
func (c *Client) SendBytes(t *testing.T, method, path string, header http.Header, body []byte) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.Config.PublicURL.String()+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = header
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.server.httpClient.Transport.RoundTrip(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)

	route := FindRoute(t, request)
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode, Header: response.Header, Body: io.NopCloser(bytes.NewReader(responseBody)),
		Options: &openapi3filter.Options{IncludeResponseStatus: true},
	}))
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, WasCompressed: response.Uncompressed}
}

// FindRoute returns the operation of openapi.yaml that request addresses.
func FindRoute(t *testing.T, request *http.Request) *routers.Route {
	t.Helper()
	route, _, err := loadContractRouter().FindRoute(request)
	require.NoError(t, err, "%s %s is not in openapi.yaml", request.Method, request.URL.Path)
	return route
}

// RequireSuccess stops t unless the status is 2xx.
func (r Response) RequireSuccess(t *testing.T) {
	t.Helper()
	require.Less(t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](t *testing.T, response Response) T {
	t.Helper()
	response.RequireSuccess(t)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// AssertProblem checks the status and error code, and returns the problem details.
func (r Response) AssertProblem(t *testing.T, expectedStatus int, expectedCode string) api.Problem {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "response body: %s", r.Body)
	var problem api.Problem
	require.NoError(t, json.Unmarshal(r.Body, &problem))
	assert.Equal(t, expectedCode, problem.Code)
	return problem
}

// AssertFieldError checks for a 422 response with expectedCode on field.
func (r Response) AssertFieldError(t *testing.T, field, expectedCode string) {
	t.Helper()
	problem := r.AssertProblem(t, http.StatusUnprocessableEntity, "validation_failed")
	actual, _ := lo.Find(lo.FromPtr(problem.Errors), func(fieldError api.FieldError) bool { return fieldError.Field == field })
	assert.Equal(t, expectedCode, actual.Code, "response body: %s", r.Body)
}

// AssertNotFound checks for a 404 response.
func (r Response) AssertNotFound(t *testing.T) {
	t.Helper()
	r.AssertProblem(t, http.StatusNotFound, "not_found")
}

// SendConcurrently calls send requestCount times at once, and counts the responses by status.
func SendConcurrently(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	return lo.CountValues(statuses)
}
