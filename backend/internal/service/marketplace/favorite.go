package marketplace

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/analytics"
	"coachline.app/backend/internal/service/professional"
)

var favoriteKeyset = database.Keyset[model.Favorite]{
	Columns:   []string{"created_at", "id"},
	GetValues: func(row model.Favorite) []any { return []any{row.CreatedAt, row.ID} },
}

// ListFavorites returns the saved listings and verified PROs of userID, newest first.
func (s *Service) ListFavorites(ctx context.Context, userID uuid.UUID, targetType *api.FavoriteType, request database.PageRequest) (api.FavoritePage, error) {
	db := s.DB.WithContext(ctx)
	query := db.Where("user_id = ?", userID).
		Where("pro_id IS NULL OR EXISTS (?)", professional.SelectVerified(db).Where("id = pro_id"))
	if targetType != nil {
		query = query.Where("(pro_id IS NOT NULL) = ?", *targetType == api.FavoriteTypePro)
	}
	page, err := favoriteKeyset.FindPage(query, request)
	if err != nil {
		return api.FavoritePage{}, err
	}

	targetIDs := database.MapRows(page.Rows, getTargetID)
	pros, err := professional.FindSummaries(db, targetIDs, nil)
	if err != nil {
		return api.FavoritePage{}, err
	}
	listings, err := FindSummaries(db, userID, targetIDs)
	return api.FavoritePage{NextCursor: page.NextCursor, Items: database.MapRows(page.Rows, func(row model.Favorite) api.Favorite {
		targetID := getTargetID(row)
		return api.Favorite{
			TargetType: lo.Ternary(row.ProID != nil, api.FavoriteTypePro, api.FavoriteTypeListing),
			TargetID:   targetID, Pro: pros[targetID], Listing: listings[targetID], CreatedAt: row.CreatedAt,
		}
	})}, err
}

// AddFavorite saves a verified PRO or a published listing. Saving it again changes nothing.
func (s *Service) AddFavorite(ctx context.Context, userID uuid.UUID, targetType api.FavoriteType, targetID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		favorite := model.Favorite{ID: uuid.New(), UserID: userID}
		if targetType == api.FavoriteTypePro {
			favorite.ProID = &targetID
			_, err = professional.FindVerified(tx, targetID)
		} else {
			favorite.ListingID = &targetID
			_, err = FindPublished(tx, targetID)
		}
		if err != nil {
			return err
		}
		if result := tx.Clauses(database.IgnoreConflict).Create(&favorite); result.RowsAffected == 0 {
			return database.WrapError(result.Error, "create favorite")
		}
		return analytics.RecordSave(tx, favorite)
	})
}

// RemoveFavorite removes targetID from the favorites of userID, if it is there.
func (s *Service) RemoveFavorite(ctx context.Context, userID, targetID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Delete(&model.Favorite{}, "user_id = ? AND ? IN (pro_id, listing_id)", userID, targetID).Error
	return database.WrapError(err, "delete favorite")
}

func getTargetID(favorite model.Favorite) uuid.UUID {
	return *lo.CoalesceOrEmpty(favorite.ProID, favorite.ListingID)
}
