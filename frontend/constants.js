export const LANGUAGE_NAMES = {
	en: "English",
	nl: "Nederlands",
	fr: "Français",
	de: "Deutsch",
};
export const THEMES = ["system", "light", "dark"];

export const CONDITIONS = ["concours", "excellent", "good", "fair", "project"];
export const TRANSMISSIONS = ["manual", "automatic", "other"];
export const MATCHING_NUMBERS = ["yes", "no", "unknown"];
export const MILEAGE_UNITS = ["km", "mi"];
export const VALUATION_SOURCES = ["owner", "appraisal", "sale"];
export const RADIUS_STEPS_KM = [10, 25, 50, 100, 250];

export const CURRENCIES = [
	"EUR",
	"GBP",
	"USD",
	"CHF",
	"SEK",
	"NOK",
	"DKK",
	"PLN",
	"CZK",
	"CAD",
	"AUD",
	"NZD",
	"JPY",
];
// Old invoices are in the currencies that the euro replaced.
export const HISTORIC_CURRENCIES = ["DEM", "NLG", "FRF", "BEF", "ITL", "ATS"];

export const BYTES_PER_MIB = 1024 * 1024;

// The server enforces the same limits; the app repeats them for offline validation.
export const LIMITS = {
	firstModelYear: 1886,
	standardVinYear: 1981,
	vinLength: 17,
	mileage: 2_000_000,
	nameLength: 120,
	captionLength: 500,
	textLength: 10_000,
	filesPerRecord: 30,
	photoEdgePixels: 2048,
	documentMib: 20,
	importMib: 10,
	videoMib: 100,
	videoMinutes: 3,
	repeatMonths: 600,
	repeatDistance: 1_000_000,
};

export const REQUEST_TIMEOUT_MS = 15_000;
