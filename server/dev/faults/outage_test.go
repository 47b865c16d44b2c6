//go:build faults

package faults_test

import (
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"pincite/server/dev/apitest"
	"pincite/server/internal/editorclient"
	"pincite/server/internal/model"
)

const faultRepeatCount = 3

func TestKilledServerLosesNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	devices := s.startWorkload()
	rowCount := s.postgres.countRows("attempts")

	for range faultRepeatCount {
		s.server.Stop(syscall.SIGKILL)
		devices.waitForFailures()
		s.startServer()
		devices.waitForSyncs()
	}

	devices.stopAndVerify(rowCount)
}

func TestUploadThatCommitsAfterServerIsKilledIsStoredOnce(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	devices := s.startWorkload()
	tx, err := s.postgres.connect().Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), `SELECT FROM users FOR UPDATE`)
	require.NoError(t, err)
	const uploadCount = accountCount * devicesPerAccount
	apitest.WaitUntil(t, func() bool {
		return s.postgres.countRows("pg_stat_activity WHERE wait_event_type = 'Lock'") == uploadCount
	})
	rowCount := s.postgres.countRows("attempts")

	s.server.Stop(syscall.SIGKILL)
	require.NoError(t, tx.Rollback(t.Context()))
	apitest.WaitUntil(t, func() bool { return s.postgres.countRows("attempts") == rowCount+uploadCount*batchSize })
	s.startServer()

	devices.stopAndVerify(rowCount)
}

func TestPostgreSQLRestartLosesNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	for shutdownMode, signal := range map[string]syscall.Signal{"fast": syscall.SIGINT, "immediate": syscall.SIGQUIT} {
		t.Run(shutdownMode, func(t *testing.T) {
			s := startStack(t)
			devices := s.startWorkload()
			rowCount := s.postgres.countRows("attempts")

			for range faultRepeatCount {
				s.postgres.Stop(signal)
				devices.waitForFailures()
				s.newGuest().Get("/readyz").RequireError(503, model.ErrorCodeUnavailable)
				s.postgres.start()
				devices.waitForSyncs()
			}

			devices.stopAndVerify(rowCount)
		})
	}
}

func TestOpenSocketGetsEventsAfterPostgreSQLRestart(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	editor := s.signInEditor()
	socket := apitest.DialEvents(t, editor.URL)
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(apitest.Timeout)))
	var syncPrompt, publishEvent model.Event

	s.postgres.Stop(syscall.SIGQUIT)
	s.postgres.start()

	require.NoError(t, socket.ReadJSON(&syncPrompt))
	apitest.WaitUntil(t, func() bool { return editor.Publish(apitest.NewBank("a")).Status == http.StatusOK })
	require.NoError(t, socket.ReadJSON(&publishEvent))
	assert.Equal(t, model.EventTypeContentUpdated, publishEvent.Type)
}

func TestRedisOutageFailsNoLearnerRequestAndDelaysOnlyJobs(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	editor := editorclient.Client{BaseURL: s.config.GetURL(), Token: s.signInEditor().Token}
	devices := s.startWorkload()
	rowCount := s.postgres.countRows("attempts")

	s.redis.Stop(syscall.SIGKILL)
	var upload errgroup.Group
	upload.Go(func() error { return editor.UploadExhibit(t.Context(), apitest.EncodePNG(t, 8, 8)) })
	apitest.WaitUntil(t, func() bool { return strings.Contains(s.readServerLog(), "exhibit left for the scheduler") })
	s.signIn("ann@example.com")
	devices.stopAndVerify(rowCount)
	s.startRedis()

	assert.Zero(t, devices.failureCount.Load())
	assert.NoError(t, upload.Wait())
}

func TestSMTPOutageFailsOnlySignIn(t *testing.T) {
	t.Parallel()
	s := startStack(t)
	devices := s.startWorkload()
	rowCount := s.postgres.countRows("attempts")

	s.smtp.Stop()
	for range 10 {
		s.newGuest().Post("/auth/code", model.CodeRequest{Email: "ann@example.com"}).RequireError(503, model.ErrorCodeMailUnavailable)
	}
	devices.waitForSyncs()
	s.smtp.Start()

	s.signIn("ann@example.com")
	devices.stopAndVerify(rowCount)
	assert.Zero(t, devices.failureCount.Load())
	assert.NotContains(t, s.readServerLog(), "@example.com")
}
