// Package auth signs users in by emailed code or Google, and authenticates sessions.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/mail"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/realtime"
)

const sessionLifetime = 90 * 24 * time.Hour

// Service implements sign-in and sessions.
type Service struct {
	DB     *gorm.DB
	Mailer mail.Mailer
	Google GoogleVerifier
	Secret []byte
	Limits config.Limits
}

// Principal is an authenticated caller.
type Principal struct {
	User      model.User `gorm:"embedded"`
	SessionID uuid.UUID
}

// ParseToken checks the signature and expiry of token. It does not query the database.
func (s *Service) ParseToken(token string) (jwt.RegisteredClaims, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.DB.NowFunc))
	if err != nil {
		return jwt.RegisteredClaims{}, apperror.New(apperror.Unauthenticated, "unauthenticated", "the token is invalid or expired")
	}
	return claims, nil
}

// AuthenticateToken returns the caller of a valid token whose session row exists.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Principal, error) {
	claims, err := s.ParseToken(token)
	if err != nil {
		return Principal{}, err
	}
	principal, isFound, err := database.FindOptional[Principal](s.DB.WithContext(ctx).Raw(`
		SELECT users.*, sessions.id AS session_id FROM sessions JOIN users ON users.id = user_id
		WHERE sessions.id = ? AND deletion_requested_at IS NULL`, claims.ID), "session")
	if err == nil && !isFound {
		return Principal{}, newSessionEndedError()
	}
	return principal, err
}

func newSessionEndedError() error {
	return apperror.New(apperror.Unauthenticated, "unauthenticated", "the session has ended")
}

// SignOut revokes sessionID and closes its sockets.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&model.Session{ID: sessionID}).Error; err != nil {
			return fmt.Errorf("delete session %s: %w", sessionID, err)
		}
		return realtime.PublishEvent(tx, api.RealtimeEvent{Type: api.EventTypeSessionEnded}, realtime.NewSessionTopic(sessionID))
	})
}

// CreateSession signs in the owner of the normalized, verified email, and creates the
// user on first sign-in.
func (s *Service) CreateSession(ctx context.Context, email string) (api.Session, error) {
	db := s.DB.WithContext(ctx)
	newUser := model.User{
		ID: uuid.New(), Email: email, Role: api.RoleOwner, Language: api.LanguageEn, Theme: api.ThemeSystem, TimeZone: "UTC",
	}
	if err := db.Clauses(database.IgnoreConflict).Create(&newUser).Error; err != nil {
		return api.Session{}, fmt.Errorf("create user: %w", err)
	}
	user, err := database.FindOne[model.User](SelectUserByEmail(db, email), "user")
	if err != nil {
		return api.Session{}, err
	}

	session := model.Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: db.NowFunc().Add(sessionLifetime)}
	if err := db.Create(&session).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID: session.ID.String(), Subject: user.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.Secret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return api.Session{Token: token, User: BuildUserResponse(user)}, nil
}

// PurgeExpired deletes expired sessions, and codes that no longer count toward a limit.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	if err := db.Delete(&model.Session{}, "expires_at < ?", db.NowFunc()).Error; err != nil {
		return fmt.Errorf("purge sessions: %w", err)
	}
	err := db.Delete(&model.SignInCode{}, "created_at < ?", db.NowFunc().Add(-codeLimitWindow)).Error
	return database.WrapError(err, "purge sign-in codes")
}
