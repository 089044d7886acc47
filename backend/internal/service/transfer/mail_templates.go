package transfer

import (
	"coachline.app/backend/api"
	"coachline.app/backend/internal/mail"
)

var offerMail = mail.Template{
	api.LanguageEn: {
		Subject: "${seller} is handing you the history of the ${vehicle}",
		Body:    "${seller} wants to transfer the ${vehicle} and its service history to you. Sign in to Coachline with this address and accept it in your Garage within 14 days:\n\n${link}",
	},
	api.LanguageNl: {
		Subject: "${seller} draagt de historie van de ${vehicle} aan je over",
		Body:    "${seller} wil de ${vehicle} met de onderhoudshistorie aan je overdragen. Log met dit adres in bij Coachline en accepteer binnen 14 dagen in je Garage:\n\n${link}",
	},
	api.LanguageFr: {
		Subject: "${seller} vous transmet l’historique de la ${vehicle}",
		Body:    "${seller} souhaite vous transférer la ${vehicle} et son historique d’entretien. Connectez-vous à Coachline avec cette adresse et acceptez dans votre Garage sous 14 jours :\n\n${link}",
	},
	api.LanguageDe: {
		Subject: "${seller} übergibt Ihnen die Historie: ${vehicle}",
		Body:    "${seller} möchte Ihnen dieses Fahrzeug samt Servicehistorie übergeben: ${vehicle}. Melden Sie sich mit dieser Adresse bei Coachline an und nehmen Sie es innerhalb von 14 Tagen in Ihrer Garage an:\n\n${link}",
	},
}
