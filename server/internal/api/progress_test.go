package api_test

import (
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pincite/server/dev/apitest"
	"pincite/server/internal/model"
)

func pullPage(client apitest.Client, cursor string) model.ProgressPage {
	return apitest.Decode[model.ProgressPage](client.Get("/progress?cursor=" + cursor))
}

func resetProgress(client apitest.Client, resetID uuid.UUID) model.ResetResult {
	return apitest.Decode[model.ResetResult](client.Post("/progress/reset", model.ResetRequest{ResetID: resetID}))
}

func TestPullPagesAttemptsInUploadOrder(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	var uploaded []model.Attempt
	for range 5 {
		batch := apitest.NewAttemptBatch(450)
		learner.Post("/attempts", batch).RequireStatus(200)
		uploaded = append(uploaded, batch.Attempts...)
	}

	first := pullPage(learner, "")
	second := pullPage(learner, first.NextCursor)

	assert.True(t, first.HasMore)
	assert.False(t, second.HasMore)
	assert.Equal(t, uploaded, slices.Concat(first.Attempts, second.Attempts))
	assert.Empty(t, pullPage(learner, second.NextCursor).Attempts)
}

func TestPullPagesDocumentsBySize(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	essays := make([]model.EssayResponse, 30)
	for index := range essays {
		essays[index] = model.EssayResponse{ID: uuid.New(), PromptID: "memo", Text: strings.Repeat("a", 30_000)}
	}
	learner.Post("/essay-responses", model.EssayResponseBatch{EssayResponses: essays}).RequireStatus(200)
	learner.Post("/attempts", apitest.NewAttemptBatch(1)).RequireStatus(200)

	first := pullPage(learner, "")
	second := pullPage(learner, first.NextCursor)

	assert.Equal(t, []int{18, 0}, []int{len(first.EssayResponses), len(first.Attempts)})
	assert.Equal(t, []int{12, 1}, []int{len(second.EssayResponses), len(second.Attempts)})
}

func TestCursorSkipsNothingDuringConcurrentUploads(t *testing.T) {
	t.Parallel()
	const deviceCount, uploadCount, batchSize = 4, 25, 3
	learner := apitest.Start(t).SignIn(learnerEmail)
	var uploaders sync.WaitGroup
	var finishedCount atomic.Int32
	for range deviceCount {
		uploaders.Go(func() {
			defer finishedCount.Add(1)
			for range uploadCount {
				assert.Equal(t, 200, learner.Post("/attempts", apitest.NewAttemptBatch(batchSize)).Status)
			}
		})
	}

	pulledCount, cursor := 0, ""
	for isLastPull := false; !isLastPull; {
		isLastPull = finishedCount.Load() == deviceCount
		page := pullPage(learner, cursor)
		pulledCount, cursor = pulledCount+len(page.Attempts), page.NextCursor
	}
	uploaders.Wait()

	assert.Equal(t, deviceCount*uploadCount*batchSize, pulledCount)
}

func TestCursorBeyondTheAccountStartsOver(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	uploadEveryKind(learner, 0)

	assert.Len(t, pullPage(learner, "1000").Attempts, 1)
}

func TestResetKeepsExamsEssaysAndOtherAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	learner, other := server.SignIn(learnerEmail), server.SignIn("bob@example.com")
	uploadEveryKind(learner, 0)
	uploadEveryKind(other, 0)

	result := resetProgress(learner, uuid.New())

	page := pullPage(learner, "")
	assert.Equal(t, []int{0, 0, 1, 1}, []int{len(page.Attempts), len(page.HardMarks), len(page.ExamSessions), len(page.EssayResponses)})
	assert.Equal(t, model.ResetResult{ResetGeneration: 1, ResetAt: *page.ResetAt}, result)
	assert.Equal(t, 1, page.ResetGeneration)
	assert.Equal(t, 0, uploadEveryKind(other, 0))
}

func TestRepeatedResetChangesNothing(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	resetID := uuid.New()
	first := resetProgress(learner, resetID)
	uploadEveryKind(learner, 1)

	assert.Equal(t, first, resetProgress(learner, resetID))
	assert.Len(t, pullPage(learner, "").Attempts, 1)
}

func TestUploadFromBeforeResetIsRefused(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	resetProgress(learner, uuid.New())

	learner.Post("/attempts", apitest.NewAttemptBatch(1)).RequireError(409, model.ErrorCodeResetGenerationMismatch)

	assert.Empty(t, pullPage(learner, "").Attempts)
}
