package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/hibiken/asynq"
)

const (
	enqueueTimeout = 2 * time.Second
	jobTimeout     = 30 * time.Minute
	// uniqueDuration is how long an unfinished job suppresses copies of itself.
	uniqueDuration = 5 * time.Minute
	workerCount    = 2
)

// DefaultQueueName is the asynq queue that the replicas of one deployment share.
const DefaultQueueName = "pincite"

// RedisQueue is a Queue on asynq. It connects on use, so the server starts with Redis down.
type RedisQueue struct {
	connection asynq.RedisConnOpt
	client     *asynq.Client
	name       string
	logger     *slog.Logger
}

// NewRedisQueue returns the queue called name at redisURL.
func NewRedisQueue(redisURL, name string, logger *slog.Logger) (*RedisQueue, error) {
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's error can repeat the URL, and with it the password.
		return nil, errors.New("REDIS_URL is malformed: expected redis://[:password@]host:port[/database]")
	}
	return &RedisQueue{connection: connection, client: asynq.NewClient(connection), name: name, logger: logger}, nil
}

// Enqueue implements Queue.
func (q *RedisQueue) Enqueue(ctx context.Context, job Job) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	// A failed job's row stays pending and is enqueued again, so asynq itself does not retry.
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(string(job.Type), []byte(job.RowID)),
		asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Timeout(jobTimeout), asynq.Unique(uniqueDuration))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

// Consume implements Queue. It closes the queue when it returns.
func (q *RedisQueue) Consume(ctx context.Context, handle Handler) error {
	server := asynq.NewServer(q.connection, asynq.Config{
		Concurrency: workerCount, Queues: map[string]int{q.name: 1},
		Logger: asynqLogger{q.logger}, LogLevel: asynq.WarnLevel,
	})
	err := server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		return handle(ctx, Job{Type: Type(task.Type()), RowID: string(task.Payload())})
	}))
	if err == nil {
		<-ctx.Done()
		server.Shutdown()
	}
	return errors.Join(err, q.client.Close())
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }

func (l asynqLogger) Fatal(arguments ...any) {
	l.Error(arguments...)
	os.Exit(1)
}
