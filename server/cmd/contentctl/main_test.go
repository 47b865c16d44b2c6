package main

import (
	"io"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/dev/standin"
	"pincite/server/internal/auth"
	"pincite/server/internal/model"
)

func runCommand(t *testing.T, input io.Reader, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetIn(input)
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func requireOutput(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := runCommand(t, nil, arguments...)
	require.NoError(t, err)
	return output
}

// codeReader types a malformed code and then the one that was mailed.
type codeReader struct{ mailbox *standin.Mailbox }

func (r codeReader) Read(buffer []byte) (int, error) {
	return copy(buffer, "12\n"+r.mailbox.GetLatestCode(apitest.EditorEmail)+"\n"), io.EOF
}

func startSignedIn(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.Start(t)
	require.NoError(t, auth.SetEditorRole(t.Context(), server.Pool, apitest.EditorEmail, true))
	for _, name := range []string{"XDG_CONFIG_HOME", "HOME", "AppData"} {
		t.Setenv(name, t.TempDir())
	}
	t.Setenv("PINCITE_API_URL", server.URL)
	t.Setenv("PINCITE_TOKEN", "")
	_, err := runCommand(t, codeReader{server.Mailbox}, "login", apitest.EditorEmail)
	require.NoError(t, err)
	return server
}

func downloadItems(server *apitest.Server) []model.Item {
	return apitest.Decode[model.Content](server.NewGuest().Get("/content")).Items
}

func TestValidatePrintsCountsPerArea(t *testing.T) {
	assert.Regexp(t, `(?m)^torts +1 +1 +1 +1 +0 +1 +0$`, requireOutput(t, "validate", apitest.WriteContent(t)))
}

func TestPublishUploadsExhibits(t *testing.T) {
	server := startSignedIn(t)

	output := requireOutput(t, "publish", apitest.WriteContent(t))

	assert.Equal(t, "created area torts\ncreated set torts-basics\nPublished.\n", output)
	server.NewGuest().Get("/exhibits/" + downloadItems(server)[0].Exhibit.ID).RequireStatus(200)
}

func TestDryRunShowsChangesAndPublishesNothing(t *testing.T) {
	server, root := startSignedIn(t), apitest.WriteContent(t)
	requireOutput(t, "publish", root)
	apitest.WriteFile(t, root, apitest.SetFileName, strings.Replace(apitest.SetFileText, "answer: false", "answer: true", 1))

	output := requireOutput(t, "publish", "--dry-run", root)

	assert.Equal(t, "updated set torts-basics\n  updated item torts-basics-contact\nDry run: nothing was published.\n", output)
	assert.Equal(t, "false", downloadItems(server)[0].Answer)
}

func TestPublishDeletesOnlyWhenTold(t *testing.T) {
	server, root := startSignedIn(t), apitest.WriteContent(t)
	server.SignInEditor().Publish(apitest.NewBank("other")).RequireStatus(200)
	assert.NotContains(t, requireOutput(t, "publish", root), "deleted")

	assert.Equal(t, "deleted set other\nPublished.\n", requireOutput(t, "publish", "--delete-missing", root))
}

func TestReportIsListedAsTextAndResolved(t *testing.T) {
	server, reportID := startSignedIn(t), uuid.New()
	server.NewGuest().Post("/reports", model.Report{
		ID: reportID, ItemID: new("a\nb"), Reason: model.ReportReasonTypo, Message: "\x1b[31mRed",
	}).RequireStatus(202)
	assert.Contains(t, requireOutput(t, "list-reports"), "  Item: a\\nb\n  > \\x1b[31mRed\n")

	requireOutput(t, "resolve-report", reportID.String(), "--note", "Fixed")

	assert.Equal(t, "0 of 0 reports shown.\n", requireOutput(t, "list-reports"))
	_, err := runCommand(t, nil, "resolve-report", uuid.NewString())
	assert.ErrorContains(t, err, "no report has the id")
}

func TestAnalyzeItemsListsLowestShareFirst(t *testing.T) {
	server := startSignedIn(t)
	server.RunDueTasks()
	server.SignInEditor().Publish(apitest.NewBank("a")).RequireStatus(200)
	_, err := server.Pool.Exec(t.Context(), `INSERT INTO item_statistics VALUES ('a-mcq', 20, 19), ('a-tf', 40, 4)`)
	require.NoError(t, err)

	assert.Regexp(t, `\n10% +40 +a-tf .*\n95% +20 +a-mcq `, requireOutput(t, "analyze-items"))
}

func TestLogoutRevokesAndRemovesToken(t *testing.T) {
	server := startSignedIn(t)

	requireOutput(t, "logout")

	assert.Zero(t, server.CountRows("tokens"))
	_, err := runCommand(t, nil, "list-reports")
	assert.ErrorContains(t, err, "run contentctl login")
}
