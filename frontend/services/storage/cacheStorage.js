import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex, range } from "es-toolkit";

import { getCachePrefix, listKeys, removeKeys, removePrefix } from "./keys";

// Android cannot read a row above about 2 MB, and a character takes up to 4 bytes.
const CHUNK_PATTERN = /[^]{1,400000}/gu;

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

	const getChunkPrefix = name => `${getCachePrefix(userId)}${name}#`;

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
		const entries = JSON.stringify(value)
			.match(CHUNK_PATTERN)
			.map((chunk, index) => [prefix + index, chunk]);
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
		hasValue: async name => (await listKeys(getChunkPrefix(name))).length > 0,
		readValue: name => runExclusively(() => readValue(name)),
		writeValue: (name, value) => runExclusively(() => writeValue(name, value)),
		/** Deletes the cache, and ignores later writes from requests that are still running. */
		clearValues: () => {
			isCleared = true;
			return runExclusively(() => removePrefix(getCachePrefix(userId)));
		},
	};
};
