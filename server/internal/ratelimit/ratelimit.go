// Package ratelimit counts requests in PostgreSQL, so that every replica enforces the same limits.
package ratelimit

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/apperror"
	"pincite/server/internal/database"
	"pincite/server/internal/keyedhash"
	"pincite/server/internal/model"
)

// Window is the period that a Quota covers, counted from its first request.
const Window = time.Hour

// Quota allows MaxRequests per Window to the requests that share Key.
type Quota struct {
	Key         []string
	MaxRequests int
}

// Limiter enforces quotas. It stores only keyed hashes of their keys.
type Limiter struct {
	Pool   *pgxpool.Pool
	Secret keyedhash.Secret
	Now    func() time.Time
}

// Consume counts one request against every quota, or against none if one is exhausted.
// Callers list their quotas in a fixed order, which is the lock order.
func (l *Limiter) Consume(ctx context.Context, quotas ...Quota) error {
	now := l.Now()
	return pgx.BeginFunc(ctx, l.Pool, func(tx pgx.Tx) error {
		for _, quota := range quotas {
			var requestCount int
			var expiresAt time.Time
			err := tx.QueryRow(ctx, `
				INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
				ON CONFLICT (key_hash) DO UPDATE SET
					request_count = CASE WHEN stored.expires_at > $2 THEN stored.request_count + 1 ELSE 1 END,
					expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
				RETURNING request_count, expires_at`,
				l.Secret.Hash(quota.Key...), now, now.Add(Window)).Scan(&requestCount, &expiresAt)
			if err != nil {
				return err
			}
			if requestCount > quota.MaxRequests {
				return &apperror.Error{
					Code: model.ErrorCodeRateLimited, Message: "too many requests", RetryAfter: expiresAt.Sub(now),
				}
			}
		}
		return nil
	})
}

// Refund undoes a Consume whose request failed through no fault of the client.
func (l *Limiter) Refund(ctx context.Context, quotas ...Quota) error {
	for _, quota := range quotas {
		_, err := l.Pool.Exec(ctx, `UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = $1`,
			l.Secret.Hash(quota.Key...))
		if err != nil {
			return err
		}
	}
	return nil
}

// PurgeExpired deletes the counters of windows that have ended.
func (l *Limiter) PurgeExpired(ctx context.Context) error {
	return database.DeleteExpiredRows(ctx, l.Pool, "rate_limits", l.Now())
}
