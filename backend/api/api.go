// Package api holds the OpenAPI contract and the request and response types generated
// from it.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config types.cfg.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.cfg.yaml openapi.yaml

// StreamingTag marks operations whose bodies are streamed instead of buffered.
const StreamingTag = "streaming"

//go:embed openapi.yaml
var specYAML []byte

// LoadSpec parses openapi.yaml once. Callers must not modify the result.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	spec, err := openapi3.NewLoader().LoadFromData(specYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return spec, nil
})
