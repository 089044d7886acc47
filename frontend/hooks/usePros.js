import { useQueryClient } from "@tanstack/react-query";
import { maxBy } from "es-toolkit";

import {
	selectItems,
	useApiQuery,
	useApiWriter,
	usePagedQuery,
	usePublicRecord,
} from "./useApi";
import { PERSISTED_QUERY } from "../services/resultCache";

export const useProSearch = params =>
	usePagedQuery({ key: ["pros", "search"], path: "/pros", params, ...PERSISTED_QUERY });

/** While `bbox` loads, and offline, `data` is the latest result for the same filters. */
export const useMapClusters = (params, bbox) => {
	const queryCache = useQueryClient().getQueryCache();
	const key = ["pros", "map", JSON.stringify(params)];
	return useApiQuery({
		key,
		path: "/pros/map",
		params: { ...params, bbox },
		placeholderData: () =>
			maxBy(queryCache.findAll({ queryKey: key }), query => query.state.dataUpdatedAt)
				?.state.data,
		select: selectItems,
		...PERSISTED_QUERY,
	});
};

export const usePro = proId =>
	usePublicRecord({ key: ["pros", "profile"], path: `/pros/${proId}` });

export const usePortfolio = proId =>
	useApiQuery({
		key: ["pros", "portfolio"],
		path: `/pros/${proId}/portfolio`,
		select: selectItems,
		...PERSISTED_QUERY,
	});

export const useReviews = proId =>
	usePagedQuery({
		key: ["pros", "reviews"],
		path: `/pros/${proId}/reviews`,
		...PERSISTED_QUERY,
	});

export const useReviewWriter = proId => {
	const writer = useApiWriter("pros", "favorites");
	return {
		/** @param {import("../services/api/schema").ReviewInput} review */
		saveReview: review => writer.put(`/pros/${proId}/review`, review),
		deleteReview: () => writer.delete(`/pros/${proId}/review`),
	};
};

export const useCitySearch = (city, country) =>
	useApiQuery({
		key: ["cities"],
		path: "/geo",
		params: { city, country },
		enabled: city !== "",
		select: ({ items }) =>
			items.map(item => ({ ...item, id: `${item.name},${item.lat},${item.lng}` })),
	});
