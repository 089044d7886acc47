const MIME_TYPES = {
	jpg: "image/jpeg",
	png: "image/png",
	heic: "image/heic",
	heif: "image/heic",
	pdf: "application/pdf",
};

/** Returns the MIME type of a document's media key, which ends with the extension of its content. */
export const getMimeType = mediaKey => MIME_TYPES[mediaKey.split(".").pop()];

export const isPhotoKey = mediaKey => /\.(jpg|png)$/.test(mediaKey);
