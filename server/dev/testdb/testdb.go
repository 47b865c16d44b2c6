// Package testdb gives each test a PostgreSQL database of its own.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/localdb"
	"pincite/server/internal/database"
)

// ReserveURL returns the URL of a database that does not exist yet, and drops it when the test ends.
// TEST_DATABASE_URL, or else DATABASE_URL, gives the server.
func ReserveURL(t testing.TB) string {
	t.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), os.Getenv("DATABASE_URL"), localdb.DefaultURL))
	require.NoError(t, err)
	require.Contains(t, []string{"postgres", "postgresql"}, databaseURL.Scheme, "tests need the database setting in URL form")
	require.False(t, databaseURL.Query().Has("dbname"), "tests need the database name in the URL's path")
	databaseURL.Path = "/pincite_test_" + strings.ToLower(rand.Text())
	t.Cleanup(func() { require.NoError(t, localdb.Drop(context.Background(), databaseURL.String())) })
	return databaseURL.String()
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
