import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

// Paths are relative to the document directory, whose location changes when iOS updates the app.
const getFile = path => new File(Paths.document, path);

const prepareTarget = path => {
	const target = getFile(path);
	target.parentDirectory.create({ intermediates: true, idempotent: true });
	if (target.exists) target.delete();
	return target;
};

export const fileStore = {
	findUri: async path => (getFile(path).exists ? getFile(path).uri : null),

	copyFile: async (sourceUri, path) => {
		const target = prepareTarget(path);
		await new File(sourceUri).copy(target);
		return target.uri;
	},

	/** `onProgress` receives the number of bytes written. */
	downloadFile: async (url, path, { headers, onProgress }) => {
		// Android leaves a partial file after a failure, so download elsewhere first.
		const download = await File.downloadFileAsync(
			url,
			new File(Paths.cache, randomUUID()),
			{ headers, onProgress: progress => onProgress?.(progress.bytesWritten) },
		);
		const target = prepareTarget(path);
		await download.move(target);
		return target.uri;
	},

	/** Deletes a file, or a directory when `path` ends with a slash. */
	deletePath: async path => {
		const target = path.endsWith("/")
			? new Directory(Paths.document, path)
			: getFile(path);
		if (target.exists) target.delete();
	},

	readBase64: uri => new File(uri).base64(),

	// The server ignores the part's file name, and Android rejects one that is not ASCII.
	buildFormPart: async ({ uri, mimeType }) => ({ uri, name: "upload", type: mimeType }),
};
