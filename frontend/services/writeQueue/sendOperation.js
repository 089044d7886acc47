import { substituteMediaKeys } from "./operation";

const sendRequest = async (api, operation) => {
	const { resource, method, vehicleId, recordId } = operation;
	const collectionPath =
		resource === "vehicles" ? "/vehicles" : `/vehicles/${vehicleId}/${resource}`;
	const recordPath = `${collectionPath}/${recordId}`;
	const body = substituteMediaKeys(operation.body, operation.files);

	switch (method) {
		case "create":
			return [await api.post(collectionPath, body)];
		case "update":
			return [
				await api.patch(recordPath, {
					...body,
					editedAt: new Date(operation.editedAt).toISOString(),
					sentAt: new Date().toISOString(),
				}),
			];
		case "complete":
			return (await api.post(`${recordPath}/complete`, body)).items;
		default:
			await api.delete(recordPath);
			return [];
	}
};

/**
 * Sends `operation`, whose files are uploaded, and resolves with the records that the server
 * returned. An empty result means that the record is deleted: a delete wins over any edit.
 *
 * @param {import("./operation").Operation} operation
 */
export const sendOperation = (api, operation) =>
	sendRequest(api, operation).catch(error => {
		// For a create or a PRO's write, not_found means that the vehicle is gone or closed to the caller.
		const isMissing =
			error.code === "not_found" && operation.method !== "create" && !operation.isClient;
		if (isMissing || error.code === "record_deleted") return [];
		throw error;
	});
