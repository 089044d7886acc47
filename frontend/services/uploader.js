import { createStore } from "zustand";

/** Returns the media uploader. Its store holds the name and progress of the current upload. */
export const createUploader = api => {
	const store = createStore(() => ({ upload: null }));
	const mediaKeysByLocalKey = new Map();

	const uploadMedia = async file => {
		const setProgress = progress =>
			store.setState({ upload: { name: file.name, progress } });
		setProgress(0);
		try {
			/** @type {import("./api/schema").Media} */
			const media = await api.uploadFile("/media", file, { onProgress: setProgress });
			return media.mediaKey;
		} finally {
			store.setState({ upload: null });
		}
	};

	/** Resolves with the media keys of a form's `files`. A resubmitted form uploads nothing twice. */
	const uploadPickedFiles = async files => {
		for (const file of files) {
			if (file.uri && !mediaKeysByLocalKey.has(file.key))
				mediaKeysByLocalKey.set(file.key, await uploadMedia(file));
		}
		return files.map(file => mediaKeysByLocalKey.get(file.key) ?? file.key);
	};

	return { store, uploadMedia, uploadPickedFiles };
};
