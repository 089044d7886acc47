// These mirror the server's access rules, to hide actions that it would refuse.

export const isOwnVehicle = vehicle => vehicle.access === "owner";

export const canManage = vehicle => isOwnVehicle(vehicle) && !vehicle.archivedAt;

export const canAddEntries = vehicle =>
	canManage(vehicle) || vehicle.access === "read_write";

export const canEditEntry = (vehicle, entry, user) =>
	canManage(vehicle) ||
	(canAddEntries(vehicle) &&
		entry.createdBy === user.id &&
		(entry.verified || Boolean(entry.syncState)));
