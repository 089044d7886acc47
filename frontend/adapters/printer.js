import { printToFileAsync } from "expo-print";

const A4_POINTS = { width: 595, height: 842 };
// iOS takes margins from this option, and Android from the document's @page rule.
const MARGIN_POINTS = 45;

export const printer = {
	/** Resolves with the URI of an A4 PDF. */
	createPdf: async html => {
		const margins = {
			top: MARGIN_POINTS,
			right: MARGIN_POINTS,
			bottom: MARGIN_POINTS,
			left: MARGIN_POINTS,
		};
		return (await printToFileAsync({ html, ...A4_POINTS, margins })).uri;
	},
};
