// Package api serves the HTTP routes of openapi.yaml.
package api

import (
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/account"
	"pincite/server/internal/apperror"
	"pincite/server/internal/auth"
	"pincite/server/internal/content"
	"pincite/server/internal/events"
	"pincite/server/internal/exhibit"
	"pincite/server/internal/jobs"
	"pincite/server/internal/model"
	"pincite/server/internal/report"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

// Services are the dependencies of the routes.
type Services struct {
	Logger       *slog.Logger
	Pool         *pgxpool.Pool
	Now          func() time.Time
	Accounts     *account.Service
	Auth         *auth.Service
	ContentCache *content.Cache
	Exhibits     *exhibit.Service
	Hub          *events.Hub
	Jobs         jobs.Queue
	Reports      *report.Service
	// TrustedProxies are the networks whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
}

// handlers implements the generated ServerInterface.
type handlers struct {
	Services
}

// NewHandler returns the handler of every route.
func NewHandler(services Services) http.Handler {
	h := &handlers{services}
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, apperror.New(model.ErrorCodeNotFound, "no route matches this method and path"))
	})
	return h.observeRequests(HandlerWithOptions(h, StdHTTPServerOptions{
		BaseRouter: mux,
		// The last middleware runs first.
		Middlewares:      []MiddlewareFunc{h.requireSession, limitDuration},
		ErrorHandlerFunc: h.writeParameterError,
	}))
}

func (h *handlers) GetHealth(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusOK)
}

func (h *handlers) GetReadiness(w http.ResponseWriter, r *http.Request) {
	if err := h.Pool.Ping(r.Context()); err != nil {
		h.writeError(w, r, &apperror.Error{Code: model.ErrorCodeUnavailable, Message: "PostgreSQL is unreachable", Cause: err})
	}
}
