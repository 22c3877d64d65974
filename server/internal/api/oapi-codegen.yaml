package: api
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer-on-container-types: true
  # The host serves encoded entities, so it needs their models but not getEntity's union type.
  exclude-operation-ids: [getEntity]
  skip-prune: true
