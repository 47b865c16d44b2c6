// Package analysis finds the questions that most learners get wrong at first, which are often miskeyed.
package analysis

import (
	"context"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/content"
	"pincite/server/internal/database"
	"pincite/server/internal/model"
)

// MinLearnerCount is the number of learners below which an item's share is mostly noise.
const MinLearnerCount = 20

// MaxAccountCount is the number of newest accounts whose answers count, which bounds the cost of Compute.
const MaxAccountCount = 20_000

// Compute replaces the stored statistics. It counts each learner's first graded answer to each item;
// flashcards are graded by the learner and matching by elimination, so neither counts.
func Compute(ctx context.Context, pool *pgxpool.Pool) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `LOCK TABLE item_statistics IN EXCLUSIVE MODE; DELETE FROM item_statistics`); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO item_statistics (item_id, learner_count, correct_count)
			SELECT item_id, count(*), count(*) FILTER (WHERE correct)
			FROM (
				SELECT DISTINCT ON (user_id, item_id) item_id, correct FROM attempts
				WHERE mode IN ('mcq', 'tf', 'exam') AND user_id IN (SELECT id FROM users ORDER BY created_at DESC LIMIT $2)
				ORDER BY user_id, item_id, answered_at, id
			) AS first_answers
			GROUP BY item_id HAVING count(*) >= $1`, MinLearnerCount, MaxAccountCount)
		return err
	})
}

// Read returns the statistics of the published items, lowest share of correct answers first.
func Read(ctx context.Context, pool *pgxpool.Pool) (model.ItemAnalysis, error) {
	statistics, err := database.QueryRows(ctx, pool, pgx.RowToStructByNameLax[model.ItemStatistic], `
		SELECT item_id, learner_count, correct_count::float8 / learner_count AS correct_share
		FROM item_statistics ORDER BY correct_share, item_id`)
	if err != nil {
		return model.ItemAnalysis{}, err
	}
	sets, err := content.ReadSets(ctx, pool)
	if err != nil {
		return model.ItemAnalysis{}, err
	}
	byItemID := map[string]*model.ItemStatistic{}
	for index := range statistics {
		byItemID[statistics[index].ItemID] = &statistics[index]
	}
	for _, set := range sets {
		for _, item := range set.Items {
			if statistic, ok := byItemID[item.ID]; ok {
				statistic.SetID, statistic.Prompt = set.ID, item.Prompt
			}
		}
	}
	isUnpublished := func(statistic model.ItemStatistic) bool { return statistic.SetID == "" }
	return model.ItemAnalysis{Items: slices.DeleteFunc(statistics, isUnpublished), MinimumLearnerCount: MinLearnerCount}, nil
}
