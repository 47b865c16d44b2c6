package api_test

import (
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/app"
	"pincite/server/internal/model"
)

func TestMalformedRequestNamesItsCause(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	for _, test := range []struct {
		route, body string
		status      int
		cause       string
	}{
		{"POST /attempts", `{"attempts":[`, 400, "malformed JSON"},
		{"POST /attempts", `{"attempts":[]} {}`, 400, "malformed JSON"},
		{"POST /attempts", `[]`, 400, "attempts"},
		{"POST /attempts", `{"attempts":{}}`, 400, "attempts"},
		{"POST /attempts", `{"attempts":[],"resetGeneration":99999999999}`, 400, "resetGeneration"},
		{"POST /auth/code", ``, 400, "malformed JSON"},
		{"POST /auth/code", `{"email":7}`, 400, "email"},
		{"POST /auth/code", `{"email":"a\u0000@example.com"}`, 400, "NUL"},
		{"POST /auth/code", "{\"email\":\"\xff@example.com\"}", 400, "UTF-8"},
		{"POST /auth/code", strings.Repeat(" ", 40_000), 413, "limit"},
		{"PUT /profile", `{"dailyMinutes":1}`, 400, "dailyMinutes"},
		{"PUT /profile", `{"examDate":"tomorrow"}`, 400, "examDate"},
		{"PUT /usage", `{"examBuildsUsed":1.5}`, 400, "examBuildsUsed"},
		{"POST /progress/reset", `{}`, 400, "resetId"},
		{"GET /progress?cursor=%00", ``, 400, "cursor"},
		{"GET /content?since=yesterday", ``, 400, "since"},
		{"GET /exhibits/%00", ``, 404, "exhibit"},
		{"GET /events", ``, 400, "websocket"},
		{"GET /unknown", ``, 404, "route"},
	} {
		method, path, _ := strings.Cut(test.route, " ")
		response := learner.Send(method, path, test.body).RequireStatus(test.status)
		assert.Contains(t, string(response.Body), test.cause, test.route)
	}
}

func FuzzRequestBodyNeverCausesServerError(f *testing.F) {
	routes := []string{
		"POST /attempts", "POST /hard-marks", "POST /exam-sessions", "POST /essay-responses", "POST /auth/code",
		"POST /auth/verify", "PUT /profile", "PUT /usage", "POST /reports", "POST /progress/reset", "POST /editor/publish",
	}
	for field, sample := range sampleRecords {
		f.Add("POST "+sample.path, fmt.Sprintf(`{%q:[%s]}`, field, sample.record))
	}
	publishBody, err := json.Marshal(model.PublishRequest{Bank: apitest.NewBank("a")})
	require.NoError(f, err)
	for index, body := range []string{
		`{"email":"a@example.com"}`, `{"email":"a@example.com","code":"123456"}`, `{"examDate":"0000-01-01","examFormatId":"\ud800"}`,
		`{"examBuildsUsed":1,"examBuildsused":99999999999}`, `{"id":"00000000-0000-4000-8000-000000000001","reason":"typo","message":"a"}`,
		`{"resetId":"00000000-0000-4000-8000-000000000001"}`, string(publishBody),
	} {
		f.Add(routes[index+len(sampleRecords)], body)
	}
	server := apitest.Start(f, func(options *app.Options) { options.Logger = slog.New(slog.DiscardHandler) })
	credentials := server.SignInEditor().Credentials

	f.Fuzz(func(t *testing.T, route, body string) {
		if !slices.Contains(routes, route) {
			t.Skip("route takes no JSON body")
		}
		client := apitest.NewClient(t, server.URL)
		client.Credentials = credentials
		method, path, _ := strings.Cut(route, " ")
		assert.Less(t, client.Send(method, path, body).Status, http.StatusInternalServerError)
	})
}
