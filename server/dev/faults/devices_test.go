//go:build faults

package faults_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/apperror"
	"pincite/server/internal/editorclient"
	"pincite/server/internal/model"
)

const (
	accountCount      = 2
	devicesPerAccount = 2
	batchSize         = 50
	retryDelay        = 20 * time.Millisecond
)

// device syncs as the app does: it pulls, then sends a batch until that is acknowledged, and never again.
type device struct {
	client          editorclient.Client
	cursor          string
	acknowledgedIDs []uuid.UUID
	pulledIDs       []uuid.UUID
	syncCount       atomic.Int64
}

// workload is a set of devices that sync without pause.
type workload struct {
	stack        *stack
	byUserID     map[string][]*device
	failureCount atomic.Int64
	isStopping   atomic.Bool
	running      sync.WaitGroup
}

// startWorkload returns once every device has synced.
func (s *stack) startWorkload() *workload {
	w := &workload{stack: s, byUserID: map[string][]*device{}}
	s.t.Cleanup(w.running.Wait)
	for index := range accountCount * devicesPerAccount {
		learner := s.signIn(fmt.Sprintf("learner%d@example.com", index%accountCount))
		phone := &device{client: editorclient.Client{BaseURL: learner.URL, Token: learner.Token}}
		w.byUserID[learner.UserID] = append(w.byUserID[learner.UserID], phone)
		w.running.Go(func() { w.syncUntilStopped(s.t.Context(), phone) })
	}
	w.waitForSyncs()
	return w
}

func (w *workload) syncUntilStopped(ctx context.Context, phone *device) {
	for ctx.Err() == nil && !w.isStopping.Load() {
		w.pullAttempts(ctx, phone)
		batch := apitest.NewAttemptBatch(batchSize)
		w.callUntilSuccess(ctx, phone, http.MethodPost, "/attempts", batch, nil)
		phone.acknowledgedIDs = appendIDs(phone.acknowledgedIDs, batch.Attempts)
		phone.syncCount.Add(1)
		time.Sleep(retryDelay)
	}
}

func (w *workload) pullAttempts(ctx context.Context, phone *device) {
	for hasMore := true; hasMore; {
		var page model.ProgressPage
		w.callUntilSuccess(ctx, phone, http.MethodGet, "/progress?cursor="+phone.cursor, nil, &page)
		phone.pulledIDs, phone.cursor, hasMore = appendIDs(phone.pulledIDs, page.Attempts), page.NextCursor, page.HasMore
	}
}

// callUntilSuccess fails the test on any refusal other than unavailable.
func (w *workload) callUntilSuccess(ctx context.Context, phone *device, method, path string, body, result any) {
	for ctx.Err() == nil {
		err := phone.client.Call(ctx, method, path, body, result)
		if err == nil {
			return
		}
		if refusal, ok := errors.AsType[*apperror.Error](err); ok && !assert.Equal(w.stack.t, model.ErrorCodeUnavailable, refusal.Code) {
			return
		}
		w.failureCount.Add(1)
		time.Sleep(retryDelay)
	}
}

// waitForSyncs returns once every device has completed five more syncs.
func (w *workload) waitForSyncs() {
	for _, devices := range w.byUserID {
		for _, phone := range devices {
			expectedCount := phone.syncCount.Load() + 5
			apitest.WaitUntil(w.stack.t, func() bool { return phone.syncCount.Load() >= expectedCount })
		}
	}
}

// waitForFailures returns once further requests have failed.
func (w *workload) waitForFailures() {
	expectedCount := w.failureCount.Load() + 20
	apitest.WaitUntil(w.stack.t, func() bool { return w.failureCount.Load() >= expectedCount })
}

// stopAndVerify checks that the database and every device hold each acknowledged record exactly once.
func (w *workload) stopAndVerify(rowCountBeforeFault int) {
	t := w.stack.t
	w.waitForSyncs()
	w.isStopping.Store(true)
	w.running.Wait()
	acknowledgedCount := 0
	for _, devices := range w.byUserID {
		var expectedIDs []uuid.UUID
		for _, phone := range devices {
			expectedIDs = append(expectedIDs, phone.acknowledgedIDs...)
		}
		for _, phone := range devices {
			w.pullAttempts(t.Context(), phone)
			require.Equal(t, len(expectedIDs), len(phone.pulledIDs))
			require.True(t, slices.Equal(sortIDs(expectedIDs), sortIDs(phone.pulledIDs)), "pulled ids differ from acknowledged ids")
		}
		acknowledgedCount += len(expectedIDs)
	}
	rowCount := w.stack.postgres.countRows("attempts")
	t.Logf("rows before the fault: %d, after: %d, acknowledged: %d, failed requests: %d",
		rowCountBeforeFault, rowCount, acknowledgedCount, w.failureCount.Load())
	assert.Equal(t, acknowledgedCount, rowCount)
	assert.Greater(t, rowCount, rowCountBeforeFault)
}

func appendIDs(ids []uuid.UUID, attempts []model.Attempt) []uuid.UUID {
	for _, attempt := range attempts {
		ids = append(ids, attempt.ID)
	}
	return ids
}

func sortIDs(ids []uuid.UUID) []string {
	return slices.Sorted(slices.Values(uuid.UUIDs(ids).Strings()))
}
