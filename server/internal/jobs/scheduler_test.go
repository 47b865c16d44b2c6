package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/dev/standin"
	"pincite/server/dev/testdb"
	"pincite/server/internal/app"
	"pincite/server/internal/editorclient"
	"pincite/server/internal/jobs"
)

// newRedisQueue returns a queue of the test's own, or skips the test if TEST_REDIS_URL is not set.
func newRedisQueue(t *testing.T, name string) jobs.Queue {
	t.Helper()
	redisURL := os.Getenv("TEST_REDIS_URL")
	if redisURL == "" {
		t.Skip("TEST_REDIS_URL is not set")
	}
	queue, err := jobs.NewRedisQueue(redisURL, name, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() {
		connection, err := asynq.ParseRedisURI(redisURL)
		require.NoError(t, err)
		inspector := asynq.NewInspector(connection)
		_ = inspector.DeleteQueue(name, true) // Another replica's cleanup may have deleted it.
		assert.NoError(t, inspector.Close())
	})
	return queue
}

func TestTaskRunsOncePerPeriodAcrossReplicas(t *testing.T) {
	for name, newQueue := range map[string]func(*testing.T, string) jobs.Queue{
		"in process": func(*testing.T, string) jobs.Queue { return standin.NewJobQueue() },
		"redis":      newRedisQueue,
	} {
		t.Run(name, func(t *testing.T) {
			queueName := "test-" + uuid.NewString()
			pool := testdb.Open(t, testdb.Create(t))
			var runCount, elapsedHours atomic.Int64
			tasks := map[string]jobs.Task{"count": {Period: time.Hour, Run: func(context.Context) error { runCount.Add(1); return nil }}}
			var replicas []*jobs.Scheduler
			for range 3 {
				replica := &jobs.Scheduler{
					Pool: pool, Queue: newQueue(t, queueName), Tasks: tasks, Logger: slog.New(slog.DiscardHandler),
					Now: func() time.Time { return time.Date(2027, 1, 1, int(elapsedHours.Load()), 30, 0, 0, time.UTC) },
				}
				apitest.RunInBackground(t, func(ctx context.Context) error { return replica.Queue.Consume(ctx, replica.HandleJob) })
				replicas = append(replicas, replica)
			}

			for hour := range int64(2) {
				elapsedHours.Store(hour)
				for _, replica := range slices.Concat(replicas, replicas) {
					require.NoError(t, replica.EnqueuePending(t.Context()))
				}
				apitest.WaitUntil(t, func() bool {
					var completedCount int64
					err := pool.QueryRow(t.Context(), `SELECT count(completed_at) FROM job_runs`).Scan(&completedCount)
					return err == nil && completedCount == hour+1
				})
			}

			assert.EqualValues(t, 2, runCount.Load())
		})
	}
}

func TestFailedTaskRunsAgainUntilItSucceeds(t *testing.T) {
	runCount := 0
	queue := standin.NewJobQueue()
	scheduler := &jobs.Scheduler{
		Pool: testdb.Open(t, testdb.Create(t)), Queue: queue, Logger: slog.New(slog.DiscardHandler),
		Now: func() time.Time { return time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC) },
		Tasks: map[string]jobs.Task{"flaky": {Period: time.Hour, Run: func(context.Context) error {
			if runCount++; runCount == 1 {
				return errors.New("connection refused")
			}
			return nil
		}}},
	}
	require.NoError(t, scheduler.EnqueuePending(t.Context()))
	require.Error(t, scheduler.HandleJob(t.Context(), <-queue))

	require.NoError(t, scheduler.EnqueuePending(t.Context()))
	job := <-queue
	require.NoError(t, scheduler.HandleJob(t.Context(), job))
	require.NoError(t, scheduler.HandleJob(t.Context(), job))

	assert.Equal(t, 2, runCount)
}

func TestExhibitIsProcessedThroughRedis(t *testing.T) {
	queue := newRedisQueue(t, "test-"+uuid.NewString())
	server := apitest.Start(t, func(options *app.Options) { options.Queue = queue })
	client := editorclient.Client{BaseURL: server.URL, Token: server.SignInEditor().Token}

	require.NoError(t, client.UploadExhibit(t.Context(), apitest.EncodePNG(t, 8, 8)))

	assert.Equal(t, 1, server.CountRows("exhibits WHERE status = 'ready'"))
}
