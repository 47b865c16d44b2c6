package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pincite/server/dev/apitest"
	"pincite/server/internal/model"
)

func TestPutReplacesProfile(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	learner := server.SignIn(learnerEmail)
	learner.Send(http.MethodPut, "/profile", `{"examFormatId":"core","dailyMinutes":20}`).RequireStatus(200)

	learner.Send(http.MethodPut, "/profile", `{"examDate":"2027-06-01"}`).RequireStatus(200)

	assert.JSONEq(t, `{"examDate":"2027-06-01","examFormatId":null,"dailyMinutes":null}`, string(learner.Get("/profile").Body))
	assert.Zero(t, apitest.Decode[model.Profile](server.SignIn("bob@example.com").Get("/profile")))
}

func TestHigherUsageWins(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	learner.Send(http.MethodPut, "/usage", model.Usage{ExamBuildsUsed: 4}).RequireStatus(200)

	stored := apitest.Decode[model.Usage](learner.Send(http.MethodPut, "/usage", model.Usage{ExamBuildsUsed: 2}))

	assert.Equal(t, 4, stored.ExamBuildsUsed)
	assert.Equal(t, stored, apitest.Decode[model.Usage](learner.Get("/usage")))
}

func TestDeleteAccountRemovesEveryRow(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	phone, tablet := server.SignInEditor(), server.SignIn(apitest.EditorEmail)
	resetProgress(phone, uuid.New())
	uploadEveryKind(phone, 1)
	supportMessage := newReport("Hello")
	supportMessage.ReplyEmail = new(" Editor@example.com\u00a0\n")
	phone.Post("/reports", supportMessage).RequireStatus(202)
	server.RequestCode(phone, apitest.EditorEmail)

	phone.Send(http.MethodDelete, "/account", "").RequireStatus(204)

	for _, table := range []string{"users", "tokens", "editors", "sign_in_codes", "attempts", "record_documents", "progress_resets", "reports"} {
		assert.Zero(t, server.CountRows(table), table)
	}
	assert.NotEqual(t, phone.UserID, server.SignIn(apitest.EditorEmail).UserID)
	phone.Get("/progress").RequireError(401, model.ErrorCodeAccountDeleted)
	tablet.Get("/progress").RequireError(401, model.ErrorCodeAccountDeleted)
}

func TestDeleteAccountKeepsOtherAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	other := server.SignIn("bob@example.com")
	uploadEveryKind(other, 0)

	server.SignIn(learnerEmail).Send(http.MethodDelete, "/account", "").RequireStatus(204)

	assert.Len(t, pullPage(other, "").Attempts, 1)
}
