// Command dev runs the API for development: it creates the database, publishes the content
// directory, and hands in stand-ins for SMTP and Redis.
package main

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/rs/cors"

	"pincite/server/dev/localdb"
	"pincite/server/dev/standin"
	"pincite/server/internal/app"
	"pincite/server/internal/database"
	"pincite/server/internal/exhibit"
	"pincite/server/internal/jobs"
	"pincite/server/internal/keyedhash"
	"pincite/server/internal/process"
)

// maxRequestsPerClient is loose because tests sign in many addresses from one computer.
const maxRequestsPerClient = 100_000

type settings struct {
	DatabaseURL      string     `env:"DATABASE_URL"`
	HTTPAddress      string     `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	ContentDirectory string     `env:"CONTENT_DIR" envDefault:"../content"`
	ExhibitDirectory string     `env:"EXHIBIT_DIR"`
	JWTSecret        string     `env:"JWT_SECRET" envDefault:"pincite-development-secret-not-for-production"`
	RedisURL         string     `env:"REDIS_URL"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

func main() {
	process.Main(func(ctx context.Context) error { return run(ctx, os.Environ(), os.Stdout) })
}

func run(ctx context.Context, environment []string, output io.Writer) error {
	config, err := env.ParseAsWithOptions[settings](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return err
	}
	mailbox := &standin.Mailbox{Output: output}
	options, err := buildOptions(config, mailbox)
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, config.HTTPAddress)
	if err != nil {
		return err
	}
	defer func() { _ = listener.Close() }()
	databaseURL := cmp.Or(config.DatabaseURL, localdb.DefaultURL)
	if err := localdb.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	if options.Pool, err = database.Open(ctx, databaseURL); err != nil {
		return err
	}
	defer options.Pool.Close()
	if err := seedDatabase(ctx, options, config.ContentDirectory); err != nil {
		return err
	}
	replica := app.New(options)
	replica.Handler = addDevelopmentRoutes(replica.Handler, mailbox)
	_, _ = fmt.Fprintf(output, "API ready at http://%s\n", listener.Addr())
	return replica.Run(ctx, listener)
}

func buildOptions(config settings, mailbox *standin.Mailbox) (options app.Options, err error) {
	if config.ExhibitDirectory == "" {
		cacheDirectory, err := os.UserCacheDir()
		if err != nil {
			return options, fmt.Errorf("set EXHIBIT_DIR: %w", err)
		}
		config.ExhibitDirectory = filepath.Join(cacheDirectory, "pincite", "exhibits")
	}
	options = app.Options{
		Mailer:       mailbox,
		Storage:      exhibit.DiskStorage{Directory: config.ExhibitDirectory},
		Queue:        standin.NewJobQueue(),
		Logger:       slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel})),
		Now:          time.Now,
		ClientLimits: app.ClientLimits{CodeCount: maxRequestsPerClient, ReportCount: maxRequestsPerClient},
	}
	if config.RedisURL != "" {
		if options.Queue, err = jobs.NewRedisQueue(config.RedisURL, jobs.DefaultQueueName, options.Logger); err != nil {
			return options, err
		}
	}
	options.Secret, err = keyedhash.NewSecret(config.JWTSecret)
	return options, err
}

// addDevelopmentRoutes adds GET /dev/mail, and CORS for the browser preview.
func addDevelopmentRoutes(api, mailbox http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.Handle("GET /dev/mail", mailbox)
	return cors.New(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Retry-After", "ETag"},
	}).Handler(mux)
}
