package api

import (
	"context"
	"net/http"
	"strings"

	"pincite/server/internal/apperror"
	"pincite/server/internal/auth"
	"pincite/server/internal/contract"
	"pincite/server/internal/model"
)

type sessionKey struct{}

// getSession returns the session that requireSession stored.
func getSession(r *http.Request) auth.Session {
	session, _ := r.Context().Value(sessionKey{}).(auth.Session)
	return session
}

// isPublicRoute reports whether openapi.yaml gives the matched route an empty security list.
func isPublicRoute(r *http.Request) bool {
	method, path, _ := strings.Cut(r.Pattern, " ")
	security := contract.LoadDocument().Paths.Value(path).GetOperation(method).Security
	return security != nil && len(*security) == 0
}

// requireSession demands a token on every route that is not public, and the editor role under /editor/.
func (h *handlers) requireSession(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if isPublicRoute(r) {
			next.ServeHTTP(w, r)
			return
		}
		scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			h.writeError(w, r, apperror.New(model.ErrorCodeUnauthorized, "the Authorization header holds no bearer token"))
			return
		}
		session, err := h.Auth.Authenticate(r.Context(), token)
		if err == nil && isEditorRoute(r) && !session.IsEditor {
			err = apperror.New(model.ErrorCodeForbidden, "this route needs the editor role")
		}
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), sessionKey{}, session)))
	})
}

func (h *handlers) RequestCode(w http.ResponseWriter, r *http.Request) {
	if request, ok := decodeBody[model.CodeRequest](h, w, r, maxSmallBodyBytes); ok {
		h.writeResult(w, r, http.StatusAccepted, nil, h.Auth.SendCode(r.Context(), request.Email, h.identifyClient(r)))
	}
}

func (h *handlers) VerifyCode(w http.ResponseWriter, r *http.Request) {
	if request, ok := decodeBody[model.VerifyRequest](h, w, r, maxSmallBodyBytes); ok {
		credentials, err := h.Auth.VerifyCode(r.Context(), request, h.identifyClient(r))
		h.writeResult(w, r, http.StatusOK, credentials, err)
	}
}

func (h *handlers) RevokeToken(w http.ResponseWriter, r *http.Request) {
	h.writeResult(w, r, http.StatusNoContent, nil, h.Auth.RevokeToken(r.Context(), getSession(r)))
}
