package progress

import (
	"cmp"
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"

	"pincite/server/internal/apperror"
	"pincite/server/internal/database"
	"pincite/server/internal/model"
)

const (
	maxPageAttempts = 2000
	// A page takes no further document once it holds this many bytes of them.
	maxPageDocumentBytes = 512 << 10
)

// pageEndSQL returns the last sequence number of the page that starts after $2.
const pageEndSQL = `
	SELECT least(
		$3,
		(SELECT sequence - 1 FROM attempts WHERE user_id = $1 AND sequence > $2 ORDER BY sequence OFFSET $4 LIMIT 1),
		(SELECT sequence - 1 FROM (
			SELECT sequence, sum(byte_count) OVER (ORDER BY sequence) - byte_count AS preceding_byte_count
			FROM record_documents WHERE user_id = $1 AND sequence > $2
		) AS documents WHERE preceding_byte_count >= $5 ORDER BY sequence LIMIT 1)
	)`

// sequenceRange selects a user's records with start < sequence <= end.
type sequenceRange struct {
	userID     uuid.UUID
	start, end int64
}

// Pull returns the user's records after cursor, which is empty for the first page.
func Pull(ctx context.Context, pool *pgxpool.Pool, userID uuid.UUID, cursor string) (model.ProgressPage, error) {
	start, err := strconv.ParseInt(cmp.Or(cursor, "0"), 10, 64)
	if err != nil || start < 0 {
		return model.ProgressPage{}, apperror.NewInvalidRequest("cursor: expected the nextCursor of an earlier page")
	}
	var page model.ProgressPage
	err = database.ReadSnapshot(ctx, pool, func(tx pgx.Tx) error {
		state, err := readState(ctx, tx, stateSQL, userID)
		if err != nil {
			return err
		}
		page = model.ProgressPage{
			Attempts: []model.Attempt{}, HardMarks: []model.HardMark{},
			ExamSessions: []model.ExamSession{}, EssayResponses: []model.EssayResponse{},
			ResetGeneration: state.resetGeneration, ResetAt: state.resetAt, NextCursor: strconv.FormatInt(start, 10),
		}
		if start == state.lastSequence {
			return nil
		}
		bounds := sequenceRange{userID: userID, start: start}
		if start > state.lastSequence {
			// The database was restored from a backup that predates this cursor.
			bounds.start = 0
		}
		err = tx.QueryRow(ctx, pageEndSQL, userID, bounds.start, state.lastSequence, maxPageAttempts, maxPageDocumentBytes).Scan(&bounds.end)
		if err != nil {
			return err
		}
		page.NextCursor, page.HasMore = strconv.FormatInt(bounds.end, 10), bounds.end < state.lastSequence
		return readRecords(ctx, tx, bounds, &page)
	})
	return page, err
}

// readRecords fills the lists of page in one round trip.
func readRecords(ctx context.Context, tx pgx.Tx, bounds sequenceRange, page *model.ProgressPage) error {
	var batch pgx.Batch
	batch.Queue(`
		SELECT id, item_id, mode, correct, answered_at, local_date FROM attempts
		WHERE user_id = $1 AND sequence > $2 AND sequence <= $3 ORDER BY sequence`, bounds.userID, bounds.start, bounds.end).
		Query(collectInto(&page.Attempts, scanAttempt))
	queueDocuments(&batch, bounds, HardMarks, &page.HardMarks)
	queueDocuments(&batch, bounds, ExamSessions, &page.ExamSessions)
	queueDocuments(&batch, bounds, EssayResponses, &page.EssayResponses)
	return tx.SendBatch(ctx, &batch).Close()
}

func scanAttempt(row pgx.CollectableRow) (model.Attempt, error) {
	var attempt model.Attempt
	var localDate *time.Time
	err := row.Scan(&attempt.ID, &attempt.ItemID, &attempt.Mode, &attempt.Correct, &attempt.AnsweredAt, &localDate)
	if localDate != nil {
		attempt.LocalDate = &types.Date{Time: *localDate}
	}
	return attempt, err
}

func queueDocuments[T any](batch *pgx.Batch, bounds sequenceRange, kind DocumentKind, documents *[]T) {
	batch.Queue(`
		SELECT body FROM record_documents
		WHERE user_id = $1 AND sequence > $2 AND sequence <= $3 AND kind = $4 ORDER BY sequence`,
		bounds.userID, bounds.start, bounds.end, kind).Query(collectInto(documents, pgx.RowTo[T]))
}

func collectInto[T any](records *[]T, scan pgx.RowToFunc[T]) func(pgx.Rows) error {
	return func(rows pgx.Rows) (err error) {
		*records, err = pgx.CollectRows(rows, scan)
		return err
	}
}
