// Package account stores a learner's profile and build counter, and deletes accounts.
package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/apperror"
	"pincite/server/internal/auth"
	"pincite/server/internal/database"
	"pincite/server/internal/events"
	"pincite/server/internal/model"
)

// Service reads and writes the users table.
type Service struct {
	Pool *pgxpool.Pool
	Auth *auth.Service
}

// GetProfile returns the study profile.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (model.Profile, error) {
	return queryUser[model.Profile](ctx, s.Pool, `SELECT profile FROM users WHERE id = $1`, userID)
}

// PutProfile replaces the study profile.
func (s *Service) PutProfile(ctx context.Context, userID uuid.UUID, profile model.Profile) (model.Profile, error) {
	return queryUser[model.Profile](ctx, s.Pool, `UPDATE users SET profile = $2 WHERE id = $1 RETURNING profile`, userID, profile)
}

// GetUsage returns the build counter.
func (s *Service) GetUsage(ctx context.Context, userID uuid.UUID) (model.Usage, error) {
	buildCount, err := queryUser[int](ctx, s.Pool, `SELECT exam_builds_used FROM users WHERE id = $1`, userID)
	return model.Usage{ExamBuildsUsed: buildCount}, err
}

// RaiseUsage stores and returns the higher of usage and the stored counter.
func (s *Service) RaiseUsage(ctx context.Context, userID uuid.UUID, usage model.Usage) (model.Usage, error) {
	buildCount, err := queryUser[int](ctx, s.Pool, `
		UPDATE users SET exam_builds_used = greatest(exam_builds_used, $2) WHERE id = $1 RETURNING exam_builds_used`,
		userID, usage.ExamBuildsUsed)
	return model.Usage{ExamBuildsUsed: buildCount}, err
}

// Delete removes every row of the user, and the rows that hold the user's address.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		email, err := queryUser[string](ctx, tx, `
			WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email),
				deleted_reports AS (DELETE FROM reports WHERE reply_email = (SELECT email FROM deleted)),
				deleted_role AS (DELETE FROM editors WHERE email = (SELECT email FROM deleted))
			SELECT email FROM deleted`, userID)
		if err != nil {
			return err
		}
		if err := s.Auth.DeleteCodes(ctx, tx, email); err != nil {
			return err
		}
		return events.Notify(ctx, tx, events.Notification{Type: model.EventTypeAccountDeleted, UserID: userID})
	})
}

// queryUser returns one value of a user's row. The row is absent if a deletion overtook the request.
func queryUser[T any](ctx context.Context, db database.Querier, sql string, arguments ...any) (T, error) {
	var value T
	err := db.QueryRow(ctx, sql, arguments...).Scan(&value)
	if errors.Is(err, pgx.ErrNoRows) {
		return value, apperror.NewAccountDeleted()
	}
	return value, err
}
