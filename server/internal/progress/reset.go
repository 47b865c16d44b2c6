package progress

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/apperror"
	"pincite/server/internal/database"
	"pincite/server/internal/events"
	"pincite/server/internal/model"
)

const stateSQL = `SELECT last_sequence, reset_generation, reset_at FROM users WHERE id = $1`

// syncState is the part of a user's row that orders the user's records.
type syncState struct {
	lastSequence    int64
	resetGeneration int
	resetAt         *model.Timestamp
}

func readState(ctx context.Context, db database.Querier, sql string, userID uuid.UUID) (syncState, error) {
	var state syncState
	err := db.QueryRow(ctx, sql, userID).Scan(&state.lastSequence, &state.resetGeneration, &state.resetAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return state, apperror.NewAccountDeleted()
	}
	return state, err
}

// Reset deletes the user's attempts and hard marks. A repeated resetID changes nothing and returns the current state.
func Reset(ctx context.Context, pool *pgxpool.Pool, userID, resetID uuid.UUID, now time.Time) (model.ResetResult, error) {
	var result model.ResetResult
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		state, err := readState(ctx, tx, stateSQL+` FOR NO KEY UPDATE`, userID)
		if err != nil {
			return err
		}
		inserted, err := tx.Exec(ctx, `INSERT INTO progress_resets (user_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING`, userID, resetID)
		if err != nil {
			return err
		}
		if inserted.RowsAffected() == 0 {
			result = model.ResetResult{ResetGeneration: state.resetGeneration, ResetAt: *state.resetAt}
			return nil
		}
		err = tx.QueryRow(ctx, `
			WITH deleted_attempts AS (DELETE FROM attempts WHERE user_id = $1),
				deleted_marks AS (DELETE FROM record_documents WHERE user_id = $1 AND kind = $2)
			UPDATE users SET reset_generation = reset_generation + 1, reset_at = $3 WHERE id = $1
			RETURNING reset_generation, reset_at`, userID, HardMarks, now).Scan(&result.ResetGeneration, &result.ResetAt)
		if err != nil {
			return err
		}
		return events.Notify(ctx, tx, events.Notification{Type: model.EventTypeProgressUpdated, UserID: userID})
	})
	return result, err
}
