// Package messaging implements conversations between buyers and sellers, and blocks.
package messaging

import (
	"context"
	"net/url"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/marketplace"
)

// Service implements the conversation and block routes.
type Service struct {
	DB                  *gorm.DB
	Queue               job.Queue
	PublicURL           url.URL
	ConversationsPerDay int
}

type conversationRow struct {
	model.ConversationMember
	ListingID       uuid.UUID
	PeerName        string
	LastMessageText string
	IsPeerBlocked   bool
	IsBlockedByPeer bool
}

var conversationKeyset = database.Keyset[conversationRow]{
	Columns:   []string{"last_message_at", "conversation_id"},
	GetValues: func(row conversationRow) []any { return []any{row.LastMessageAt, row.ConversationID} },
}

// ListConversations returns the conversations of userID, latest message first.
func (s *Service) ListConversations(ctx context.Context, userID uuid.UUID, request database.PageRequest) (api.ConversationPage, error) {
	db := s.DB.WithContext(ctx)
	page, err := conversationKeyset.FindPage(selectConversations(db, userID), request)
	if err != nil {
		return api.ConversationPage{}, err
	}
	conversations, err := buildConversationResponses(db, userID, page.Rows)
	return api.ConversationPage{Items: conversations, NextCursor: page.NextCursor}, err
}

// GetConversation returns conversationID as its participant userID sees it.
func (s *Service) GetConversation(ctx context.Context, userID, conversationID uuid.UUID) (api.Conversation, error) {
	db := s.DB.WithContext(ctx)
	row, err := findConversation(db, userID, conversationID)
	if err != nil {
		return api.Conversation{}, err
	}
	conversations, err := buildConversationResponses(db, userID, []conversationRow{row})
	return lo.FirstOrEmpty(conversations), err
}

// MarkRead resets the unread count of userID in conversationID.
func (s *Service) MarkRead(ctx context.Context, userID, conversationID uuid.UUID) error {
	_, err := database.FindOne[model.ConversationMember](s.DB.WithContext(ctx).Raw(
		"UPDATE conversation_members SET unread_count = 0 WHERE conversation_id = ? AND user_id = ? RETURNING *",
		conversationID, userID), "conversation")
	return err
}

func findConversation(db *gorm.DB, userID, conversationID uuid.UUID) (conversationRow, error) {
	return database.FindOne[conversationRow](selectConversations(db, userID).Where("conversation_id = ?", conversationID), "conversation")
}

// selectConversations names a seller as the listing does, and a buyer by display name.
func selectConversations(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("conversation_members AS members").
		Select(`members.*, listing_id,
			coalesce(
				(SELECT business_name FROM pro_profiles WHERE user_id = peer_id AND status = 'verified' AND peer_id <> buyer_id),
				(SELECT display_name FROM users WHERE id = peer_id)
			) AS peer_name,
			coalesce((
				SELECT text FROM messages WHERE conversation_id = conversations.id AND moderated_at IS NULL
				ORDER BY sequence_number DESC LIMIT 1
			), '') AS last_message_text,
			EXISTS (SELECT FROM blocks WHERE user_id = members.user_id AND blocked_id = peer_id) AS is_peer_blocked,
			EXISTS (SELECT FROM blocks WHERE user_id = peer_id AND blocked_id = members.user_id) AS is_blocked_by_peer`).
		Joins("JOIN conversations ON conversations.id = conversation_id").
		Where("members.user_id = ?", userID)
}

func (r conversationRow) canSend() bool {
	return !r.IsPeerBlocked && !r.IsBlockedByPeer
}

func buildConversationResponses(db *gorm.DB, userID uuid.UUID, rows []conversationRow) ([]api.Conversation, error) {
	listings, err := marketplace.FindSummaries(db, userID, database.MapRows(rows, func(row conversationRow) uuid.UUID { return row.ListingID }))
	return database.MapRows(rows, func(row conversationRow) api.Conversation {
		return api.Conversation{
			ID:              row.ConversationID,
			Listing:         lo.FromPtr(listings[row.ListingID]),
			PeerID:          row.PeerID,
			PeerName:        row.PeerName,
			LastMessageText: row.LastMessageText,
			LastMessageAt:   row.LastMessageAt,
			UnreadCount:     row.UnreadCount,
			IsPeerBlocked:   row.IsPeerBlocked,
			CanSend:         row.canSend(),
		}
	}), err
}
