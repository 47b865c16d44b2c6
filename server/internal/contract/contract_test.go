package contract_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/internal/contract"
	"pincite/server/internal/model"
)

func TestDocumentIsValidOpenAPI(t *testing.T) {
	assert.NoError(t, contract.LoadDocument().Validate(t.Context()))
}

func TestPropertyInAnotherCaseCannotBypassValidation(t *testing.T) {
	usage, err := contract.Decode[model.Usage]([]byte(`{"examBuildsUsed":1,"exambuildsused":-5}`))

	require.NoError(t, err)
	assert.Equal(t, 1, usage.ExamBuildsUsed)
}

func FuzzDecodedExamSessionStaysValid(f *testing.F) {
	const valid = `{"id":"00000000-0000-4000-8000-000000000001","areaIds":[],"itemIds":["a"],"answers":{"a":"b"},"flagged":[],` +
		`"sections":[{"name":"One","elapsedSeconds":1}],"startedAt":"2027-01-01T00:00:00Z","endedAt":"2027-01-01T00:00:00Z",` +
		`"state":"expired","scorePct":0}`
	for _, edit := range [][2]string{{"", ""}, {`{"a":`, `{"\u0000":`}, {":1}", ":1e30}"}, {":1}", ":1.0}"}, {`"b"`, `"\ud800"`}, {"[]", "null"}} {
		f.Add([]byte(strings.Replace(valid, edit[0], edit[1], 1)))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		if session, err := contract.Decode[model.ExamSession](data); err == nil {
			assert.NoError(t, contract.Validate(session))
		}
	})
}
