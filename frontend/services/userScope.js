import { focusManager, onlineManager } from "@tanstack/react-query";
import { debounce } from "es-toolkit";

import { createApiClient } from "./api/client";
import { openGarage } from "./garage/garage";
import { createMediaFiles } from "./mediaFiles";
import { createRealtimeClient } from "./realtime";
import { createReminderScheduler } from "./reminderScheduler";
import { persistResults } from "./resultCache";
import { createCacheStorage } from "./storage/cacheStorage";
import { createUploader } from "./uploader";

const RECONCILE_DELAY_MS = 100;

/** The query keys that each kind of event outdates. "garage" needs a sync. */
const OUTDATED_KEYS = {
	grant: ["garage", "grants", "counts"],
	entry: ["garage"],
	reminder: ["garage"],
	listing: ["listings", "favorites"],
	conversation: ["conversations", "counts"],
	transfer: ["garage", "transfers", "listings"],
	pro: ["garage", "business", "user", "counts"],
	session: ["user"],
};

/**
 * Starts the services that belong to one session, or to a guest when `userId` is null.
 * They keep `token` for life, so a late request can never act as the next user.
 */
export const openUserScope = async ({
	userId,
	token,
	adapters,
	config,
	queryClient,
	i18n,
	areNotificationsEnabled,
	onUnauthorized,
	reportError,
}) => {
	const { fileStore, notifications } = adapters;
	const storageId = userId ?? "guest";
	let isOpen = true;

	const api = createApiClient({
		apiUrl: config.apiUrl,
		token,
		onUnauthorized,
		fileStore,
		httpAdapter: adapters.httpAdapter,
	});
	const uploader = createUploader(api);
	const cacheStorage = createCacheStorage(storageId);
	const mediaFiles = createMediaFiles({ userId: storageId, api, fileStore });
	const realtime = createRealtimeClient({
		url: api.buildUrl("/ws").replace(/^http/, "ws"),
		token,
		createSocket: adapters.createSocket,
	});
	const pushGateway = adapters.createPushGateway(realtime);

	const reconcileNotifications = createReminderScheduler({
		readReminders: () => garage.readResource("reminders"),
		isEnabled: () => isOpen && areNotificationsEnabled(),
		notifications,
		cacheStorage,
		i18n,
	});
	const scheduleReminders = debounce(
		() => userId && isOpen && reconcileNotifications().catch(reportError),
		RECONCILE_DELAY_MS,
	);
	const handleGarageChange = () => {
		queryClient.invalidateQueries({ queryKey: ["garage"] });
		scheduleReminders();
	};
	const garage = await openGarage({
		userId: storageId,
		api,
		uploader,
		fileStore,
		cacheStorage,
		mediaFiles,
		reportError,
		onChange: handleGarageChange,
	});

	const refreshGarage = () => {
		if (!userId) return;
		handleGarageChange();
		garage.flushQueue();
		if (onlineManager.isOnline()) garage.syncGarage().catch(reportError);
	};

	const refreshAll = () => {
		refreshGarage();
		queryClient.invalidateQueries({}, { cancelRefetch: false });
	};

	const handleEvent = event => {
		// Events that were published while the socket was closed are lost.
		if (event.type === "ready") refreshAll();
		for (const key of OUTDATED_KEYS[event.type.split(".")[0]] ?? []) {
			if (key === "garage") refreshGarage();
			else queryClient.invalidateQueries({ queryKey: [key] });
		}
	};

	const handlePush = event => {
		if (event.type !== "entry.created" || !areNotificationsEnabled()) return;
		notifications
			.showNotification({
				title: i18n.t("entries.pushTitle"),
				body: i18n.t("entries.pushBody"),
				path: `vehicles/${event.vehicleId}`,
			})
			.catch(reportError);
	};

	const resumeIfActive = isActive => {
		if (!isActive) return;
		realtime.connect();
		refreshGarage();
	};

	const stopFunctions = [
		await persistResults(queryClient, cacheStorage),
		realtime.subscribe(handleEvent),
		pushGateway.onReceive(handlePush),
		onlineManager.subscribe(isOnline =>
			isOnline ? resumeIfActive(true) : realtime.disconnect(),
		),
		focusManager.subscribe(resumeIfActive),
		realtime.disconnect,
		garage.close,
		scheduleReminders.cancel,
	];
	mediaFiles.clearClientFiles().catch(reportError);
	pushGateway.register().catch(reportError);
	resumeIfActive(true);

	return {
		id: storageId,
		api,
		uploader,
		mediaFiles,
		realtime,
		garage,
		refreshAll,
		scheduleReminders,

		close: () => {
			isOpen = false;
			stopFunctions.forEach(stop => stop());
		},

		/** Deletes everything of this user on the device except the write queue. */
		clearCaches: () =>
			Promise.all([
				cacheStorage.clearValues(),
				mediaFiles.clearAllFiles(),
				notifications.clearAll(),
			]),
	};
};
