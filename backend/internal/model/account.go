// Package model holds the GORM structs of the tables. Migrations define the schema.
package model

import (
	"time"

	"github.com/google/uuid"

	"coachline.app/backend/api"
)

// User is an account.
type User struct {
	ID                  uuid.UUID
	Email               string
	DisplayName         string
	Role                api.Role
	Language            api.Language
	Theme               api.Theme
	Country             *string
	TimeZone            string
	CreatedAt           time.Time
	DeletionRequestedAt *time.Time
}

// IsGuest reports whether u is the zero value, which stands for a caller without a session.
func (u User) IsGuest() bool {
	return u.ID == uuid.Nil
}

// Session backs one JWT. Deleting the row revokes the token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// SignInCode is the keyed hash of a mailed one-time code.
type SignInCode struct {
	ID                 int64
	Email              string
	IPAddress          string
	CodeHash           string
	FailedAttemptCount int
	CreatedAt          time.Time
	ExpiresAt          time.Time
	UsedAt             *time.Time
}
