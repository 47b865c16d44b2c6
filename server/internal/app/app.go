// Package app wires the server's packages together for an entry point.
package app

import (
	"context"
	"log/slog"
	"net"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/api"
	"pincite/server/internal/content"
)

// Run serves the API until ctx ends.
func Run(ctx context.Context, listener net.Listener, pool *pgxpool.Pool, logger *slog.Logger, wrap func(http.Handler) http.Handler) error {
	return serveHTTP(ctx, listener, wrap(api.NewHandler(api.Services{Logger: logger, Pool: pool, ContentCache: content.NewCache(pool)})), logger)
}
