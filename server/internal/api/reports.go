package api

import (
	"net/http"

	"github.com/google/uuid"

	"pincite/server/internal/analysis"
	"pincite/server/internal/model"
)

func (h *handlers) CreateReport(w http.ResponseWriter, r *http.Request) {
	if report, ok := decodeBody[model.Report](h, w, r, maxSmallBodyBytes); ok {
		h.writeResult(w, r, http.StatusAccepted, nil, h.Reports.Create(r.Context(), report, h.identifyClient(r)))
	}
}

func (h *handlers) ListReports(w http.ResponseWriter, r *http.Request, params model.ListReportsParams) {
	reports, err := h.Reports.List(r.Context(), params.Resolved != nil && *params.Resolved)
	h.writeResult(w, r, http.StatusOK, reports, err)
}

func (h *handlers) ResolveReport(w http.ResponseWriter, r *http.Request, reportID uuid.UUID) {
	if resolution, ok := decodeBody[model.ReportResolution](h, w, r, maxSmallBodyBytes); ok {
		h.writeResult(w, r, http.StatusNoContent, nil, h.Reports.Resolve(r.Context(), reportID, resolution.Note))
	}
}

func (h *handlers) GetItemAnalysis(w http.ResponseWriter, r *http.Request) {
	result, err := analysis.Read(r.Context(), h.Pool)
	h.writeResult(w, r, http.StatusOK, result, err)
}
