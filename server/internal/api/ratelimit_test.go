package api_test

import (
	"fmt"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/app"
	"pincite/server/internal/mail"
	"pincite/server/internal/model"
)

func postCodeRequest(client apitest.Client, email string) apitest.Response {
	return client.Post("/auth/code", model.CodeRequest{Email: email})
}

func allowOneRequestPerClient(options *app.Options) {
	options.ClientLimits = app.ClientLimits{CodeCount: 1, ReportCount: 1}
}

func TestSendLimitHoldsUnderConcurrentRequestsAndEnds(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	guest := server.NewGuest()

	counts := countStatuses(12, func() apitest.Response { return postCodeRequest(guest, learnerEmail) })

	assert.Equal(t, map[int]int{202: 5, 429: 7}, counts)
	retryAfter, err := strconv.Atoi(postCodeRequest(guest, learnerEmail).RequireStatus(429).Header.Get("Retry-After"))
	require.NoError(t, err)
	server.AdvanceClock(time.Duration(retryAfter) * time.Second)
	postCodeRequest(guest, learnerEmail).RequireStatus(202)
}

func TestOtherClientCannotLockLearnerOut(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	learner, other := server.NewGuest().WithAddress("203.0.113.1"), server.NewGuest().WithAddress("203.0.113.2")
	for range 25 {
		postCodeRequest(other, learnerEmail)
		other.VerifyCode(learnerEmail, getWrongCode(server.Mailbox.GetLatestCode(learnerEmail)))
	}

	code := server.RequestCode(learner, learnerEmail)
	other.VerifyCode(learnerEmail, getWrongCode(code)).RequireError(429, model.ErrorCodeRateLimited)

	learner.VerifyCode(learnerEmail, code).RequireStatus(200)
}

func TestOtherClientsRequestKeepsCodeValid(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	code := server.RequestCode(server.NewGuest().WithAddress("203.0.113.1"), learnerEmail)
	server.RequestCode(server.NewGuest().WithAddress("203.0.113.2"), learnerEmail)

	server.NewGuest().WithAddress("203.0.113.3").VerifyCode(learnerEmail, code).RequireStatus(200)
}

func TestEmailLimitCoversEveryClient(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t).NewGuest()
	for index := range 20 {
		postCodeRequest(guest.WithAddress(fmt.Sprint("203.0.113.", index)), learnerEmail).RequireStatus(202)
	}

	postCodeRequest(guest.WithAddress("203.0.113.99"), learnerEmail).RequireStatus(429)
}

func TestClassroomSignsInFromOneAddress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for index := range 40 {
		server.SignIn(fmt.Sprintf("student%d@example.com", index))
	}

	assert.Equal(t, 40, server.CountRows("users"))
}

func TestClientIsTheNearestUntrustedAddress(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t, allowOneRequestPerClient).NewGuest()
	postCodeRequest(guest.WithAddress("198.51.100.1, 203.0.113.1"), "a@example.com").RequireStatus(202)

	postCodeRequest(guest.WithAddress("198.51.100.2, 203.0.113.1:4000, 127.0.0.1"), "b@example.com").RequireStatus(429)
	postCodeRequest(guest.WithAddress("198.51.100.1, 203.0.113.2"), "b@example.com").RequireStatus(202)
}

func TestIPv6NetworkIsOneClient(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t, allowOneRequestPerClient).NewGuest()
	postCodeRequest(guest.WithAddress("2001:db8::1"), "a@example.com").RequireStatus(202)

	postCodeRequest(guest.WithAddress("2001:db8::2"), "b@example.com").RequireStatus(429)
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t, allowOneRequestPerClient, func(options *app.Options) { options.TrustedProxies = nil }).NewGuest()
	postCodeRequest(guest.WithAddress("203.0.113.1"), "a@example.com").RequireStatus(202)

	postCodeRequest(guest.WithAddress("203.0.113.2"), "b@example.com").RequireStatus(429)
}

func TestReportsAreRateLimited(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t, allowOneRequestPerClient).NewGuest()
	guest.Post("/reports", newReport("first")).RequireStatus(202)

	guest.Post("/reports", newReport("second")).RequireError(429, model.ErrorCodeRateLimited)
}

func TestRefusedRecipientUsesQuota(t *testing.T) {
	t.Parallel()
	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig{
		Host: "127.0.0.1", Port: apitest.StartSMTPServer(t).Port, From: "codes@example.com", Security: "none",
	})
	require.NoError(t, err)
	guest := apitest.Start(t, allowOneRequestPerClient, func(options *app.Options) { options.Mailer = mailer }).NewGuest()

	postCodeRequest(guest, apitest.RefusedRecipient).RequireError(503, model.ErrorCodeMailUnavailable)

	postCodeRequest(guest, apitest.RefusedRecipient).RequireError(429, model.ErrorCodeRateLimited)
}
