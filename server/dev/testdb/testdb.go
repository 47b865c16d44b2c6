// Package testdb gives each test a PostgreSQL database of its own.
package testdb

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/localdb"
	"pincite/server/internal/database"
)

// ReserveURL returns the URL of a database that does not exist yet, and drops it when the test ends.
func ReserveURL(t testing.TB) string {
	t.Helper()
	databaseURL, err := localdb.NewTemporaryURL("pincite_test_")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, localdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// Create returns the URL of an empty database.
func Create(t testing.TB) string {
	t.Helper()
	databaseURL := ReserveURL(t)
	require.NoError(t, localdb.CreateIfMissing(t.Context(), databaseURL))
	return databaseURL
}

// Open migrates the database at databaseURL and returns a pool that closes when the test ends.
func Open(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}
