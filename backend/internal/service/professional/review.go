package professional

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/auth"
)

var reviewKeyset = database.Keyset[api.Review]{
	Columns:   []string{"created_at", "id"},
	GetValues: func(row api.Review) []any { return []any{row.CreatedAt, row.ID} },
}

var replaceUnmoderatedReview = clause.OnConflict{
	Columns:   []clause.Column{{Name: "author_id"}, {Name: "pro_id"}},
	DoUpdates: clause.AssignmentColumns([]string{"rating", "text", "created_at"}),
	Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("reviews.moderated_at IS NULL")}},
}

// ListReviews returns the reviews of a verified PRO, newest first.
func (s *Service) ListReviews(ctx context.Context, proID uuid.UUID, request database.PageRequest) (api.ReviewPage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := FindVerified(db, proID); err != nil {
		return api.ReviewPage{}, err
	}
	page, err := reviewKeyset.FindPage(selectReviews(db, proID), request)
	return api.ReviewPage{Items: page.Rows, NextCursor: page.NextCursor}, err
}

// PutReview creates or replaces the author's review of proID.
func (s *Service) PutReview(ctx context.Context, author model.User, proID uuid.UUID, body api.ReviewInput) (api.Review, error) {
	db := s.DB.WithContext(ctx)
	pro, err := FindVerified(db, proID)
	if err != nil {
		return api.Review{}, err
	}
	if author.Role == api.RoleModerator || pro.UserID == author.ID {
		return api.Review{}, apperror.New(apperror.Forbidden, "forbidden", "moderators and the profile's owner cannot review")
	}
	review := model.Review{
		// The id is derived, so that an open report also covers a review that is deleted and written again.
		ID:    uuid.NewSHA1(proID, author.ID[:]),
		ProID: proID, AuthorID: author.ID, Rating: body.Rating, Text: strings.TrimSpace(lo.FromPtr(body.Text)),
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := auth.LockActiveUser(tx, author.ID); err != nil {
			return err
		}
		return changeReviews(tx, proID, func() error { return upsertReview(tx, review) })
	})
	if err != nil {
		return api.Review{}, err
	}
	return database.FindOne[api.Review](selectReviews(db, proID).Where("author_id = ?", author.ID), "review")
}

// DeleteReview deletes the author's review of proID. A moderated review stays, so that
// it cannot be written again.
func (s *Service) DeleteReview(ctx context.Context, authorID, proID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return changeReviews(tx, proID, func() error {
			return tx.Delete(&model.Review{}, "pro_id = ? AND author_id = ? AND moderated_at IS NULL", proID, authorID).Error
		})
	})
}

// ModerateReview hides reviewID permanently, if it still exists.
func ModerateReview(tx *gorm.DB, reviewID uuid.UUID) error {
	review, isFound, err := database.FindOptional[model.Review](tx.Where("id = ?", reviewID), "review")
	if !isFound {
		return err
	}
	return changeReviews(tx, review.ProID, func() error {
		return tx.Model(&review).Update("moderated_at", tx.NowFunc()).Error
	})
}

// DeleteAuthorReviews deletes every review by authorID.
func DeleteAuthorReviews(tx *gorm.DB, authorID uuid.UUID) error {
	reviews, err := database.FindAll[model.Review](tx.Where("author_id = ?", authorID).Order("pro_id"), "reviews")
	if err != nil {
		return err
	}
	for _, review := range reviews {
		if err := changeReviews(tx, review.ProID, func() error { return tx.Delete(&review).Error }); err != nil {
			return err
		}
	}
	return nil
}

func upsertReview(tx *gorm.DB, review model.Review) error {
	result := tx.Clauses(replaceUnmoderatedReview).Create(&review)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(apperror.Conflict, "content_moderated", "a moderator removed this author's review")
	}
	return result.Error
}

// changeReviews runs change and recomputes the rating of proID, under the profile's row lock.
func changeReviews(tx *gorm.DB, proID uuid.UUID, change func() error) error {
	if _, err := LockProfile(tx, proID); err != nil {
		return err
	}
	if err := change(); err != nil {
		return fmt.Errorf("change reviews of PRO %s: %w", proID, err)
	}
	return database.WrapError(tx.Exec(`
		UPDATE pro_profiles SET (rating_avg, rating_count) = (
			SELECT coalesce(round(avg(rating), 1), 0), count(*)
			FROM reviews WHERE pro_id = pro_profiles.id AND moderated_at IS NULL
		) WHERE id = ?`, proID).Error, "recompute rating")
}

func selectReviews(db *gorm.DB, proID uuid.UUID) *gorm.DB {
	return db.Table("reviews").
		Select("*, (SELECT display_name FROM users WHERE users.id = author_id) AS author_name").
		Where("pro_id = ? AND moderated_at IS NULL", proID)
}
