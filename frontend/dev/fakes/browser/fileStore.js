// The Cache API keeps files across reloads, as the document directory does across restarts.
const openCache = () => caches.open("coachline-files");
const buildCacheUrl = path => `https://files.invalid/${encodeURIComponent(path)}`;

const fetchBlob = async (url, options) => {
	const response = await fetch(url, options);
	if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
	return response.blob();
};

const saveBlob = async (path, blob) => {
	await (await openCache()).put(buildCacheUrl(path), new Response(blob));
	return URL.createObjectURL(blob);
};

export const browserFileStore = {
	findUri: async path => {
		const response = await (await openCache()).match(buildCacheUrl(path));
		return response ? URL.createObjectURL(await response.blob()) : null;
	},

	copyFile: async (sourceUri, path) => saveBlob(path, await fetchBlob(sourceUri)),

	downloadFile: async (url, path, { headers, onProgress }) => {
		const blob = await fetchBlob(url, { headers });
		onProgress?.(blob.size);
		return saveBlob(path, blob);
	},

	deletePath: async path => {
		const cache = await openCache();
		const requests = (await cache.keys()).filter(({ url }) =>
			url.startsWith(buildCacheUrl(path)),
		);
		await Promise.all(requests.map(request => cache.delete(request)));
	},

	readBase64: async uri => {
		const bytes = new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
		return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(""));
	},

	buildFormPart: ({ uri }) => fetchBlob(uri),
};
