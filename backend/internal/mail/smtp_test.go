package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/mail"
)

const refusedRecipient = "unknown@example.com"

// inbox is an SMTP session that passes on the data of each message.
type inbox chan []byte

func (inbox) Reset()                               {}
func (inbox) Logout() error                        { return nil }
func (inbox) Mail(string, *smtp.MailOptions) error { return nil }

func (inbox) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + ">: no such user"}
	}
	return nil
}

func (i inbox) Data(content io.Reader) error {
	data, err := io.ReadAll(content)
	i <- data
	return err
}

func startSMTPServer(t *testing.T, tlsMode string) (*mail.SMTPMailer, inbox) {
	t.Helper()
	messages := make(inbox, 10)
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	t.Cleanup(func() { _ = listener.Close() })
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return messages, nil }))
	go func() { _ = server.Serve(listener) }()
	return createMailer(listener, tlsMode), messages
}

func createMailer(listener net.Listener, tlsMode string) *mail.SMTPMailer {
	port := listener.Addr().(*net.TCPAddr).AddrPort().Port()
	return lo.Must(mail.NewSMTPMailer(config.SMTP{Host: "127.0.0.1", Port: port, TLS: tlsMode, From: "Coachline <mail@example.com>"}))
}

func TestSend_DeliversUnicodeText(t *testing.T) {
	t.Parallel()
	mailer, messages := startSMTPServer(t, "none")

	require.NoError(t, mailer.Send(t.Context(), mail.Message{To: "anna@example.com", Subject: "Prüfung", Body: "Citroën"}))

	received := lo.Must(netmail.ReadMessage(bytes.NewReader(<-messages)))
	assert.Equal(t, "<anna@example.com>", received.Header.Get("To"))
	assert.Equal(t, "Prüfung", lo.Must(new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))))
	assert.Contains(t, string(lo.Must(io.ReadAll(quotedprintable.NewReader(received.Body)))), "Citroën")
}

func TestSend_IsSafeForConcurrentUse(t *testing.T) {
	t.Parallel()
	mailer, messages := startSMTPServer(t, "none")

	var group errgroup.Group
	for range cap(messages) {
		group.Go(func() error { return mailer.Send(t.Context(), mail.Message{To: "anna@example.com"}) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, messages, cap(messages))
}

func TestSend_RefusesServerWithoutSTARTTLS(t *testing.T) {
	t.Parallel()
	mailer, messages := startSMTPServer(t, "starttls")

	require.ErrorContains(t, mailer.Send(t.Context(), mail.Message{To: "anna@example.com"}), "STARTTLS")
	assert.Empty(t, messages)
}

func TestSend_OmitsRecipientFromError(t *testing.T) {
	t.Parallel()
	mailer, _ := startSMTPServer(t, "none")

	err := mailer.Send(t.Context(), mail.Message{To: refusedRecipient})

	require.ErrorContains(t, err, "no such user")
	assert.NotContains(t, err.Error(), refusedRecipient)
}

func TestRender_KeepsValueOnOneSubjectLine(t *testing.T) {
	t.Parallel()
	template := mail.Template{api.LanguageEn: {Subject: "From ${sender}"}}

	message := template.Render("anna@example.com", api.LanguageEn, map[string]string{"sender": "Ben\r\nBcc: ${sender}"})

	assert.Equal(t, "From Ben Bcc: ${sender}", message.Subject)
}
