package database_test

import (
	"errors"
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/dev/testdb"
	"pincite/server/internal/database"
	"pincite/server/internal/model"
)

func TestMigrationsRunUpDownAndUp(t *testing.T) {
	pool := testdb.Open(t, testdb.Create(t))
	listTables := func() []string {
		tables, err := database.QueryRows(t.Context(), pool, pgx.RowTo[string], `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
		require.NoError(t, err)
		return tables
	}
	migratedTables := listTables()
	migrator, err := database.NewMigrator(pool.Config().ConnConfig)
	require.NoError(t, err)
	defer func() { _, _ = migrator.Close() }()

	require.NoError(t, migrator.Down())
	assert.Equal(t, []string{"schema_migrations"}, listTables())

	require.NoError(t, migrator.Up())
	assert.ElementsMatch(t, migratedTables, listTables())
}

func TestNewerSchemaIsRefused(t *testing.T) {
	databaseURL := testdb.Create(t)
	_, err := testdb.Open(t, databaseURL).Exec(t.Context(), `UPDATE schema_migrations SET version = version + 1`)
	require.NoError(t, err)

	_, err = database.Open(t.Context(), databaseURL)

	assert.ErrorContains(t, err, "newer than this build")
}

// Each file in testdata is a pg_dump of a released schema version with the same sample data.
func TestDumpOfEachVersionOpens(t *testing.T) {
	paths, err := filepath.Glob("testdata/version-*.sql")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		t.Run(path, func(t *testing.T) {
			server := apitest.StartOn(t, restoreDump(t, path))
			learner := server.SignIn("ann@example.com")

			page := apitest.Decode[model.ProgressPage](learner.Get("/progress"))
			assert.Equal(t, []int{1, 1, 1, 1}, []int{len(page.Attempts), len(page.HardMarks), len(page.ExamSessions), len(page.EssayResponses)})
			assert.Equal(t, 1, page.ResetGeneration)
			assert.Equal(t, 3, apitest.Decode[model.Usage](learner.Get("/usage")).ExamBuildsUsed)
			assert.Equal(t, new(20), apitest.Decode[model.Profile](learner.Get("/profile")).DailyMinutes)
			assert.Len(t, apitest.Decode[model.Content](learner.Get("/content")).Items, 3)
			assert.Equal(t, 1, apitest.Decode[model.ReportList](server.SignIn(apitest.EditorEmail).Get("/editor/reports")).TotalCount)
		})
	}
}

func restoreDump(t *testing.T, path string) string {
	t.Helper()
	dump, err := os.ReadFile(path)
	require.NoError(t, err)
	databaseURL := testdb.Create(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), string(dump))
	require.NoError(t, errors.Join(err, connection.Close(t.Context())))
	return databaseURL
}
