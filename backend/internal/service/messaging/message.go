package messaging

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

var messageKeyset = database.Keyset[model.Message]{
	Columns:   []string{"sequence_number"},
	GetValues: func(row model.Message) []any { return []any{row.SequenceNumber} },
}

// ListMessages returns the messages of conversationID to a participant, newest first.
func (s *Service) ListMessages(ctx context.Context, userID, conversationID uuid.UUID, request database.PageRequest) (api.MessagePage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := findConversation(db, userID, conversationID); err != nil {
		return api.MessagePage{}, err
	}
	page, err := messageKeyset.FindPage(db.Where("conversation_id = ?", conversationID), request)
	return api.MessagePage{Items: database.MapRows(page.Rows, buildMessageResponse), NextCursor: page.NextCursor}, err
}

// FindMessage returns messageID if userID takes part in its conversation.
func FindMessage(db *gorm.DB, userID, messageID uuid.UUID) (model.Message, error) {
	return database.FindOne[model.Message](db.Where("id = ?", messageID).
		Where("conversation_id IN (SELECT conversation_id FROM conversation_members WHERE user_id = ?)", userID), "message")
}

// ModerateMessage hides the text of messageID from both participants.
func ModerateMessage(tx *gorm.DB, messageID uuid.UUID) error {
	return database.WrapError(tx.Model(&model.Message{ID: messageID}).Update("moderated_at", tx.NowFunc()).Error, "moderate message")
}

func buildMessageResponse(row model.Message) api.Message {
	return api.Message{
		ID: row.ID, ConversationID: row.ConversationID, SenderID: row.SenderID,
		Text: lo.Ternary(row.ModeratedAt == nil, row.Text, ""), ModeratedAt: row.ModeratedAt, CreatedAt: row.CreatedAt,
	}
}
