// Package mail renders localized plain-text messages and sends them by SMTP.
package mail

import (
	"context"
	"net/url"
	"os"
	"strings"

	"github.com/google/uuid"

	"coachline.app/backend/api"
)

// Message is a rendered plain-text email.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Mailer delivers a Message.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Text is a subject and body with ${name} placeholders.
type Text struct {
	Subject string
	Body    string
}

// Template holds the Text of one message in every language.
type Template map[api.Language]Text

// BuildAppLink returns the URL below publicURL that opens a record in the app.
func BuildAppLink(publicURL url.URL, targetType api.LinkTargetType, targetID uuid.UUID) string {
	return publicURL.JoinPath("links", string(targetType), targetID.String()).String()
}

// Render substitutes values in the Text for language.
func (t Template) Render(recipient string, language api.Language, values map[string]string) Message {
	getValue := func(name string) string { return values[name] }
	text := t[language]
	return Message{
		To: recipient,
		// Collapse whitespace so that a value with a line break stays inside the header.
		Subject: strings.Join(strings.Fields(os.Expand(text.Subject, getValue)), " "),
		Body:    os.Expand(text.Body, getValue) + "\n\nCoachline\n",
	}
}
