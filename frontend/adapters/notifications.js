import * as Notifications from "expo-notifications";

const CHANNEL_ID = "reminders";

const convertPermission = ({ granted, status, canAskAgain }) => {
	if (granted) return "granted";
	// Android 13 reports "denied" before the first request, with canAskAgain set.
	return status === "undetermined" || canAskAgain ? "undetermined" : "denied";
};

const scheduleNotification = ({ title, body, path }, trigger) =>
	Notifications.scheduleNotificationAsync({
		content: { title, body, data: { path } },
		trigger: { ...trigger, channelId: CHANNEL_ID },
	});

const getResponsePath = response =>
	response?.notification.request.content.data?.path ?? null;

/** Returns local notifications. A notification is `{title, body, path}`, where `path` is a deep link path. */
export const createNotifications = () => {
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	return {
		/** Resolves with "granted", "denied" or "undetermined". */
		getPermission: async () =>
			convertPermission(await Notifications.getPermissionsAsync()),

		requestPermission: async channelName => {
			// Android shows its prompt only once a channel exists.
			await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
				name: channelName,
				importance: Notifications.AndroidImportance.HIGH,
			});
			return (await Notifications.requestPermissionsAsync()).granted
				? "granted"
				: "denied";
		},

		showNotification: notification => scheduleNotification(notification),

		/** Replaces all pending notifications with `schedule`, whose items also have a future `date`. */
		replaceSchedule: async schedule => {
			await Notifications.cancelAllScheduledNotificationsAsync();
			for (const notification of schedule) {
				await scheduleNotification(notification, {
					type: Notifications.SchedulableTriggerInputTypes.DATE,
					date: notification.date,
				});
			}
		},

		clearAll: () =>
			Promise.all([
				Notifications.cancelAllScheduledNotificationsAsync(),
				Notifications.dismissAllNotificationsAsync(),
			]),

		/** Returns the path of the notification that started the app, once. */
		takeLaunchPath: () => {
			const path = getResponsePath(Notifications.getLastNotificationResponse());
			Notifications.clearLastNotificationResponse();
			return path;
		},

		/** Calls `handler` with the path of each tapped notification until the returned function is called. */
		onTap: handler => {
			const subscription = Notifications.addNotificationResponseReceivedListener(
				response => handler(getResponsePath(response)),
			);
			return () => subscription.remove();
		},
	};
};
