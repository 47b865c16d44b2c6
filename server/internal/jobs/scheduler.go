package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"

	"pincite/server/internal/database"
	"pincite/server/internal/exhibit"
	"pincite/server/internal/model"
)

const (
	tickInterval = time.Minute
	runRetention = 30 * 24 * time.Hour
)

// Task is work that runs once per Period. Periods are aligned to UTC midnight.
type Task struct {
	Period time.Duration
	Run    func(ctx context.Context) error
}

// Scheduler runs on every replica. The job_runs table makes each task run once per period.
type Scheduler struct {
	Pool     *pgxpool.Pool
	Queue    Queue
	Exhibits *exhibit.Service
	Tasks    map[string]Task
	Logger   *slog.Logger
	Now      func() time.Time
}

// Run calls EnqueuePending at start and then every minute, until ctx ends.
func (s *Scheduler) Run(ctx context.Context) {
	logger := cron.PrintfLogger(slog.NewLogLogger(s.Logger.Handler(), slog.LevelError))
	tick := cron.NewChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)).Then(cron.FuncJob(func() {
		if err := s.EnqueuePending(ctx); err != nil && ctx.Err() == nil {
			s.Logger.WarnContext(ctx, "pending jobs not enqueued", "error", err)
		}
	}))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithLogger(logger))
	scheduler.Schedule(cron.Every(tickInterval), tick)
	scheduler.Start()
	tick.Run()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// EnqueuePending claims the current period of each task, then enqueues its run if that is unfinished,
// and every pending exhibit. A task's latest run also does the work of periods that an outage skipped.
func (s *Scheduler) EnqueuePending(ctx context.Context) error {
	for name, task := range s.Tasks {
		_, err := s.Pool.Exec(ctx, `INSERT INTO job_runs (task_name, period_start) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
			name, s.Now().Truncate(task.Period))
		if err != nil {
			return fmt.Errorf("claim task %s: %w", name, err)
		}
	}
	runIDs, err := database.QueryRows(ctx, s.Pool, pgx.RowTo[string], `
		WITH purged AS (DELETE FROM job_runs WHERE period_start < $1),
			latest AS (SELECT DISTINCT ON (task_name) id, completed_at FROM job_runs ORDER BY task_name, period_start DESC)
		SELECT id FROM latest WHERE completed_at IS NULL`, s.Now().Add(-runRetention))
	if err != nil {
		return fmt.Errorf("list pending runs: %w", err)
	}
	exhibitIDs, err := exhibit.ListIDs(ctx, s.Pool, model.ExhibitUploadStatusPending)
	if err != nil {
		return fmt.Errorf("list pending exhibits: %w", err)
	}
	for jobType, rowIDs := range map[Type][]string{RunTask: runIDs, ProcessExhibit: exhibitIDs} {
		for _, rowID := range rowIDs {
			if err := s.Queue.Enqueue(ctx, Job{Type: jobType, RowID: rowID}); err != nil {
				return fmt.Errorf("enqueue %s: %w", jobType, err)
			}
		}
	}
	return nil
}

// HandleJob is the Handler of every job type.
func (s *Scheduler) HandleJob(ctx context.Context, job Job) error {
	var err error
	switch job.Type {
	case ProcessExhibit:
		err = s.Exhibits.Process(ctx, job.RowID)
	case RunTask:
		err = s.runTask(ctx, job.RowID)
	default:
		err = errors.New("unknown job type")
	}
	if err != nil && ctx.Err() == nil {
		s.Logger.ErrorContext(ctx, "job failed", "type", job.Type, "rowId", job.RowID, "error", err)
	}
	return err
}

// runTask holds the lock of the run's row while the task runs, so a second delivery does nothing.
func (s *Scheduler) runTask(ctx context.Context, runID string) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var name string
		err := tx.QueryRow(ctx, `SELECT task_name FROM job_runs WHERE id = $1 AND completed_at IS NULL FOR UPDATE SKIP LOCKED`,
			runID).Scan(&name)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		} else if err != nil {
			return err
		}
		task, ok := s.Tasks[name]
		if !ok {
			return fmt.Errorf("unknown task %s", name)
		}
		if err := task.Run(ctx); err != nil {
			return fmt.Errorf("task %s: %w", name, err)
		}
		_, err = tx.Exec(ctx, `UPDATE job_runs SET completed_at = $2 WHERE id = $1`, runID, s.Now())
		return err
	})
}
