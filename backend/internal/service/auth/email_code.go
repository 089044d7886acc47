package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
)

const (
	codeLifetime      = 10 * time.Minute
	codeLimitWindow   = time.Hour
	maxFailedAttempts = 5
)

// RequestCode mails a one-time code. Its result does not depend on whether an account exists.
func (s *Service) RequestCode(ctx context.Context, request api.SignInCodeRequest, ipAddress string) error {
	email, err := input.NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	user, _, err := database.FindOptional[model.User](SelectUserByEmail(db, email), "user")
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	row := model.SignInCode{Email: email, IPAddress: ipAddress, CodeHash: s.hashCode(email, code), ExpiresAt: db.NowFunc().Add(codeLifetime)}
	if err := db.Transaction(func(tx *gorm.DB) error { return s.insertCode(tx, &row) }); err != nil {
		return err
	}
	language := lo.CoalesceOrEmpty(lo.FromPtr(request.Language), user.Language, api.LanguageEn)
	if err := s.Mailer.Send(ctx, signInMail.Render(email, language, map[string]string{"code": code})); err != nil {
		// An unsent code must neither replace the previous one nor count toward a limit. A
		// code with attempts stays: otherwise an SMTP outage would allow unlimited guesses.
		deletion := s.DB.WithContext(context.WithoutCancel(ctx)).Where("failed_attempt_count = 0").Delete(&row)
		return apperror.New(apperror.Unavailable, "mail_failed", "the sign-in mail could not be sent").
			WithCause(errors.Join(err, deletion.Error))
	}
	return nil
}

// VerifyCode consumes the newest code of the address and returns a new session.
func (s *Service) VerifyCode(ctx context.Context, request api.SignInCodeVerification) (api.Session, error) {
	email, err := input.NormalizeEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	// One statement checks and counts the attempt, so concurrent guesses share the limit.
	row, _, err := database.FindOptional[model.SignInCode](s.DB.WithContext(ctx).Raw(`
		UPDATE sign_in_codes SET
			used_at = CASE WHEN code_hash = @hash THEN CAST(@now AS timestamptz) END,
			failed_attempt_count = failed_attempt_count + CAST(code_hash <> @hash AS integer)
		WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email = @email)
			AND used_at IS NULL AND expires_at > @now AND failed_attempt_count < @maxFailedAttempts
		RETURNING used_at`, map[string]any{
		"hash":              s.hashCode(email, request.Code),
		"now":               s.DB.NowFunc(),
		"email":             email,
		"maxFailedAttempts": maxFailedAttempts,
	}), "sign-in code")
	if err != nil {
		return api.Session{}, err
	}
	if row.UsedAt == nil {
		return api.Session{}, apperror.NewFieldError("code", "invalid_code")
	}
	return s.CreateSession(ctx, email)
}

func (s *Service) insertCode(tx *gorm.DB, row *model.SignInCode) error {
	if err := checkCodeLimit(tx, "email", row.Email, s.Limits.CodesPerEmail); err != nil {
		return err
	}
	if err := checkCodeLimit(tx, "ip_address", row.IPAddress, s.Limits.CodesPerIP); err != nil {
		return err
	}
	return database.WrapError(tx.Create(row).Error, "create sign-in code")
}

func checkCodeLimit(tx *gorm.DB, column, value string, limit int) error {
	if err := database.LockKey(tx, column+":"+value); err != nil {
		return err
	}
	codeCount, err := database.CountRows(tx.Model(&model.SignInCode{}).
		Where(map[string]any{column: value}).
		Where("created_at > ?", tx.NowFunc().Add(-codeLimitWindow)), "sign-in codes")
	if err == nil && codeCount >= limit {
		return apperror.New(apperror.RateLimited, "too_many_codes", "the limit of %d codes an hour per %s is reached", limit, column)
	}
	return err
}

func (s *Service) hashCode(email, code string) string {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("sign-in-code\x00" + email + "\x00" + code))
	return hex.EncodeToString(mac.Sum(nil))
}
