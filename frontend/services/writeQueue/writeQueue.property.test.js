import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { pick, sortBy } from "es-toolkit";
import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";

import { createNetworkError, createProblem } from "../../dev/fakes/api";
import { buildPickedPdf, createTestGarage, ENTRIES_PATH } from "../../test/garage";

const FAULTS = {
	none: (request, handleWithStore) => handleWithStore(request),
	droppedRequest: () => Promise.reject(createNetworkError()),
	droppedResponse: (request, handleWithStore) => {
		handleWithStore(request);
		throw createNetworkError();
	},
	serverError: () => Promise.reject(createProblem(503, { code: "unavailable" })),
	unauthorized: () => Promise.reject(createProblem(401, { code: "unauthenticated" })),
};

// Each step changes the device and `expectedEntries` alike. Saves are not awaited, because they wait for the clock.
const STEPS = {
	create: ({ device, expectedEntries, name }) => {
		device.createEntry(name);
		expectedEntries.push({ id: name, title: name, attachmentIds: [] });
	},
	createWithFile: ({ device, expectedEntries, name }) => {
		device.createEntry(name, {}, [buildPickedPdf(`file-${name}`)]);
		expectedEntries.push({ id: name, title: name, attachmentIds: [`file-${name}`] });
	},
	edit: ({ device, target, name }) => {
		if (!target) return;
		device.updateEntry(target, { title: name });
		target.title = name;
	},
	delete: async ({ device, expectedEntries, target }) => {
		if (!target) return;
		await device.deleteEntry(target.id);
		expectedEntries.splice(expectedEntries.indexOf(target), 1);
	},
	restart: ({ device }) => device.restart(),
	toggleConnection: () => onlineManager.setOnline(!onlineManager.isOnline()),
	wait: () => jest.advanceTimersByTimeAsync(3000),
};

const summarizeEntries = entries =>
	sortBy(entries, ["id"]).map(entry => pick(entry, ["id", "title", "attachmentIds"]));

const stepsArbitrary = array(
	record({ type: constantFrom(...Object.keys(STEPS)), targetIndex: nat(20) }),
	{ maxLength: 30, size: "max" },
);
const faultsArbitrary = array(constantFrom(...Object.keys(FAULTS)), {
	maxLength: 40,
	size: "max",
});

it("neither loses nor duplicates a write under faults and restarts", async () => {
	jest.spyOn(Math, "random").mockReturnValue(0.5);
	const syncProperty = asyncProperty(
		stepsArbitrary,
		faultsArbitrary,
		async (steps, faults) => {
			await AsyncStorage.clear();
			onlineManager.setOnline(true);
			const device = await createTestGarage();
			const remainingFaults = [...faults];
			device.server.stubRoute("*", (...args) =>
				FAULTS[remainingFaults.shift() ?? "none"](...args),
			);
			const expectedEntries = [];

			for (const [stepIndex, { type, targetIndex }] of steps.entries()) {
				await STEPS[type]({
					device,
					expectedEntries,
					name: `step-${stepIndex}`,
					target: expectedEntries[targetIndex % expectedEntries.length],
				});
				await jest.advanceTimersByTimeAsync(10);
				expect(summarizeEntries(await device.readEntries())).toEqual(
					summarizeEntries(expectedEntries),
				);
			}
			onlineManager.setOnline(true);
			device.garage.flushQueue();
			await jest.runAllTimersAsync();

			expect(device.listOperations()).toEqual([]);
			expect(summarizeEntries(device.server.data[ENTRIES_PATH])).toEqual(
				summarizeEntries(expectedEntries),
			);
			expect(device.server.data["/vehicles/vehicle-1/documents"] ?? []).toHaveLength(
				steps.filter(({ type }) => type === "createWithFile").length,
			);
		},
	);

	await assert(syncProperty, { seed: 20270109, numRuns: 150 });
});
