package api_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/analysis"
	"pincite/server/internal/app"
	"pincite/server/internal/auth"
	"pincite/server/internal/model"
)

const day = 24 * time.Hour

func newReport(message string) model.Report {
	return model.Report{ID: uuid.New(), ItemID: new("a-mcq"), Reason: model.ReportReasonWrongAnswer, Message: message}
}

func TestGuestReportIsStoredOnceAndResolved(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	editor, sent := server.SignInEditor(), newReport("The key is wrong")
	server.NewGuest().Post("/reports", sent).RequireStatus(202)
	server.NewGuest().Post("/reports", sent).RequireStatus(202)
	open := apitest.Decode[model.ReportList](editor.Get("/editor/reports"))
	require.Len(t, open.Reports, 1)
	assert.Equal(t, sent.Message, open.Reports[0].Message)

	editor.Post("/editor/reports/"+sent.ID.String()+"/resolve", model.ReportResolution{Note: "Fixed"}).RequireStatus(204)

	assert.Zero(t, apitest.Decode[model.ReportList](editor.Get("/editor/reports")).TotalCount)
	assert.Equal(t, new("Fixed"), apitest.Decode[model.ReportList](editor.Get("/editor/reports?resolved=true")).Reports[0].ResolutionNote)
}

func TestBlankSupportMessageIsRefused(t *testing.T) {
	t.Parallel()
	blank := model.Report{ID: uuid.New(), Reason: model.ReportReasonSupport, Message: " "}

	apitest.Start(t).NewGuest().Post("/reports", blank).RequireError(400, model.ErrorCodeInvalidRequest)
}

func TestDigestIsSentOnceAcrossReplicasAsPlainText(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	replica := server.StartReplica()
	server.RunDueTasks()
	require.NoError(t, auth.SetEditorRole(t.Context(), server.Pool, apitest.EditorEmail, true))
	server.NewGuest().Post("/reports", newReport("<b>Wrong</b>\nSubject: \x1b[2J")).RequireStatus(202)

	for range 2 {
		server.AdvanceClock(day)
		require.NoError(t, replica.Scheduler.EnqueuePending(t.Context()))
		server.RunDueTasks()
	}

	messages := server.Mailbox.ListMessages(apitest.EditorEmail)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "  > <b>Wrong</b>\n  > Subject: \\x1b[2J\n")
}

func TestUndeliveredDigestStaysPending(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, func(options *app.Options) { options.Mailer = failingMailer{} })
	server.RunDueTasks()
	require.NoError(t, auth.SetEditorRole(t.Context(), server.Pool, apitest.EditorEmail, true))
	server.NewGuest().Post("/reports", newReport("Wrong")).RequireStatus(202)

	server.AdvanceClock(day)
	require.NoError(t, server.Scheduler.EnqueuePending(t.Context()))

	apitest.WaitUntil(t, func() bool { return strings.Contains(server.Log.String(), "job failed") })
	assert.Equal(t, 1, server.CountRows("reports WHERE NOT is_digested"))
	assert.Equal(t, 1, server.CountRows("job_runs WHERE task_name = 'send-digest' AND completed_at IS NULL"))
}

func TestPurgeDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.RequestCode(server.SignIn(learnerEmail), learnerEmail)
	countRows := func() []int {
		return []int{server.CountRows("sign_in_codes"), server.CountRows("rate_limits"), server.CountRows("tokens")}
	}

	server.AdvanceClock(day)
	server.RunDueTasks()
	assert.Equal(t, []int{0, 0, 1}, countRows())

	server.AdvanceClock(365 * day)
	server.RunDueTasks()
	assert.Equal(t, []int{0, 0, 0}, countRows())
}

func TestItemAnalysisCountsFirstGradedAnswersOfEnoughLearners(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	editor := server.SignInEditor()
	editor.Publish(apitest.NewBank("a")).RequireStatus(200)
	for index := range analysis.MinLearnerCount {
		batch := apitest.NewAttemptBatch(5)
		batch.Attempts[0].Mode = model.AttemptModeFlashcard
		batch.Attempts[1].Correct = index < 5
		batch.Attempts[3].ItemID = "unpublished"
		if index > 0 {
			batch.Attempts[4].ItemID = "a-tf"
		}
		slices.Reverse(batch.Attempts)
		server.SignIn(fmt.Sprintf("student%d@example.com", index)).Post("/attempts", batch).RequireStatus(200)
	}

	server.AdvanceClock(day)
	server.RunDueTasks()

	assert.Equal(t,
		[]model.ItemStatistic{{ItemID: "a-mcq", SetID: "a", Prompt: "Which tort needs no intent?", LearnerCount: 20, CorrectShare: 0.25}},
		apitest.Decode[model.ItemAnalysis](editor.Get("/editor/item-analysis")).Items)
}
