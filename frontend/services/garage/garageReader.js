import { keyBy, orderBy } from "es-toolkit";

import { EMPTY_PAGE, getCollection } from "./collections";
import { getToday } from "../../utils/dates";
import { computeLatestMileage } from "../../utils/entries";
import { evaluateReminderState, sortByUrgency } from "../../utils/reminders";
import { applyOperations } from "../writeQueue/applyOperations";

/** @typedef {import("./collections").VehicleScope} VehicleScope */

const sortNewestFirst = (records, ...fields) => orderBy(records, fields, ["desc"]);

/** Returns functions that read cached server data with the queued operations applied. */
export const createGarageReader = ({ cache, operationStore }) => {
	const listOperations = (resource, { vehicleId, isClient = false }) =>
		operationStore
			.listOperations()
			.filter(
				operation =>
					operation.resource === resource &&
					operation.isClient === isClient &&
					(!vehicleId || operation.vehicleId === vehicleId),
			);

	const getPage = (resource, scope) =>
		cache.getLoadedPage(getCollection(resource, scope)) ?? EMPTY_PAGE;

	const getRecords = (resource, scope) => {
		const records = getPage(resource, scope).items.filter(
			record => !scope.vehicleId || record.vehicleId === scope.vehicleId,
		);
		return applyOperations(records, listOperations(resource, scope));
	};

	const loadRecords = async (resource, scope) => {
		const isUnsentVehicle =
			scope.vehicleId &&
			listOperations("vehicles", scope).some(({ method }) => method === "create");
		await (isUnsentVehicle ? cache.restorePage : cache.loadPage)(
			getCollection(resource, scope),
		);
		return getRecords(resource, scope);
	};

	const addQueuedMileage = async (vehicle, isClient) => {
		const scope = { vehicleId: vehicle.id, isClient };
		if (!vehicle.syncState && listOperations("entries", scope).length === 0)
			return vehicle;
		await cache.restorePage(getCollection("entries", scope));
		return {
			...vehicle,
			latestMileage: computeLatestMileage(vehicle, getRecords("entries", scope)),
		};
	};

	/** @returns {Promise<import("../api/schema").Vehicle[]>} */
	const readVehicles = async ({ isClient }) => {
		const vehicles = await loadRecords("vehicles", { isClient });
		return Promise.all(
			sortNewestFirst(vehicles, "createdAt").map(vehicle =>
				addQueuedMileage(vehicle, isClient),
			),
		);
	};

	/** @returns {Promise<import("../api/schema").Document[]>} */
	const readDocuments = async scope =>
		sortNewestFirst(await loadRecords("documents", scope), "uploadedAt");

	/** @returns {Promise<import("../api/schema").ServiceEntryPage>} */
	const readEntries = async scope => {
		const entries = await loadRecords("entries", scope);
		const attachedDocuments = entries.flatMap(entry => entry.attachments ?? []);
		await cache.restorePage(getCollection("documents", scope));
		const knownDocuments = [...attachedDocuments, ...getPage("documents", scope).items];
		const documentsById = keyBy(
			applyOperations(knownDocuments, listOperations("documents", scope)),
			({ id }) => id,
		);
		return {
			nextCursor: getPage("entries", scope).nextCursor,
			items: sortNewestFirst(entries, "date", "createdAt").map(entry => ({
				...entry,
				attachments: entry.attachmentIds.flatMap(
					documentId => documentsById[documentId] ?? [],
				),
			})),
		};
	};

	/** @returns {Promise<import("../api/schema").Valuation[]>} */
	const readValuations = async scope =>
		sortNewestFirst(await loadRecords("valuations", scope), "date", "createdAt");

	/** Resolves with reminders by urgency, each with its `vehicle` and its state as of now. */
	const readReminders = async scope => {
		const [vehicles, reminders] = await Promise.all([
			readVehicles(scope),
			loadRecords("reminders", scope),
		]);
		const vehiclesById = keyBy(vehicles, ({ id }) => id);
		return sortByUrgency(
			reminders.flatMap(reminder => {
				const vehicle = vehiclesById[reminder.vehicleId];
				return vehicle
					? {
							...reminder,
							vehicle,
							state: evaluateReminderState(reminder, vehicle.latestMileage, getToday()),
						}
					: [];
			}),
		);
	};

	const readersByResource = {
		vehicles: readVehicles,
		entries: readEntries,
		documents: readDocuments,
		valuations: readValuations,
		reminders: readReminders,
	};

	return {
		/** @param {VehicleScope} [scope] */
		readResource: (resource, scope = {}) => readersByResource[resource](scope),
	};
};
