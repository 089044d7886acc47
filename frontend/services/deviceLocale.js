import { getCalendars, getLocales } from "expo-localization";

import { CURRENCIES, LANGUAGE_NAMES } from "../constants";

/** Returns the defaults that follow from the device's settings. */
export const getDeviceDefaults = () => {
	const locales = getLocales();
	const { regionCode, currencyCode } = locales[0];
	return {
		language:
			locales.map(locale => locale.languageCode).find(code => code in LANGUAGE_NAMES) ??
			"en",
		country: /^[A-Z]{2}$/.test(regionCode) ? regionCode : null,
		currency: CURRENCIES.includes(currencyCode) ? currencyCode : "EUR",
		mileageUnit: ["US", "GB"].includes(regionCode) ? "mi" : "km",
		timeZone: getCalendars()[0].timeZone,
	};
};

/** Returns the locale for numbers and dates: the chosen language in the device's region. */
export const buildLocale = language =>
	[language, getDeviceDefaults().country].filter(Boolean).join("-");
