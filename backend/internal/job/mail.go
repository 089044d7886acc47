package job

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"coachline.app/backend/internal/mail"
)

// Outbox collects the notification mail of one transaction.
type Outbox struct {
	messages []mail.Message
}

// Add schedules message for after the commit.
func (o *Outbox) Add(message mail.Message) {
	o.messages = append(o.messages, message)
}

// TransactWithMail runs action in a transaction and queues its mail after the commit.
// A queue failure is logged and not returned, because the change is already committed.
func TransactWithMail(ctx context.Context, db *gorm.DB, queue Queue, action func(tx *gorm.DB, outbox *Outbox) error) error {
	var outbox Outbox
	if err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return action(tx, &outbox) }); err != nil {
		return err
	}
	for _, message := range outbox.messages {
		if err := enqueueMail(context.WithoutCancel(ctx), queue, message); err != nil {
			slog.ErrorContext(ctx, "enqueue notification mail", "error", err)
		}
	}
	return nil
}

// NewMailHandler returns the Handler of TypeSendMail.
func NewMailHandler(mailer mail.Mailer) Handler {
	return func(ctx context.Context, payload []byte) error {
		var message mail.Message
		if err := json.Unmarshal(payload, &message); err != nil {
			return fmt.Errorf("decode %s payload: %w", TypeSendMail, err)
		}
		return mailer.Send(ctx, message)
	}
}

func enqueueMail(ctx context.Context, queue Queue, message mail.Message) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode %s payload: %w", TypeSendMail, err)
	}
	return queue.Enqueue(ctx, Task{Type: TypeSendMail, Payload: payload})
}
