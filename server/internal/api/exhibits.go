package api

import (
	"io"
	"net/http"

	"pincite/server/internal/apperror"
	"pincite/server/internal/jobs"
	"pincite/server/internal/model"
	"pincite/server/internal/picture"
)

func (h *handlers) GetExhibit(w http.ResponseWriter, r *http.Request, exhibitID string) {
	data, err := h.Exhibits.GetImage(r.Context(), exhibitID)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", http.DetectContentType(data))
	w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	_, _ = w.Write(data)
}

func (h *handlers) UploadExhibit(w http.ResponseWriter, r *http.Request) {
	data, err := readUploadedFile(w, r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	upload, err := h.Exhibits.Upload(r.Context(), data)
	if err == nil && upload.Status == model.ExhibitUploadStatusPending {
		if err := h.Jobs.Enqueue(r.Context(), jobs.Job{Type: jobs.ProcessExhibit, RowID: upload.ID}); err != nil {
			h.Logger.WarnContext(r.Context(), "exhibit left for the scheduler to enqueue", "error", err)
		}
	}
	h.writeResult(w, r, http.StatusAccepted, upload, err)
}

func (h *handlers) GetExhibitUpload(w http.ResponseWriter, r *http.Request, exhibitID string) {
	upload, err := h.Exhibits.GetUpload(r.Context(), exhibitID)
	h.writeResult(w, r, http.StatusOK, upload, err)
}

// readUploadedFile returns the first part of a multipart body, which must be named "file".
func readUploadedFile(w http.ResponseWriter, r *http.Request) ([]byte, error) {
	r.Body = http.MaxBytesReader(w, r.Body, picture.MaxUploadBytes+maxSmallBodyBytes)
	reader, err := r.MultipartReader()
	if err != nil {
		return nil, apperror.NewInvalidRequest("the body must be multipart/form-data")
	}
	part, err := reader.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, apperror.NewInvalidRequest(`the first part of the body must be named "file"`)
	}
	data, err := io.ReadAll(http.MaxBytesReader(w, part, picture.MaxUploadBytes))
	if err != nil {
		return nil, describeReadError(err)
	}
	return data, nil
}
