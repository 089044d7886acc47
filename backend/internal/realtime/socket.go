package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 25 * time.Second
	pongTimeout           = 60 * time.Second
	maxCommandBytes       = 16 << 10
	maxListingTopics      = 200
	eventBufferSize       = 64
)

var writeBufferPool = &sync.Pool{}

type socket struct {
	conn   *websocket.Conn
	events chan api.RealtimeEvent
	cancel context.CancelFunc
}

// ServeSocket upgrades the request and blocks until the socket closes. It returns an
// error only when no response has been written.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request) error {
	if !h.IsListening() {
		return apperror.New(apperror.Unavailable, "unavailable", "the event listener is disconnected")
	}
	upgrader := websocket.Upgrader{
		WriteBufferPool: writeBufferPool,
		// The token is sent in a message and never in a cookie, so any origin is safe.
		CheckOrigin: func(*http.Request) bool { return true },
		// The caller writes the error response.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	conn, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return apperror.New(apperror.Malformed, "malformed_request", "%s", err)
	}

	ctx, cancel := context.WithCancel(context.WithoutCancel(request.Context()))
	defer cancel()
	context.AfterFunc(ctx, func() { _ = conn.Close() })
	client := &socket{conn: conn, events: make(chan api.RealtimeEvent, eventBufferSize), cancel: cancel}
	defer h.removeSocket(client)

	go client.writeEvents(ctx)
	slog.DebugContext(ctx, "socket closed", "reason", h.readCommands(ctx, client))
	return nil
}

func (h *Hub) readCommands(ctx context.Context, client *socket) error {
	client.conn.SetReadLimit(maxCommandBytes)
	command, err := client.readCommand(api.SocketCommandTypeAuthenticate, authenticationTimeout)
	if err != nil {
		return err
	}
	privateTopics, err := h.registerSocket(ctx, client, lo.FromPtr(command.Token))
	if err != nil {
		return err
	}
	client.enqueueEvent(api.RealtimeEvent{Type: api.EventTypeReady})

	client.conn.SetPongHandler(func(string) error { return client.conn.SetReadDeadline(time.Now().Add(pongTimeout)) })
	for {
		command, err := client.readCommand(api.SocketCommandTypeSubscribe, pongTimeout)
		if err != nil {
			return err
		}
		listingIDs := lo.FromPtr(command.ListingIDs)
		if len(listingIDs) > maxListingTopics {
			return fmt.Errorf("listingIds has %d items, the limit is %d", len(listingIDs), maxListingTopics)
		}
		topics := slices.Clone(privateTopics)
		for _, listingID := range listingIDs {
			topics = append(topics, NewListingTopic(listingID))
		}
		h.setTopics(client, topics)
		client.enqueueEvent(api.RealtimeEvent{Type: api.EventTypeSubscribed})
	}
}

// registerSocket subscribes client to the private topics of token, which is empty for a guest.
func (h *Hub) registerSocket(ctx context.Context, client *socket, token string) ([]Topic, error) {
	if token == "" {
		h.setTopics(client, nil)
		return nil, nil
	}
	topics, err := h.authenticate(ctx, token)
	if err != nil {
		return nil, err
	}
	h.setTopics(client, topics)
	// A session that ended before setTopics sent its event to nobody, so check it again.
	return h.authenticate(ctx, token)
}

func (s *socket) readCommand(expectedType api.SocketCommandType, timeout time.Duration) (api.SocketCommand, error) {
	var command api.SocketCommand
	if err := s.conn.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return command, err
	}
	if err := s.conn.ReadJSON(&command); err != nil {
		return command, err
	}
	if command.Type != expectedType {
		return command, fmt.Errorf("expected a %s command", expectedType)
	}
	return command, nil
}

// enqueueEvent never blocks: it closes a socket whose buffer is full.
func (s *socket) enqueueEvent(event api.RealtimeEvent) {
	select {
	case s.events <- event:
	default:
		s.cancel()
	}
}

// writeEvents is the only writer of s.conn.
func (s *socket) writeEvents(ctx context.Context) {
	defer s.cancel()
	pingTicks := time.Tick(pingInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-pingTicks:
			if s.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
		case event := <-s.events:
			if s.writeEvent(event) != nil || event.Type == api.EventTypeSessionEnded {
				return
			}
		}
	}
}

func (s *socket) writeEvent(event api.RealtimeEvent) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.conn.WriteJSON(event)
}
