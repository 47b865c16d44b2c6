// Package editorclient calls the API for contentctl.
package editorclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"time"

	"pincite/server/internal/apperror"
	"pincite/server/internal/model"
)

const (
	requestTimeout = 3 * time.Minute
	pollInterval   = 200 * time.Millisecond
	// processingTimeout outlasts the scheduler's next pass, which enqueues what Redis missed.
	processingTimeout = 2 * time.Minute
)

// Client calls the server at BaseURL. A refusal is returned as an *apperror.Error.
type Client struct {
	BaseURL string
	Token   string
}

// Call sends body as JSON and decodes the response into result. Either may be nil.
func (c Client) Call(ctx context.Context, method, path string, body, result any) error {
	var buffer bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&buffer).Encode(body); err != nil {
			return err
		}
	}
	return c.send(ctx, method, path, "application/json", &buffer, result)
}

// UploadExhibit uploads an image and waits until the server has processed it.
func (c Client) UploadExhibit(ctx context.Context, data []byte) error {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	part, err := form.CreateFormFile("file", "exhibit")
	if err != nil {
		return err
	}
	_, _ = part.Write(data) // A bytes.Buffer never fails.
	_ = form.Close()
	var upload model.ExhibitUpload
	err = c.send(ctx, http.MethodPost, "/editor/exhibits", form.FormDataContentType(), &buffer, &upload)
	deadline := time.Now().Add(processingTimeout)
	for err == nil && upload.Status == model.ExhibitUploadStatusPending {
		if time.Now().After(deadline) {
			return fmt.Errorf("not processed within %s: check the server's job queue, then publish again", processingTimeout)
		}
		time.Sleep(pollInterval)
		err = c.Call(ctx, http.MethodGet, "/editor/exhibits/"+upload.ID, nil, &upload)
	}
	if err == nil && upload.Status == model.ExhibitUploadStatusFailed {
		return fmt.Errorf("processing failed: %s", upload.FailureReason)
	}
	return err
}

func (c Client) send(ctx context.Context, method, path, contentType string, body io.Reader, result any) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, body)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("the server is unreachable (check --server): %w", err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode >= http.StatusMultipleChoices {
		return readRefusal(response)
	}
	if result == nil {
		return nil
	}
	if err := json.NewDecoder(response.Body).Decode(result); err != nil {
		return fmt.Errorf("malformed response from %s: %w", request.URL, err)
	}
	return nil
}

func readRefusal(response *http.Response) error {
	var refusal model.Error
	switch err := json.NewDecoder(response.Body).Decode(&refusal); {
	case err != nil || refusal.Message == "":
		return fmt.Errorf("%s answered %s", response.Request.URL, response.Status)
	case response.StatusCode == http.StatusUnauthorized:
		refusal.Message += ": run contentctl login <email>"
	case response.StatusCode == http.StatusTooManyRequests:
		refusal.Message += ": retry in " + response.Header.Get("Retry-After") + " seconds"
	}
	return apperror.New(refusal.ErrorCode, "%s", refusal.Message)
}
