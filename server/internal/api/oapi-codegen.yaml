package: api
output: server.gen.go
generate:
  std-http-server: true
additional-imports:
  - package: pincite/server/internal/model
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
