package testutil

import (
	"os"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/realtime"
)

// WaitTimeout bounds every wait for an asynchronous result.
const WaitTimeout = 20 * time.Second

// Socket is a client's WebSocket.
type Socket struct {
	*websocket.Conn
	client *Client
}

// DialSocket opens a WebSocket and sends the client's token.
func (c *Client) DialSocket(t *testing.T) Socket {
	t.Helper()
	require.Eventually(t, c.server.Services.Hub.IsListening, WaitTimeout, time.Millisecond)
	conn, response, err := new(websocket.Dialer).DialContext(t.Context(), "ws://"+c.server.Config.PublicURL.Host+"/ws", nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.WriteJSON(JSON{"type": "authenticate", "token": c.Token}))
	return Socket{Conn: conn, client: c}
}

// OpenSocket returns a Socket that receives only the events of later requests.
func (c *Client) OpenSocket(t *testing.T) Socket {
	t.Helper()
	socket := c.DialSocket(t)
	require.Equal(t, api.EventTypeReady, socket.ReadEvent(t).Type)
	if c.Token != "" {
		socket.DrainEventTypes(t)
	}
	return socket
}

// ReadEvent returns the next event.
func (s Socket) ReadEvent(t *testing.T) api.RealtimeEvent {
	t.Helper()
	var event api.RealtimeEvent
	require.NoError(t, s.SetReadDeadline(time.Now().Add(WaitTimeout)))
	require.NoError(t, s.ReadJSON(&event))
	return event
}

// DrainEventTypes returns the types of the user's unread events. It publishes a sentinel
// and reads up to that, since PostgreSQL delivers notifications in commit order.
func (s Socket) DrainEventTypes(t *testing.T) []api.EventType {
	t.Helper()
	sentinel := api.RealtimeEvent{Type: "sentinel"}
	require.NoError(t, realtime.PublishEvent(s.client.server.DB, sentinel, realtime.NewUserTopic(s.client.User.ID)))
	var eventTypes []api.EventType
	for event := s.ReadEvent(t); event != sentinel; event = s.ReadEvent(t) {
		eventTypes = append(eventTypes, event.Type)
	}
	return eventTypes
}

// AssertClosed checks that the server closes the socket before any further event.
func (s Socket) AssertClosed(t *testing.T) {
	t.Helper()
	require.NoError(t, s.SetReadDeadline(time.Now().Add(WaitTimeout)))
	_, message, err := s.ReadMessage()
	require.Error(t, err, "received %s", message)
	assert.False(t, os.IsTimeout(err), "the socket is still open")
}
