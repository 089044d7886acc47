// Package fake holds the stand-ins that development and tests use for external services.
package fake

import (
	"context"
	"log/slog"
	"slices"
	"sync"

	"coachline.app/backend/internal/mail"
)

// Mailer logs messages and keeps them in memory.
type Mailer struct {
	Logger *slog.Logger

	mutex    sync.Mutex
	messages []mail.Message
}

// Send implements mail.Mailer.
func (m *Mailer) Send(ctx context.Context, message mail.Message) error {
	m.Logger.InfoContext(ctx, "mail", "to", message.To, "subject", message.Subject)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = slices.Insert(m.messages, 0, message)
	return nil
}

// ListMessages returns the messages to recipient, or all if it is empty, newest first.
func (m *Mailer) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(append([]mail.Message{}, m.messages...), func(message mail.Message) bool {
		return recipient != "" && message.To != recipient
	})
}
