import { dehydrate, hydrate } from "@tanstack/react-query";
import { debounce, groupBy, orderBy } from "es-toolkit";

const RESULTS_NAME = "results";
const MAX_RESULTS_PER_TYPE = 6;
const MAX_PAGE_COUNT = 2;
const SAVE_DELAY_MS = 500;

/** Query options for results that stay readable offline after a restart. */
export const PERSISTED_QUERY = {
	meta: { isPersisted: true },
	gcTime: 24 * 60 * 60 * 1000,
};

const truncatePages = data =>
	data?.pages
		? {
				pages: data.pages.slice(0, MAX_PAGE_COUNT),
				pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
			}
		: data;

const collectResults = queryClient => {
	const { queries } = dehydrate(queryClient, {
		shouldDehydrateQuery: query =>
			Boolean(query.meta?.isPersisted) &&
			query.state.data !== undefined &&
			query.state.error?.status !== 404,
		serializeData: truncatePages,
	});
	const newestFirst = orderBy(queries, [query => query.state.dataUpdatedAt], ["desc"]);
	return Object.values(groupBy(newestFirst, query => query.queryKey.slice(0, 2).join()))
		.flatMap(group => group.slice(0, MAX_RESULTS_PER_TYPE))
		.map(query => ({
			...query,
			state: { ...query.state, status: "success", error: null },
		}));
};

/** Restores the latest persisted results, and saves new ones until the returned function is called. */
export const persistResults = async (queryClient, cacheStorage) => {
	const queries = (await cacheStorage.readValue(RESULTS_NAME)) ?? [];
	hydrate(queryClient, { queries }, { defaultOptions: { queries: PERSISTED_QUERY } });

	const saveResults = debounce(
		() => cacheStorage.writeValue(RESULTS_NAME, collectResults(queryClient)),
		SAVE_DELAY_MS,
	);
	const unsubscribe = queryClient.getQueryCache().subscribe(event => {
		if (event.action?.type === "success" && event.query.meta?.isPersisted) saveResults();
	});
	return () => {
		unsubscribe();
		saveResults.cancel();
	};
};
