import { useApiWriter, usePagedQuery } from "./useApi";
import { useGarage } from "./useGarage";
import { useSession } from "../context/SessionContext";

/** @returns {import("../services/api/schema").Transfer[]} */
export const usePendingTransfers = () => {
	const { user } = useSession();
	return (
		usePagedQuery({
			key: ["transfers"],
			path: "/transfers",
			params: { limit: 100 },
			enabled: Boolean(user),
		}).data ?? []
	);
};

export const useTransferWriter = () => {
	const writer = useApiWriter("transfers");
	const garage = useGarage();
	return {
		/** @param {import("../services/api/schema").TransferCreate} transfer */
		createTransfer: (vehicleId, transfer) =>
			writer.post(`/vehicles/${vehicleId}/transfers`, transfer),
		acceptTransfer: transferId =>
			writer.post(`/transfers/${transferId}/accept`).then(garage.syncGarage),
		declineTransfer: transferId => writer.post(`/transfers/${transferId}/decline`),
		cancelTransfer: transferId => writer.delete(`/transfers/${transferId}`),
	};
};
