// Command dev runs the API for development.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/rs/cors"

	"pincite/server/dev/localdb"
	"pincite/server/internal/app"
	"pincite/server/internal/bank"
	"pincite/server/internal/content"
	"pincite/server/internal/database"
	"pincite/server/internal/model"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	databaseURL := cmp.Or(os.Getenv("DATABASE_URL"), localdb.DefaultURL)
	listener, err := app.Listen(ctx, cmp.Or(os.Getenv("HTTP_ADDR"), "127.0.0.1:8080"))
	if err != nil {
		return err
	}
	if err := localdb.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	pool, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	directory, err := bank.Load(cmp.Or(os.Getenv("CONTENT_DIR"), "../content"), bank.CheckStructure, bank.CheckReferences)
	if err != nil {
		return err
	}
	if _, err := content.Publish(ctx, pool, model.PublishRequest{Bank: directory.Bank, DeleteMissing: true}); err != nil {
		return err
	}
	fmt.Printf("API ready at http://%s\n", listener.Addr())
	return app.Run(ctx, listener, pool, slog.Default(), cors.New(cors.Options{AllowedMethods: []string{"GET", "HEAD", "POST", "PUT", "DELETE"}, AllowedHeaders: []string{"*"}, ExposedHeaders: []string{"Retry-After", "ETag"}}).Handler)
}
