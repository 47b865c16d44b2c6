// Package app wires the server's packages together for an entry point.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"pincite/server/internal/account"
	"pincite/server/internal/analysis"
	"pincite/server/internal/api"
	"pincite/server/internal/auth"
	"pincite/server/internal/content"
	"pincite/server/internal/events"
	"pincite/server/internal/exhibit"
	"pincite/server/internal/jobs"
	"pincite/server/internal/keyedhash"
	"pincite/server/internal/mail"
	"pincite/server/internal/model"
	"pincite/server/internal/ratelimit"
	"pincite/server/internal/report"
)

// ClientLimits are the requests that one client address may make per ratelimit.Window.
type ClientLimits struct {
	CodeCount   int
	ReportCount int
}

// DefaultClientLimits leave room for a classroom behind one address.
var DefaultClientLimits = ClientLimits{CodeCount: 200, ReportCount: 60}

// Options are what an entry point hands in.
type Options struct {
	Pool           *pgxpool.Pool
	Secret         keyedhash.Secret
	Mailer         mail.Mailer
	Storage        exhibit.Storage
	Queue          jobs.Queue
	Logger         *slog.Logger
	Now            func() time.Time
	ClientLimits   ClientLimits
	TrustedProxies []netip.Prefix
}

// App is one replica.
type App struct {
	// Handler serves the API. An entry point may wrap it before Run.
	Handler   http.Handler
	Scheduler *jobs.Scheduler

	services api.Services
}

// New wires a replica without starting it.
func New(options Options) *App {
	pool := options.Pool
	limiter := &ratelimit.Limiter{Pool: pool, Secret: options.Secret, Now: options.Now}
	authService := &auth.Service{
		Pool: pool, Secret: options.Secret, Mailer: options.Mailer, Limiter: limiter, Now: options.Now,
		MaxCodesPerClient: options.ClientLimits.CodeCount,
	}
	services := api.Services{
		Logger: options.Logger, Pool: pool, Now: options.Now, Jobs: options.Queue, TrustedProxies: options.TrustedProxies,
		Auth:         authService,
		Accounts:     &account.Service{Pool: pool, Auth: authService},
		ContentCache: content.NewCache(pool),
		Exhibits:     &exhibit.Service{Pool: pool, Storage: options.Storage},
		Hub:          &events.Hub{},
		Reports: &report.Service{
			Pool: pool, Limiter: limiter, Mailer: options.Mailer, Logger: options.Logger,
			MaxReportsPerClient: options.ClientLimits.ReportCount,
		},
	}
	scheduler := &jobs.Scheduler{
		Pool: pool, Queue: options.Queue, Exhibits: services.Exhibits, Logger: options.Logger, Now: options.Now,
		Tasks: map[string]jobs.Task{
			"purge-expired": {Period: time.Hour, Run: func(ctx context.Context) error {
				return errors.Join(authService.PurgeExpired(ctx), limiter.PurgeExpired(ctx))
			}},
			"send-digest":   {Period: 24 * time.Hour, Run: services.Reports.SendDigest},
			"analyze-items": {Period: 24 * time.Hour, Run: func(ctx context.Context) error { return analysis.Compute(ctx, pool) }},
		},
	}
	return &App{Handler: api.NewHandler(services), Scheduler: scheduler, services: services}
}

// Run serves requests, events and jobs until ctx ends, then shuts down gracefully.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	services := a.services
	eventListener := &events.Listener{
		Config: services.Pool.Config().ConnConfig, Logger: services.Logger, OnReconnect: services.Hub.PromptSync,
		OnNotification: func(notification events.Notification) {
			if notification.Type == model.EventTypeContentUpdated {
				services.ContentCache.Invalidate()
			}
			services.Hub.Dispatch(notification)
		},
	}
	if err := eventListener.Connect(ctx); err != nil {
		return fmt.Errorf("listen for events: %w", err)
	}
	defer services.Hub.CloseSockets()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, a.Handler, services.Logger) })
	group.Go(func() error { return services.Jobs.Consume(ctx, a.Scheduler.HandleJob) })
	group.Go(func() error { eventListener.Run(ctx); return nil })
	group.Go(func() error { a.Scheduler.Run(ctx); return nil })
	return group.Wait()
}
