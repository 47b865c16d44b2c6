package analysis_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/testdb"
	"pincite/server/internal/analysis"
)

func TestComputeCountsOnlyTheNewestAccounts(t *testing.T) {
	pool := testdb.Open(t, testdb.Create(t))
	// Only the oldest account answers incorrectly.
	_, err := pool.Exec(t.Context(), `
		WITH accounts AS (
			INSERT INTO users (email, created_at) SELECT number, to_timestamp(number) FROM generate_series(0, $1) AS number RETURNING id, email
		)
		INSERT INTO attempts (user_id, id, sequence, answered_at, correct, mode, item_id)
		SELECT id, id, 1, now(), email <> '0', 'mcq', 'a' FROM accounts`, analysis.MaxAccountCount)
	require.NoError(t, err)

	require.NoError(t, analysis.Compute(t.Context(), pool))

	var learnerCount, correctCount int
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT learner_count, correct_count FROM item_statistics`).Scan(&learnerCount, &correctCount))
	assert.Equal(t, []int{analysis.MaxAccountCount, analysis.MaxAccountCount}, []int{learnerCount, correctCount})
}
