// Package realtime publishes events through PostgreSQL and forwards them to WebSockets.
package realtime

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
)

const channelName = "coachline_events"

// Topic names a group of sockets.
type Topic string

// NewUserTopic returns the topic of every socket of userID.
func NewUserTopic(userID uuid.UUID) Topic { return Topic("user:" + userID.String()) }

// NewSessionTopic returns the topic of the sockets that authenticated with sessionID.
func NewSessionTopic(sessionID uuid.UUID) Topic { return Topic("session:" + sessionID.String()) }

// NewListingTopic returns the topic of the sockets that subscribed to listingID.
func NewListingTopic(listingID uuid.UUID) Topic { return Topic("listing:" + listingID.String()) }

type envelope struct {
	Topics []Topic           `json:"topics"`
	Event  api.RealtimeEvent `json:"event"`
}

// PublishEvent sends event to topics on every server instance when tx commits.
func PublishEvent(tx *gorm.DB, event api.RealtimeEvent, topics ...Topic) error {
	payload, err := json.Marshal(envelope{Topics: topics, Event: event})
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Type, err)
	}
	if err := tx.Exec("SELECT pg_notify(?, ?)", channelName, string(payload)).Error; err != nil {
		return fmt.Errorf("publish %s event: %w", event.Type, err)
	}
	return nil
}
