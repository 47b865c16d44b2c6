package api

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"regexp"
	"strconv"
	"strings"

	"pincite/server/internal/content"
	"pincite/server/internal/model"
)

// gzipAcceptedPattern matches an Accept-Encoding value that lists gzip with a weight above zero.
var gzipAcceptedPattern = regexp.MustCompile(`(?i)\bgzip\s*($|,|;\s*q=(1|0\.0*[1-9]))`)

func (h *handlers) GetContent(w http.ResponseWriter, r *http.Request, params model.GetContentParams) {
	response, err := h.ContentCache.GetResponse(r.Context(), params.Since)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	header := w.Header()
	header.Set("ETag", response.ETag)
	header.Set("Cache-Control", "no-cache")
	header.Add("Vary", "Accept-Encoding")
	if strings.Contains(r.Header.Get("If-None-Match"), strings.TrimPrefix(response.ETag, "W/")) {
		w.WriteHeader(http.StatusNotModified)
		return
	}
	header.Set("Content-Type", "application/json")
	if gzipAcceptedPattern.MatchString(r.Header.Get("Accept-Encoding")) {
		header.Set("Content-Encoding", "gzip")
		header.Set("Content-Length", strconv.Itoa(len(response.GzipBody)))
		_, _ = w.Write(response.GzipBody)
		return
	}
	reader, err := gzip.NewReader(bytes.NewReader(response.GzipBody))
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	_, _ = io.Copy(w, reader) //nolint:gosec // The server compressed these bytes itself.
}

func (h *handlers) PublishContent(w http.ResponseWriter, r *http.Request) {
	if request, ok := decodeBody[model.PublishRequest](h, w, r, maxPublishBodyBytes); ok {
		result, err := content.Publish(r.Context(), h.Pool, request)
		h.ContentCache.Invalidate()
		h.writeResult(w, r, http.StatusOK, result, err)
	}
}
