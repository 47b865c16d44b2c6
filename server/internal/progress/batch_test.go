package progress_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"runtime"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/apperror"
	"pincite/server/internal/contract"
	"pincite/server/internal/model"
	"pincite/server/internal/progress"
)

// The typed pass of DecodeAttempts repeats the schema's rules, so whatever it accepts must also pass the schema.
func FuzzAcceptedAttemptsMatchTheSchema(f *testing.F) {
	const valid = `{"attempts":[{"id":"00000000-0000-4000-8000-000000000001","itemId":"a","mode":"tf","correct":true,` +
		`"answeredAt":"2027-01-01T00:00:00.123456+02:00","localDate":"2027-01-01"}],"resetGeneration":1}`
	for _, edit := range [][2]string{
		{"", ""}, {`"a"`, `""`}, {`"a"`, `"\u0000"`}, {`"a"`, `"` + strings.Repeat("a", 201) + `"`}, {`"tf"`, `"x"`},
		{`"itemId"`, `"ITEMID"`}, {`"2027-01-01"}`, `null}`}, {"2027-01-01T", "0000-01-01T"}, {":1}", ":-1}"}, {"[{", "[null,{"},
	} {
		f.Add([]byte(strings.Replace(valid, edit[0], edit[1], 1)))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		batch, err := progress.DecodeAttempts(body)
		if err != nil {
			return
		}
		encoded, err := json.Marshal(map[string]any{
			"attempts": append([]model.Attempt{}, batch.Records...), "resetGeneration": batch.ResetGeneration,
		})
		require.NoError(t, err)

		validated, err := progress.DecodeBatch[model.Attempt](encoded, "attempts")

		require.NoError(t, err)
		assert.ElementsMatch(t, validated.Records, batch.Records)
	})
}

func TestAttemptPropertyNamesAreCaseSensitive(t *testing.T) {
	body, err := json.Marshal(apitest.NewAttemptBatch(1))
	require.NoError(t, err)

	_, err = progress.DecodeAttempts(bytes.Replace(body, []byte("itemId"), []byte("ITEMID"), 1))

	assert.True(t, apperror.HasCode(err, model.ErrorCodeInvalidRecords))
}

// The typed pass copies fields by name, so a property added to the schema needs a change there and in the attempts table.
func TestAttemptSchemaHasOnlyStoredProperties(t *testing.T) {
	properties := contract.LoadDocument().Components.Schemas["Attempt"].Value.Properties

	assert.Equal(t, []string{"answeredAt", "correct", "id", "itemId", "localDate", "mode"}, slices.Sorted(maps.Keys(properties)))
}

func TestOverlongBatchAllocatesInProportionToItsBody(t *testing.T) {
	body := []byte(`{"attempts":[` + strings.Repeat("0,", 250_000) + `0]}`)
	contract.LoadDocument()
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	_, err := progress.DecodeAttempts(body)

	runtime.ReadMemStats(&after)
	require.ErrorContains(t, err, "limit of 500")
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, 2*uint64(len(body)))
}

func TestTokenLimitAdmitsTheLargestExamSession(t *testing.T) {
	repeatValue := func(value string, count int) string { return strings.Repeat(value+",", count-1) + value }
	question := `{"itemId":"a","areaId":"a","kind":"mcq","prompt":"","options":[` + repeatValue(`""`, 8) + `],"answer":"",
		"explanation":"","authority":"","exhibit":{"id":"","altText":""},"isNew":true,"sectionIndex":0}`
	decodeSession := func(questionCount int) error {
		_, err := progress.DecodeBatch[model.ExamSession](fmt.Appendf(nil, `{"examSessions":[{
			"id":"00000000-0000-4000-8000-000000000001","areaIds":[],"itemIds":[%[1]s],"flagged":[%[1]s],"questions":[%s],"answers":{%s},
			"startedAt":"2027-01-01T00:00:00Z","endedAt":"2027-01-01T00:00:00Z","state":"expired","scorePct":0}]}`,
			repeatValue(`"a"`, 500), repeatValue(question, questionCount), repeatValue(`"a":""`, 500)), "examSessions")
		return err
	}

	require.NoError(t, decodeSession(500))
	refusal, ok := errors.AsType[*apperror.Error](decodeSession(2000))
	require.True(t, ok)
	assert.Contains(t, refusal.RejectedRecords[0].Reason, "JSON tokens")
}

func BenchmarkDecodeAttempts(b *testing.B) {
	body, err := json.Marshal(apitest.NewAttemptBatch(100))
	require.NoError(b, err)
	for b.Loop() {
		_, err = progress.DecodeAttempts(body)
	}
	require.NoError(b, err)
}
