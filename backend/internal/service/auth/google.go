package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"

	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/input"
)

var googleIssuers = []string{"accounts.google.com", "https://accounts.google.com"}

// GoogleVerifier returns the verified email address of a Google ID token.
type GoogleVerifier interface {
	VerifyToken(ctx context.Context, idToken string) (email string, err error)
}

// SignInWithGoogle returns a new session for the verified address of idToken.
func (s *Service) SignInWithGoogle(ctx context.Context, idToken string) (api.Session, error) {
	verifiedEmail, err := s.Google.VerifyToken(ctx, idToken)
	if err != nil {
		return api.Session{}, err
	}
	email, err := input.NormalizeEmail(verifiedEmail)
	if err != nil {
		return api.Session{}, err
	}
	return s.CreateSession(ctx, email)
}

// IDTokenVerifier checks tokens against Google's signing keys.
type IDTokenVerifier struct {
	validator *idtoken.Validator
	clientID  string
}

// NewIDTokenVerifier accepts tokens whose audience is clientID, and none when it is empty.
func NewIDTokenVerifier(ctx context.Context, clientID string, httpClient *http.Client) (*IDTokenVerifier, error) {
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create Google token validator: %w", err)
	}
	return &IDTokenVerifier{validator: validator, clientID: clientID}, nil
}

// VerifyToken implements GoogleVerifier.
func (v *IDTokenVerifier) VerifyToken(ctx context.Context, idToken string) (string, error) {
	// idtoken.Validate skips the audience check for an empty audience.
	if v.clientID == "" {
		return "", apperror.New(apperror.Forbidden, "google_disabled", "GOOGLE_CLIENT_ID is not set")
	}
	payload, err := v.validator.Validate(ctx, idToken, v.clientID)
	if _, ok := errors.AsType[*url.Error](err); ok {
		return "", apperror.New(apperror.Unavailable, "unavailable", "Google's signing keys are unreachable").WithCause(err)
	}
	if err != nil || !slices.Contains(googleIssuers, payload.Issuer) {
		return "", apperror.New(apperror.Unauthenticated, "google_rejected", "idToken is not a valid Google token for this app")
	}
	email, _ := payload.Claims["email"].(string)
	if isVerified, _ := payload.Claims["email_verified"].(bool); !isVerified {
		return "", apperror.New(apperror.Unauthenticated, "google_rejected", "the email address of idToken is not verified")
	}
	return email, nil
}
