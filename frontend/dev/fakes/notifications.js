/** Returns notifications that live in memory. `onShow` receives each immediate one and a function that taps it. */
export const createFakeNotifications = ({
	permission = "granted",
	launchPath = null,
	onShow,
} = {}) => {
	const tapHandlers = new Set();
	const notifications = {
		permission,
		shown: [],
		schedule: [],
		tapNotification: ({ path }) => tapHandlers.forEach(handler => handler(path)),

		getPermission: async () => notifications.permission,
		requestPermission: async () => (notifications.permission = "granted"),
		showNotification: async notification => {
			notifications.shown.push(notification);
			onShow?.(notification, () => notifications.tapNotification(notification));
		},
		replaceSchedule: async schedule => {
			notifications.schedule = schedule;
		},
		clearAll: () => notifications.replaceSchedule([]),
		takeLaunchPath: () => launchPath,
		onTap: handler => {
			tapHandlers.add(handler);
			return () => tapHandlers.delete(handler);
		},
	};
	return notifications;
};
