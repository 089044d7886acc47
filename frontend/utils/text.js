import { deburr, memoize } from "es-toolkit";

const getCollator = memoize(language => new Intl.Collator(language));

export const sortByLabel = (options, language) =>
	[...options].sort((first, second) =>
		getCollator(language).compare(first.label, second.label),
	);

const foldText = text => deburr(text).toLowerCase();

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export const matchesSearch = (text, searchText) => {
	const foldedText = foldText(text);
	return foldText(searchText)
		.split(/\s+/)
		.every(word => foldedText.includes(word));
};

/** Joins the non-empty `parts` with middle dots. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");

export const formatVehicleTitle = ({ year, make, model }) => `${year} ${make} ${model}`;

/** Returns `name` as a file name that ends with `extension`, such as ".pdf". */
export const buildFileName = (name, extension) => {
	const safeName = name.replace(/[/\\:*?"<>|\s]+/g, " ").trim();
	return safeName.toLowerCase().endsWith(extension) ? safeName : safeName + extension;
};

/** Converts text that is entirely upper case, as NHTSA's older records are, to sentence case. */
export const convertToSentenceCase = text =>
	text === text.toUpperCase()
		? text.toLowerCase().replace(/(^|[.:] ?)([a-z])/g, match => match.toUpperCase())
		: text;
