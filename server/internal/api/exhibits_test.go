package api_test

import (
	"bytes"
	"context"
	"errors"
	"image/png"
	"mime/multipart"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/dev/standin"
	"pincite/server/internal/app"
	"pincite/server/internal/jobs"
	"pincite/server/internal/model"
	"pincite/server/internal/picture"
)

func postExhibit(t *testing.T, editor apitest.Client, data []byte) apitest.Response {
	t.Helper()
	var body strings.Builder
	form := multipart.NewWriter(&body)
	require.NoError(t, errors.Join(form.WriteField("file", string(data)), form.Close()))
	return editor.WithHeader("Content-Type", form.FormDataContentType()).Post("/editor/exhibits", body.String())
}

// processExhibit uploads data and returns its status once that is final.
func processExhibit(t *testing.T, editor apitest.Client, data []byte) model.ExhibitUpload {
	t.Helper()
	upload := apitest.Decode[model.ExhibitUpload](postExhibit(t, editor, data))
	apitest.WaitUntil(t, func() bool {
		upload = apitest.Decode[model.ExhibitUpload](editor.Get("/editor/exhibits/" + upload.ID))
		return upload.Status != model.ExhibitUploadStatusPending
	})
	return upload
}

func TestExhibitIsResizedAndServedToGuests(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	upload := processExhibit(t, server.SignInEditor(), apitest.EncodePNG(t, 3200, 100))

	response := server.NewGuest().Get("/exhibits/" + upload.ID).RequireStatus(200)
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	header, err := png.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, []int{1600, 50}, []int{header.Width, header.Height})
}

func TestTruncatedExhibitFails(t *testing.T) {
	t.Parallel()
	editor := apitest.Start(t).SignInEditor()

	upload := processExhibit(t, editor, apitest.EncodePNG(t, 100, 100)[:50])

	assert.Equal(t, model.ExhibitUploadStatusFailed, upload.Status)
	assert.Contains(t, upload.FailureReason, "malformed image")
	editor.Get("/exhibits/"+upload.ID).RequireError(404, model.ErrorCodeNotFound)
}

func TestUnacceptableUploadIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	editor := server.SignInEditor()

	postExhibit(t, editor, []byte("<svg/>")).RequireError(400, model.ErrorCodeInvalidRequest)
	postExhibit(t, editor, make([]byte, picture.MaxUploadBytes+1)).RequireError(413, model.ErrorCodeBodyTooLarge)
	editor.Post("/editor/exhibits", "{}").RequireError(400, model.ErrorCodeInvalidRequest)

	assert.Zero(t, server.CountRows("exhibits"))
}

// switchableQueue refuses jobs until isUp is set.
type switchableQueue struct {
	jobs.Queue
	isUp atomic.Bool
}

func (q *switchableQueue) Enqueue(ctx context.Context, job jobs.Job) error {
	if !q.isUp.Load() {
		return errors.New("connection refused")
	}
	return q.Queue.Enqueue(ctx, job)
}

func TestSchedulerEnqueuesExhibitAfterQueueOutage(t *testing.T) {
	t.Parallel()
	queue := &switchableQueue{Queue: standin.NewJobQueue()}
	server := apitest.Start(t, func(options *app.Options) { options.Queue = queue })
	postExhibit(t, server.SignInEditor(), apitest.EncodePNG(t, 8, 8)).RequireStatus(202)
	require.Equal(t, 1, server.CountRows("exhibits WHERE status = 'pending'"))

	queue.isUp.Store(true)
	server.RunDueTasks()

	apitest.WaitUntil(t, func() bool { return server.CountRows("exhibits WHERE status = 'ready'") == 1 })
}
