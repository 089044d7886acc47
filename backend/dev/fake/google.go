package fake

import (
	"context"
	"strings"

	"coachline.app/backend/internal/apperror"
)

// TestLoginSuffix ends the email address of every test login.
const TestLoginSuffix = "@coachline.test"

// GoogleVerifier accepts the address of a test login as its ID token.
type GoogleVerifier struct{}

// VerifyToken implements auth.GoogleVerifier.
func (GoogleVerifier) VerifyToken(_ context.Context, idToken string) (string, error) {
	if !strings.HasSuffix(idToken, TestLoginSuffix) {
		return "", apperror.New(apperror.Unauthenticated, "google_rejected", "idToken is not a test login")
	}
	return idToken, nil
}
