// Package job runs background tasks on asynq and scheduled ones on cron.
package job

import "context"

// The types of Task.
const (
	TypeSendMail  = "mail:send"
	TypePurgeUser = "account:purge"
)

// Task is one unit of background work. Delivery is at least once.
type Task struct {
	Type    string
	Payload []byte
}

// Handler performs a Task of one type. An error causes a retry.
type Handler func(ctx context.Context, payload []byte) error

// Queue stores tasks and runs them.
type Queue interface {
	Enqueue(ctx context.Context, task Task) error
	// Run passes tasks to handlers, keyed by task type, until ctx ends.
	Run(ctx context.Context, handlers map[string]Handler) error
}
