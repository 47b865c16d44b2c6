package api_test

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"maps"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/dev/localdb"
	"pincite/server/dev/testdb"
	"pincite/server/internal/model"
)

func getContent(client apitest.Client) model.Content {
	return apitest.Decode[model.Content](client.Get("/content"))
}

func getContentSince(client apitest.Client, since model.Timestamp) model.Content {
	return apitest.Decode[model.Content](client.Get("/content?since=" + since.String()))
}

func getSetVersions(download model.Content) map[string]int {
	versions := map[string]int{}
	for _, set := range download.Sets {
		versions[set.ID] = set.Version
	}
	return versions
}

// startWithSets publishes sets "a" and "b" and returns the editor with the first download.
func startWithSets(t *testing.T) (apitest.Client, model.Content) {
	t.Helper()
	editor := apitest.Start(t).SignInEditor()
	editor.Publish(apitest.NewBank("a", "b")).RequireStatus(200)
	return editor, getContent(editor)
}

func TestContentIsCompleteWithCorrectIndex(t *testing.T) {
	t.Parallel()
	_, download := startWithSets(t)

	assert.True(t, download.IsComplete)
	assert.Equal(t, map[string]int{"a": 1, "b": 1}, getSetVersions(download))
	require.Len(t, download.Items, 6)
	assert.Nil(t, download.Items[0].CorrectIndex)
	assert.Equal(t, new(2), download.Items[2].CorrectIndex)
}

func TestContentIsEmptyBeforeFirstPublish(t *testing.T) {
	t.Parallel()
	assert.Empty(t, getContent(apitest.Start(t).NewGuest()).Sets)
}

func TestUnchangedPublishChangesNothing(t *testing.T) {
	t.Parallel()
	editor, first := startWithSets(t)

	result := apitest.Decode[model.PublishResult](editor.Publish(apitest.NewBank("a", "b")))

	assert.Empty(t, result.Changes)
	delta := getContentSince(editor, first.UpdatedAt)
	assert.Equal(t, first.UpdatedAt, delta.UpdatedAt)
	assert.Empty(t, delta.Areas)
	assert.Empty(t, delta.Sets)
}

func TestDeltaHoldsOnlyChangedSets(t *testing.T) {
	t.Parallel()
	editor, first := startWithSets(t)
	edited := apitest.NewBank("b")
	edited.Sets[0].Items[1].Answer = "true"

	editor.Publish(edited).RequireStatus(200)

	delta := getContentSince(editor, first.UpdatedAt)
	assert.False(t, delta.IsComplete)
	assert.Equal(t, map[string]int{"b": 2}, getSetVersions(delta))
	assert.Len(t, delta.Areas, 1)
	assert.Equal(t, map[string]int{"a": 1, "b": 2}, getSetVersions(getContent(editor)))
}

func TestUnknownSinceGetsCompleteContent(t *testing.T) {
	t.Parallel()
	editor, first := startWithSets(t)

	assert.Equal(t, first, getContentSince(editor, model.Timestamp(first.UpdatedAt.Time().Add(time.Hour))))
}

func TestDeletedSetIsNamedAndReturnsWithHigherVersion(t *testing.T) {
	t.Parallel()
	editor, first := startWithSets(t)

	editor.Post("/editor/publish", model.PublishRequest{Bank: apitest.NewBank("a"), DeleteMissing: true}).RequireStatus(200)
	assert.Equal(t, []string{"b"}, getContentSince(editor, first.UpdatedAt).DeletedSetIds)

	editor.Publish(apitest.NewBank("b")).RequireStatus(200)
	delta := getContentSince(editor, first.UpdatedAt)
	assert.Empty(t, delta.DeletedSetIds)
	assert.Equal(t, map[string]int{"b": 3}, getSetVersions(delta))
}

func TestInvalidPublishStoresNothing(t *testing.T) {
	t.Parallel()
	editor, first := startWithSets(t)
	for expected, edit := range map[string]func(*model.SetSource){
		`item d-mcq: answer "Trespass"`: func(set *model.SetSource) { set.Items[2].Answer = "Trespass" },
		`also in set "a"`:               func(set *model.SetSource) { set.Items[0].ID = "a-term" },
		`areaId "maritime"`:             func(set *model.SetSource) { set.AreaID = "maritime" },
		`has not been uploaded`:         func(set *model.SetSource) { set.Items[0].Exhibit = &model.Exhibit{ID: "x", AltText: "A map"} },
	} {
		source := apitest.NewBank("c", "d")
		edit(&source.Sets[1])

		assert.Contains(t, editor.Publish(source).RequireError(400, model.ErrorCodeInvalidRequest).Message, expected)
	}
	assert.Equal(t, first, getContent(editor))
}

func TestDeltasMissNoConcurrentPublish(t *testing.T) {
	t.Parallel()
	editor, download := startWithSets(t)
	versions := getSetVersions(download)
	var publishers sync.WaitGroup
	for index := range 6 {
		publishers.Go(func() { assert.Equal(t, 200, editor.Publish(apitest.NewBank(fmt.Sprint("set-", index))).Status) })
	}

	apitest.WaitUntil(t, func() bool {
		download = getContentSince(editor, download.UpdatedAt)
		maps.Copy(versions, getSetVersions(download))
		return len(versions) == 8
	})
	publishers.Wait()
}

func TestContentNegotiatesGzip(t *testing.T) {
	t.Parallel()
	editor, _ := startWithSets(t)

	plain := editor.WithHeader("Accept-Encoding", "gzip;q=0, identity").Get("/content")
	compressed := editor.WithHeader("Accept-Encoding", "br, gzip").Get("/content")

	assert.Equal(t, "gzip", compressed.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(bytes.NewReader(compressed.Body))
	require.NoError(t, err)
	decompressed, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, plain.Body, decompressed)
}

func TestETagMatchesUntilNextPublish(t *testing.T) {
	t.Parallel()
	editor, _ := startWithSets(t)
	cachingClient := editor.WithHeader("If-None-Match", editor.Get("/content").Header.Get("ETag"))

	cachingClient.Get("/content").RequireStatus(304)
	editor.Publish(apitest.NewBank("c")).RequireStatus(200)
	cachingClient.Get("/content").RequireStatus(200)
}

func TestDatabaseOutageIsUnavailableButAlive(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.Create(t)
	guest := apitest.StartOn(t, databaseURL).NewGuest()

	require.NoError(t, localdb.Drop(t.Context(), databaseURL))

	guest.Get("/healthz").RequireStatus(200)
	guest.Get("/readyz").RequireError(503, model.ErrorCodeUnavailable)
	guest.Get("/content").RequireError(503, model.ErrorCodeUnavailable)
}
