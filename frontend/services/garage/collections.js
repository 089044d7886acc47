const CACHED_ENTRY_COUNT = 500;

/**
 * Identifies a vehicle, and whether the user opens it as a PRO through a grant.
 *
 * @typedef {{vehicleId?: string, isClient?: boolean}} VehicleScope
 */

const buildCollectionPath = (resource, vehicleId, isClient) => {
	if (resource === "vehicles") return isClient ? "/me/pro/vehicles" : "/vehicles";
	// One request loads the reminders or valuations of all of an owner's vehicles.
	if (!isClient && ["reminders", "valuations"].includes(resource))
		return `/me/${resource}`;
	return `/vehicles/${vehicleId}/${resource}`;
};

/**
 * Describes the cached list that holds the records of `resource`. The records of client
 * vehicles are never persisted.
 *
 * @param {VehicleScope} [scope]
 */
export const getCollection = (resource, { vehicleId, isClient = false } = {}) => ({
	path: buildCollectionPath(resource, vehicleId, isClient),
	isPersisted: !isClient,
	maxItemCount: resource === "entries" ? CACHED_ENTRY_COUNT : Infinity,
});

/** @returns {VehicleScope} */
export const getVehicleScope = vehicle => ({
	vehicleId: vehicle.id,
	isClient: vehicle.access !== "owner",
});

export const EMPTY_PAGE = { items: [], nextCursor: null };
