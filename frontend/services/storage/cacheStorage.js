import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex, range } from "es-toolkit";

import { getCachePrefix, listKeys, removeKeys, removePrefix } from "./keys";

// Android cannot read a row above about 2 MB, and a UTF-16 unit takes up to 3 bytes.
const CHUNK_LENGTH = 500_000;

/** Splits `value` into chunks of JSON. Surrogates are escaped, so no boundary divides a pair. */
const serializeChunks = value => {
	const text = JSON.stringify(value).replace(
		/[\ud800-\udfff]/g,
		unit => `\\u${unit.charCodeAt(0).toString(16)}`,
	);
	return range(0, text.length, CHUNK_LENGTH).map(offset =>
		text.slice(offset, offset + CHUNK_LENGTH),
	);
};

const parseJson = text => {
	try {
		return JSON.parse(text);
	} catch {
		return null;
	}
};

/** Returns the JSON cache of `userId`. A value that is missing or damaged reads as null. */
export const createCacheStorage = userId => {
	const mutex = new Mutex();
	let isCleared = false;

	const userPrefix = getCachePrefix(userId);
	const getChunkPrefix = name => `${userPrefix}${name}#`;

	const runExclusively = async action => {
		await mutex.acquire();
		return action().finally(() => mutex.release());
	};

	const readValue = async name => {
		const chunkCount = (await listKeys(getChunkPrefix(name))).length;
		const chunks = await Promise.all(
			range(chunkCount).map(index => AsyncStorage.getItem(getChunkPrefix(name) + index)),
		);
		return parseJson(chunks.join(""));
	};

	const writeValue = async (name, value) => {
		if (isCleared) return;
		const prefix = getChunkPrefix(name);
		const entries = serializeChunks(value).map((chunk, index) => [prefix + index, chunk]);
		try {
			await AsyncStorage.multiSet(entries);
			await removeKeys(
				(await listKeys(prefix)).filter(
					key => Number(key.slice(prefix.length)) >= entries.length,
				),
			);
		} catch {
			// Storage is full. Evict the outdated copy, so that it is downloaded again.
			await removePrefix(prefix);
		}
	};

	return {
		listNames: async () =>
			(await listKeys(userPrefix)).map(key =>
				key.slice(userPrefix.length, key.lastIndexOf("#")),
			),
		readValue: name => runExclusively(() => readValue(name)),
		writeValue: (name, value) => runExclusively(() => writeValue(name, value)),
		/** Deletes the cache, and ignores later writes from requests that are still running. */
		clearValues: () => {
			isCleared = true;
			return runExclusively(() => removePrefix(userPrefix));
		},
	};
};
