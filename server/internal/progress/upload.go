// Package progress stores learners' records and returns them in commit order.
package progress

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/apperror"
	"pincite/server/internal/events"
	"pincite/server/internal/model"
)

// DocumentKind is a kind of record that is stored as JSON. Its value is the record's field in the API.
type DocumentKind string

// The kinds of rows in record_documents.
const (
	HardMarks      DocumentKind = "hardMarks"
	ExamSessions   DocumentKind = "examSessions"
	EssayResponses DocumentKind = "essayResponses"
)

// An upload is one statement. It reserves sequence numbers, which locks the user's row until commit,
// inserts the records that are new, and notifies if there were any.
// $1 is the user, $2 the reset generation, $3 the record count and $4 the notification.
const (
	uploadPrefixSQL = `
		WITH reserved AS (
			UPDATE users SET last_sequence = last_sequence + $3 WHERE id = $1 AND reset_generation = $2
			RETURNING last_sequence - $3 AS base_sequence
		), inserted AS (`
	uploadSuffixSQL = `
			ON CONFLICT DO NOTHING RETURNING 1
		)
		SELECT stored_count, (SELECT pg_notify('` + events.Channel + `', $4) WHERE stored_count > 0)
		FROM reserved, (SELECT count(*) AS stored_count FROM inserted) AS counted`

	// UploadAttemptsSQL takes one array per column. The benchmark gives it to pgbench.
	UploadAttemptsSQL = uploadPrefixSQL + `
			INSERT INTO attempts (user_id, sequence, id, item_id, mode, correct, answered_at, local_date)
			SELECT $1, base_sequence + position, id, item_id, mode, correct, answered_at, local_date
			FROM reserved, unnest($5::uuid[], $6::text[], $7::text[], $8::boolean[], $9::timestamptz[], $10::date[])
				WITH ORDINALITY AS batch (id, item_id, mode, correct, answered_at, local_date, position)` + uploadSuffixSQL

	uploadDocumentsSQL = uploadPrefixSQL + `
			INSERT INTO record_documents (user_id, sequence, kind, id, body)
			SELECT $1, base_sequence + position, $5, (body->>'id')::uuid, body
			FROM reserved, unnest($6::json[]) WITH ORDINALITY AS batch (body, position)` + uploadSuffixSQL
)

// UploadAttempts stores the attempts whose ids the user does not have yet.
func UploadAttempts(ctx context.Context, pool *pgxpool.Pool, userID uuid.UUID, batch Batch[model.Attempt]) (model.UploadResult, error) {
	count := len(batch.Records)
	ids, itemIDs, modes := make([]pgtype.UUID, count), make([]string, count), make([]string, count)
	outcomes, answerTimes, localDates := make([]bool, count), make([]time.Time, count), make([]pgtype.Date, count)
	for index, attempt := range batch.Records {
		ids[index] = pgtype.UUID{Bytes: attempt.ID, Valid: true}
		itemIDs[index], modes[index] = attempt.ItemID, string(attempt.Mode)
		outcomes[index], answerTimes[index] = attempt.Correct, attempt.AnsweredAt.Time()
		if attempt.LocalDate != nil {
			localDates[index] = pgtype.Date{Time: attempt.LocalDate.Time, Valid: true}
		}
	}
	return upload(ctx, pool, UploadAttemptsSQL, userID, batch, ids, itemIDs, modes, outcomes, answerTimes, localDates)
}

// UploadDocuments stores the records of one kind whose ids the user does not have yet.
func UploadDocuments[T any](ctx context.Context, pool *pgxpool.Pool, userID uuid.UUID, kind DocumentKind, batch Batch[T]) (model.UploadResult, error) {
	bodies := make([]string, len(batch.Records))
	for index, record := range batch.Records {
		body, err := json.Marshal(record)
		if err != nil {
			return model.UploadResult{}, err
		}
		bodies[index] = string(body)
	}
	return upload(ctx, pool, uploadDocumentsSQL, userID, batch, kind, bodies)
}

func upload[T any](ctx context.Context, pool *pgxpool.Pool, sql string, userID uuid.UUID, batch Batch[T], columns ...any) (model.UploadResult, error) {
	notification := events.Notification{Type: model.EventTypeProgressUpdated, UserID: userID}
	arguments := append([]any{userID, batch.ResetGeneration, len(batch.Records), notification.Encode()}, columns...)
	var result model.UploadResult
	err := pool.QueryRow(ctx, sql, arguments...).Scan(&result.StoredCount, nil)
	if !errors.Is(err, pgx.ErrNoRows) {
		return result, err
	}
	state, err := readState(ctx, pool, stateSQL, userID)
	if err != nil {
		return result, err
	}
	return result, apperror.New(model.ErrorCodeResetGenerationMismatch,
		"resetGeneration is %d: the account's is %d", batch.ResetGeneration, state.resetGeneration)
}
