import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";

import { useShowError } from "./useAction";
import { flattenPages, usePagedQuery } from "./useApi";
import { useServices } from "../context/ServicesContext";
import { useSession } from "../context/SessionContext";
import { PERSISTED_QUERY } from "../services/resultCache";

/** @param {"pro" | "listing"} targetType */
export const useFavorites = targetType => {
	const { user } = useSession();
	return usePagedQuery({
		key: ["favorites"],
		path: "/me/favorites",
		params: { targetType },
		enabled: Boolean(user),
		select: data => flattenPages(data).flatMap(favorite => favorite[targetType] ?? []),
		...PERSISTED_QUERY,
	});
};

/** Returns the saved state of `target`, which changes at once while the request runs, and its setter. */
export const useSavedState = (targetType, target) => {
	const { session } = useServices();
	const queryClient = useQueryClient();
	const showError = useShowError();
	const mutationKey = ["favorite", target.id];

	const { mutate } = useMutation({
		mutationKey,
		// A guest's tap resumes after sign-in, when this row may no longer be mounted.
		mutationFn: isSaved =>
			session.store
				.getState()
				.scope.api[isSaved ? "put" : "delete"](
					`/me/favorites/${targetType}/${target.id}`,
				),
		onError: showError,
		onSuccess: async () => {
			const filters = {
				predicate: ({ queryKey }) =>
					["favorites", `${targetType}s`].includes(queryKey[0]),
			};
			await queryClient.cancelQueries(filters);
			await queryClient.invalidateQueries(filters);
		},
	});
	const requestedStates = useMutationState({
		filters: { mutationKey, status: "pending" },
		select: mutation => mutation.state.variables,
	});

	return [requestedStates.at(-1) ?? target.isSaved, mutate];
};
