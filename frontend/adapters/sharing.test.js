import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { sharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
	File: jest.fn(() => ({ contentUri: "content://a.pdf" })),
}));

const openPdfOn = platform => {
	jest.replaceProperty(Platform, "OS", platform);
	return sharing.openFile("file:///a.pdf", "application/pdf");
};

it("opens a viewer with read permission on Android", async () => {
	startActivityAsync.mockResolvedValue({ resultCode: 0 });

	await openPdfOn("android");

	expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
		data: "content://a.pdf",
		type: "application/pdf",
		flags: 1,
	});
	expect(shareAsync).not.toHaveBeenCalled();
});

it("opens the share sheet when Android has no viewer", async () => {
	startActivityAsync.mockRejectedValue(new Error("No Activity found to handle Intent"));

	await openPdfOn("android");

	expect(shareAsync).toHaveBeenCalledWith("file:///a.pdf", {
		mimeType: "application/pdf",
	});
});

it("opens the share sheet on iOS", async () => {
	await openPdfOn("ios");

	expect(shareAsync).toHaveBeenCalled();
	expect(startActivityAsync).not.toHaveBeenCalled();
});

it("puts a link in the message, because Android ignores the url field", async () => {
	jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

	await sharing.shareLink("911 T", "https://example.com/1");

	expect(Share.share).toHaveBeenCalledWith({ message: "911 T\nhttps://example.com/1" });
});
