// Package process holds what the main function of every command shares.
package process

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"pincite/server/internal/plaintext"
)

// Main calls run with a context that SIGINT and SIGTERM cancel; a second signal ends the process at once.
func Main(run func(ctx context.Context) error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	err := run(ctx)
	stop()
	ExitOnError(err)
}

// ExitOnError prints err and exits with status 1, unless err is nil.
func ExitOnError(err error) {
	if err != nil {
		fmt.Fprint(os.Stderr, plaintext.PrefixLines("", err.Error()))
		os.Exit(1)
	}
}
