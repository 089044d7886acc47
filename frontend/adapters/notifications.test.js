import * as Notifications from "expo-notifications";

import { createNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
	SchedulableTriggerInputTypes: { DATE: "date" },
	AndroidImportance: { HIGH: 6 },
	setNotificationHandler: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	scheduleNotificationAsync: jest.fn(),
	cancelAllScheduledNotificationsAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn(),
}));

const notification = { title: "Oil change is due", body: "911 T", path: "vehicles/1" };
const tapResponse = {
	notification: { request: { content: { data: { path: "vehicles/1" } } } },
};

it("shows notifications while the app is in the foreground", async () => {
	createNotifications();

	const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
	expect(await handleNotification()).toMatchObject({
		shouldShowBanner: true,
		shouldShowList: true,
	});
});

it.each([
	[{ status: "granted", granted: true }, "granted"],
	[{ status: "undetermined", canAskAgain: true }, "undetermined"],
	[{ status: "denied", canAskAgain: true }, "undetermined"],
	[{ status: "denied", canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (response, expected) => {
	Notifications.getPermissionsAsync.mockResolvedValue(response);

	expect(await createNotifications().getPermission()).toBe(expected);
});

it("creates the channel before it requests permission", async () => {
	Notifications.requestPermissionsAsync.mockImplementation(async () => ({
		granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
	}));

	expect(await createNotifications().requestPermission("Reminders")).toBe("granted");
});

it("schedules with a typed trigger, without which it would fire at once", async () => {
	const date = new Date("2026-07-01T09:00:00");

	await createNotifications().replaceSchedule([{ ...notification, date }]);

	expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
	expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
		type: "date",
		date,
		channelId: "reminders",
	});
});

it("shows an immediate notification through a channel trigger", async () => {
	await createNotifications().showNotification(notification);

	expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
		channelId: "reminders",
	});
});

it("consumes the notification that started the app", () => {
	Notifications.getLastNotificationResponse.mockReturnValue(tapResponse);

	expect(createNotifications().takeLaunchPath()).toBe("vehicles/1");
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("passes the path of a tapped notification to the handler", () => {
	const handler = jest.fn();
	createNotifications().onTap(handler);

	Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapResponse);

	expect(handler).toHaveBeenCalledWith("vehicles/1");
});
