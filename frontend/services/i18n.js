// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { createInstance } from "i18next";

import de from "../locales/de.json";
import en from "../locales/en.json";
import fr from "../locales/fr.json";
import nl from "../locales/nl.json";

export const createI18n = language => {
	const i18n = createInstance();
	i18n.init({
		lng: language,
		fallbackLng: "en",
		initAsync: false,
		resources: {
			en: { translation: en },
			nl: { translation: nl },
			fr: { translation: fr },
			de: { translation: de },
		},
		// React Native renders text literally, and the history report escapes its own HTML.
		interpolation: { escapeValue: false },
	});
	return i18n;
};
