import de from "i18n-iso-countries/langs/de.json";
import en from "i18n-iso-countries/langs/en.json";
import fr from "i18n-iso-countries/langs/fr.json";
import nl from "i18n-iso-countries/langs/nl.json";

import { sortByLabel } from "./text";

// Hermes has no Intl.DisplayNames, so the names are bundled.
const countriesByLanguage = {
	en: en.countries,
	nl: nl.countries,
	fr: fr.countries,
	de: de.countries,
};

export const getCountryName = (countryCode, language) =>
	[countriesByLanguage[language][countryCode] ?? countryCode].flat()[0];

export const listCountryOptions = language =>
	sortByLabel(
		Object.keys(countriesByLanguage[language]).map(countryCode => ({
			value: countryCode,
			label: getCountryName(countryCode, language),
		})),
		language,
	);
