import { onlineManager } from "@tanstack/react-query";
import { difference, omit } from "es-toolkit";

import { collectDependents, detachReferences } from "./operation";
import { createQueueSender } from "./queueSender";
import { REQUEST_TIMEOUT_MS } from "../../constants";
import { AppError } from "../../utils/AppError";

/** Returns the queue through which every garage write passes, online or not. */
export const createWriteQueue = ({ operationStore, ...senderOptions }) => {
	const { store, listOperations, saveOperations, removeOperations } = operationStore;
	const sender = createQueueSender({ operationStore, ...senderOptions });
	let lastSequence = 0;

	const buildOperation = async ({
		body = {},
		preview = {},
		files = [],
		isClient = false,
		...draft
	}) => {
		lastSequence = Math.max(lastSequence, listOperations().at(-1)?.sequence ?? 0) + 1;
		return {
			...draft,
			sequence: lastSequence,
			isClient,
			body: sender.resolveMediaKeys(body),
			preview,
			editedAt: Date.now(),
			files: await Promise.all(files.map(operationStore.storeFile)),
		};
	};

	/** Stores `drafts` in place of `replacedOperations`, and starts sending. */
	const enqueueWrites = async (drafts, replacedOperations = []) => {
		const operations = await Promise.all(drafts.map(buildOperation));
		await saveOperations(operations);
		await removeOperations(replacedOperations);
		sender.flush();
		return operations;
	};

	/** Resolves with the unsent `operations` once all are sent, one has failed, or time is up. */
	const waitForOutcome = operations =>
		new Promise(resolve => {
			const listUnsent = () =>
				listOperations().filter(({ sequence }) =>
					operations.some(operation => operation.sequence === sequence),
				);
			const finish = () => {
				clearTimeout(timer);
				unsubscribe();
				resolve(listUnsent());
			};
			const timer = setTimeout(finish, REQUEST_TIMEOUT_MS);
			const unsubscribe = store.subscribe(() => {
				const unsent = listUnsent();
				if (unsent.length === 0 || unsent.some(operation => operation.failure)) finish();
			});
		});

	/**
	 * Enqueues the writes of a form. When online, it waits up to 15 s, and rejects if the
	 * server refuses one in that time, so that the form stays open with its values.
	 */
	const submitWrites = async (drafts, replacedOperations = []) => {
		const operations = await enqueueWrites(drafts, replacedOperations);
		if (operations.length === 0 || !onlineManager.isOnline()) return;

		const unsent = await waitForOutcome(operations);
		const failure = unsent.find(operation => operation.failure)?.failure;
		if (!failure) return;
		// A correction of a failed write stays queued, because it is the only copy of that record.
		if (replacedOperations.length === 0) await removeOperations(unsent);
		throw new AppError(failure.code, failure);
	};

	return {
		enqueueWrites,
		submitWrites,
		resolveMediaKeys: sender.resolveMediaKeys,
		flush: sender.flush,
		stop: sender.stop,

		retryOperation: async operation => {
			// The server deletes an unreferenced upload after 30 days, so upload again.
			const files = operation.files.map(file => omit(file, ["mediaKey"]));
			await saveOperations([{ ...omit(operation, ["failure"]), files }]);
			sender.flush();
		},

		/** Removes `operations`. An entry whose attachment is discarded is kept without it. */
		discardOperations: async operations => {
			const discarded = collectDependents(listOperations(), operations);
			await saveOperations(
				detachReferences(difference(listOperations(), discarded), discarded),
			);
			await removeOperations(discarded);
			sender.flush();
		},
	};
};
