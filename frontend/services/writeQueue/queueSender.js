import { onlineManager } from "@tanstack/react-query";
import { isEqual, pick } from "es-toolkit";

import { findSendableOperation, substituteMediaKeys } from "./operation";
import { sendOperation } from "./sendOperation";
import { AppError, isTransientError } from "../../utils/AppError";
import { computeBackoffMs } from "../../utils/backoff";

const MAX_INTERNAL_ERROR_COUNT = 5;

/**
 * Returns the worker that sends stored operations in order.
 *
 * @param {object} options
 * @param {(operation: object, records: object[]) => Promise<void>} options.onAcknowledged
 *   Persists a response. The operation is removed only after it resolves.
 */
export const createQueueSender = ({
	api,
	uploader,
	operationStore,
	onAcknowledged,
	reportError,
}) => {
	const { listOperations, saveOperations, removeOperations } = operationStore;
	// A form that opened before an acknowledgement still refers to these files by local key.
	const acknowledgedFiles = [];
	let isStopped = false;
	let isSending = false;
	let retryTimer;
	let retryCount = 0;
	let internalErrorCount = 0;

	const findCurrent = operation =>
		listOperations().find(({ sequence }) => sequence === operation.sequence);

	const updateOperation = async (operation, changes) => {
		const current = findCurrent(operation);
		if (current) await saveOperations([{ ...current, ...changes }]);
	};

	const uploadFiles = async operation => {
		const files = [...operation.files];
		for (const [index, file] of files.entries()) {
			if (file.mediaKey || isStopped) continue;
			const uri = await operationStore.findFileUri(file.key);
			if (!uri) throw new AppError("file_missing");
			files[index] = { ...file, mediaKey: await uploader.uploadMedia({ ...file, uri }) };
			await updateOperation(operation, { files: [...files] });
		}
		return files;
	};

	// The server's time for an edit is late by up to one round trip. Later edits of the same
	// record are moved past it, so that network delay cannot reverse their order.
	const adjustSuccessors = (sent, roundTripMs) =>
		saveOperations(
			listOperations()
				.filter(operation => operation.sequence > sent.sequence)
				.map(operation => ({
					...operation,
					body: substituteMediaKeys(operation.body, sent.files),
					editedAt:
						operation.recordId === sent.recordId && sent.method === "update"
							? Math.max(operation.editedAt, sent.editedAt + roundTripMs + 1)
							: operation.editedAt,
				}))
				.filter(operation => !isEqual(operation, findCurrent(operation))),
		);

	const deliverOperation = async operation => {
		const uploaded = { ...operation, files: await uploadFiles(operation) };
		// After a sign-out, the API client can hold another user's token.
		if (isStopped) return;
		const sentAt = Date.now();
		const records = await sendOperation(api, uploaded);
		acknowledgedFiles.push(...uploaded.files);
		await adjustSuccessors(uploaded, Date.now() - sentAt);
		await onAcknowledged(uploaded, records);
		await removeOperations([uploaded]);
	};

	const shouldRetry = error => {
		if (
			!(error instanceof AppError) ||
			error.code === "device_storage_full" ||
			error.status === 401
		)
			return true;
		if (error.status === 500) return ++internalErrorCount < MAX_INTERNAL_ERROR_COUNT;
		return isTransientError(error);
	};

	const sendAll = async () => {
		let operation;
		while (
			!isStopped &&
			onlineManager.isOnline() &&
			(operation = findSendableOperation(listOperations()))
		) {
			try {
				await deliverOperation(operation);
			} catch (error) {
				if (shouldRetry(error)) throw error;
				await updateOperation(operation, {
					failure: pick(error, ["code", "status", "params", "fieldErrors"]),
				});
			}
			retryCount = 0;
			internalErrorCount = 0;
		}
	};

	/** Sends every sendable operation now, and retries with backoff after a transient error. */
	const flush = async () => {
		if (isSending) return;
		isSending = true;
		clearTimeout(retryTimer);
		try {
			await sendAll();
		} catch (error) {
			reportError(error);
			if (!isStopped) retryTimer = setTimeout(flush, computeBackoffMs(retryCount++));
		} finally {
			isSending = false;
		}
	};

	return {
		flush,
		resolveMediaKeys: body => substituteMediaKeys(body, acknowledgedFiles),
		stop: () => {
			isStopped = true;
			clearTimeout(retryTimer);
		},
	};
};
