import { debounce } from "es-toolkit";

import { createCollectionCache } from "./collectionCache";
import { createGarageReader } from "./garageReader";
import { createGarageSync } from "./garageSync";
import { createGarageWriter } from "./garageWriter";
import { createOperationStore } from "../writeQueue/operationStore";
import { createWriteQueue } from "../writeQueue/writeQueue";

const SYNC_DELAY_MS = 1000;

/**
 * Returns the offline garage of `userId`: cached server data, the write queue and their sync.
 *
 * @param {object} options
 * @param {() => void} options.onChange Called when a read could return something new.
 */
export const openGarage = async ({
	userId,
	api,
	uploader,
	fileStore,
	cacheStorage,
	mediaFiles,
	onChange,
	reportError,
}) => {
	const operationStore = createOperationStore({ userId, fileStore });
	await operationStore.loadOperations();
	const unsubscribe = operationStore.store.subscribe(onChange);

	const cache = createCollectionCache({ api, cacheStorage, onChange });
	const { syncGarage, storeAcknowledgement } = createGarageSync({
		cache,
		cacheStorage,
		mediaFiles,
	});
	// Writes change counts and other fields that only the server computes.
	const scheduleSync = debounce(() => syncGarage().catch(reportError), SYNC_DELAY_MS);
	const writeQueue = createWriteQueue({
		api,
		uploader,
		operationStore,
		reportError,
		onAcknowledged: async (operation, records) => {
			await storeAcknowledgement(operation, records);
			scheduleSync();
		},
	});

	return {
		...createGarageReader({ cache, operationStore }),
		...createGarageWriter({ cache, operationStore, writeQueue }),
		syncGarage,
		queueStore: operationStore.store,
		resolveMediaKeys: writeQueue.resolveMediaKeys,
		flushQueue: writeQueue.flush,
		retryOperation: writeQueue.retryOperation,
		discardOperations: writeQueue.discardOperations,
		close: () => {
			unsubscribe();
			writeQueue.stop();
			scheduleSync.cancel();
		},
	};
};
