import { darkPalette } from "./colors";

/** The Google Maps style for the dark theme. Apple Maps follows userInterfaceStyle. */
export const darkMapStyle = [
	{ elementType: "geometry", stylers: [{ color: darkPalette.surface }] },
	{ elementType: "labels.text.fill", stylers: [{ color: darkPalette.textVariant }] },
	{ elementType: "labels.text.stroke", stylers: [{ color: darkPalette.background }] },
	{ featureType: "poi", stylers: [{ visibility: "off" }] },
	{
		featureType: "road",
		elementType: "geometry",
		stylers: [{ color: darkPalette.outline }],
	},
	{
		featureType: "water",
		elementType: "geometry",
		stylers: [{ color: darkPalette.background }],
	},
];
