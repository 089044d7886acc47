// Package professional implements PRO profiles, search, portfolios and reviews.
package professional

import (
	"context"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/catalog"
)

// Service implements the PRO routes.
type Service struct {
	DB      *gorm.DB
	Catalog *catalog.Catalog
}

type profileRow struct {
	model.ProProfile
	CoverKey           *string
	IsSaved            bool
	RatingDistribution pq.Int64Array `gorm:"type:bigint[]"`
}

// GetPro returns the public profile of a verified PRO.
func (s *Service) GetPro(ctx context.Context, viewerID, proID uuid.UUID) (api.ProProfile, error) {
	db := s.DB.WithContext(ctx)
	row, err := database.FindOne[profileRow](SelectVerified(db).Where("id = ?", proID).Select(`*, `+coverKeyColumn+`,
		EXISTS (SELECT FROM favorites WHERE pro_id = pro_profiles.id AND user_id = ?) AS is_saved,
		ARRAY(
			SELECT count(rating) FROM generate_series(1, 5) AS stars
			LEFT JOIN reviews ON rating = stars AND pro_id = pro_profiles.id AND moderated_at IS NULL
			GROUP BY stars ORDER BY stars
		) AS rating_distribution`, viewerID), "PRO")
	if err != nil {
		return api.ProProfile{}, err
	}
	profile := buildProfileResponse(row, viewerID)
	ownReview, hasReview, err := database.FindOptional[api.Review](selectReviews(db, proID).Where("author_id = ?", viewerID), "review")
	if hasReview {
		profile.OwnReview = &ownReview
	}
	return profile, err
}

// SelectVerified selects the profiles that the public may see. The status is a literal
// so that PostgreSQL can use the partial indexes.
func SelectVerified(db *gorm.DB) *gorm.DB {
	return db.Table("pro_profiles").Where("status = 'verified'")
}

// FindVerified returns the verified profile proID, or a not-found error.
func FindVerified(db *gorm.DB, proID uuid.UUID) (model.ProProfile, error) {
	return database.FindOne[model.ProProfile](SelectVerified(db).Where("id = ?", proID), "PRO")
}

// RequireVerified returns the profile of userID, or a forbidden error unless it is verified.
func RequireVerified(db *gorm.DB, userID uuid.UUID) (model.ProProfile, error) {
	profile, isFound, err := database.FindOptional[model.ProProfile](SelectVerified(db).Where("user_id = ?", userID), "PRO")
	if err == nil && !isFound {
		return profile, apperror.New(apperror.Forbidden, "pro_required", "the caller is not a verified PRO")
	}
	return profile, err
}

func buildProfileResponse(row profileRow, viewerID uuid.UUID) api.ProProfile {
	profile := api.ProProfile{
		ID:                 row.ID,
		BusinessName:       row.BusinessName,
		CoverKey:           row.CoverKey,
		About:              row.About,
		Lang:               row.Lang,
		RatingAvg:          row.RatingAvg,
		RatingCount:        row.RatingCount,
		RatingDistribution: database.MapRows(row.RatingDistribution, func(count int64) int { return int(count) }),
		Specializations:    row.Specializations,
		Brands:             row.Brands,
		Services:           row.Services,
		Address:            row.Address,
		City:               row.City,
		Country:            row.Country,
		Location:           api.Location{Lat: row.Lat, Lng: row.Lng},
		HasContactDetails:  row.Phone != nil || row.Email != nil || row.Website != nil,
		IsOwn:              row.UserID == viewerID,
		IsSaved:            row.IsSaved,
	}
	if viewerID != uuid.Nil {
		profile.Phone, profile.Email, profile.Website = row.Phone, row.Email, row.Website
	}
	return profile
}
