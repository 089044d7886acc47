import { setHours } from "date-fns/setHours";
import { isEqual, sortBy } from "es-toolkit";

import { parseCalendarDate } from "../utils/dates";
import { isDueByMileage } from "../utils/reminders";
import { formatVehicleTitle } from "../utils/text";

const NOTIFICATION_HOUR = 9;
// iOS keeps at most 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;
const DUE_IDS_NAME = "dueReminderIds";

/**
 * Returns a function that makes the device's notifications match the reminders: one at 09:00
 * on each due date, and an immediate one when mileage makes a reminder due.
 */
export const createReminderScheduler = ({
	readReminders,
	notifications,
	cacheStorage,
	i18n,
	isEnabled,
}) => {
	let currentSchedule;
	let lastRun = Promise.resolve();

	const buildNotification = reminder => ({
		title: i18n.t("reminders.isDue", { title: reminder.title }),
		body: formatVehicleTitle(reminder.vehicle),
		path: `vehicles/${reminder.vehicleId}?tab=reminders`,
	});

	const listDateNotifications = reminders => {
		const upcoming = reminders
			.filter(
				reminder =>
					reminder.state !== "done" &&
					reminder.dueDate &&
					!isDueByMileage(reminder, reminder.vehicle.latestMileage),
			)
			.map(reminder => ({
				...buildNotification(reminder),
				date: setHours(parseCalendarDate(reminder.dueDate), NOTIFICATION_HOUR),
			}))
			.filter(({ date }) => date > new Date());
		return sortBy(upcoming, [({ date }) => date.getTime()]).slice(0, MAX_SCHEDULED_COUNT);
	};

	// Without stored ids, as after a sign-in, the due reminders are not new transitions.
	const takeNewlyDue = async reminders => {
		const dueReminders = reminders.filter(reminder => reminder.state === "due");
		const dueIds = dueReminders.map(({ id }) => id);
		const previousIds = await cacheStorage.readValue(DUE_IDS_NAME);
		if (!isEqual(dueIds, previousIds))
			await cacheStorage.writeValue(DUE_IDS_NAME, dueIds);
		return dueReminders.filter(({ id }) => previousIds && !previousIds.includes(id));
	};

	const reconcileNotifications = async () => {
		const reminders = await readReminders();
		const newlyDue = await takeNewlyDue(reminders);
		const canNotify = isEnabled() && (await notifications.getPermission()) === "granted";

		for (const reminder of newlyDue) {
			if (canNotify && isDueByMileage(reminder, reminder.vehicle.latestMileage))
				await notifications.showNotification(buildNotification(reminder));
		}
		const schedule = canNotify ? listDateNotifications(reminders) : [];
		if (!isEqual(schedule, currentSchedule))
			await notifications.replaceSchedule(schedule);
		currentSchedule = schedule;
	};

	// Runs are serialized, so that one transition cannot notify twice.
	return () => (lastRun = lastRun.then(reconcileNotifications, reconcileNotifications));
};
