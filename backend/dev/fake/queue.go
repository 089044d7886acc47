package fake

import (
	"context"
	"log/slog"
	"sync"

	"coachline.app/backend/internal/job"
)

const queueCapacity = 1000

// Queue runs tasks in this process, in order, without retries.
type Queue struct {
	tasks   chan job.Task
	pending sync.WaitGroup
}

// NewQueue returns an empty Queue.
func NewQueue() *Queue {
	return &Queue{tasks: make(chan job.Task, queueCapacity)}
}

// Enqueue implements job.Queue.
func (q *Queue) Enqueue(_ context.Context, task job.Task) error {
	q.pending.Add(1)
	q.tasks <- task
	return nil
}

// Run implements job.Queue.
func (q *Queue) Run(ctx context.Context, handlers map[string]job.Handler) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case task := <-q.tasks:
			if err := handlers[task.Type](ctx, task.Payload); err != nil {
				slog.ErrorContext(ctx, "task failed", "type", task.Type, "error", err)
			}
			q.pending.Done()
		}
	}
}

// WaitUntilIdle blocks until every enqueued task has run.
func (q *Queue) WaitUntilIdle() {
	q.pending.Wait()
}
