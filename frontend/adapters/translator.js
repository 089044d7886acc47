import { Mutex } from "es-toolkit";
import { Platform } from "react-native";

/**
 * @typedef {{status: "translated", text: string, attribution?: string}
 *   | {status: "sameLanguage" | "packMissing" | "downloadFailed" | "unavailable"}} Translation
 *
 * @typedef {object} Translator
 * @property {(text: string, targetLanguage: string, options: {allowDownload: boolean}) => Promise<Translation>} translate
 *   Translates on the device. It never rejects.
 */

const MIN_IOS_VERSION = 18;

// Each library is linked only on its own platform, and is therefore loaded on first use.

const translateWithMlKit = async (text, targetLanguage, { allowDownload }) => {
	const {
		default: IdentifyLanguages,
	} = require("@react-native-ml-kit/identify-languages");
	const {
		default: TranslateText,
		TranslateLanguage,
	} = require("@react-native-ml-kit/translate-text");

	const sourceLanguage = await IdentifyLanguages.identify(text);
	if (sourceLanguage === targetLanguage) return { status: "sameLanguage" };
	if (!Object.values(TranslateLanguage).includes(sourceLanguage))
		return { status: "unavailable" };
	try {
		const translatedText = await TranslateText.translate({
			text,
			sourceLanguage,
			targetLanguage,
			downloadModelIfNeeded: allowDownload,
		});
		return { status: "translated", text: translatedText, attribution: "Google" };
	} catch {
		// The library has no pack query, and one error code for every failure.
		return { status: allowDownload ? "downloadFailed" : "packMissing" };
	}
};

// iOS prompts for a missing language pack itself.
const translateWithApple = async (text, targetLanguage) => {
	if (parseInt(Platform.Version, 10) < MIN_IOS_VERSION) return { status: "unavailable" };
	const { onTranslateTask } = require("expo-translate-text");
	const { translatedTexts } = await onTranslateTask({
		input: text,
		targetLangCode: targetLanguage,
	});
	return { status: "translated", text: translatedTexts };
};

// iOS rejects concurrent translations.
const mutex = new Mutex();

/** @type {Translator} */
export const translator = {
	translate: async (...args) => {
		await mutex.acquire();
		return (Platform.OS === "ios" ? translateWithApple : translateWithMlKit)(...args)
			.catch(() => ({ status: "unavailable" }))
			.finally(() => mutex.release());
	},
};
