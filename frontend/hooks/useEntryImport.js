import { useQuery } from "@tanstack/react-query";

import { useServices } from "../context/ServicesContext";
import { useUserScope } from "../context/SessionContext";

/** Returns the server's preview of importing `file` with `answers`, and a function that commits it. */
export const useEntryImport = (vehicleId, file, answers) => {
	const { reportError } = useServices();
	const { api, garage } = useUserScope();

	/** @returns {Promise<import("../services/api/schema").EntryImport>} */
	const uploadFile = dryRun =>
		api.uploadFile(`/vehicles/${vehicleId}/entry-imports`, file, {
			params: { ...answers, dryRun },
		});

	const previewQuery = useQuery({
		queryKey: ["entryImport", file?.id, answers],
		queryFn: () => uploadFile(true),
		enabled: Boolean(file),
		placeholderData: (previous, previousQuery) =>
			previousQuery?.queryKey[1] === file?.id ? previous : undefined,
		staleTime: "static",
		gcTime: 0,
	});

	const commitImport = async () => {
		const result = await uploadFile(false);
		garage.syncGarage().catch(reportError);
		return result;
	};

	return { previewQuery, commitImport };
};
