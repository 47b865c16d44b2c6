package api_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/model"
)

// sampleRecords holds one record of each kind, by its field in a batch and in a page.
var sampleRecords = map[string]struct{ path, record string }{
	"attempts": {"/attempts", `{"id":"00000000-0000-4000-8000-000000000001","itemId":"removed-item","mode":"tf","correct":false,
		"answeredAt":"2027-01-01T10:00:00.100Z","localDate":"2026-12-31"}`},
	"hardMarks": {"/hard-marks", `{"id":"00000000-0000-4000-8000-000000000002","itemId":"a-tf","markedAt":"2027-01-01T10:00:00.000Z"}`},
	"examSessions": {"/exam-sessions", `{"id":"00000000-0000-4000-8000-000000000003","areaIds":["torts"],"itemIds":["a-tf"],
		"questions":[{"itemId":"a-tf","areaId":"torts","kind":"tf","prompt":"§ <b>","options":[],"answer":"false","isNew":true,"sectionIndex":0}],
		"answers":{"a-tf":"true"},"flagged":[],"startedAt":"2027-01-01T10:00:00.000Z","endedAt":"2027-01-01T10:05:00.000Z",
		"state":"expired","scorePct":33.5}`},
	"essayResponses": {"/essay-responses", `{"id":"00000000-0000-4000-8000-000000000004","promptId":"memo","text":"It’s \\u0000 ✅\n",
		"scores":{"analysis":0,"organization":1,"grammar":2,"concision":4},"elapsedSeconds":60,"submittedAt":"2027-01-01T10:00:00.000Z"}`},
}

// uploadEveryKind uploads sampleRecords and returns how many were stored.
func uploadEveryKind(client apitest.Client, resetGeneration int) int {
	storedCount := 0
	for field, sample := range sampleRecords {
		body := fmt.Sprintf(`{%q:[%s],"resetGeneration":%d}`, field, sample.record, resetGeneration)
		storedCount += apitest.Decode[model.UploadResult](client.Post(sample.path, body)).StoredCount
	}
	return storedCount
}

func TestRecordsReturnAsTheyWereSent(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	uploadEveryKind(learner, 0)

	var page map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(learner.Get("/progress").Body, &page))

	for field, sample := range sampleRecords {
		assert.JSONEq(t, "["+sample.record+"]", string(page[field]))
	}
}

func TestRepeatedUploadIsStoredOnce(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)

	assert.Equal(t, 4, uploadEveryKind(learner, 0))
	assert.Equal(t, 0, uploadEveryKind(learner, 0))
}

func TestRepeatedIDInOneBatchIsStoredOnce(t *testing.T) {
	t.Parallel()
	batch := apitest.NewAttemptBatch(2)
	batch.Attempts[1].ID = batch.Attempts[0].ID

	result := apitest.Decode[model.UploadResult](apitest.Start(t).SignIn(learnerEmail).Post("/attempts", batch))

	assert.Equal(t, 1, result.StoredCount)
}

func TestRecordsAreScopedToTheirUser(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	uploadEveryKind(server.SignIn(learnerEmail), 0)
	other := server.SignIn("bob@example.com")

	assert.Empty(t, pullPage(other, "").Attempts)
	assert.Equal(t, 4, uploadEveryKind(other, 0))
}

func TestInvalidRecordIsNamedAndNothingIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	learner := server.SignIn(learnerEmail)
	for _, invalid := range []struct {
		property string
		value    any
	}{
		{"id", "not-a-uuid"}, {"itemId", ""}, {"itemId", "a\x00"}, {"itemId", strings.Repeat("a", 201)}, {"mode", "quiz"},
		{"correct", "yes"}, {"correct", nil}, {"answeredAt", "2027-01-01"}, {"answeredAt", "9999-12-31T23:59:59-10:00"},
		{"localDate", "2027-02-30"},
	} {
		record := map[string]any{"id": uuid.NewString(), "itemId": "a", "mode": "tf", "correct": true, "answeredAt": "2027-01-01T00:00:00Z"}
		record[invalid.property] = invalid.value
		body := map[string]any{"attempts": []any{apitest.NewAttemptBatch(1).Attempts[0], record}}

		rejected := *learner.Post("/attempts", body).RequireError(422, model.ErrorCodeInvalidRecords).RejectedRecords

		require.Len(t, rejected, 1)
		assert.Equal(t, record["id"], rejected[0].ID)
		assert.Contains(t, rejected[0].Reason, invalid.property)
	}
	assert.Zero(t, server.CountRows("attempts"))
}

func TestBatchLimitIs500(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)

	learner.Post("/attempts", apitest.NewAttemptBatch(500)).RequireStatus(200)
	learner.Post("/attempts", apitest.NewAttemptBatch(501)).RequireError(413, model.ErrorCodeBodyTooLarge)
}
