export const typography = {
	display: { fontSize: 30, lineHeight: 36, fontWeight: "800", letterSpacing: -0.8 },
	title: { fontSize: 22, lineHeight: 28, fontWeight: "800", letterSpacing: -0.5 },
	heading: { fontSize: 17, lineHeight: 22, fontWeight: "700", letterSpacing: -0.3 },
	label: { fontSize: 15, lineHeight: 21, fontWeight: "600", letterSpacing: -0.1 },
	body: { fontSize: 15, lineHeight: 21 },
	caption: { fontSize: 13, lineHeight: 18 },
	badge: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
	overline: {
		fontSize: 11,
		lineHeight: 14,
		fontWeight: "700",
		letterSpacing: 0.8,
		textTransform: "uppercase",
	},
};

export const spacing = { screen: 16, card: 12 };
export const radii = { badge: 8, tile: 12, field: 14, button: 16, card: 20, sheet: 28 };
export const heights = { button: 52, field: 50, chip: 36, touchTarget: 44, topBar: 60 };
