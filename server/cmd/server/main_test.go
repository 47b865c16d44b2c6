package main

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/dev/testdb"
	"pincite/server/internal/editorclient"
	"pincite/server/internal/model"
)

func buildEnvironment(t *testing.T, overrides ...string) []string {
	t.Helper()
	return append([]string{
		"DATABASE_URL=" + testdb.Create(t), "JWT_SECRET=" + apitest.Secret, "REDIS_URL=redis://" + apitest.FindFreeAddress(t),
		"SMTP_HOST=127.0.0.1", "SMTP_FROM=codes@example.com", "SMTP_SECURITY=none", "EXHIBIT_DIR=" + t.TempDir(),
		"HTTP_ADDR=127.0.0.1:0", "LOG_LEVEL=error",
	}, overrides...)
}

func TestMissingSettingsAreAllNamed(t *testing.T) {
	err := run(t.Context(), nil, nil)

	for _, name := range []string{"DATABASE_URL", "JWT_SECRET", "REDIS_URL", "SMTP_HOST", "SMTP_FROM", "EXHIBIT_DIR"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestUnusableSettingIsNamed(t *testing.T) {
	environment := buildEnvironment(t)
	for _, setting := range []string{"JWT_SECRET=short", "SMTP_SECURITY=ssl", "SMTP_FROM=nobody", "REDIS_URL=localhost", "S3_BUCKET=exhibits"} {
		name, _, _ := strings.Cut(setting, "=")

		assert.ErrorContains(t, run(t.Context(), nil, slices.Concat(environment, []string{setting})), name)
	}
}

func TestLearnerSignsInOverSMTPAndSyncsWithRedisDown(t *testing.T) {
	smtpServer, address := apitest.StartSMTPServer(t), apitest.FindFreeAddress(t)
	environment := buildEnvironment(t, "HTTP_ADDR="+address, fmt.Sprint("SMTP_PORT=", smtpServer.Port))
	apitest.RunInBackground(t, func(ctx context.Context) error { return run(ctx, nil, environment) })
	probe := editorclient.Client{BaseURL: "http://" + address}
	apitest.WaitUntil(t, func() bool { return probe.Call(t.Context(), http.MethodGet, "/readyz", nil, nil) == nil })
	client := apitest.NewClient(t, probe.BaseURL)

	client.Post("/auth/code", model.CodeRequest{Email: "ann@example.com"}).RequireStatus(202)
	client.Credentials = apitest.Decode[model.Credentials](client.VerifyCode("ann@example.com", smtpServer.GetLatestCode()))

	client.Post("/attempts", apitest.NewAttemptBatch(1)).RequireStatus(200)
	client.Get("/dev/mail?email=ann@example.com").RequireStatus(404)
}

func TestOperatorGrantsAndRevokesEditorRole(t *testing.T) {
	databaseURL := testdb.Create(t)
	environment := []string{"DATABASE_URL=" + databaseURL}
	client := apitest.StartOn(t, databaseURL).SignIn("ann@example.com")

	require.NoError(t, run(t.Context(), []string{"grant-editor", "Ann@example.com"}, environment))
	client.Get("/editor/reports").RequireStatus(200)

	require.NoError(t, run(t.Context(), []string{"revoke-editor", "ann@example.com"}, environment))
	client.Get("/editor/reports").RequireStatus(403)
}
