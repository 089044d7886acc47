import { buildVehicle, recordBuilders } from "./factories";
import { createFakeApi } from "../dev/fakes/api";
import { createMemoryFileStore } from "../dev/fakes/memoryFileStore";
import { createApiClient } from "../services/api/client";
import { openGarage } from "../services/garage/garage";
import { createMediaFiles } from "../services/mediaFiles";
import { createCacheStorage } from "../services/storage/cacheStorage";
import { createUploader } from "../services/uploader";
import { AppError } from "../utils/AppError";

export const ENTRIES_PATH = "/vehicles/vehicle-1/entries";

const getEntryTarget = recordId => ({
	resource: "entries",
	vehicleId: "vehicle-1",
	recordId,
	label: recordId,
});

/** Returns a synced offline garage with one vehicle and `entries`, without any screen. */
export const createTestGarage = async (entries = []) => {
	const userId = "user-1";
	const server = createFakeApi(
		{ "/vehicles": [buildVehicle()], [ENTRIES_PATH]: entries },
		recordBuilders,
	);
	const fileStore = createMemoryFileStore();
	const api = createApiClient({
		apiUrl: "https://api.example.com",
		token: "token",
		onUnauthorized: () => {},
		fileStore,
		httpAdapter: server.httpAdapter,
	});

	const open = () =>
		openGarage({
			userId,
			api,
			fileStore,
			uploader: createUploader(api),
			cacheStorage: createCacheStorage(userId),
			mediaFiles: createMediaFiles({ userId, api, fileStore }),
			onChange: () => {},
			reportError: error => error instanceof AppError || console.error(error),
		});

	const device = {
		server,
		fileStore,
		garage: await open(),
		listOperations: () => device.garage.queueStore.getState().operations,
		readEntries: async () =>
			(await device.garage.readResource("entries", { vehicleId: "vehicle-1" })).items,
		createEntry: (id, values, attachments = []) =>
			device.garage.saveRecord(getEntryTarget(id), {
				values: {
					date: "2026-01-01",
					title: id,
					attachmentIds: attachments.map(file => file.id),
					...values,
				},
				attachments,
			}),
		updateEntry: (previous, values) =>
			device.garage.saveRecord(getEntryTarget(previous.id), { previous, values }),
		deleteEntry: id => device.garage.deleteRecord(getEntryTarget(id)),
		restart: async () => {
			device.garage.close();
			device.garage = await open();
		},
	};
	await device.garage.syncGarage();
	return device;
};

export const buildPickedPdf = id => ({
	id,
	key: `local-${id}.pdf`,
	name: `${id}.pdf`,
	mimeType: "application/pdf",
	uri: `file:///${id}.pdf`,
});
