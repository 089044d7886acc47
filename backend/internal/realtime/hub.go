package realtime

import (
	"context"
	"sync"
)

// Authenticator returns the private topics of a session token.
type Authenticator func(ctx context.Context, token string) ([]Topic, error)

// Hub tracks the sockets of one server instance by topic.
type Hub struct {
	authenticate Authenticator

	mutex       sync.RWMutex
	isListening bool
	topics      map[*socket][]Topic
	subscribers map[Topic]map[*socket]struct{}
}

// NewHub returns a Hub that accepts sockets while Run is connected.
func NewHub(authenticate Authenticator) *Hub {
	return &Hub{
		authenticate: authenticate,
		topics:       map[*socket][]Topic{},
		subscribers:  map[Topic]map[*socket]struct{}{},
	}
}

// IsListening reports whether the hub receives events from PostgreSQL.
func (h *Hub) IsListening() bool {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.isListening
}

// CountSockets returns the number of registered sockets.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return len(h.topics)
}

// setListening closes every socket when isListening is false. Clients refresh when they
// reconnect, so no event is silently missed.
func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	if !isListening {
		for client := range h.topics {
			client.cancel()
		}
	}
}

// setTopics replaces the subscriptions of client.
func (h *Hub) setTopics(client *socket, topics []Topic) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSubscriptions(client)
	if !h.isListening {
		client.cancel()
		return
	}
	h.topics[client] = topics
	for _, topic := range topics {
		if h.subscribers[topic] == nil {
			h.subscribers[topic] = map[*socket]struct{}{}
		}
		h.subscribers[topic][client] = struct{}{}
	}
}

func (h *Hub) removeSocket(client *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSubscriptions(client)
}

// removeSubscriptions requires the write lock.
func (h *Hub) removeSubscriptions(client *socket) {
	for _, topic := range h.topics[client] {
		delete(h.subscribers[topic], client)
		if len(h.subscribers[topic]) == 0 {
			delete(h.subscribers, topic)
		}
	}
	delete(h.topics, client)
}

func (h *Hub) dispatchEvent(message envelope) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, topic := range message.Topics {
		for client := range h.subscribers[topic] {
			client.enqueueEvent(message.Event)
		}
	}
}
