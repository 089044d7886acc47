import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import failOnConsole from "jest-fail-on-console";

import { setLocationPermission } from "./device";

failOnConsole();
configure({ asyncUtilTimeout: 3000 });
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
	jest.useFakeTimers({
		now: new Date("2026-06-15T12:00:00"),
		doNotFake: ["queueMicrotask", "nextTick"],
	});
	jest.clearAllMocks();
	onlineManager.setOnline(true);
	setLocationPermission(false);
	await AsyncStorage.clear();
});
