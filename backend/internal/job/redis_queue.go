package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	// enqueueTimeout bounds the delay that an unreachable Redis adds to a request.
	enqueueTimeout = time.Second
	workerCount    = 4
)

// RedisQueue is a Queue on asynq.
type RedisQueue struct {
	connection asynq.RedisConnOpt
	client     *asynq.Client
	name       string
}

// NewRedisQueue returns the queue called name at redisURL. It does not connect.
func NewRedisQueue(redisURL, name string) (*RedisQueue, error) {
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parse error would repeat the URL, which can contain a password.
		return nil, errors.New("REDIS_URL must be a URL such as redis://localhost:6379/0")
	}
	// The Redis client ignores a context's deadline while it waits for a reply.
	if options, ok := connection.(asynq.RedisClientOpt); ok {
		options.ReadTimeout = enqueueTimeout
		connection = options
	}
	return &RedisQueue{connection: connection, client: asynq.NewClient(connection), name: name}, nil
}

// Enqueue implements Queue.
func (q *RedisQueue) Enqueue(ctx context.Context, task Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, asynq.NewTask(task.Type, task.Payload), asynq.Queue(q.name)); err != nil {
		return fmt.Errorf("enqueue %s: %w", task.Type, err)
	}
	return nil
}

// Run implements Queue.
func (q *RedisQueue) Run(ctx context.Context, handlers map[string]Handler) error {
	mux := asynq.NewServeMux()
	for taskType, handle := range handlers {
		mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
			return handle(ctx, task.Payload())
		})
	}
	server := asynq.NewServer(q.connection, asynq.Config{
		Concurrency: workerCount,
		Queues:      map[string]int{q.name: 1},
		LogLevel:    asynq.ErrorLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			slog.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// Close releases the connections that Enqueue uses.
func (q *RedisQueue) Close() error {
	return q.client.Close()
}
