package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/felixge/httpsnoop"
)

const (
	// learnerTimeout matches the app's own timeout, after which nobody waits for the response.
	learnerTimeout = 15 * time.Second
	editorTimeout  = 2 * time.Minute
)

func isEditorRoute(r *http.Request) bool {
	return strings.Contains(r.Pattern, " /editor/")
}

// observeRequests turns a panic into a 500 and logs each request. It logs the route pattern and
// never the URL, headers, body or client address.
func (h *handlers) observeRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("X-Content-Type-Options", "nosniff")
		metrics := httpsnoop.CaptureMetricsFn(w, func(w http.ResponseWriter) {
			defer func() {
				if value := recover(); value != nil {
					h.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
				}
			}()
			next.ServeHTTP(w, r)
		})
		h.Logger.LogAttrs(r.Context(), slog.LevelInfo, "request", slog.String("route", r.Pattern),
			slog.Int("status", metrics.Code), slog.Duration("duration", metrics.Duration))
	})
}

func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		timeout := learnerTimeout
		if isEditorRoute(r) {
			timeout = editorTimeout
		}
		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}
