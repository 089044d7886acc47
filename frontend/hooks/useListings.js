import { useEffect } from "react";

import { useApiWriter, usePagedQuery, usePublicRecord } from "./useApi";
import { useServices } from "../context/ServicesContext";
import { useUserScope } from "../context/SessionContext";
import { PERSISTED_QUERY } from "../services/resultCache";

/** Refreshes listing queries whenever one of `listings` changes on the server. */
export const useLiveListings = (listings = []) => {
	const { realtime } = useUserScope();
	const joinedIds = listings.map(({ id }) => id).join();
	useEffect(
		() => (joinedIds ? realtime.watchListings(joinedIds.split(",")) : undefined),
		[realtime, joinedIds],
	);
};

export const useListingSearch = params => {
	const query = usePagedQuery({
		key: ["listings", params.proId ? "seller" : "search"],
		path: "/listings",
		params,
		...PERSISTED_QUERY,
	});
	useLiveListings(query.data);
	return query;
};

export const useListing = listingId => {
	useLiveListings([{ id: listingId }]);
	return usePublicRecord({ key: ["listings", "detail"], path: `/listings/${listingId}` });
};

export const useListingHistory = listingId =>
	usePagedQuery({
		key: ["listings", "history"],
		path: `/listings/${listingId}/history`,
		...PERSISTED_QUERY,
	});

export const useOwnListings = () =>
	usePagedQuery({ key: ["listings", "own"], path: "/me/listings" });

export const useListingWriter = () => {
	const { reportError } = useServices();
	const { garage } = useUserScope();
	const writer = useApiWriter("listings", "counts");

	// A vehicle's listingId follows the state of its listing.
	const refreshVehicles = () => {
		garage.syncGarage().catch(reportError);
	};

	return {
		/** @param {import("../services/api/schema").ListingInput} listing */
		createListing: listing => writer.post("/listings", listing).finally(refreshVehicles),
		/** @param {import("../services/api/schema").ListingInput} patch */
		updateListing: (listingId, patch) =>
			writer.patch(`/listings/${listingId}`, patch).finally(refreshVehicles),
		deleteDraft: listingId => writer.delete(`/listings/${listingId}`),
	};
};
