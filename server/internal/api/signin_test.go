package api_test

import (
	"context"
	"errors"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"pincite/server/dev/apitest"
	"pincite/server/internal/app"
	"pincite/server/internal/mail"
	"pincite/server/internal/model"
)

const learnerEmail = "ann@example.com"

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// countStatuses makes requestCount concurrent requests and counts their responses by status.
func countStatuses(requestCount int, send func() apitest.Response) map[int]int {
	var group sync.WaitGroup
	statuses := make([]int, requestCount)
	for index := range statuses {
		group.Go(func() { statuses[index] = send().Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func TestSignInNormalizesEmailAndCode(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	guest := server.NewGuest()
	code := server.RequestCode(guest, "Ann@Example.com ")

	credentials := apitest.Decode[model.Credentials](guest.VerifyCode(learnerEmail, code[:3]+" "+code[3:]))

	assert.Equal(t, credentials.UserID, server.SignIn("ANN@example.com").UserID)
	guest.VerifyCode(learnerEmail, code).RequireError(400, model.ErrorCodeCodeExpired)
}

func TestCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	guest := server.NewGuest()
	code := server.RequestCode(guest, learnerEmail)

	counts := countStatuses(10, func() apitest.Response { return guest.VerifyCode(learnerEmail, code) })

	assert.Equal(t, map[int]int{200: 1, 400: 9}, counts)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := server.RequestCode(server.NewGuest(), learnerEmail)
	server.AdvanceClock(10 * time.Minute)

	server.NewGuest().VerifyCode(learnerEmail, code).RequireError(400, model.ErrorCodeCodeExpired)
}

func TestCodeAllowsFiveTriesUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	guest := server.NewGuest()
	code := server.RequestCode(guest, learnerEmail)

	countStatuses(12, func() apitest.Response { return guest.VerifyCode(learnerEmail, getWrongCode(code)) })

	assert.Equal(t, 1, server.CountRows("sign_in_codes WHERE try_count = 5"))
	guest.VerifyCode(learnerEmail, code).RequireError(400, model.ErrorCodeCodeExpired)
}

func TestFifthTrySucceeds(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	guest := server.NewGuest()
	code := server.RequestCode(guest, learnerEmail)
	for range 4 {
		guest.VerifyCode(learnerEmail, getWrongCode(code)).RequireError(400, model.ErrorCodeCodeIncorrect)
	}

	guest.VerifyCode(learnerEmail, code).RequireStatus(200)
}

func TestCodeIsBoundToItsEmail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := server.RequestCode(server.NewGuest(), learnerEmail)

	server.NewGuest().VerifyCode("bob@example.com", code).RequireError(400, model.ErrorCodeCodeExpired)
}

func TestMalformedEmailIsRefused(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t).NewGuest()
	for _, email := range []string{"", "ann", "ann@example", "Ann <ann@example.com>", "a@example.com,b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		guest.Post("/auth/code", model.CodeRequest{Email: email}).RequireError(400, model.ErrorCodeInvalidRequest)
	}
}

type failingMailer struct{}

func (failingMailer) Send(context.Context, mail.Message) error {
	return errors.New("connection refused")
}

func TestMailFailureIsReportedAndUsesNoQuota(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t, func(options *app.Options) { options.Mailer = failingMailer{} }).NewGuest()
	for range 7 {
		guest.Post("/auth/code", model.CodeRequest{Email: learnerEmail}).RequireError(503, model.ErrorCodeMailUnavailable)
	}
}

func TestLogHoldsNoCodeTokenOrAddress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	learner := server.SignIn(learnerEmail).WithAddress("203.0.113.7")
	learner.Get("/usage?email=" + learnerEmail).RequireStatus(200)
	learner.Get("/" + learnerEmail).RequireStatus(404)
	apitest.WaitUntil(t, func() bool { return strings.Contains(server.Log.String(), "status=404") })

	for _, secret := range []string{learnerEmail, learner.Token, "203.0.113.7", "127.0.0.1"} {
		assert.NotContains(t, server.Log.String(), secret)
	}
	assert.NotRegexp(t, `[^.\d]`+server.Mailbox.GetLatestCode(learnerEmail)+`\b`, server.Log.String())
}
