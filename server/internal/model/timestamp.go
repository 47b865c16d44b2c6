// Package model holds the types generated from openapi.yaml.
package model

import (
	"encoding/json"
	"errors"
	"fmt"
	"time"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

const timestampLayout = "2006-01-02T15:04:05.000Z"

var errInvalidTimestamp = errors.New("expected an RFC 3339 time in the years 0001 to 9999")

// Timestamp is an instant with millisecond precision. It is encoded as JavaScript's
// Date.toISOString encodes it, so a record returns to the app as the text that it sent.
type Timestamp time.Time

// ParseTimestamp parses an RFC 3339 time and refuses one that could not be encoded again in UTC.
func ParseTimestamp(text string) (Timestamp, error) {
	parsed, err := time.Parse(time.RFC3339, text)
	parsed = parsed.UTC()
	if err != nil || parsed.Year() < 1 || parsed.Year() > 9999 {
		return Timestamp{}, errInvalidTimestamp
	}
	return Timestamp(parsed.Truncate(time.Millisecond)), nil
}

// Time returns t as a time.Time.
func (t Timestamp) Time() time.Time { return time.Time(t) }

// String returns t in UTC with three fractional digits.
func (t Timestamp) String() string { return t.Time().UTC().Format(timestampLayout) }

// MarshalJSON implements json.Marshaler.
func (t Timestamp) MarshalJSON() ([]byte, error) { return json.Marshal(t.String()) }

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *Timestamp) UnmarshalText(text []byte) (err error) {
	*t, err = ParseTimestamp(string(text))
	return err
}

// Scan implements sql.Scanner for a timestamptz column.
func (t *Timestamp) Scan(source any) error {
	value, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan %T into Timestamp", source)
	}
	*t = Timestamp(value.UTC())
	return nil
}
