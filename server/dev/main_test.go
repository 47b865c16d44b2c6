package main

import (
	"context"
	"encoding/json"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/dev/testdb"
	"pincite/server/internal/app"
	"pincite/server/internal/bank"
	"pincite/server/internal/model"
	"pincite/server/internal/picture"
)

func buildEnvironment(t *testing.T, overrides ...string) []string {
	t.Helper()
	return append([]string{
		"DATABASE_URL=" + testdb.ReserveURL(t), "HTTP_ADDR=127.0.0.1:0", "EXHIBIT_DIR=" + t.TempDir(), "CONTENT_DIR=" + apitest.WriteContent(t),
	}, overrides...)
}

func startServer(t *testing.T, environment []string) apitest.Client {
	t.Helper()
	output := &apitest.Log{}
	apitest.RunInBackground(t, func(ctx context.Context) error { return run(ctx, environment, output) })
	require.Eventually(t, func() bool { return output.String() != "" }, 4*apitest.Timeout, 10*time.Millisecond)
	return apitest.NewClient(t, strings.TrimSpace(strings.TrimPrefix(output.String(), "API ready at ")))
}

func TestRealContentValidatesAndPublishes(t *testing.T) {
	directory, err := bank.Load("../../content", bank.AllRules...)
	require.NoError(t, err)

	guest := startServer(t, buildEnvironment(t, "CONTENT_DIR=../../content"))

	download := apitest.Decode[model.Content](guest.Get("/content"))
	assert.Len(t, download.Items, bank.CountSets(directory.Bank, "").Items)
	assert.Len(t, download.ExamFormats, len(directory.Bank.ExamFormats))
	assert.Len(t, download.EssayPrompts, len(directory.Bank.EssayPrompts))
	for exhibitID := range directory.Exhibits {
		assert.Less(t, len(guest.Get("/exhibits/"+exhibitID).RequireStatus(200).Body), picture.MaxProcessedBytes)
	}
}

func TestEditorSignsInWithCodeFromMailRoute(t *testing.T) {
	client := startServer(t, buildEnvironment(t))
	client.Get("/dev/mail?email="+editorEmail).RequireError(404, model.ErrorCodeNotFound)
	client.Post("/auth/code", model.CodeRequest{Email: editorEmail}).RequireStatus(202)
	var latest struct{ Code string }
	require.NoError(t, json.Unmarshal(client.Get("/dev/mail?email="+editorEmail).Body, &latest))

	client.Credentials = apitest.Decode[model.Credentials](client.VerifyCode(editorEmail, latest.Code))

	client.Get("/editor/reports").RequireStatus(200)
}

func TestBrowserCanReadRetryAfter(t *testing.T) {
	browser := startServer(t, buildEnvironment(t)).WithHeader("Origin", "http://localhost:8081")

	header := browser.Get("/healthz").Header

	assert.Equal(t, "*", header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, header.Get("Access-Control-Expose-Headers"), "Retry-After")
}

func TestStartupErrorIsOneLineWithARemedy(t *testing.T) {
	listener, err := app.Listen(t.Context(), "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()

	err = run(t.Context(), buildEnvironment(t, "HTTP_ADDR="+address), io.Discard)
	assert.Regexp(t, `^\S+ is already in use: .*HTTP_ADDR.*$`, err)

	require.NoError(t, listener.Close())
	err = run(t.Context(), buildEnvironment(t, "DATABASE_URL=postgres://"+address+"/pincite"), io.Discard)
	assert.Regexp(t, `^PostgreSQL is unreachable at \S+ start it.*$`, err)
}
