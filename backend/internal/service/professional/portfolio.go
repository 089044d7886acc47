package professional

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/media"
)

const maxPortfolioItems = 200

// ListPortfolio returns the portfolio of a verified PRO in display order.
func (s *Service) ListPortfolio(ctx context.Context, proID uuid.UUID) (api.PortfolioItemList, error) {
	db := s.DB.WithContext(ctx)
	if _, err := FindVerified(db, proID); err != nil {
		return api.PortfolioItemList{}, err
	}
	items, err := database.FindAll[api.PortfolioItem](selectPortfolioItems(db).Where("pro_id = ?", proID).Order("position"), "portfolio")
	return api.PortfolioItemList{Items: items}, err
}

// FindOwnProID returns the profile id of userID, or a forbidden error unless it is verified.
func (s *Service) FindOwnProID(ctx context.Context, userID uuid.UUID) (uuid.UUID, error) {
	profile, err := RequireVerified(s.DB.WithContext(ctx), userID)
	return profile.ID, err
}

// CreatePortfolioItem appends a photo or video to the portfolio of userID.
func (s *Service) CreatePortfolioItem(ctx context.Context, userID uuid.UUID, body api.PortfolioItemCreate) (api.PortfolioItem, error) {
	item := model.PortfolioItem{
		ID: database.ResolveID(body.ID), Kind: api.PortfolioKindPhoto, MediaKey: body.MediaKey,
		Caption: strings.TrimSpace(lo.FromPtr(body.Caption)), Position: maxPortfolioItems,
	}
	if media.IsVideo(item.MediaKey) {
		item.Kind, item.PosterKey = api.PortfolioKindVideo, body.PosterKey
	}
	err := s.changePortfolio(ctx, userID, func(tx *gorm.DB, proID uuid.UUID) error {
		item.ProID = proID
		return database.CreateOnce[model.PortfolioItem](tx, item.ID, database.Columns{"pro_id": proID}, func() error {
			return insertPortfolioItem(tx, userID, item)
		})
	})
	if err != nil {
		return api.PortfolioItem{}, err
	}
	return s.findPortfolioItem(ctx, item.ID)
}

// UpdatePortfolioItem changes the caption of itemID, or moves it to index patch.Order.
func (s *Service) UpdatePortfolioItem(ctx context.Context, userID, itemID uuid.UUID, patch api.PortfolioItemPatch) (api.PortfolioItem, error) {
	err := s.changePortfolio(ctx, userID, func(tx *gorm.DB, proID uuid.UUID) error {
		item, err := database.FindOne[model.PortfolioItem](tx.Where("id = ? AND pro_id = ?", itemID, proID), "portfolio item")
		if err != nil {
			return err
		}
		input.AssignOptional(&item.Caption, input.TrimText(patch.Caption))
		if err := database.UpdateRow(tx, &item, "portfolio item"); err != nil || patch.Order == nil {
			return err
		}
		return reorderItems(tx, proID, func(itemIDs []string) []string {
			otherIDs := lo.Without(itemIDs, itemID.String())
			return slices.Insert(otherIDs, min(*patch.Order, len(otherIDs)), itemID.String())
		})
	})
	if err != nil {
		return api.PortfolioItem{}, err
	}
	return s.findPortfolioItem(ctx, itemID)
}

// DeletePortfolioItem deletes itemID from the portfolio of userID.
func (s *Service) DeletePortfolioItem(ctx context.Context, userID, itemID uuid.UUID) error {
	return s.changePortfolio(ctx, userID, func(tx *gorm.DB, proID uuid.UUID) error {
		return database.DeleteWithTombstone[model.PortfolioItem](tx, itemID, database.Columns{"pro_id": proID}, "portfolio item")
	})
}

// changePortfolio runs change under the profile's row lock, then closes gaps in positions.
func (s *Service) changePortfolio(ctx context.Context, userID uuid.UUID, change func(tx *gorm.DB, proID uuid.UUID) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		profile, err := RequireVerified(tx.Clauses(database.ForUpdate), userID)
		if err != nil {
			return err
		}
		if err := change(tx, profile.ID); err != nil {
			return err
		}
		return reorderItems(tx, profile.ID, slices.Clone)
	})
}

// reorderItems sets each item's position to its index in the result of reorder.
func reorderItems(tx *gorm.DB, proID uuid.UUID, reorder func(itemIDs []string) []string) error {
	itemIDs, err := database.FindAll[string](tx.Model(&model.PortfolioItem{}).Select("id").Where("pro_id = ?", proID).Order("position"), "portfolio")
	if err != nil {
		return err
	}
	return database.WrapError(tx.Exec(
		"UPDATE portfolio_items SET position = array_position(CAST(? AS uuid[]), id) - 1 WHERE pro_id = ?",
		pq.StringArray(reorder(itemIDs)), proID).Error, "reorder portfolio")
}

func insertPortfolioItem(tx *gorm.DB, userID uuid.UUID, item model.PortfolioItem) error {
	err := cmp.Or(
		database.CheckCapacity(tx.Model(&model.PortfolioItem{}).Where("pro_id = ?", item.ProID), maxPortfolioItems, "portfolio_limit"),
		access.CheckMediaReference(tx, userID, "mediaKey", []string{item.MediaKey}, slices.Concat(media.PhotoMIMEs, media.VideoMIMEs)),
		access.CheckMediaReference(tx, userID, "posterKey", lo.Compact([]string{lo.FromPtr(item.PosterKey)}), media.PhotoMIMEs),
	)
	if err != nil {
		return err
	}
	return database.WrapError(tx.Create(&item).Error, "create portfolio item")
}

func (s *Service) findPortfolioItem(ctx context.Context, itemID uuid.UUID) (api.PortfolioItem, error) {
	return database.FindOne[api.PortfolioItem](selectPortfolioItems(s.DB.WithContext(ctx)).Where("id = ?", itemID), "portfolio item")
}

func selectPortfolioItems(db *gorm.DB) *gorm.DB {
	return db.Table("portfolio_items").
		Select(`portfolio_items.*, position AS "order", duration_seconds`).
		Joins("JOIN media_files ON key = media_key")
}
