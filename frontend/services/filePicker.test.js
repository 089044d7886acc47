import { launchImageLibraryAsync } from "expo-image-picker";

import { pickDocuments, pickPhotos, pickVideo } from "./filePicker";
import { stubDocumentPicker, stubPhotoLibrary } from "../test/device";

it.each([
	["4096x3072.heic", "2048x1536.jpeg"],
	["3072x4096.jpg", "1536x2048.jpeg"],
	["800x600.png", "800x600.jpeg"],
])("converts the photo %s to %s", async (source, expected) => {
	stubPhotoLibrary({ uri: `file:///${source}` });

	expect(await pickPhotos(1)).toMatchObject([
		{ uri: `file:///${expected}`, name: "IMG_1.jpg", mimeType: "image/jpeg" },
	]);
});

it("returns no files when the picker is cancelled", async () => {
	launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

	expect(await pickPhotos(5)).toEqual([]);
});

it("recognizes a PDF without a MIME type", async () => {
	stubDocumentPicker({ name: "TÜV 100%.PDF", mimeType: undefined });

	expect(await pickDocuments(1)).toMatchObject([
		{ name: "TÜV 100%.pdf", mimeType: "application/pdf" },
	]);
});

it("shortens a long name to the limit and keeps its extension", async () => {
	stubDocumentPicker({ name: `${"a".repeat(200)}.pdf` });

	expect(await pickDocuments(1)).toMatchObject([{ name: `${"a".repeat(116)}.pdf` }]);
});

it("rejects an unsupported document", async () => {
	stubDocumentPicker({ name: "Notes.docx", mimeType: "application/msword" });

	await expect(pickDocuments(1)).rejects.toMatchObject({ code: "unsupported_file_type" });
});

it("rejects a video above 100 MiB", async () => {
	stubPhotoLibrary({ fileSize: 100 * 1024 * 1024 + 1, duration: 1000 });

	await expect(pickVideo()).rejects.toMatchObject({
		code: "file_too_large",
		params: { limit: 100 },
	});
});
