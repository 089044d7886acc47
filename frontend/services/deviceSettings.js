import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";

import { getDeviceDefaults } from "./deviceLocale";
import { DEVICE_KEY } from "./storage/keys";

/** Returns the settings of this installation, and the signed-in user for offline starts. */
export const createDeviceSettings = () => {
	const store = createStore(() => ({
		installationId: randomUUID(),
		language: getDeviceDefaults().language,
		theme: "system",
		areNotificationsEnabled: true,
		/** The Discover origin: `{lat, lng}`, with `name` when it is a chosen city. */
		origin: null,
		/** @type {import("./api/schema").User | null} */
		user: null,
	}));

	const updateSettings = async changes => {
		store.setState(changes);
		await AsyncStorage.setItem(DEVICE_KEY, JSON.stringify(store.getState()));
	};

	const loadSettings = async () => {
		const text = await AsyncStorage.getItem(DEVICE_KEY);
		if (text) store.setState(JSON.parse(text));
		else await updateSettings({});
	};

	return { store, loadSettings, updateSettings };
};
