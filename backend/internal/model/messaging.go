package model

import (
	"time"

	"github.com/google/uuid"
)

// Conversation is the thread between one buyer and the seller of a listing.
type Conversation struct {
	ID        uuid.UUID
	ListingID uuid.UUID
	BuyerID   uuid.UUID
	CreatedAt time.Time
}

// ConversationMember is one participant's inbox state for a Conversation.
type ConversationMember struct {
	ConversationID uuid.UUID
	UserID         uuid.UUID
	PeerID         uuid.UUID
	UnreadCount    int
	LastMessageAt  time.Time
}

// Message is one text in a Conversation.
type Message struct {
	ID             uuid.UUID
	SequenceNumber int64 `gorm:"->"`
	ConversationID uuid.UUID
	SenderID       uuid.UUID
	Text           string
	ModeratedAt    *time.Time
	CreatedAt      time.Time
}

// Block stops messages between UserID and BlockedID.
type Block struct {
	UserID    uuid.UUID
	BlockedID uuid.UUID
	CreatedAt time.Time
}
