import { range } from "es-toolkit";

import { createI18n } from "./i18n";
import { createReminderScheduler } from "./reminderScheduler";
import { createFakeNotifications } from "../dev/fakes/notifications";
import { buildReminder, buildVehicle } from "../test/factories";
import { addCalendarMonths } from "../utils/dates";
import { createCacheStorage } from "./storage/cacheStorage";

/** Reconciles once per list of reminders, each time with a new scheduler, as after a restart. */
const reconcileInSequence = async (...reminderLists) => {
	const notifications = createFakeNotifications();
	for (const reminders of reminderLists) {
		await createReminderScheduler({
			readReminders: async () => reminders,
			notifications,
			cacheStorage: createCacheStorage("user-1"),
			i18n: createI18n("en"),
			isEnabled: () => true,
		})();
	}
	return notifications;
};

const buildDateReminder = (dueDate, state = "active") =>
	buildReminder({ dueDate, state, vehicle: buildVehicle() });
const activeList = [buildReminder({ dueMileage: 100_000, vehicle: buildVehicle() })];
const dueList = [
	buildReminder({
		dueMileage: 100_000,
		state: "due",
		vehicle: buildVehicle({ mileage: 100_200 }),
	}),
];

it("notifies once per transition to due", async () => {
	const { shown } = await reconcileInSequence(
		activeList,
		dueList,
		dueList,
		activeList,
		dueList,
	);

	expect(shown).toHaveLength(2);
});

it("does not notify for reminders that were due before sign-in", async () => {
	expect((await reconcileInSequence(dueList)).shown).toEqual([]);
});

it("schedules the nearest 60 dates", async () => {
	const { schedule } = await reconcileInSequence(
		range(70, 0, -1).map(monthCount =>
			buildDateReminder(addCalendarMonths("2026-06-15", monthCount)),
		),
	);

	expect(schedule).toHaveLength(60);
	expect(schedule[0].date).toEqual(new Date("2026-07-15T09:00:00"));
});

it.each([
	["08:00", 1],
	["09:01", 0],
])("at %s on the due date, schedules %d notifications", async (time, expectedCount) => {
	jest.setSystemTime(new Date(`2026-06-15T${time}:00`));

	const { schedule } = await reconcileInSequence([
		buildDateReminder("2026-06-15", "due"),
	]);

	expect(schedule).toHaveLength(expectedCount);
});
