package config_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/internal/config"
)

var requiredEnvironment = map[string]string{
	"DATABASE_URL":    "postgres:///coachline",
	"REDIS_URL":       "redis://localhost",
	"JWT_SECRET":      "0123456789abcdef0123456789abcdef",
	"HTTP_ADDR":       ":8080",
	"PUBLIC_URL":      "https://api.example.com",
	"MEDIA_DIR":       "media",
	"SMTP_HOST":       "smtp.example.com",
	"SMTP_PORT":       "587",
	"MAIL_FROM":       "Coachline <mail@example.com>",
	"TRUSTED_PROXIES": "none",
}

func TestParseProduction_AppliesSafeDefaults(t *testing.T) {
	t.Parallel()
	cfg, err := config.ParseProduction(requiredEnvironment)

	require.NoError(t, err)
	assert.Equal(t, "starttls", cfg.SMTP.TLS)
	assert.Empty(t, cfg.TrustedProxies)
	assert.Equal(t, config.Limits{
		DatabaseConnections: 16, CodesPerEmail: 5, CodesPerIP: 30, RequestsPerSecond: 50, RequestBurst: 200,
		ConversationsPerDay: 20, MediaQuotaBytes: 20 << 30,
	}, cfg.Limits)
}

func TestParseProduction_NamesEveryMissingValue(t *testing.T) {
	t.Parallel()
	_, err := config.ParseProduction(map[string]string{})

	for name := range requiredEnvironment {
		assert.ErrorContains(t, err, name)
	}
}

func TestParseProduction_NamesInvalidValue(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, value string }{
		{"JWT_SECRET", "short"},
		{"JWT_SECRET", strings.Repeat("a", 32)},
		{"PUBLIC_URL", "api.example.com"},
		{"PUBLIC_URL", "https://a b"},
		{"TRUSTED_PROXIES", "10.0.0.1"},
		{"SMTP_TLS", "yes"},
		{"SMTP_PORT", "smtp"},
		{"SMTP_PORT", "70000"},
		{"MAIL_FROM", "Coachline"},
		{"REQUESTS_PER_SECOND", "0"},
		{"MEDIA_QUOTA_BYTES", "20GB"},
	} {
		_, err := config.ParseProduction(lo.Assign(requiredEnvironment, map[string]string{testCase.name: testCase.value}))

		assert.ErrorContains(t, err, testCase.name, testCase.value)
	}
}
