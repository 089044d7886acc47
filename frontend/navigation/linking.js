import { addEventListener as addLinkListener, getInitialURL } from "expo-linking";

const URL_PREFIX = "coachline://";

const LINK_CONFIG = {
	initialRouteName: "Tabs",
	screens: {
		Tabs: { screens: { Garage: { path: "garage", alias: ["transfers/:transferId"] } } },
		VehicleDetail: "vehicles/:vehicleId",
		ProProfile: "pros/:proId",
		ListingDetail: "listings/:listingId",
		Conversation: "conversations/:conversationId",
	},
};

/** Returns React Navigation's linking options for deep links and taps on notifications. */
export const createLinking = notifications => ({
	prefixes: [URL_PREFIX],
	config: LINK_CONFIG,

	getInitialURL: async () => {
		const launchPath = notifications.takeLaunchPath();
		return launchPath ? URL_PREFIX + launchPath : getInitialURL();
	},

	subscribe: openUrl => {
		const linkSubscription = addLinkListener("url", ({ url }) => openUrl(url));
		const removeTapListener = notifications.onTap(path => openUrl(URL_PREFIX + path));
		return () => {
			linkSubscription.remove();
			removeTapListener();
		};
	},
});
