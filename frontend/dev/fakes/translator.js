/**
 * Returns a Translator that knows a fixed set of texts. Its language pack is the result of
 * `downloadTexts`: objects that map each language to one text.
 */
export const createFakeTranslator = downloadTexts => {
	let knownTexts = null;
	return {
		translate: async (text, targetLanguage, { allowDownload }) => {
			if (!knownTexts && !allowDownload) return { status: "packMissing" };
			knownTexts ??= await downloadTexts().catch(() => null);
			if (!knownTexts) return { status: "downloadFailed" };

			const translation = knownTexts.find(versions =>
				Object.values(versions).includes(text),
			)?.[targetLanguage];
			if (!translation) return { status: "unavailable" };
			return translation === text
				? { status: "sameLanguage" }
				: { status: "translated", text: translation };
		},
	};
};
