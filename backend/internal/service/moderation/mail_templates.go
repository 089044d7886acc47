package moderation

import (
	"coachline.app/backend/api"
	"coachline.app/backend/internal/mail"
)

var approvalMail = mail.Template{
	api.LanguageEn: {
		Subject: "${business} is verified on Coachline",
		Body:    "${business} now appears in Discover with the verified badge. You can manage the profile in the app, under Account.",
	},
	api.LanguageNl: {
		Subject: "${business} is geverifieerd op Coachline",
		Body:    "${business} staat nu met het verificatiekenmerk in Ontdekken. Je beheert het profiel in de app, onder Account.",
	},
	api.LanguageFr: {
		Subject: "${business} est vérifié sur Coachline",
		Body:    "${business} apparaît désormais dans Découvrir avec le badge vérifié. Vous gérez le profil dans l’application, sous Compte.",
	},
	api.LanguageDe: {
		Subject: "${business} ist auf Coachline verifiziert",
		Body:    "${business} erscheint jetzt mit dem Prüfsiegel unter Entdecken. Das Profil verwalten Sie in der App unter Konto.",
	},
}

var rejectionMail = mail.Template{
	api.LanguageEn: {
		Subject: "Your request for ${business} was not approved",
		Body:    "A moderator reviewed your request and gave this reason:\n\n${reason}\n\nYou can correct it and submit it again in the app.",
	},
	api.LanguageNl: {
		Subject: "Je aanvraag voor ${business} is niet goedgekeurd",
		Body:    "Een moderator heeft je aanvraag beoordeeld en gaf deze reden:\n\n${reason}\n\nJe kunt de aanvraag in de app aanpassen en opnieuw indienen.",
	},
	api.LanguageFr: {
		Subject: "Votre demande pour ${business} n’a pas été approuvée",
		Body:    "Un modérateur a examiné votre demande et indique ce motif :\n\n${reason}\n\nVous pouvez la corriger et la renvoyer dans l’application.",
	},
	api.LanguageDe: {
		Subject: "Ihr Antrag für ${business} wurde nicht genehmigt",
		Body:    "Die Moderation hat Ihren Antrag geprüft und nennt diesen Grund:\n\n${reason}\n\nSie können ihn in der App korrigieren und erneut einreichen.",
	},
}

var reportUpheldMail = mail.Template{
	api.LanguageEn: {
		Subject: "Reported content was removed",
		Body:    "A moderator reviewed this content and removed it from Coachline:\n\n${excerpt}\n\nReason: ${reason}",
	},
	api.LanguageNl: {
		Subject: "Gemelde inhoud is verwijderd",
		Body:    "Een moderator heeft deze inhoud beoordeeld en van Coachline verwijderd:\n\n${excerpt}\n\nReden: ${reason}",
	},
	api.LanguageFr: {
		Subject: "Un contenu signalé a été retiré",
		Body:    "Un modérateur a examiné ce contenu et l’a retiré de Coachline :\n\n${excerpt}\n\nMotif : ${reason}",
	},
	api.LanguageDe: {
		Subject: "Ein gemeldeter Inhalt wurde entfernt",
		Body:    "Die Moderation hat diesen Inhalt geprüft und von Coachline entfernt:\n\n${excerpt}\n\nGrund: ${reason}",
	},
}

var reportDismissedMail = mail.Template{
	api.LanguageEn: {
		Subject: "Reported content stays online",
		Body:    "A moderator reviewed a report about this content and left it on Coachline:\n\n${excerpt}\n\nReason: ${reason}",
	},
	api.LanguageNl: {
		Subject: "Gemelde inhoud blijft online",
		Body:    "Een moderator heeft een melding over deze inhoud beoordeeld en laat die op Coachline staan:\n\n${excerpt}\n\nReden: ${reason}",
	},
	api.LanguageFr: {
		Subject: "Un contenu signalé reste en ligne",
		Body:    "Un modérateur a examiné un signalement concernant ce contenu et l’a maintenu sur Coachline :\n\n${excerpt}\n\nMotif : ${reason}",
	},
	api.LanguageDe: {
		Subject: "Ein gemeldeter Inhalt bleibt online",
		Body:    "Die Moderation hat eine Meldung zu diesem Inhalt geprüft und belässt ihn auf Coachline:\n\n${excerpt}\n\nGrund: ${reason}",
	},
}
