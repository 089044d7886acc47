import { act, screen } from "@testing-library/react-native";

import { createFakeNotifications } from "../../dev/fakes/notifications";
import { fillFields, press } from "../../test/actions";
import { advanceTime, setOnline } from "../../test/device";
import { buildReminder, buildVehicle } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

const REMINDERS_PATH = "/vehicles/vehicle-1/reminders";
const NOTIFICATION_PATH = "vehicles/vehicle-1?tab=reminders";

const renderReminders = (reminders = [], adapters = {}) =>
	renderScreen("VehicleDetail", {
		params: { vehicleId: "vehicle-1", tab: "reminders" },
		data: { "/vehicles": [buildVehicle()], [REMINDERS_PATH]: reminders },
		adapters,
	});

const savePreset = async name => {
	await press("Add reminder");
	await press(name);
	await press("Save");
};

const updateMileage = async mileage => {
	await press("Update mileage");
	await fillFields({ Mileage: mileage });
	await press("Save");
};

it("fills a preset from today and the latest mileage", async () => {
	const { api } = await renderReminders();

	await savePreset("Oil change");

	expect(api.data[REMINDERS_PATH]).toMatchObject([
		{
			dueDate: "2027-06-15",
			dueMileage: 104_500,
			repeatMonths: 12,
			repeatDistance: 5000,
		},
	]);
});

it("ignores the fields of a trigger that is switched off", async () => {
	const { getLastRequest } = await renderReminders();
	await press("Add reminder");
	await press("Oil change");
	await press("Mileage", "radio");

	await press("Save");

	expect(getLastRequest(`POST ${REMINDERS_PATH}`).body).not.toHaveProperty("dueDate");
});

it("asks for permission with the first reminder and schedules it for 09:00", async () => {
	const { adapters } = await renderReminders([], {
		notifications: createFakeNotifications({ permission: "undetermined" }),
	});

	await savePreset("Winter storage");

	expect(adapters.notifications.schedule).toMatchObject([
		{ date: new Date("2026-11-01T09:00:00"), path: NOTIFICATION_PATH },
	]);
});

it("makes a due reminder active again when a mileage typo is corrected", async () => {
	await renderReminders([buildReminder({ dueMileage: 100_000 })]);
	await setOnline(false);
	await updateMileage("996000");
	expect(screen.getByText("Due")).toBeOnTheScreen();

	await updateMileage("99600");

	expect(screen.queryByText("Due")).not.toBeOnTheScreen();
});

it("shows the successor of a repeating reminder that is completed offline", async () => {
	await renderReminders([buildReminder({ dueDate: "2026-06-01", repeatMonths: 6 })]);
	await setOnline(false);
	await press("Mark Oil change as done");

	await press("Mark as done");

	expect(screen.getByText("15 Dec 2026")).toBeOnTheScreen();
	expect(screen.getByText("Done on 15 Jun 2026")).toBeOnTheScreen();
});

it("opens the vehicle's reminders when a notification is tapped", async () => {
	const { adapters } = await renderScreen("Account", {
		data: { "/vehicles": [buildVehicle()] },
	});

	await act(async () =>
		adapters.notifications.tapNotification({ path: NOTIFICATION_PATH }),
	);
	await advanceTime();

	expect(screen.getByRole("tab", { name: "Reminders" })).toBeSelected();
});

it("opens the vehicle's reminders when a notification starts the app", async () => {
	await renderScreen(null, {
		data: { "/vehicles": [buildVehicle()] },
		adapters: {
			notifications: createFakeNotifications({ launchPath: NOTIFICATION_PATH }),
		},
	});

	expect(await screen.findByRole("tab", { name: "Reminders" })).toBeSelected();
});
