import { File, Paths } from "expo-file-system";

import { fileStore } from "./fileStore";

const PATH = "v1/queue/user-1/receipt.pdf";

const createCacheFile = content => {
	const file = new File(Paths.cache, "picked.pdf");
	file.create({ overwrite: true });
	file.write(content);
	return file;
};

beforeEach(() => fileStore.deletePath("v1/"));

it("copies a file below the document directory", async () => {
	await fileStore.copyFile(createCacheFile("content").uri, PATH);

	expect(await fileStore.readBase64(await fileStore.findUri(PATH))).toBe(btoa("content"));
});

it("replaces an existing file", async () => {
	await fileStore.copyFile(createCacheFile("old").uri, PATH);

	const uri = await fileStore.copyFile(createCacheFile("new").uri, PATH);

	expect(await fileStore.readBase64(uri)).toBe(btoa("new"));
});

it("deletes a directory with its files", async () => {
	await fileStore.copyFile(createCacheFile("content").uri, PATH);

	await fileStore.deletePath("v1/queue/");

	expect(await fileStore.findUri(PATH)).toBeNull();
});

it("moves a completed download to its path", async () => {
	jest.spyOn(File, "downloadFileAsync").mockResolvedValue(createCacheFile("content"));

	const uri = await fileStore.downloadFile(
		"https://api.example.com/media/a.pdf",
		PATH,
		{},
	);

	expect(uri).toBe(await fileStore.findUri(PATH));
});

it("leaves no partial file after a failed download", async () => {
	jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
		destination.write("partial");
		throw new Error("Unable to download a file");
	});

	await expect(
		fileStore.downloadFile("https://api.example.com/media/a.pdf", PATH, {}),
	).rejects.toThrow("Unable to download");
	expect(await fileStore.findUri(PATH)).toBeNull();
});

it("builds the form part that React Native requires", async () => {
	expect(
		await fileStore.buildFormPart({
			uri: "file:///a.pdf",
			name: "TÜV.pdf",
			mimeType: "application/pdf",
		}),
	).toEqual({ uri: "file:///a.pdf", name: "upload", type: "application/pdf" });
});
