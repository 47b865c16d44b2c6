package content

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/apperror"
	"pincite/server/internal/bank"
	"pincite/server/internal/events"
	"pincite/server/internal/exhibit"
	"pincite/server/internal/model"
)

// Publish stores the documents of request that differ from the published ones, in one transaction.
func Publish(ctx context.Context, pool *pgxpool.Pool, request model.PublishRequest) (model.PublishResult, error) {
	result := model.PublishResult{Changes: []model.DocumentChange{}}
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		// The lock admits readers and makes publication times follow commit order.
		if _, err := tx.Exec(ctx, `LOCK TABLE publications IN EXCLUSIVE MODE`); err != nil {
			return err
		}
		updates, err := planUpdates(ctx, tx, request)
		if err != nil {
			return err
		}
		for _, update := range updates {
			result.Changes = append(result.Changes, update.DocumentChange)
		}
		if request.DryRun || len(updates) == 0 {
			return nil
		}
		return storeUpdates(ctx, tx, updates)
	})
	return result, err
}

func planUpdates(ctx context.Context, tx pgx.Tx, request model.PublishRequest) ([]documentUpdate, error) {
	published, err := readCatalog(ctx, tx)
	if err != nil {
		return nil, err
	}
	if published.Sets, err = ReadSets(ctx, tx); err != nil {
		return nil, err
	}
	next := request.Bank
	if !request.DeleteMissing {
		next = mergeBanks(published, next)
	}
	rules := []bank.Rule{bank.CheckStructure, bank.CheckReferences}
	// A dry run uploads no exhibits.
	if !request.DryRun {
		readyIDs, err := exhibit.ListIDs(ctx, tx, model.ExhibitUploadStatusReady)
		if err != nil {
			return nil, err
		}
		rules = append(rules, bank.NewExhibitRule(readyIDs))
	}
	if problems := bank.Check(next, rules...); len(problems) > 0 {
		return nil, apperror.NewInvalidRequest("%v", problems)
	}
	return diffBanks(published, next), nil
}

func storeUpdates(ctx context.Context, tx pgx.Tx, updates []documentUpdate) error {
	// Publication times rise strictly, even if the clock is set back.
	var publishedAt time.Time
	err := tx.QueryRow(ctx, `
		INSERT INTO publications
		SELECT greatest(date_trunc('milliseconds', clock_timestamp()), max(published_at) + interval '1 millisecond')
		FROM publications
		RETURNING published_at`).Scan(&publishedAt)
	if err != nil {
		return err
	}
	var batch pgx.Batch
	for _, update := range updates {
		batch.Queue(`
			INSERT INTO content_documents (kind, id, body, version, updated_at) VALUES ($1, $2, $3, 1, $4)
			ON CONFLICT (kind, id) DO UPDATE
			SET body = excluded.body, version = content_documents.version + 1, updated_at = excluded.updated_at`,
			update.Kind, update.ID, update.body, publishedAt)
	}
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return err
	}
	return events.Notify(ctx, tx, events.Notification{Type: model.EventTypeContentUpdated})
}
