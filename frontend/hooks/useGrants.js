import { useApiWriter, usePagedQuery } from "./useApi";
import { PERSISTED_QUERY } from "../services/resultCache";

export const useGrants = (vehicleId, enabled) =>
	usePagedQuery({
		key: ["grants", "vehicle"],
		path: `/vehicles/${vehicleId}/grants`,
		enabled,
		...PERSISTED_QUERY,
	});

/** Grants bypass the write queue, because a revocation must be known to have happened. */
export const useGrantWriter = vehicleId => {
	const writer = useApiWriter("grants");
	return {
		/** @param {import("../services/api/schema").AccessGrantCreate} grant */
		createGrant: grant => writer.post(`/vehicles/${vehicleId}/grants`, grant),
		revokeGrant: grantId => writer.delete(`/vehicles/${vehicleId}/grants/${grantId}`),
	};
};
