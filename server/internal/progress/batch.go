package progress

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"

	jsonv2 "github.com/go-json-experiment/json"

	"pincite/server/internal/apperror"
	"pincite/server/internal/contract"
	"pincite/server/internal/model"
)

// MaxBatchSize is the number of records that one upload may hold.
const MaxBatchSize = 500

// maxRecordTokenCount is twice the JSON tokens of the largest exam session that its schema allows.
const maxRecordTokenCount = 50_000

// Batch is the validated body of an upload.
type Batch[T any] struct {
	Records         []T
	ResetGeneration int32
}

// DecodeBatch validates the records in the array named field one by one, so that an
// invalid_records error can name each record at fault.
func DecodeBatch[T any](body []byte, field string) (Batch[T], error) {
	var batch Batch[T]
	var envelope map[string]json.RawMessage
	err := json.Unmarshal(body, &envelope)
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		return batch, apperror.NewInvalidRequest("malformed JSON: %v", syntaxError)
	}
	rawRecords, ok := splitRecords(envelope[field])
	if !ok {
		return batch, apperror.NewInvalidRequest("%s: value must be an array", field)
	}
	if raw, ok := envelope["resetGeneration"]; ok && (json.Unmarshal(raw, &batch.ResetGeneration) != nil || batch.ResetGeneration < 0) {
		return batch, apperror.NewInvalidRequest("resetGeneration: value must be a non-negative 32-bit integer")
	}
	if len(rawRecords) > MaxBatchSize {
		return batch, apperror.New(model.ErrorCodeBodyTooLarge, "%s is over the limit of %d records", field, MaxBatchSize)
	}
	var rejectedRecords []model.RejectedRecord
	for _, raw := range rawRecords {
		record, err := decodeRecord[T](raw)
		if err != nil {
			rejectedRecords = append(rejectedRecords, model.RejectedRecord{ID: readRecordID(raw), Reason: err.Error()})
		}
		batch.Records = append(batch.Records, record)
	}
	if len(rejectedRecords) > 0 {
		refusal := apperror.New(model.ErrorCodeInvalidRecords, "%d of %d records are invalid; none was stored", len(rejectedRecords), len(rawRecords))
		refusal.RejectedRecords = rejectedRecords
		return Batch[T]{}, refusal
	}
	return batch, nil
}

// splitRecords returns the first MaxBatchSize+1 elements of a JSON array. It decodes into a Go array,
// which discards the rest, because a slice of every element can be 60 times the size of the body.
func splitRecords(data []byte) (records []json.RawMessage, isArray bool) {
	var elements *[MaxBatchSize + 1]json.RawMessage
	if json.Unmarshal(data, &elements) != nil || elements == nil {
		return nil, false
	}
	return slices.DeleteFunc(elements[:], func(element json.RawMessage) bool { return element == nil }), true
}

// decodeRecord counts tokens first, because validation builds a tree that can be 30 times the size of the record.
func decodeRecord[T any](data []byte) (record T, err error) {
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	for range maxRecordTokenCount {
		if _, err := decoder.Token(); err != nil {
			return contract.Decode[T](data)
		}
	}
	return record, fmt.Errorf("the record is over the limit of %d JSON tokens", maxRecordTokenCount)
}

// readRecordID returns the id of a JSON record, or "" if it has no string id.
func readRecordID(record []byte) string {
	var fields struct {
		ID string `json:"id"`
	}
	_ = json.Unmarshal(record, &fields)
	return fields.ID
}

// DecodeAttempts is DecodeBatch for the busiest route. A valid batch takes one typed pass;
// any other body goes through the schema, which alone words the errors.
func DecodeAttempts(body []byte) (Batch[model.Attempt], error) {
	if batch, ok := decodeValidAttempts(body); ok {
		return batch, nil
	}
	return DecodeBatch[model.Attempt](body, "attempts")
}

func decodeValidAttempts(body []byte) (batch Batch[model.Attempt], ok bool) {
	var request struct {
		Attempts []struct {
			model.Attempt
			// These fields shadow those of Attempt, whose zero values would hide an absent property.
			ID         string           `json:"id"`
			Correct    *bool            `json:"correct"`
			AnsweredAt *model.Timestamp `json:"answeredAt"`
		} `json:"attempts"`
		ResetGeneration int32 `json:"resetGeneration"`
	}
	// The comma count bounds the length of request.Attempts before it is allocated.
	properties := contract.LoadDocument().Components.Schemas["Attempt"].Value.Properties
	if bytes.Count(body, []byte(",")) > MaxBatchSize*len(properties) {
		return batch, false
	}
	// jsonv2 takes half the time of encoding/json. Like the schema, it matches names exactly and demands UTF-8.
	if jsonv2.Unmarshal(body, &request) != nil ||
		request.Attempts == nil || len(request.Attempts) > MaxBatchSize || request.ResetGeneration < 0 {
		return batch, false
	}
	maxItemIDLength := *properties["itemId"].Value.MaxLength
	batch = Batch[model.Attempt]{Records: make([]model.Attempt, len(request.Attempts)), ResetGeneration: request.ResetGeneration}
	for index, fields := range request.Attempts {
		id, err := contract.ParseUUID(fields.ID)
		if err != nil || fields.Correct == nil || fields.AnsweredAt == nil || !fields.Mode.Valid() ||
			fields.ItemID == "" || uint64(len(fields.ItemID)) > maxItemIDLength || strings.ContainsRune(fields.ItemID, 0) {
			return batch, false
		}
		attempt := fields.Attempt
		attempt.ID, attempt.Correct, attempt.AnsweredAt = id, *fields.Correct, *fields.AnsweredAt
		batch.Records[index] = attempt
	}
	return batch, true
}
