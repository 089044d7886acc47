import { difference, intersection, isNil, mapValues, omitBy } from "es-toolkit";

/**
 * A write that the server has not acknowledged. This is a stored format.
 *
 * @typedef {object} Operation
 * @property {number} sequence Position in the queue.
 * @property {"vehicles" | "entries" | "documents" | "valuations" | "reminders"} resource
 * @property {"create" | "update" | "delete" | "complete"} method
 * @property {string} vehicleId
 * @property {string} recordId
 * @property {boolean} isClient Whether a PRO writes through a grant.
 * @property {string} label The record's title, for the list of unsent changes.
 * @property {object} body The request body. Media fields can hold the keys of `files`.
 * @property {object} preview Fields that the server derives, for display until it responds.
 * @property {{key: string, name: string, mimeType: string, mediaKey?: string}[]} files
 * @property {number} editedAt Device time in milliseconds.
 * @property {{code: string, params: object, fieldErrors: object[]}} [failure]
 */

/** List fields that a PATCH changes by key instead of replacing. */
export const LIST_FIELDS = {
	photoKeys: { addField: "addPhotoKeys", removeField: "removePhotoKeys" },
	attachmentIds: { addField: "addAttachmentIds", removeField: "removeAttachmentIds" },
};

const MEDIA_FIELDS = [
	"mediaKey",
	"photoKeys",
	"addPhotoKeys",
	"removePhotoKeys",
	"coverPhotoKey",
];
const REFERENCE_FIELDS = [...MEDIA_FIELDS, "attachmentIds", "addAttachmentIds"];

export const buildCreateBody = (recordId, values) => ({
	...omitBy(values, isNil),
	id: recordId,
});

/** Returns the fields of `values` that differ from `record`, as a PATCH body. */
export const buildPatchBody = (record, values) => {
	const body = {};
	for (const [field, value] of Object.entries(values)) {
		if (LIST_FIELDS[field]) {
			body[LIST_FIELDS[field].addField] = difference(value, record[field]);
			body[LIST_FIELDS[field].removeField] = difference(record[field], value);
		} else if ((value ?? null) !== (record[field] ?? null)) {
			body[field] = value ?? null;
		}
	}
	if (values.photoKeys?.length > 0 && values.photoKeys[0] !== record.photoKeys[0]) {
		body.coverPhotoKey = values.photoKeys[0];
	}
	return omitBy(body, value => Array.isArray(value) && value.length === 0);
};

/** Replaces the local keys of uploaded `files` in `body` with their media keys. */
export const substituteMediaKeys = (body, files) => {
	const resolveKey = key => files.find(file => file.key === key)?.mediaKey ?? key;
	return mapValues(body, (value, field) => {
		if (!MEDIA_FIELDS.includes(field)) return value;
		return Array.isArray(value) ? value.map(resolveKey) : resolveKey(value);
	});
};

/** Lists the record ids and file keys that `operation` needs to exist. */
export const listReferencedIds = operation => [
	operation.vehicleId,
	operation.recordId,
	...REFERENCE_FIELDS.flatMap(field => operation.body[field] ?? []),
];

const listCreatedIds = operation =>
	[
		operation.method === "create" && operation.recordId,
		operation.body.successorId,
		...operation.files.map(file => file.key),
	].filter(Boolean);

const dependsOn = (operation, other) =>
	operation.sequence !== other.sequence &&
	intersection(listReferencedIds(operation), listCreatedIds(other)).length > 0;

/** Returns the first operation that has not failed and waits for no other one. */
export const findSendableOperation = operations => {
	const waitingRecordIds = new Set();
	return operations.find(operation => {
		if (operation.failure) return false;
		const isWaiting = operations.some(other => dependsOn(operation, other));
		if (isWaiting) waitingRecordIds.add(operation.recordId);
		// Writes to one record keep their order, except that its create always goes first.
		return (
			!isWaiting &&
			(operation.method === "create" || !waitingRecordIds.has(operation.recordId))
		);
	});
};

/** Returns `roots` and every operation on a record that they would have created. */
export const collectDependents = (operations, roots) => {
	const createdIds = roots.flatMap(listCreatedIds);
	const dependents = difference(operations, roots).filter(
		({ recordId, vehicleId }) =>
			createdIds.includes(recordId) || createdIds.includes(vehicleId),
	);
	return dependents.length === 0
		? roots
		: collectDependents(operations, [...roots, ...dependents]);
};

/** Returns the `operations` that refer to a file or document of `discarded`, without that reference. */
export const detachReferences = (operations, discarded) => {
	const discardedIds = discarded.flatMap(listCreatedIds);
	return operations
		.filter(operation => discarded.some(other => dependsOn(operation, other)))
		.map(operation => {
			const body = mapValues(operation.body, value =>
				Array.isArray(value) ? difference(value, discardedIds) : value,
			);
			return {
				...operation,
				body: omitBy(
					body,
					(value, field) => field === "coverPhotoKey" && discardedIds.includes(value),
				),
			};
		});
};
