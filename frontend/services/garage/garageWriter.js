import { randomUUID } from "expo-crypto";

import { getCollection } from "./collections";
import { applyOperations } from "../writeQueue/applyOperations";
import {
	buildCreateBody,
	buildPatchBody,
	listReferencedIds,
} from "../writeQueue/operation";

/**
 * Identifies the record of a write. For a vehicle, `recordId` equals `vehicleId`.
 *
 * @typedef {import("./collections").VehicleScope & {resource: string, recordId: string, label: string}} WriteTarget
 */

const buildDocumentDraft = ({ vehicleId, isClient }, file) => ({
	resource: "documents",
	method: "create",
	vehicleId,
	isClient,
	recordId: file.id,
	label: file.name,
	body: { id: file.id, mediaKey: file.key, name: file.name },
	preview: {
		mime: file.mimeType,
		sizeBytes: file.sizeBytes,
		uploadedAt: new Date().toISOString(),
	},
	files: [file],
});

/** Returns functions that turn edits of garage records into queued operations. */
export const createGarageWriter = ({ cache, operationStore, writeQueue }) => {
	const { listOperations } = operationStore;

	/**
	 * Saving a record that has failed writes corrects them: the new write replaces them, and
	 * is computed against the record without them.
	 */
	const findCorrection = target => {
		const operations = listOperations().filter(
			({ recordId, method }) =>
				recordId === target.recordId && ["create", "update"].includes(method),
		);
		const failedOperations = operations.filter(operation => operation.failure);
		if (failedOperations.length === 0) return null;
		if (failedOperations.some(({ method }) => method === "create"))
			return { replacedOperations: operations };

		const serverRecords =
			cache.getLoadedPage(getCollection(target.resource, target))?.items ?? [];
		const baseRecord = applyOperations(
			serverRecords,
			operations.filter(operation => !operation.failure),
		).find(({ id }) => id === target.recordId);
		return baseRecord ? { replacedOperations: failedOperations, baseRecord } : null;
	};

	/**
	 * Creates a record, or updates the fields in which `values` differs from `previous`.
	 *
	 * @param {WriteTarget} target
	 * @param {object} write
	 * @param {object} [write.previous] The record as the form first showed it.
	 * @param {object[]} [write.photos] Picked files that `values.photoKeys` refers to.
	 * @param {object[]} [write.attachments] Picked files that `values.attachmentIds` refers to.
	 */
	const saveRecord = (
		target,
		{ previous, values, preview, photos = [], attachments = [] },
	) => {
		const { baseRecord, replacedOperations } = findCorrection(target) ?? {
			baseRecord: previous,
			replacedOperations: [],
		};
		const draft = baseRecord
			? { ...target, method: "update", body: buildPatchBody(baseRecord, values) }
			: {
					...target,
					method: "create",
					body: buildCreateBody(target.recordId, {
						...replacedOperations[0]?.body,
						...values,
					}),
				};
		draft.preview = { ...replacedOperations[0]?.preview, ...preview };
		draft.files = [...photos, ...replacedOperations.flatMap(({ files }) => files)].filter(
			file => listReferencedIds(draft).includes(file.key),
		);

		const hasChanges = Object.keys(draft.body).length > 0;
		const drafts = hasChanges
			? [...attachments.map(file => buildDocumentDraft(target, file)), draft]
			: [];
		return writeQueue.submitWrites(drafts, replacedOperations);
	};

	return {
		saveRecord,

		addDocuments: async (scope, files) => {
			await writeQueue.enqueueWrites(files.map(file => buildDocumentDraft(scope, file)));
		},

		/** @param {WriteTarget} target */
		deleteRecord: async target => {
			const failedOperations = listOperations().filter(
				({ failure, recordId, vehicleId }) =>
					failure && [recordId, vehicleId].includes(target.recordId),
			);
			await writeQueue.discardOperations(failedOperations);
			await writeQueue.enqueueWrites([{ ...target, method: "delete" }]);
		},

		/** @param {WriteTarget} target */
		completeReminder: (target, completion) =>
			writeQueue.submitWrites([
				{
					...target,
					method: "complete",
					body: { ...completion, successorId: randomUUID() },
				},
			]),
	};
};
