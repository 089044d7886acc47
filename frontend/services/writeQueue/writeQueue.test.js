import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { delay } from "es-toolkit";

import { createProblem } from "../../dev/fakes/api";
import { buildEntry } from "../../test/factories";
import { buildPickedPdf, createTestGarage, ENTRIES_PATH } from "../../test/garage";

const ENTRY_PATH = `${ENTRIES_PATH}/entry-1`;

const createOfflineGarage = async entries => {
	const device = await createTestGarage(entries);
	onlineManager.setOnline(false);
	return device;
};

const reconnect = async (device, durationMs = 100) => {
	onlineManager.setOnline(true);
	device.garage.flushQueue();
	await jest.advanceTimersByTimeAsync(durationMs);
};

const rejectWith = (status, code) => () =>
	Promise.reject(createProblem(status, { code }));

it("sends only the changed fields, with the times of the edit and of the request", async () => {
	const device = await createOfflineGarage([buildEntry({ mileage: 500 })]);
	const editedAt = new Date().toISOString();
	await device.updateEntry(buildEntry({ mileage: 500 }), {
		title: "Engine rebuild",
		mileage: null,
	});
	jest.advanceTimersByTime(3_600_000);
	const sentAt = new Date().toISOString();

	await reconnect(device);

	expect(device.server.listRequests(`PATCH ${ENTRY_PATH}`)[0].body).toEqual({
		mileage: null,
		editedAt,
		sentAt,
	});
});

it("keeps a later edit after an earlier one whose request was slow", async () => {
	const device = await createOfflineGarage([buildEntry()]);
	device.server.stubRoute(`PATCH ${ENTRY_PATH}`, (request, handleWithStore) =>
		delay(8000).then(() => handleWithStore(request)),
	);
	await device.updateEntry(buildEntry(), { title: "First" });
	await device.updateEntry(buildEntry(), { title: "Second" });

	await reconnect(device, 20_000);

	const [firstTime, secondTime] = device.server
		.listRequests(`PATCH ${ENTRY_PATH}`)
		.map(({ body }) => Date.parse(body.editedAt));
	expect(secondTime).toBeGreaterThan(firstTime + 8000);
});

it("keeps a pending record through a sync", async () => {
	const device = await createOfflineGarage();
	device.server.stubRoute(`POST ${ENTRIES_PATH}`, rejectWith(503, "unavailable"));
	await device.createEntry("new");
	await reconnect(device);

	await device.garage.syncGarage();

	expect(await device.readEntries()).toMatchObject([{ id: "new", syncState: "pending" }]);
});

it("keeps a record that is acknowledged while an older download is in flight", async () => {
	const device = await createTestGarage();
	device.server.data["/vehicles"][0].revision = 2;
	device.server.stubRoute(
		`GET ${ENTRIES_PATH}`,
		async (request, handleWithStore) =>
			(await Promise.all([handleWithStore(request), delay(200)]))[0],
	);
	device.garage.syncGarage();
	await jest.advanceTimersByTimeAsync(100);

	await device.createEntry("new");
	await jest.advanceTimersByTimeAsync(150);

	expect(await device.readEntries()).toMatchObject([{ id: "new" }]);
});

it.each([429, 503, 507])("keeps retrying after status %d", async status => {
	const device = await createOfflineGarage();
	device.server.stubRoute(`POST ${ENTRIES_PATH}`, rejectWith(status, "unavailable"));
	await device.createEntry("new");

	await reconnect(device, 600_000);

	expect(await device.readEntries()).toMatchObject([{ syncState: "pending" }]);
});

it("marks an operation as failed after five 500 responses", async () => {
	const device = await createOfflineGarage();
	device.server.stubRoute(`POST ${ENTRIES_PATH}`, rejectWith(500, "internal_error"));
	await device.createEntry("new");

	await reconnect(device, 600_000);

	expect(device.server.listRequests(`POST ${ENTRIES_PATH}`)).toHaveLength(5);
	expect(await device.readEntries()).toMatchObject([{ syncState: "failed" }]);
});

describe("a failed upload", () => {
	const failAttachment = async () => {
		const device = await createOfflineGarage();
		device.server.stubRoute("POST /media", rejectWith(413, "media_quota"));
		await device.createEntry("dependent", {}, [buildPickedPdf("receipt")]);
		await device.createEntry("independent");
		await reconnect(device);
		return device;
	};

	it("blocks only the operations that depend on it", async () => {
		const device = await failAttachment();

		expect(device.server.data[ENTRIES_PATH]).toMatchObject([{ id: "independent" }]);
	});

	it("leaves the entry to sync without it when discarded", async () => {
		const device = await failAttachment();

		await device.garage.discardOperations(
			device.listOperations().filter(({ failure }) => failure),
		);
		await reconnect(device);

		expect(device.server.data[ENTRIES_PATH][0]).toMatchObject({
			id: "dependent",
			attachmentIds: [],
		});
	});
});

it("drops an edit of a record that another device deleted", async () => {
	const device = await createOfflineGarage([buildEntry()]);
	await device.updateEntry(buildEntry(), { title: "Edited" });
	device.server.data[ENTRIES_PATH] = [];

	await reconnect(device);

	expect(device.listOperations()).toEqual([]);
	expect(await device.readEntries()).toEqual([]);
});

it("keeps a picked file until its record is acknowledged", async () => {
	const device = await createOfflineGarage();
	await device.createEntry("new", {}, [buildPickedPdf("receipt")]);
	expect([...device.fileStore.sourcesByPath.values()]).toEqual(["file:///receipt.pdf"]);

	await reconnect(device);

	expect(device.fileStore.sourcesByPath.size).toBe(0);
});

it("evicts caches, and no operation, when storage is full", async () => {
	const device = await createOfflineGarage();
	await device.createEntry("first");
	AsyncStorage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));

	await device.createEntry("second");

	expect(await AsyncStorage.getAllKeys()).toEqual([
		"v1/queue/user-1/1",
		"v1/queue/user-1/2",
	]);
});

it("rejects a write that cannot be stored at all", async () => {
	const device = await createOfflineGarage();
	AsyncStorage.multiSet
		.mockRejectedValueOnce(new Error("full"))
		.mockRejectedValueOnce(new Error("full"));

	await expect(device.createEntry("new")).rejects.toMatchObject({
		code: "device_storage_full",
	});
});
