import { Image } from "expo-image";

import { buildFileName } from "../utils/text";
import { getCachePrefix, getQueuePrefix } from "./storage/keys";

/** Starts the key of a picked file that the server does not have yet. */
export const LOCAL_KEY_PREFIX = "local-";

export const PHOTO_WIDTHS = { thumbnail: 320, card: 1080 };

/** Returns the files of `userId` on the device: queued uploads, covers and opened documents. */
export const createMediaFiles = ({ userId, api, fileStore }) => {
	const cacheDirectory = getCachePrefix(userId);
	const temporaryDirectory = `${cacheDirectory}temporary/`;
	const getCoverPath = mediaKey => `${cacheDirectory}covers/${mediaKey}`;
	const findQueuedUri = mediaKey => fileStore.findUri(getQueuePrefix(userId) + mediaKey);

	const findOrDownload = async (path, mediaKey, params) =>
		(await fileStore.findUri(path)) ??
		api.downloadFile(`/media/${mediaKey}`, path, { params });

	return {
		/** Files here are deleted on the next start. */
		temporaryDirectory,

		storeCover: mediaKey =>
			findOrDownload(getCoverPath(mediaKey), mediaKey, { width: PHOTO_WIDTHS.card }),

		/** Resolves with the URI of a queued photo or a stored cover, or null. */
		findPhotoUri: mediaKey =>
			mediaKey.startsWith(LOCAL_KEY_PREFIX)
				? findQueuedUri(mediaKey)
				: fileStore.findUri(getCoverPath(mediaKey)),

		/** Resolves with a local copy under the document's name, which stays available offline unless `isTemporary`. */
		loadDocumentUri: ({ mediaKey, name }, { isTemporary }) => {
			if (mediaKey.startsWith(LOCAL_KEY_PREFIX)) return findQueuedUri(mediaKey);
			const directory = isTemporary ? temporaryDirectory : `${cacheDirectory}documents/`;
			return findOrDownload(
				`${directory}${mediaKey}/${buildFileName(name, mediaKey.slice(mediaKey.lastIndexOf(".")))}`,
				mediaKey,
			);
		},

		loadPhotoDataUri: async (mediaKey, width) => {
			const uri =
				(await findQueuedUri(mediaKey)) ??
				(await findOrDownload(
					width === PHOTO_WIDTHS.card
						? getCoverPath(mediaKey)
						: `${temporaryDirectory}${width}-${mediaKey}`,
					mediaKey,
					{ width },
				));
			return `data:image/${mediaKey.endsWith(".png") ? "png" : "jpeg"};base64,${await fileStore.readBase64(uri)}`;
		},

		clearClientFiles: () =>
			Promise.all([fileStore.deletePath(temporaryDirectory), Image.clearMemoryCache()]),

		clearAllFiles: () =>
			Promise.all([
				fileStore.deletePath(cacheDirectory),
				Image.clearMemoryCache(),
				Image.clearDiskCache(),
			]),
	};
};
