version: "2"
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - govet
    - nilnil
    - revive
    - testifylint
    - unconvert
    - unparam
  exclusions:
    presets:
      - std-error-handling
    rules:
      # openapi.yaml documents each handler.
      - path: internal/controller/
        text: "exported: exported method"
formatters:
  enable:
    - gci
    - gofmt
  settings:
    gci:
      sections: [standard, default, localmodule]
