// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	connectTimeout     = 5 * time.Second
	minimumMaxPoolSize = 8
)

// Querier is a pool, a connection or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// Open connects to the database at databaseURL and applies pending migrations.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = connectTimeout
	}
	// A running job holds two connections, so a smaller pool could starve requests.
	config.MaxConns = max(config.MaxConns, minimumMaxPoolSize)
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err = pool.Ping(ctx); err == nil {
		err = applyMigrations(config.ConnConfig)
	}
	if err != nil {
		pool.Close()
		return nil, DescribeConnectError(err)
	}
	return pool, nil
}

// ReadSnapshot calls read in a read-only transaction whose queries all see the same data.
func ReadSnapshot(ctx context.Context, pool *pgxpool.Pool, read func(pgx.Tx) error) error {
	return pgx.BeginTxFunc(ctx, pool, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, read)
}

// QueryRows runs a query and converts each row with scan.
func QueryRows[T any](ctx context.Context, db Querier, scan pgx.RowToFunc[T], sql string, arguments ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scan)
}

// DeleteExpiredRows deletes the rows of table whose expires_at is not after now. It skips locked rows,
// because waiting for one while holding others could deadlock with a request.
func DeleteExpiredRows(ctx context.Context, db Querier, table string, now time.Time) error {
	_, err := db.Exec(ctx, fmt.Sprintf(`
		DELETE FROM %[1]s WHERE ctid = ANY(ARRAY(SELECT ctid FROM %[1]s WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED))`,
		pgx.Identifier{table}.Sanitize()), now)
	return err
}

// DescribeConnectError turns a connection failure into one line that says what to do.
// It returns any other error unchanged.
func DescribeConnectError(err error) error {
	connectError, ok := errors.AsType[*pgconn.ConnectError](err)
	if !ok {
		return err
	}
	address := fmt.Sprintf("%s:%d", connectError.Config.Host, connectError.Config.Port)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s refused the connection (%s): correct DATABASE_URL", address, pgError.Message)
	}
	lines := strings.Split(connectError.Unwrap().Error(), "\n")
	return fmt.Errorf("PostgreSQL is unreachable at %s: start it, or set DATABASE_URL to a running server (%s)",
		address, lines[len(lines)-1])
}

// IsUnavailable reports whether err is a connection failure, shutdown or timeout, which a retry can outlast.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// Connection exception, insufficient resources and operator intervention.
		class := pgError.Code[:2]
		return class == "08" || class == "53" || class == "57"
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.Canceled)
}
