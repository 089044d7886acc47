package messaging

import (
	"context"

	"github.com/google/uuid"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

var blockKeyset = database.Keyset[api.Block]{
	Columns:   []string{"blocks.created_at", "blocked_id"},
	GetValues: func(row api.Block) []any { return []any{row.CreatedAt, row.UserID} },
}

// ListBlocks returns the users whom userID has blocked, newest first.
func (s *Service) ListBlocks(ctx context.Context, userID uuid.UUID, request database.PageRequest) (api.BlockPage, error) {
	page, err := blockKeyset.FindPage(s.DB.WithContext(ctx).Table("blocks").
		Select("blocked_id AS user_id, display_name, blocks.created_at").
		Joins("JOIN users ON users.id = blocked_id").
		Where("blocks.user_id = ?", userID), request)
	return api.BlockPage{Items: page.Rows, NextCursor: page.NextCursor}, err
}

// BlockUser stops messages both ways between userID and a peer of one of their conversations.
func (s *Service) BlockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	if _, err := database.FindOne[model.ConversationMember](db.Where("user_id = ? AND peer_id = ?", userID, blockedID), "user"); err != nil {
		return err
	}
	return database.WrapError(db.Clauses(database.IgnoreConflict).Create(&model.Block{UserID: userID, BlockedID: blockedID}).Error, "create block")
}

// UnblockUser removes the block of userID on blockedID, if there is one.
func (s *Service) UnblockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Delete(&model.Block{}, "user_id = ? AND blocked_id = ?", userID, blockedID).Error
	return database.WrapError(err, "delete block")
}
