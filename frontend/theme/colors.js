const sharedColors = {
	onPrimary: "#FFFFFF",
	decorative: "#C9A04E",
	photoScrim: "rgba(7, 13, 27, 0.62)",
	viewerBackground: "#000000",
	navy: "#0F182B",
	radiusFill: "rgba(36, 104, 238, 0.1)",
	transparent: "rgba(0, 0, 0, 0)",
};

export const lightPalette = {
	...sharedColors,
	background: "#F2EEE7",
	surface: "#FFFFFF",
	surfaceVariant: "#F8F5F0",
	outline: "#E3DDD3",
	text: "#1A1814",
	textVariant: "#665D52",
	primary: "#1A5FE6",
	primaryText: "#1555D0",
	primaryContainer: "#E8EFFD",
	success: "#0A7350",
	successContainer: "#E3F2EB",
	warning: "#8A5700",
	warningContainer: "#FAF0DC",
	error: "#BE2A1F",
	errorContainer: "#FCEBE9",
	shadow: "rgba(92, 74, 58, 0.07)",
};

export const darkPalette = {
	...sharedColors,
	background: "#070D1B",
	surface: "#0F182B",
	surfaceVariant: "#16213A",
	outline: "#223050",
	text: "#F5F3EE",
	textVariant: "#97A6C0",
	primary: "#2468EE",
	primaryText: "#7FB1FF",
	primaryContainer: "#14284F",
	success: "#45D6A0",
	successContainer: "#0F2E2C",
	warning: "#F2B13C",
	warningContainer: "#33291A",
	error: "#FB8A82",
	errorContainer: "#371C25",
	shadow: "rgba(0, 0, 0, 0.25)",
};

/** Pairs of palette keys for badges, icon tiles and notices. */
export const tones = {
	neutral: { foreground: "textVariant", background: "surfaceVariant" },
	primary: { foreground: "primaryText", background: "primaryContainer" },
	success: { foreground: "success", background: "successContainer" },
	warning: { foreground: "warning", background: "warningContainer" },
	error: { foreground: "error", background: "errorContainer" },
	overlay: { foreground: "onPrimary", background: "photoScrim" },
};
