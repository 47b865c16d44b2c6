package events

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	reconnectDelay = time.Second
	// After idleTimeout without a notification, a ping tells a quiet connection from a broken one.
	idleTimeout = 30 * time.Second
	pingTimeout = 5 * time.Second
)

// Listener receives the notifications of Channel on a connection of its own.
type Listener struct {
	Config         *pgx.ConnConfig
	Logger         *slog.Logger
	OnNotification func(Notification)
	// OnReconnect is called after a gap in which notifications were lost.
	OnReconnect func()

	connection *pgx.Conn
}

// Connect starts listening. Call it once before Run.
func (l *Listener) Connect(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, l.Config)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, "LISTEN "+Channel); err != nil {
		return errors.Join(err, connection.Close(ctx))
	}
	l.connection = connection
	return nil
}

// Run delivers notifications until ctx ends, and reconnects after a failure.
func (l *Listener) Run(ctx context.Context) {
	for {
		err := l.receiveNotification(ctx)
		if err == nil {
			continue
		}
		_ = l.connection.Close(ctx)
		if ctx.Err() != nil {
			return
		}
		l.Logger.WarnContext(ctx, "event listener disconnected", "error", err)
		for l.Connect(ctx) != nil {
			select {
			case <-ctx.Done():
				return
			case <-time.After(reconnectDelay):
			}
		}
		l.Logger.InfoContext(ctx, "event listener reconnected")
		l.OnReconnect()
	}
}

func (l *Listener) receiveNotification(ctx context.Context) error {
	waitContext, cancelWait := context.WithTimeout(ctx, idleTimeout)
	defer cancelWait()
	received, err := l.connection.WaitForNotification(waitContext)
	if pgconn.Timeout(err) {
		pingContext, cancelPing := context.WithTimeout(ctx, pingTimeout)
		defer cancelPing()
		return l.connection.Ping(pingContext)
	} else if err != nil {
		return err
	}
	var notification Notification
	if err := json.Unmarshal([]byte(received.Payload), &notification); err != nil {
		return err
	}
	l.OnNotification(notification)
	return nil
}
