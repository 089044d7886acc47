import { difference, omit, union } from "es-toolkit";

import { LIST_FIELDS } from "./operation";
import { buildSuccessor, isRepeating } from "../../utils/reminders";

const PATCH_ONLY_FIELDS = [
	"coverPhotoKey",
	...Object.values(LIST_FIELDS).flatMap(Object.values),
];

/** Returns `record` with a PATCH `body` applied. */
export const applyPatchBody = (record, body) => {
	const patched = { ...record, ...omit(body, PATCH_ONLY_FIELDS) };
	for (const [field, { addField, removeField }] of Object.entries(LIST_FIELDS)) {
		if (record[field])
			patched[field] = union(
				difference(record[field], body[removeField] ?? []),
				body[addField] ?? [],
			);
	}
	if (patched.photoKeys?.includes(body.coverPhotoKey)) {
		patched.photoKeys = union([body.coverPhotoKey], patched.photoKeys);
	}
	return patched;
};

const applyOperation = (recordsById, operation) => {
	const { method, recordId, vehicleId, body, preview } = operation;
	const record = recordsById.get(recordId);
	const syncState =
		operation.failure || record?.syncState === "failed" ? "failed" : "pending";
	const addRecord = fields => {
		const createdAt = new Date(operation.editedAt).toISOString();
		// The record already exists if the server stored it and the response was lost.
		recordsById.set(fields.id, {
			vehicleId,
			createdAt,
			...fields,
			...recordsById.get(fields.id),
			syncState,
		});
	};

	if (method === "create") {
		addRecord({ ...body, ...preview });
	} else if (method === "delete" && !operation.failure) {
		recordsById.delete(recordId);
	} else if (method === "complete" && record) {
		recordsById.set(recordId, {
			...record,
			state: "done",
			completedOn: body.completedOn,
			syncState,
		});
		if (isRepeating(record) && record.state !== "done")
			addRecord(buildSuccessor(record, body));
	} else if (record) {
		recordsById.set(recordId, { ...applyPatchBody(record, body), ...preview, syncState });
	}
};

/**
 * Returns server `records` as they will be after `operations`. Each affected record has a
 * `syncState` of "pending" or "failed".
 *
 * @param {import("./operation").Operation[]} operations
 */
export const applyOperations = (records, operations) => {
	const recordsById = new Map(records.map(record => [record.id, record]));
	operations.forEach(operation => applyOperation(recordsById, operation));
	return [...recordsById.values()];
};
