package: server
output: server/server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: coachline.app/backend/api
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [VIN, MIME, IDs]
  nullable-type: true
  # Streaming operations are plain Gin handlers, registered in internal/router.
  exclude-tags: [streaming]
