// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 8
)

// Database is the only setting that maintenance commands need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of the HTTP server.
type Config struct {
	Database
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	HTTPAddr       string   `env:"HTTP_ADDR,notEmpty"`
	MetricsAddr    string   `env:"METRICS_ADDR"`
	PublicURL      url.URL  `env:"PUBLIC_URL,notEmpty"`
	MediaDirectory string   `env:"MEDIA_DIR,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES,notEmpty"`
	Limits
}

// Limits holds the quotas that an operator can change.
type Limits struct {
	DatabaseConnections int   `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	CodesPerEmail       int   `env:"SIGN_IN_CODES_PER_EMAIL" envDefault:"5"`
	CodesPerIP          int   `env:"SIGN_IN_CODES_PER_IP" envDefault:"30"`
	RequestsPerSecond   int   `env:"REQUESTS_PER_SECOND" envDefault:"50"`
	RequestBurst        int   `env:"REQUEST_BURST" envDefault:"200"`
	ConversationsPerDay int   `env:"CONVERSATIONS_PER_DAY" envDefault:"20"`
	MediaQuotaBytes     int64 `env:"MEDIA_QUOTA_BYTES" envDefault:"21474836480"`
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     uint16 `env:"SMTP_PORT,notEmpty"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Production adds the settings of the external services to Config.
type Production struct {
	Config
	SMTP           SMTP
	RedisURL       string `env:"REDIS_URL,notEmpty"`
	GoogleClientID string `env:"GOOGLE_CLIENT_ID"`
}

// ParseProduction reads environment and names every missing or weak value.
func ParseProduction(environment map[string]string) (Production, error) {
	cfg, err := env.ParseAsWithOptions[Production](env.Options{Environment: environment})
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		err = errors.Join(lo.Map(aggregate.Errors, func(cause error, _ int) error { return nameVariable(cause) })...)
	}
	if err != nil {
		return Production{}, err
	}
	if slices.Equal(cfg.TrustedProxies, []string{"none"}) {
		cfg.TrustedProxies = nil
	}
	return cfg, errors.Join(validateServer(cfg.Config), validateLimits(cfg.Limits), validateSMTP(cfg.SMTP))
}

// GetDefaultLimits returns the limits that apply when the environment sets none.
func GetDefaultLimits() Limits {
	return env.Must(env.ParseAsWithOptions[Limits](env.Options{Environment: map[string]string{}}))
}

// nameVariable replaces the Go field name in a parse error with the variable's name.
func nameVariable(err error) error {
	parseError, _ := errors.AsType[env.ParseError](err)
	for _, structType := range []reflect.Type{reflect.TypeFor[Production](), reflect.TypeFor[SMTP]()} {
		if field, isFound := structType.FieldByName(parseError.Name); isFound {
			name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			return fmt.Errorf("parse %s: %w", name, parseError.Err)
		}
	}
	return err
}

func validateServer(cfg Config) error {
	var errs []error
	if len(cfg.JWTSecret) < minSecretLength {
		errs = append(errs, fmt.Errorf("JWT_SECRET must be at least %d bytes, got %d", minSecretLength, len(cfg.JWTSecret)))
	} else if len(lo.Uniq([]byte(cfg.JWTSecret))) < minSecretDistinctBytes {
		errs = append(errs, errors.New("JWT_SECRET must be random, such as the output of `openssl rand -hex 32`"))
	}
	if !slices.Contains([]string{"http", "https"}, cfg.PublicURL.Scheme) || cfg.PublicURL.Host == "" {
		errs = append(errs, fmt.Errorf("PUBLIC_URL must be an http or https URL, got %q", cfg.PublicURL.String()))
	}
	for _, proxy := range cfg.TrustedProxies {
		if _, err := netip.ParsePrefix(proxy); err != nil {
			errs = append(errs, fmt.Errorf(`TRUSTED_PROXIES must be CIDR ranges or "none", got %q`, proxy))
		}
	}
	return errors.Join(errs...)
}

func validateLimits(limits Limits) error {
	var errs []error
	for name, value := range map[string]int{
		"DATABASE_MAX_CONNECTIONS": limits.DatabaseConnections,
		"SIGN_IN_CODES_PER_EMAIL":  limits.CodesPerEmail,
		"SIGN_IN_CODES_PER_IP":     limits.CodesPerIP,
		"REQUESTS_PER_SECOND":      limits.RequestsPerSecond,
		"REQUEST_BURST":            limits.RequestBurst,
		"CONVERSATIONS_PER_DAY":    limits.ConversationsPerDay,
		"MEDIA_QUOTA_BYTES":        int(limits.MediaQuotaBytes),
	} {
		if value < 1 {
			errs = append(errs, fmt.Errorf("%s must be at least 1, got %d", name, value))
		}
	}
	return errors.Join(errs...)
}

func validateSMTP(smtp SMTP) error {
	var errs []error
	if !slices.Contains([]string{"starttls", "tls", "none"}, smtp.TLS) {
		errs = append(errs, fmt.Errorf("SMTP_TLS must be starttls, tls or none, got %q", smtp.TLS))
	}
	if _, err := mail.ParseAddress(smtp.From); err != nil {
		errs = append(errs, fmt.Errorf("MAIL_FROM must be an email address, got %q", smtp.From))
	}
	return errors.Join(errs...)
}
