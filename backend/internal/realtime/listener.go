package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
)

const reconnectDelay = time.Second

// Run forwards events from databaseURL to the hub's sockets until ctx ends.
func (h *Hub) Run(ctx context.Context, databaseURL string) {
	for {
		err := h.forwardEvents(ctx, databaseURL)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			slog.ErrorContext(ctx, "event listener disconnected", "error", err)
		}
	}
}

func (h *Hub) forwardEvents(ctx context.Context, databaseURL string) error {
	conn, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect listener: %w", err)
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen on %s: %w", channelName, err)
	}

	h.setListening(true)
	defer h.setListening(false)
	for {
		notification, err := conn.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		var message envelope
		if err := json.Unmarshal([]byte(notification.Payload), &message); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		h.dispatchEvent(message)
	}
}
