import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { cloneDeep } from "es-toolkit";

import { App } from "../App";
import { createTestAdapters } from "./adapters";
import { advanceTime } from "./device";
import { buildUser, recordBuilders } from "./factories";
import { createFakeApi } from "../dev/fakes/api";
import { createFakeSockets } from "../dev/fakes/socket";
import { navigationRef } from "../navigation/navigationRef";
import { DEVICE_KEY } from "../services/storage/keys";

const TAB_NAMES = ["Discover", "Garage", "Market", "Saved", "Account"];
const TEST_CONFIG = {
	apiUrl: "https://api.example.com",
	termsUrl: "https://example.com/terms",
	privacyUrl: "https://example.com/privacy",
	supportEmail: "support@example.com",
};

/**
 * Starts the whole app against the in-memory API, and navigates to `screenName`.
 *
 * @param {object} [options]
 * @param {object | null} [options.user] The signed-in user, or null for a guest.
 * @param {Record<string, object | object[]>} [options.data] The server's resources and lists by path.
 * @param {Record<string, Function>} [options.stubs] Handlers by route, such as "POST /media".
 */
export const renderScreen = async (
	screenName,
	{ params, user = buildUser(), data, stubs = {}, adapters: adapterOverrides } = {},
) => {
	const api = createFakeApi(
		cloneDeep({ "/me": user ?? buildUser(), "/me/counts": {}, ...data }),
		recordBuilders,
	);
	Object.entries(stubs).forEach(([route, handle]) => api.stubRoute(route, handle));
	const { createSocket, emitEvent, sockets } = createFakeSockets();
	const adapters = {
		...createTestAdapters(user && "token"),
		httpAdapter: api.httpAdapter,
		createSocket,
		...adapterOverrides,
	};
	if (user) await AsyncStorage.setItem(DEVICE_KEY, JSON.stringify({ user }));

	const startApp = async () => {
		render(<App adapters={adapters} config={TEST_CONFIG} />);
		// The session is restored first, then the initial link is read.
		await advanceTime();
		await advanceTime();
	};

	const runAndSettle = async action => {
		await act(async () => action());
		await advanceTime();
	};

	const navigate = (name, routeParams) =>
		runAndSettle(() =>
			TAB_NAMES.includes(name)
				? navigationRef.navigate("Tabs", { screen: name }, { pop: true })
				: navigationRef.navigate(name, routeParams),
		);

	await startApp();
	if (screenName) await navigate(screenName, params);

	return {
		api,
		adapters,
		sockets,
		navigate,
		getLastRequest: route => api.listRequests(route).at(-1),
		emitEvent: event => runAndSettle(() => emitEvent(event)),
		restartApp: async () => {
			screen.unmount();
			await startApp();
		},
	};
};

export const getCurrentScreenName = () => navigationRef.getCurrentRoute().name;
