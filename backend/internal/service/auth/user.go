package auth

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

// SelectUserByEmail selects the current account of a normalized email address.
func SelectUserByEmail(db *gorm.DB, email string) *gorm.DB {
	return db.Model(&model.User{}).Where("email = ? AND deletion_requested_at IS NULL", email)
}

// FindUser returns the user with userID.
func FindUser(db *gorm.DB, userID uuid.UUID) (model.User, error) {
	return database.FindOne[model.User](db.Where("id = ?", userID), "user")
}

// BuildUserResponse returns user as its owner sees it.
func BuildUserResponse(user model.User) api.User {
	return api.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Role:        user.Role,
		Language:    user.Language,
		Theme:       user.Theme,
		Country:     user.Country,
		TimeZone:    user.TimeZone,
		CreatedAt:   user.CreatedAt,
	}
}

// LockActiveUser blocks a deletion request of userID until tx ends, and fails if one has
// committed. A transaction that creates content for other users takes this lock first.
func LockActiveUser(tx *gorm.DB, userID uuid.UUID) error {
	_, isActive, err := database.FindOptional[model.User](
		tx.Clauses(clause.Locking{Strength: "SHARE"}).Where("id = ? AND deletion_requested_at IS NULL", userID), "user")
	if err == nil && !isActive {
		return newSessionEndedError()
	}
	return err
}
