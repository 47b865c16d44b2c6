package api

import (
	"net/http"

	"pincite/server/internal/model"
	"pincite/server/internal/progress"
)

func (h *handlers) UploadAttempts(w http.ResponseWriter, r *http.Request) {
	body, err := readBody(w, r, maxAttemptBodyBytes)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	batch, err := progress.DecodeAttempts(body)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	result, err := progress.UploadAttempts(r.Context(), h.Pool, getSession(r).UserID, batch)
	h.writeResult(w, r, http.StatusOK, result, err)
}

func (h *handlers) UploadHardMarks(w http.ResponseWriter, r *http.Request) {
	uploadDocuments[model.HardMark](h, w, r, progress.HardMarks)
}

func (h *handlers) UploadExamSessions(w http.ResponseWriter, r *http.Request) {
	uploadDocuments[model.ExamSession](h, w, r, progress.ExamSessions)
}

func (h *handlers) UploadEssayResponses(w http.ResponseWriter, r *http.Request) {
	uploadDocuments[model.EssayResponse](h, w, r, progress.EssayResponses)
}

func uploadDocuments[T any](h *handlers, w http.ResponseWriter, r *http.Request, kind progress.DocumentKind) {
	body, err := readBody(w, r, maxDocumentBodyBytes)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	batch, err := progress.DecodeBatch[T](body, string(kind))
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	result, err := progress.UploadDocuments(r.Context(), h.Pool, getSession(r).UserID, kind, batch)
	h.writeResult(w, r, http.StatusOK, result, err)
}

func (h *handlers) GetProgress(w http.ResponseWriter, r *http.Request, params model.GetProgressParams) {
	var cursor string
	if params.Cursor != nil {
		cursor = *params.Cursor
	}
	page, err := progress.Pull(r.Context(), h.Pool, getSession(r).UserID, cursor)
	h.writeResult(w, r, http.StatusOK, page, err)
}

func (h *handlers) ResetProgress(w http.ResponseWriter, r *http.Request) {
	if request, ok := decodeBody[model.ResetRequest](h, w, r, maxSmallBodyBytes); ok {
		result, err := progress.Reset(r.Context(), h.Pool, getSession(r).UserID, request.ResetID, h.Now())
		h.writeResult(w, r, http.StatusOK, result, err)
	}
}
