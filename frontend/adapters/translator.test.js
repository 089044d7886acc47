import { onTranslateTask } from "expo-translate-text";
import { NativeModules, Platform } from "react-native";

import { translator } from "./translator";

jest.mock("expo-translate-text", () => ({ onTranslateTask: jest.fn() }));

const translateToEnglish = (allowDownload = false) =>
	translator.translate("Prachtig werk.", "en", { allowDownload });

describe("Android", () => {
	const identify = jest.fn();
	const translate = jest.fn();

	beforeEach(() => {
		jest.replaceProperty(Platform, "OS", "android");
		Object.assign(NativeModules, {
			IdentifyLanguages: { identify },
			TranslateText: { translate },
		});
		identify.mockResolvedValue("nl");
	});

	it("translates from the identified language without downloading", async () => {
		translate.mockResolvedValue("Beautiful work.");

		expect(await translateToEnglish()).toEqual({
			status: "translated",
			text: "Beautiful work.",
			attribution: "Google",
		});
		expect(translate).toHaveBeenCalledWith(
			expect.objectContaining({ sourceLanguage: "nl", downloadModelIfNeeded: false }),
		);
	});

	it.each([
		[false, "packMissing"],
		[true, "downloadFailed"],
	])(
		"with allowDownload %s, reads a failure as %s",
		async (allowDownload, expectedStatus) => {
			translate.mockRejectedValue(
				Object.assign(new Error("Translation model files not found"), {
					code: "TEXT_TRANSLATE_FAILED",
				}),
			);

			expect(await translateToEnglish(allowDownload)).toEqual({ status: expectedStatus });
		},
	);

	it.each([
		["und", "unavailable"],
		["en", "sameLanguage"],
	])("reads the identified language %s as %s", async (language, expectedStatus) => {
		identify.mockResolvedValue(language);

		expect(await translateToEnglish()).toEqual({ status: expectedStatus });
	});
});

describe("iOS", () => {
	const setIosVersion = version =>
		jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

	beforeEach(() => {
		jest.replaceProperty(Platform, "OS", "ios");
		setIosVersion("18.2");
	});

	it("runs concurrent translations one at a time", async () => {
		let isBusy = false;
		onTranslateTask.mockImplementation(async () => {
			if (isBusy) throw new Error("A translation is already in progress.");
			isBusy = true;
			await Promise.resolve();
			isBusy = false;
			return { translatedTexts: "Beautiful work.", sourceLanguage: "nl" };
		});

		const translations = await Promise.all([translateToEnglish(), translateToEnglish()]);

		expect(translations.map(({ text }) => text)).toEqual([
			"Beautiful work.",
			"Beautiful work.",
		]);
	});

	it("is unavailable when the user cancels the system's download prompt", async () => {
		onTranslateTask.mockRejectedValue(
			new Error("Translation was cancelled before completing."),
		);

		expect(await translateToEnglish()).toEqual({ status: "unavailable" });
	});

	it("is unavailable before iOS 18", async () => {
		setIosVersion("17.6");

		expect(await translateToEnglish()).toEqual({ status: "unavailable" });
		expect(onTranslateTask).not.toHaveBeenCalled();
	});
});
