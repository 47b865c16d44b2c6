package api

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"pincite/server/internal/apperror"
	"pincite/server/internal/database"
	"pincite/server/internal/model"
)

var statusByErrorCode = map[model.ErrorCode]int{
	model.ErrorCodeInvalidRequest:          http.StatusBadRequest,
	model.ErrorCodeCodeIncorrect:           http.StatusBadRequest,
	model.ErrorCodeCodeExpired:             http.StatusBadRequest,
	model.ErrorCodeUnauthorized:            http.StatusUnauthorized,
	model.ErrorCodeAccountDeleted:          http.StatusUnauthorized,
	model.ErrorCodeForbidden:               http.StatusForbidden,
	model.ErrorCodeNotFound:                http.StatusNotFound,
	model.ErrorCodeResetGenerationMismatch: http.StatusConflict,
	model.ErrorCodeBodyTooLarge:            http.StatusRequestEntityTooLarge,
	model.ErrorCodeInvalidRecords:          http.StatusUnprocessableEntity,
	model.ErrorCodeRateLimited:             http.StatusTooManyRequests,
	model.ErrorCodeInternal:                http.StatusInternalServerError,
	model.ErrorCodeMailUnavailable:         http.StatusServiceUnavailable,
	model.ErrorCodeUnavailable:             http.StatusServiceUnavailable,
}

// writeResult writes err if it is not nil, and otherwise status with body, which may be nil.
func (h *handlers) writeResult(w http.ResponseWriter, r *http.Request, status int, body any, err error) {
	switch {
	case err != nil:
		h.writeError(w, r, err)
	case body == nil:
		w.WriteHeader(status)
	default:
		writeJSON(w, status, body)
	}
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // A failed write means that the client has gone.
}

// writeError sends an apperror.Error as it is, and only a generic message for any other error.
func (h *handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError, ok := errors.AsType[*apperror.Error](err)
	if !ok && database.IsUnavailable(err) {
		appError = apperror.New(model.ErrorCodeUnavailable, "the service is temporarily unavailable")
	} else if !ok {
		appError = apperror.New(model.ErrorCodeInternal, "internal server error")
	}
	status := statusByErrorCode[appError.Code]
	hasClientGone := errors.Is(err, context.Canceled)
	if status >= http.StatusInternalServerError && !hasClientGone {
		h.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	}
	if appError.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	body := model.Error{ErrorCode: appError.Code, Message: appError.Message}
	if len(appError.RejectedRecords) > 0 {
		body.RejectedRecords = &appError.RejectedRecords
	}
	writeJSON(w, status, body)
}

func (h *handlers) writeParameterError(w http.ResponseWriter, r *http.Request, err error) {
	message := "a parameter is malformed"
	if formatError, ok := errors.AsType[*InvalidParamFormatError](err); ok {
		message = "parameter " + formatError.ParamName + " is malformed"
	}
	h.writeError(w, r, apperror.NewInvalidRequest("%s", message))
}
