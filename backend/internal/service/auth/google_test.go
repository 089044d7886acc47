package auth_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"fmt"
	"io"
	"net/http"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/service/auth"
)

const clientID = "coachline.apps.example.com"

var generateSigningKey = sync.OnceValue(func() *rsa.PrivateKey { return lo.Must(rsa.GenerateKey(rand.Reader, 2048)) })

// jwksTransport answers every request with the public signing key, or with err.
type jwksTransport struct{ err error }

func (j jwksTransport) RoundTrip(*http.Request) (*http.Response, error) {
	if j.err != nil {
		return nil, j.err
	}
	modulus := base64.RawURLEncoding.EncodeToString(generateSigningKey().N.Bytes())
	body := fmt.Sprintf(`{"keys": [{"kid": "test", "kty": "RSA", "alg": "RS256", "e": "AQAB", "n": %q}]}`, modulus)
	return &http.Response{StatusCode: http.StatusOK, Body: io.NopCloser(strings.NewReader(body))}, nil
}

func signToken(key *rsa.PrivateKey, overrides jwt.MapClaims) string {
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, lo.Assign(jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": clientID, "exp": time.Now().Add(time.Hour).Unix(),
		"email": "anna@example.com", "email_verified": true,
	}, overrides))
	token.Header["kid"] = "test"
	return lo.Must(token.SignedString(key))
}

func verifyToken(t *testing.T, audience string, transport jwksTransport, token string) (string, error) {
	t.Helper()
	return lo.Must(auth.NewIDTokenVerifier(t.Context(), audience, &http.Client{Transport: transport})).VerifyToken(t.Context(), token)
}

func TestVerifyToken_ReturnsVerifiedAddress(t *testing.T) {
	t.Parallel()
	email, err := verifyToken(t, clientID, jwksTransport{}, signToken(generateSigningKey(), nil))

	require.NoError(t, err)
	assert.Equal(t, "anna@example.com", email)
}

func TestVerifyToken_RejectsInvalidToken(t *testing.T) {
	t.Parallel()
	key := generateSigningKey()

	for name, token := range map[string]string{
		"other audience":        signToken(key, jwt.MapClaims{"aud": "other"}),
		"other issuer":          signToken(key, jwt.MapClaims{"iss": "https://example.com"}),
		"expired":               signToken(key, jwt.MapClaims{"exp": time.Now().Add(-time.Hour).Unix()}),
		"unverified address":    signToken(key, jwt.MapClaims{"email_verified": false}),
		"other key":             signToken(lo.Must(rsa.GenerateKey(rand.Reader, 2048)), nil),
		"malformed":             "a.b.c",
		"short ES256 signature": base64.RawURLEncoding.EncodeToString([]byte(`{"alg":"ES256","kid":"test"}`)) + "." + strings.Split(signToken(key, nil), ".")[1] + ".AA",
	} {
		_, err := verifyToken(t, clientID, jwksTransport{}, token)

		assert.True(t, apperror.IsKind(err, apperror.Unauthenticated), "%s: %v", name, err)
	}
}

func TestVerifyToken_IsDisabledWithoutClientID(t *testing.T) {
	t.Parallel()
	_, err := verifyToken(t, "", jwksTransport{}, signToken(generateSigningKey(), nil))

	assert.ErrorContains(t, err, "GOOGLE_CLIENT_ID")
}

func TestVerifyToken_ReportsUnreachableKeysAsUnavailable(t *testing.T) {
	t.Parallel()
	_, err := verifyToken(t, clientID, jwksTransport{err: os.ErrDeadlineExceeded}, signToken(generateSigningKey(), nil))

	assert.True(t, apperror.IsKind(err, apperror.Unavailable), "%v", err)
}
