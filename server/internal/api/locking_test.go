package api_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
)

// lockRows locks every row of table until the returned function is called or the test ends.
func lockRows(t *testing.T, server *apitest.Server, table string) (unlock func()) {
	t.Helper()
	tx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	unlock = func() { _ = tx.Rollback(context.Background()) }
	t.Cleanup(unlock)
	_, err = tx.Exec(t.Context(), "SELECT FROM "+table+" FOR UPDATE")
	require.NoError(t, err)
	return unlock
}

func waitForBlockedQueries(t *testing.T, server *apitest.Server, queryCount int) {
	t.Helper()
	apitest.WaitUntil(t, func() bool {
		return server.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == queryCount
	})
}

func TestSignInDuringAccountDeletionDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	learner := server.SignIn(learnerEmail)
	code := server.RequestCode(learner, learnerEmail)
	var requests sync.WaitGroup
	// The deletion then holds the user's row and waits in its cascade, before it reaches the codes.
	unlock := lockRows(t, server, "tokens")
	requests.Go(func() { assert.Equal(t, 204, learner.Send(http.MethodDelete, "/account", "").Status) })
	waitForBlockedQueries(t, server, 1)
	requests.Go(func() { assert.Equal(t, 400, learner.VerifyCode(learnerEmail, code).Status) })
	waitForBlockedQueries(t, server, 2)

	unlock()
	requests.Wait()

	assert.Zero(t, server.CountRows("users"))
}

func TestPurgeSkipsLockedRows(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.RequestCode(server.NewGuest(), learnerEmail)
	server.RunDueTasks()
	lockRows(t, server, "rate_limits")
	server.AdvanceClock(2 * time.Hour)

	server.RunDueTasks()

	assert.Equal(t, []int{0, 3}, []int{server.CountRows("sign_in_codes"), server.CountRows("rate_limits")})
}
