// Package jobs runs background work. PostgreSQL rows say what is pending; the queue carries only their ids.
package jobs

import "context"

// Type says which table the RowID of a Job refers to.
type Type string

// The job types.
const (
	ProcessExhibit Type = "exhibit:process"
	RunTask        Type = "task:run"
)

// Job is the work of one pending row.
type Job struct {
	Type  Type
	RowID string
}

// Handler does a job. It may be called more than once for the same job.
type Handler func(ctx context.Context, job Job) error

// Queue carries jobs to a worker. It may lose them, since the Scheduler enqueues pending rows again.
type Queue interface {
	Enqueue(ctx context.Context, job Job) error
	// Consume passes jobs to handle until ctx ends.
	Consume(ctx context.Context, handle Handler) error
}
