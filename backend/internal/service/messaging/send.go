package messaging

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/mail"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/realtime"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/marketplace"
)

// StartConversation sends a message to the seller, in the buyer's one conversation about the listing.
func (s *Service) StartConversation(ctx context.Context, buyerID uuid.UUID, body api.ConversationCreate) (api.Conversation, error) {
	message := newMessage(buyerID, api.MessageCreate{ID: body.ID, Text: body.Text})
	err := job.TransactWithMail(ctx, s.DB, s.Queue, func(tx *gorm.DB, outbox *job.Outbox) (err error) {
		if err := auth.LockActiveUser(tx, buyerID); err != nil {
			return err
		}
		if message.ConversationID, err = s.findOrCreateConversation(tx, buyerID, body.ListingID); err != nil {
			return err
		}
		return s.insertMessage(tx, outbox, message)
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return s.GetConversation(ctx, buyerID, message.ConversationID)
}

// SendMessage adds a message to conversationID.
func (s *Service) SendMessage(ctx context.Context, senderID, conversationID uuid.UUID, body api.MessageCreate) (api.Message, error) {
	message := newMessage(senderID, body)
	message.ConversationID = conversationID
	err := job.TransactWithMail(ctx, s.DB, s.Queue, func(tx *gorm.DB, outbox *job.Outbox) error {
		return s.insertMessage(tx, outbox, message)
	})
	if err != nil {
		return api.Message{}, err
	}
	stored, err := FindMessage(s.DB.WithContext(ctx), senderID, message.ID)
	return buildMessageResponse(stored), err
}

func newMessage(senderID uuid.UUID, body api.MessageCreate) model.Message {
	return model.Message{ID: database.ResolveID(body.ID), SenderID: senderID, Text: strings.TrimSpace(body.Text)}
}

func (s *Service) findOrCreateConversation(tx *gorm.DB, buyerID, listingID uuid.UUID) (uuid.UUID, error) {
	if err := database.LockKey(tx, "buyer:"+buyerID.String()); err != nil {
		return uuid.Nil, err
	}
	conversation, isFound, err := database.FindOptional[model.Conversation](tx.Where("listing_id = ? AND buyer_id = ?", listingID, buyerID), "conversation")
	if err != nil || isFound {
		return conversation.ID, err
	}
	listing, err := marketplace.FindPublished(tx, listingID)
	if err != nil {
		return uuid.Nil, err
	}
	if listing.SellerID == buyerID {
		return uuid.Nil, apperror.New(apperror.Forbidden, "forbidden", "a seller cannot ask about their own listing")
	}
	recent := tx.Model(&model.Conversation{}).Where("buyer_id = ? AND created_at > ?", buyerID, tx.NowFunc().Add(-24*time.Hour))
	if err := database.CheckCapacity(recent, s.ConversationsPerDay, "conversation_limit"); err != nil {
		return uuid.Nil, err
	}

	conversation = model.Conversation{ID: uuid.New(), ListingID: listingID, BuyerID: buyerID}
	if err := tx.Create(&conversation).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create conversation: %w", err)
	}
	return conversation.ID, database.InsertRows(tx, []model.ConversationMember{
		{ConversationID: conversation.ID, UserID: buyerID, PeerID: listing.SellerID},
		{ConversationID: conversation.ID, UserID: listing.SellerID, PeerID: buyerID},
	}, "conversation members")
}

func (s *Service) insertMessage(tx *gorm.DB, outbox *job.Outbox, message model.Message) error {
	creator := database.Columns{"conversation_id": message.ConversationID, "sender_id": message.SenderID}
	return database.CreateOnce[model.Message](tx, message.ID, creator, func() error {
		if err := database.LockKey(tx, "conversation:"+message.ConversationID.String()); err != nil {
			return err
		}
		sender, err := findConversation(tx, message.SenderID, message.ConversationID)
		if err != nil {
			return err
		}
		if !sender.canSend() {
			return apperror.New(apperror.Forbidden, "messages_blocked", "a block stops messages in conversation %s", message.ConversationID)
		}
		if err := tx.Create(&message).Error; err != nil {
			return fmt.Errorf("create message %s: %w", message.ID, err)
		}
		err = tx.Exec(`
			UPDATE conversation_members SET last_message_at = ?, unread_count = CASE user_id WHEN ? THEN 0 ELSE unread_count + 1 END
			WHERE conversation_id = ?`, message.CreatedAt, message.SenderID, message.ConversationID).Error
		if err != nil {
			return fmt.Errorf("update unread counts: %w", err)
		}
		return s.notifyRecipient(tx, outbox, sender)
	})
}

// notifyRecipient publishes an event, and mails the recipient for the first unread message only.
func (s *Service) notifyRecipient(tx *gorm.DB, outbox *job.Outbox, sender conversationRow) error {
	event := api.RealtimeEvent{Type: api.EventTypeConversationChanged, ID: &sender.ConversationID}
	if err := realtime.PublishEvent(tx, event, realtime.NewUserTopic(sender.UserID), realtime.NewUserTopic(sender.PeerID)); err != nil {
		return err
	}
	inboxRow, err := findConversation(tx, sender.PeerID, sender.ConversationID)
	if err != nil || inboxRow.UnreadCount > 1 {
		return err
	}
	recipient, err := auth.FindUser(tx, sender.PeerID)
	if err != nil {
		return err
	}
	outbox.Add(unreadMessageMail.Render(recipient.Email, recipient.Language, map[string]string{
		"sender": inboxRow.PeerName,
		"link":   mail.BuildAppLink(s.PublicURL, api.LinkTargetTypeConversations, sender.ConversationID),
	}))
	return nil
}
