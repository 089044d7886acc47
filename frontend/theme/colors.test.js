import { darkPalette, lightPalette } from "./colors";

const GROUNDS = ["background", "surface", "surfaceVariant"];

const TEXT_PAIRS = [
	...["text", "textVariant", "primaryText", "success", "warning", "error"].flatMap(text =>
		GROUNDS.map(ground => [text, ground]),
	),
	...["success", "warning", "error"].map(text => [text, `${text}Container`]),
	["primaryText", "primaryContainer"],
	["textVariant", "outline"],
	["onPrimary", "primary"],
];

// WCAG 2 relative luminance.
const computeLuminance = hexColor => {
	const [red, green, blue] = hexColor
		.match(/\w\w/g)
		.map(hex => parseInt(hex, 16) / 255)
		.map(channel =>
			channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
		);
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = colors => {
	const luminances = colors.map(color => computeLuminance(color) + 0.05);
	return Math.max(...luminances) / Math.min(...luminances);
};

it.each(Object.entries({ lightPalette, darkPalette }))(
	"%s keeps text at a contrast of 4.5",
	(_name, palette) => {
		expect(
			TEXT_PAIRS.filter(pair => computeContrast(pair.map(key => palette[key])) < 4.5),
		).toEqual([]);
	},
);
