package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"coachline.app/backend/internal/config"
)

// sendTimeout is below the app's 15 s request timeout, so that the app receives the error.
const sendTimeout = 10 * time.Second

// SMTPMailer sends each message over a new SMTP connection.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer returns a mailer for the server in cfg. It does not connect.
func NewSMTPMailer(cfg config.SMTP) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(int(cfg.Port)), gomail.WithTimeout(sendTimeout)}
	switch cfg.TLS {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(cfg.Username),
			gomail.WithPassword(cfg.Password))
	}
	client, err := gomail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: cfg.From}, nil
}

// Send delivers message. The error never contains the recipient, so it is safe to log.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	envelope := gomail.NewMsg()
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Body)
	err := errors.Join(envelope.From(m.from), envelope.To(message.To))
	if err == nil {
		err = m.client.DialAndSendWithContext(ctx, envelope)
	}
	if err != nil {
		return fmt.Errorf("send mail: %s", strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}
