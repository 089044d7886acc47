import AsyncStorage from "@react-native-async-storage/async-storage";

import { createCacheStorage } from "./cacheStorage";

const LARGE_VALUE = { text: "🚗".repeat(400_000) };

it("reads back a value that is larger than an Android row", async () => {
	const storage = createCacheStorage("user-1");

	await storage.writeValue("entries", LARGE_VALUE);

	expect((await AsyncStorage.getAllKeys()).length).toBeGreaterThan(1);
	expect(await storage.readValue("entries")).toEqual(LARGE_VALUE);
});

it("replaces a large value with a small one", async () => {
	const storage = createCacheStorage("user-1");
	await storage.writeValue("entries", LARGE_VALUE);

	await storage.writeValue("entries", []);

	expect(await storage.readValue("entries")).toEqual([]);
});

it("evicts the outdated value when its replacement does not fit", async () => {
	const storage = createCacheStorage("user-1");
	await storage.writeValue("entries", ["old"]);
	AsyncStorage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));

	await storage.writeValue("entries", ["new"]);

	expect(await storage.readValue("entries")).toBeNull();
});

it("ignores a write that arrives after the cache was cleared", async () => {
	const storage = createCacheStorage("user-1");
	await storage.clearValues();

	await storage.writeValue("entries", ["late"]);

	expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
