// Package moderation implements PRO verification, reports and suspensions.
package moderation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/mail"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/professional"
)

// Service implements the report and moderation routes.
type Service struct {
	DB            *gorm.DB
	Queue         job.Queue
	Professionals *professional.Service
}

// GrantModerator gives the moderator role to the existing account of email.
func GrantModerator(db *gorm.DB, email string) error {
	normalized, err := input.NormalizeEmail(email)
	if err != nil {
		return err
	}
	result := auth.SelectUserByEmail(db, normalized).Update("role", api.RoleModerator)
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("no account has the address %s: sign in with it once first", normalized)
	}
	return result.Error
}

func requireModerator(user model.User) error {
	if user.Role != api.RoleModerator {
		return apperror.New(apperror.Forbidden, "forbidden", "the caller is not a moderator")
	}
	return nil
}

func newOwnCaseError() error {
	return apperror.New(apperror.Forbidden, "own_case", "a moderator cannot decide their own case")
}

func newCaseChangedError() error {
	return apperror.New(apperror.Conflict, "case_changed", "the case was decided or changed after it was loaded")
}

func addUserMail(tx *gorm.DB, outbox *job.Outbox, userID uuid.UUID, template mail.Template, values map[string]string) error {
	user, err := auth.FindUser(tx, userID)
	if err != nil {
		return err
	}
	outbox.Add(template.Render(user.Email, user.Language, values))
	return nil
}
