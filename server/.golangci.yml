version: '2'
run:
  build-tags:
    - faults
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - exhaustive
    - forcetypeassert
    - gocognit
    - gocritic
    - gosec
    - misspell
    - modernize
    - nilerr
    - noctx
    - revive
    - sloglint
    - thelper
    - unconvert
    - unparam
    - usetesting
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 25
    gosec:
      excludes:
        # contentctl reads the files that its user names.
        - G304
    thelper:
      tb:
        name: false
  exclusions:
    generated: strict
    rules:
      # The fault tests and benchmarks start programs with arguments of their own making.
      - path: ^dev/(bench|faults|subprocess)/
        linters: [gosec]
        text: G204
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - pincite/server
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
