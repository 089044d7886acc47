package auth

import (
	"coachline.app/backend/api"
	"coachline.app/backend/internal/mail"
)

var signInMail = mail.Template{
	api.LanguageEn: {
		Subject: "${code} is your Coachline code",
		Body:    "Enter this code in the app to sign in:\n\n${code}\n\nIt is valid for 10 minutes. If you did not ask for it, you can ignore this email.",
	},
	api.LanguageNl: {
		Subject: "${code} is je Coachline-code",
		Body:    "Vul deze code in de app in om in te loggen:\n\n${code}\n\nDe code is 10 minuten geldig. Heb je er niet om gevraagd, dan kun je deze e-mail negeren.",
	},
	api.LanguageFr: {
		Subject: "${code} est votre code Coachline",
		Body:    "Saisissez ce code dans l’application pour vous connecter :\n\n${code}\n\nIl est valable 10 minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.",
	},
	api.LanguageDe: {
		Subject: "${code} ist Ihr Coachline-Code",
		Body:    "Geben Sie diesen Code in der App ein, um sich anzumelden:\n\n${code}\n\nEr gilt 10 Minuten. Falls Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.",
	},
}
