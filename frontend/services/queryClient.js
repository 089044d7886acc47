import {
	addEventListener as addNetInfoListener,
	configure as configureNetInfo,
} from "@react-native-community/netinfo";
import {
	focusManager,
	onlineManager,
	QueryCache,
	QueryClient,
} from "@tanstack/react-query";
import { AppState } from "react-native";

import { isTransientError } from "../utils/AppError";

export const createQueryClient = reportError =>
	new QueryClient({
		queryCache: new QueryCache({ onError: reportError }),
		defaultOptions: {
			queries: {
				retry: (failureCount, error) =>
					failureCount < 1 && error.code !== "timeout" && isTransientError(error),
			},
			// A write that is not queued must fail at once when offline, so that its form can say so.
			mutations: { networkMode: "always" },
		},
	});

/** Feeds connectivity and app focus to TanStack Query until the returned function is called. */
export const observeDeviceState = reachabilityUrl => {
	// Online means that the API answers. By default, the platforms probe a Google host.
	configureNetInfo({
		useNativeReachability: false,
		reachabilityUrl,
		reachabilityMethod: "GET",
		reachabilityTest: async response => response.status === 204,
	});
	const removeNetInfoListener = addNetInfoListener(state => {
		// null means unknown, not offline.
		onlineManager.setOnline(
			state.isConnected !== false && state.isInternetReachable !== false,
		);
	});
	const appStateSubscription = AppState.addEventListener("change", state =>
		focusManager.setFocused(state === "active"),
	);
	return () => {
		removeNetInfoListener();
		appStateSubscription.remove();
	};
};
