package api

import (
	"net/http"

	"pincite/server/internal/model"
)

func (h *handlers) GetProfile(w http.ResponseWriter, r *http.Request) {
	profile, err := h.Accounts.GetProfile(r.Context(), getSession(r).UserID)
	h.writeResult(w, r, http.StatusOK, profile, err)
}

func (h *handlers) PutProfile(w http.ResponseWriter, r *http.Request) {
	if profile, ok := decodeBody[model.Profile](h, w, r, maxSmallBodyBytes); ok {
		stored, err := h.Accounts.PutProfile(r.Context(), getSession(r).UserID, profile)
		h.writeResult(w, r, http.StatusOK, stored, err)
	}
}

func (h *handlers) GetUsage(w http.ResponseWriter, r *http.Request) {
	usage, err := h.Accounts.GetUsage(r.Context(), getSession(r).UserID)
	h.writeResult(w, r, http.StatusOK, usage, err)
}

func (h *handlers) PutUsage(w http.ResponseWriter, r *http.Request) {
	if usage, ok := decodeBody[model.Usage](h, w, r, maxSmallBodyBytes); ok {
		stored, err := h.Accounts.RaiseUsage(r.Context(), getSession(r).UserID, usage)
		h.writeResult(w, r, http.StatusOK, stored, err)
	}
}

func (h *handlers) DeleteAccount(w http.ResponseWriter, r *http.Request) {
	h.writeResult(w, r, http.StatusNoContent, nil, h.Accounts.Delete(r.Context(), getSession(r).UserID))
}
