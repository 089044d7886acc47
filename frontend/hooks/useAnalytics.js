import { keepPreviousData } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { useApiQuery } from "./useApi";
import { useServices, useSetting } from "../context/ServicesContext";

/** Returns a function that records an event. A failure never concerns the user. */
export const useRecordEvent = () => {
	const { session, reportError } = useServices();
	const [installationId] = useSetting("installationId");
	// The function keeps its identity across a sign-in, so that one visit is one view.
	return useCallback(
		event =>
			session.store
				.getState()
				.scope.api.post("/analytics/events", { ...event, installationId })
				.catch(reportError),
		[session, installationId, reportError],
	);
};

/** Records one view of a PRO's profile or of a listing. */
export const useRecordView = ({ proId, listingId }) => {
	const recordEvent = useRecordEvent();
	useEffect(() => {
		recordEvent({ type: listingId ? "listing_view" : "view", proId, listingId });
	}, [recordEvent, proId, listingId]);
};

export const useAnalyticsReport = days =>
	useApiQuery({
		key: ["analytics"],
		path: "/me/pro/analytics",
		params: { days },
		placeholderData: keepPreviousData,
	});
