// Command server runs one replica of the Pincite API, or changes who is an editor.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"time"

	"pincite/server/internal/app"
	"pincite/server/internal/auth"
	"pincite/server/internal/config"
	"pincite/server/internal/database"
	"pincite/server/internal/exhibit"
	"pincite/server/internal/jobs"
	"pincite/server/internal/keyedhash"
	"pincite/server/internal/mail"
	"pincite/server/internal/process"
)

func main() {
	process.Main(func(ctx context.Context) error { return run(ctx, os.Args[1:], os.Environ()) })
}

func run(ctx context.Context, arguments, environment []string) error {
	switch {
	case len(arguments) == 0:
		return serve(ctx, environment)
	case len(arguments) == 2 && arguments[0] == "grant-editor":
		return setEditorRole(ctx, environment, arguments[1], true)
	case len(arguments) == 2 && arguments[0] == "revoke-editor":
		return setEditorRole(ctx, environment, arguments[1], false)
	default:
		return errors.New("usage: server [grant-editor <email> | revoke-editor <email>]")
	}
}

func serve(ctx context.Context, environment []string) error {
	settings, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	options, err := buildOptions(settings)
	if err != nil {
		return err
	}
	if options.Pool, err = database.Open(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	defer options.Pool.Close()
	listener, err := app.Listen(ctx, settings.HTTPAddress)
	if err != nil {
		return err
	}
	options.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return app.New(options).Run(ctx, listener)
}

func buildOptions(settings config.Server) (app.Options, error) {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	secret, secretErr := keyedhash.NewSecret(settings.JWTSecret)
	mailer, mailerErr := mail.NewSMTPMailer(settings.SMTP)
	queue, queueErr := jobs.NewRedisQueue(settings.RedisURL, jobs.DefaultQueueName, logger)
	var storage exhibit.Storage = exhibit.DiskStorage{Directory: settings.ExhibitDirectory}
	if settings.S3.Bucket != "" {
		storage = exhibit.NewS3Storage(settings.S3)
	}
	return app.Options{
		Secret: secret, Mailer: mailer, Storage: storage, Queue: queue, Logger: logger, Now: time.Now,
		ClientLimits: app.DefaultClientLimits, TrustedProxies: settings.TrustedProxies,
	}, errors.Join(secretErr, mailerErr, queueErr)
}

func setEditorRole(ctx context.Context, environment []string, email string, isEditor bool) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return auth.SetEditorRole(ctx, pool, email, isEditor)
}
