package: model
output: model.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  yaml-tags: true
  type-mapping:
    string:
      formats:
        date-time:
          type: Timestamp
