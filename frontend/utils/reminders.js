import { isNotNil, pick, sortBy } from "es-toolkit";

import { LIMITS } from "../constants";
import { addCalendarMonths, getToday, getYear } from "./dates";

/** @typedef {import("../services/api/schema").Reminder} Reminder */

const STATE_ORDER = ["due", "active", "done"];

export const isDueByMileage = (reminder, latestMileage) =>
	isNotNil(reminder.dueMileage) && latestMileage >= reminder.dueMileage;

/** @param {Reminder} reminder */
export const evaluateReminderState = (reminder, latestMileage, today) => {
	if (reminder.state === "done") return "done";
	const isDueByDate = isNotNil(reminder.dueDate) && today >= reminder.dueDate;
	return isDueByDate || isDueByMileage(reminder, latestMileage) ? "due" : "active";
};

/** Orders reminders by state, then by the nearest date, then by the nearest mileage. */
export const sortByUrgency = reminders =>
	sortBy(reminders, [
		reminder => STATE_ORDER.indexOf(reminder.state),
		reminder => reminder.dueDate ?? "9999",
		reminder => reminder.dueMileage ?? Infinity,
	]);

export const isRepeating = reminder =>
	Boolean(reminder.repeatMonths || reminder.repeatDistance);

/**
 * Predicts the reminder that the server creates when `reminder` is completed.
 *
 * @param {Reminder} reminder
 * @param {import("../services/api/schema").ReminderCompletion} completion
 */
export const buildSuccessor = (reminder, { successorId, completedOn, mileage }) => {
	const countsFromDue = reminder.recurrenceBasis === "due";
	const baseDate = countsFromDue ? (reminder.dueDate ?? completedOn) : completedOn;
	const baseMileage = countsFromDue ? (reminder.dueMileage ?? mileage) : mileage;
	return {
		...pick(reminder, [
			"vehicleId",
			"title",
			"repeatMonths",
			"repeatDistance",
			"recurrenceBasis",
		]),
		id: successorId,
		state: "active",
		dueDate: reminder.repeatMonths
			? addCalendarMonths(baseDate, reminder.repeatMonths)
			: null,
		dueMileage: reminder.repeatDistance
			? Math.min(baseMileage + reminder.repeatDistance, LIMITS.mileage)
			: null,
	};
};

export const REMINDER_PRESETS = {
	oilChange: { repeatMonths: 12, distanceByUnit: { km: 5000, mi: 3000 } },
	brakeFluid: { repeatMonths: 24 },
	inspection: { repeatMonths: 24, recurrenceBasis: "due" },
	insurance: { repeatMonths: 12, recurrenceBasis: "due" },
	winterStorage: { repeatMonths: 12, recurrenceBasis: "due", monthAndDay: "11-01" },
};

const findNextOccurrence = (monthAndDay, today) => {
	const thisYearsDate = `${getYear(today)}-${monthAndDay}`;
	return thisYearsDate > today ? thisYearsDate : addCalendarMonths(thisYearsDate, 12);
};

/** Returns the due and repeat values of a preset, counted from today and the latest mileage. */
export const buildPresetReminder = (presetName, vehicle) => {
	const { repeatMonths, recurrenceBasis, distanceByUnit, monthAndDay } =
		REMINDER_PRESETS[presetName];
	const repeatDistance = distanceByUnit?.[vehicle.mileageUnit];
	return {
		repeatMonths,
		repeatDistance,
		recurrenceBasis,
		dueDate: monthAndDay
			? findNextOccurrence(monthAndDay, getToday())
			: addCalendarMonths(getToday(), repeatMonths),
		dueMileage: repeatDistance && vehicle.latestMileage + repeatDistance,
	};
};
