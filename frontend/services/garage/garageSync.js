import { unionBy } from "es-toolkit";

import { EMPTY_PAGE, getCollection } from "./collections";
import { isNotFoundError } from "../../utils/AppError";
import { computeLatestMileage } from "../../utils/entries";

const REVISIONS_NAME = "revisions";
const VEHICLE_RESOURCES = ["entries", "documents"];
const CLIENT_RESOURCES = [...VEHICLE_RESOURCES, "reminders"];

const ignoreNotFound = error => {
	if (!isNotFoundError(error)) throw error;
};

/** Returns functions that keep the cache equal to the server. */
export const createGarageSync = ({ cache, cacheStorage, mediaFiles }) => {
	let runningSync = Promise.resolve();
	let queuedSync = null;

	const replacePages = (resources, scope, page) =>
		Promise.all(
			resources.map(resource => cache.savePage(getCollection(resource, scope), page)),
		);

	const syncVehicleRecords = async (vehicle, syncedRevision, storedPaths) => {
		for (const resource of VEHICLE_RESOURCES) {
			const collection = getCollection(resource, { vehicleId: vehicle.id });
			const isCurrent =
				vehicle.revision === syncedRevision && storedPaths.has(collection.path);
			if (!isCurrent) await cache.refreshPage(collection).catch(ignoreNotFound);
		}
	};

	const syncOwnVehicles = async () => {
		await Promise.all(
			["vehicles", "reminders", "valuations"].map(resource =>
				cache.refreshPage(getCollection(resource)),
			),
		);
		const vehicles = cache.getLoadedPage(getCollection("vehicles")).items;
		const revisions = (await cacheStorage.readValue(REVISIONS_NAME)) ?? {};
		// A page that was evicted is downloaded again, even if its revision is current.
		const storedPaths = new Set(await cacheStorage.listNames());
		try {
			for (const vehicleId of Object.keys(revisions).filter(
				id => !vehicles.some(vehicle => vehicle.id === id),
			)) {
				await replacePages(VEHICLE_RESOURCES, { vehicleId }, null);
				delete revisions[vehicleId];
			}
			for (const vehicle of vehicles) {
				await syncVehicleRecords(vehicle, revisions[vehicle.id], storedPaths);
				revisions[vehicle.id] = vehicle.revision;
			}
		} finally {
			await cacheStorage.writeValue(REVISIONS_NAME, revisions);
		}
		for (const { photoKeys } of vehicles) {
			if (photoKeys.length > 0) await mediaFiles.storeCover(photoKeys[0]);
		}
	};

	/** Refreshes the client vehicles in memory, and drops those whose grant has ended. */
	const syncClientVehicles = async () => {
		const vehiclesCollection = getCollection("vehicles", { isClient: true });
		const listVehicleIds = () =>
			cache.getLoadedPage(vehiclesCollection)?.items.map(({ id }) => id);
		const clientVehicleIds = listVehicleIds();
		if (!clientVehicleIds) return;

		await cache.refreshPage(vehiclesCollection);
		for (const vehicleId of clientVehicleIds) {
			const scope = { vehicleId, isClient: true };
			if (listVehicleIds().includes(vehicleId)) {
				const loadedCollections = CLIENT_RESOURCES.map(resource =>
					getCollection(resource, scope),
				).filter(cache.getLoadedPage);
				await Promise.all(loadedCollections.map(cache.refreshPage)).catch(ignoreNotFound);
			} else {
				await replacePages(CLIENT_RESOURCES, scope, null);
				await mediaFiles.clearClientFiles();
			}
		}
	};

	/** Resolves after a sync that started no earlier than this call. Concurrent calls share one. */
	const syncGarage = () => {
		const startSync = () => {
			queuedSync = null;
			runningSync = syncClientVehicles().then(syncOwnVehicles);
			return runningSync;
		};
		queuedSync ??= runningSync.then(startSync, startSync);
		return queuedSync;
	};

	const updateLatestMileage = async scope => {
		const entries = cache.getLoadedPage(getCollection("entries", scope))?.items;
		if (!entries) return;
		await cache.updateItems(getCollection("vehicles", scope), vehicles =>
			vehicles.map(vehicle =>
				vehicle.id === scope.vehicleId
					? { ...vehicle, latestMileage: computeLatestMileage(vehicle, entries) }
					: vehicle,
			),
		);
	};

	/** Stores the `records` that the server returned for `operation`. */
	const storeAcknowledgement = async (operation, records) => {
		if (operation.resource === "vehicles" && operation.method === "create") {
			await replacePages(VEHICLE_RESOURCES, operation, EMPTY_PAGE);
		}
		await cache.updateItems(getCollection(operation.resource, operation), items =>
			unionBy(
				records,
				items.filter(({ id }) => id !== operation.recordId),
				({ id }) => id,
			),
		);
		if (operation.resource === "entries") await updateLatestMileage(operation);
	};

	return { syncGarage, storeAcknowledgement };
};
