import AsyncStorage from "@react-native-async-storage/async-storage";
import { differenceBy, pick, sortBy, unionBy } from "es-toolkit";
import { createStore } from "zustand";

import { AppError } from "../../utils/AppError";
import {
	CACHE_ROOT,
	getQueuePrefix,
	listKeys,
	removeKeys,
	removePrefix,
} from "../storage/keys";

const getSequence = operation => operation.sequence;

/** Returns the durable operations and files of `userId`, one AsyncStorage key per operation. */
export const createOperationStore = ({ userId, fileStore }) => {
	const prefix = getQueuePrefix(userId);
	const store = createStore(() => ({ operations: [] }));
	const listOperations = () => store.getState().operations;

	/** Runs `write`, and if storage is full, runs it again after evicting every cache. */
	const writeWithEviction = write =>
		write()
			.catch(async () => {
				await removePrefix(CACHE_ROOT);
				await fileStore.deletePath(CACHE_ROOT);
				return write();
			})
			.catch(() => {
				throw new AppError("device_storage_full");
			});

	return {
		store,
		listOperations,

		loadOperations: async () => {
			const texts = await Promise.all(
				(await listKeys(prefix)).map(key => AsyncStorage.getItem(key)),
			);
			store.setState({
				operations: sortBy(
					texts.map(text => JSON.parse(text)),
					[getSequence],
				),
			});
		},

		/** Inserts or replaces `operations`. */
		saveOperations: async operations => {
			if (operations.length === 0) return;
			await writeWithEviction(() =>
				AsyncStorage.multiSet(
					operations.map(operation => [
						prefix + operation.sequence,
						JSON.stringify(operation),
					]),
				),
			);
			store.setState({
				operations: sortBy(unionBy(operations, listOperations(), getSequence), [
					getSequence,
				]),
			});
		},

		/** Removes `operations`, and their files unless another operation has taken them over. */
		removeOperations: async operations => {
			await removeKeys(operations.map(operation => prefix + operation.sequence));
			store.setState({
				operations: differenceBy(listOperations(), operations, getSequence),
			});
			const listFiles = source => source.flatMap(operation => operation.files);
			for (const file of differenceBy(
				listFiles(operations),
				listFiles(listOperations()),
				({ key }) => key,
			)) {
				await fileStore.deletePath(prefix + file.key);
			}
		},

		/** Copies a picked file out of the purgeable cache. A file without `uri` is already stored. */
		storeFile: async file => {
			if (file.uri)
				await writeWithEviction(() => fileStore.copyFile(file.uri, prefix + file.key));
			return pick(file, ["key", "name", "mimeType"]);
		},

		findFileUri: key => fileStore.findUri(prefix + key),
	};
};
