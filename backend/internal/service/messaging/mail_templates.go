package messaging

import (
	"coachline.app/backend/api"
	"coachline.app/backend/internal/mail"
)

var unreadMessageMail = mail.Template{
	api.LanguageEn: {
		Subject: "New message from ${sender}",
		Body:    "${sender} wrote to you about a listing. Read and reply in the app:\n\n${link}",
	},
	api.LanguageNl: {
		Subject: "Nieuw bericht van ${sender}",
		Body:    "${sender} heeft je een bericht gestuurd over een advertentie. Lees en beantwoord het in de app:\n\n${link}",
	},
	api.LanguageFr: {
		Subject: "Nouveau message de ${sender}",
		Body:    "${sender} vous a écrit au sujet d’une annonce. Lisez et répondez dans l’application :\n\n${link}",
	},
	api.LanguageDe: {
		Subject: "Neue Nachricht von ${sender}",
		Body:    "${sender} hat Ihnen zu einem Inserat geschrieben. Lesen und antworten Sie in der App:\n\n${link}",
	},
}
