import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

import { useUserScope } from "../context/SessionContext";
import { PERSISTED_QUERY } from "../services/resultCache";

export const flattenPages = data => data.pages.flatMap(page => page.items);

export const selectItems = list => list.items;

// A query key starts with `key`, by which writes and events invalidate it, and ends with the user.

/** Reads one resource. */
export const useApiQuery = ({ key, path, params, ...options }) => {
	const { api, id } = useUserScope();
	return useQuery({
		queryKey: [...key, path, params ?? {}, id],
		queryFn: () => api.get(path, params),
		...options,
	});
};

/**
 * Reads a record that guests can see too. The guest's copy stays while a sign-in reloads it,
 * so that the screen on which the user started an action stays mounted.
 */
export const usePublicRecord = ({ key, path }) =>
	useApiQuery({
		key,
		path,
		placeholderData: (previous, previousQuery) =>
			previousQuery?.queryKey.includes(path) ? previous : undefined,
		...PERSISTED_QUERY,
	});

/** Reads a paginated list. `data` is the items of all loaded pages. */
export const usePagedQuery = ({ key, path, params, ...options }) => {
	const { api, id } = useUserScope();
	return useInfiniteQuery({
		queryKey: [...key, path, params ?? {}, id],
		queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
		initialPageParam: params?.cursor ?? null,
		getNextPageParam: page => page.nextCursor,
		select: flattenPages,
		...options,
	});
};

/** Returns the API's write methods, which refresh the queries under `outdatedKeys` afterwards. */
export const useApiWriter = (...outdatedKeys) => {
	const { api } = useUserScope();
	const queryClient = useQueryClient();

	const createMethod = method => (path, body) =>
		api[method](path, body).finally(() =>
			outdatedKeys.forEach(key => queryClient.invalidateQueries({ queryKey: [key] })),
		);

	return {
		post: createMethod("post"),
		put: createMethod("put"),
		patch: createMethod("patch"),
		delete: createMethod("delete"),
	};
};
