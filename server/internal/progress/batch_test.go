package progress_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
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

// The typed pass copies fields by name, so a property added to the schema needs a change there and in the attempts table.
func TestAttemptSchemaHasOnlyStoredProperties(t *testing.T) {
	properties := contract.LoadDocument().Components.Schemas["Attempt"].Value.Properties

	assert.Equal(t, []string{"answeredAt", "correct", "id", "itemId", "localDate", "mode"}, slices.Sorted(maps.Keys(properties)))
}

func BenchmarkDecodeAttempts(b *testing.B) {
	body, err := json.Marshal(apitest.NewAttemptBatch(100))
	require.NoError(b, err)
	for b.Loop() {
		_, err = progress.DecodeAttempts(body)
	}
	require.NoError(b, err)
}
