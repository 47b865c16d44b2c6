// Package contract validates JSON against the schemas of openapi.yaml.
package contract

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"
	"sync"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"pincite/server"
	"pincite/server/internal/model"
)

// LoadDocument returns the parsed contract. It panics if the embedded file is malformed.
var LoadDocument = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return document
})

var validationOptions = []openapi3.SchemaValidationOption{
	defineFormat("uuid", ParseUUID),
	defineFormat("date", ParseDate),
	defineFormat("date-time", model.ParseTimestamp),
}

func defineFormat[T any](name string, parse func(string) (T, error)) openapi3.SchemaValidationOption {
	return openapi3.WithStringFormatValidator(name, openapi3.NewCallbackValidator(func(text string) error {
		_, err := parse(text)
		return err
	}))
}

// ParseUUID parses a UUID in its 36-character form only.
func ParseUUID(text string) (uuid.UUID, error) {
	id, err := uuid.Parse(text)
	if err != nil || len(text) != 36 {
		return uuid.Nil, errors.New("expected 32 hexadecimal digits grouped 8-4-4-4-12")
	}
	return id, nil
}

// ParseDate parses a calendar date.
func ParseDate(text string) (time.Time, error) {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return time.Time{}, errors.New("expected a calendar date as YYYY-MM-DD")
	}
	return date, nil
}

// Decode validates data against the schema that has T's name, then decodes it.
// Properties that the schema lacks are dropped.
func Decode[T any](data []byte) (T, error) {
	var result T
	if !utf8.Valid(data) {
		return result, errors.New("malformed JSON: the text is not UTF-8")
	}
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return result, fmt.Errorf("malformed JSON: %w", err)
	}
	schema := LoadDocument().Components.Schemas[reflect.TypeFor[T]().Name()].Value
	if err := schema.VisitJSON(value, validationOptions...); err != nil {
		return result, describeSchemaError(err)
	}
	removeUnknownProperties(value, schema)
	if err := checkNoNUL(value); err != nil {
		return result, err
	}
	validated, err := json.Marshal(value)
	if err != nil {
		return result, err
	}
	err = json.Unmarshal(validated, &result)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return result, fmt.Errorf("%s: %s is out of range", typeError.Field, typeError.Value)
	}
	return result, err
}

// Validate checks value against the schema that has T's name.
func Validate[T any](value T) error {
	data, err := json.Marshal(value)
	if err != nil {
		return err
	}
	_, err = Decode[T](data)
	return err
}

func describeSchemaError(err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err
	}
	reason := schemaError.Reason
	if schemaError.SchemaField == "nullable" {
		reason = "value is missing or null"
	}
	if path := strings.Join(schemaError.JSONPointer(), "."); path != "" {
		return fmt.Errorf("%s: %s", path, reason)
	}
	return errors.New(reason)
}
