package standin

import (
	"context"
	"errors"

	"pincite/server/internal/jobs"
)

const queueCapacity = 1000

// JobQueue is a jobs.Queue that runs each job in this process.
type JobQueue chan jobs.Job

// NewJobQueue returns an empty JobQueue.
func NewJobQueue() JobQueue { return make(JobQueue, queueCapacity) }

// Enqueue implements jobs.Queue.
func (q JobQueue) Enqueue(_ context.Context, job jobs.Job) error {
	select {
	case q <- job:
		return nil
	default:
		return errors.New("the in-process job queue is full")
	}
}

// Consume implements jobs.Queue.
func (q JobQueue) Consume(ctx context.Context, handle jobs.Handler) error {
	for {
		select {
		case job := <-q:
			_ = handle(ctx, job) // The handler logs a failure, and the job's row stays pending.
		case <-ctx.Done():
			return nil
		}
	}
}
