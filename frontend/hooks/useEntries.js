import { uniqBy } from "es-toolkit";
import { useMemo } from "react";

import { usePagedQuery } from "./useApi";
import { useGarageRecords, useQueuedOperations } from "./useGarage";
import { applyOperations } from "../services/writeQueue/applyOperations";
import { matchesSearch } from "../utils/text";

/**
 * Returns the entries of a vehicle that match `searchText`: the newest 500 from the offline
 * garage, then older ones from the server.
 */
export const useEntries = (vehicleScope, { searchText = "" } = {}) => {
	const cachedQuery = useGarageRecords("entries", vehicleScope);
	const operations = useQueuedOperations();
	const cachedEntries = cachedQuery.data?.items;
	const cursor = cachedQuery.data?.nextCursor;
	const olderQuery = usePagedQuery({
		key: ["garage", "olderEntries"],
		path: `/vehicles/${vehicleScope.vehicleId}/entries`,
		params: { cursor, q: searchText, limit: 100 },
		enabled: Boolean(cursor),
		gcTime: 0,
	});
	const olderEntries = olderQuery.data;

	const data = useMemo(() => {
		if (!cachedEntries) return undefined;
		const matches = cachedEntries.filter(entry =>
			matchesSearch(`${entry.title} ${entry.description}`, searchText),
		);
		const edits = operations.filter(
			({ resource, method }) => resource === "entries" && method !== "create",
		);
		return uniqBy(
			[...matches, ...applyOperations(olderEntries ?? [], edits)],
			({ id }) => id,
		);
	}, [cachedEntries, olderEntries, operations, searchText]);

	return {
		...cachedQuery,
		data,
		hasNextPage: Boolean(cursor) && (!olderEntries || olderQuery.hasNextPage),
		isFetchingNextPage: olderQuery.isFetching,
		fetchNextPage: olderQuery.fetchNextPage,
		isFetchNextPageError: olderQuery.isError,
	};
};
