/** Returns a file store that records, for each path, the URI or URL that it was copied from. */
export const createMemoryFileStore = () => {
	const sourcesByPath = new Map();
	const findUri = async path => (sourcesByPath.has(path) ? `memory:///${path}` : null);
	const copyFile = (source, path) => {
		sourcesByPath.set(path, source);
		return findUri(path);
	};
	return {
		sourcesByPath,
		findUri,
		copyFile,
		downloadFile: copyFile,
		deletePath: async prefix =>
			[...sourcesByPath.keys()]
				.filter(path => path.startsWith(prefix))
				.forEach(path => sourcesByPath.delete(path)),
		readBase64: async uri => btoa(uri),
		buildFormPart: async ({ uri }) => uri,
	};
};
