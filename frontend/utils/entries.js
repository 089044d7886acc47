import { groupBy, isNotNil, orderBy } from "es-toolkit";

import { getYear } from "./dates";
import { sumByCurrency } from "./numbers";
import { joinDetails } from "./text";

/** @typedef {import("../services/api/schema").ServiceEntry} ServiceEntry */

/**
 * Returns the greater of `vehicle.mileage` and the mileage of the newest entry that has one.
 *
 * @param {ServiceEntry[]} entries
 */
export const computeLatestMileage = (vehicle, entries) => {
	const entriesWithMileage = entries.filter(entry => isNotNil(entry.mileage));
	const [newestEntry] = orderBy(
		entriesWithMileage,
		["date", "mileage"],
		["desc", "desc"],
	);
	return Math.max(vehicle.mileage, newestEntry?.mileage ?? 0);
};

/**
 * Returns list rows: each year with its spending, followed by its entries. When older
 * entries are not loaded, the last year has no totals, because they would be partial.
 *
 * @param {ServiceEntry[]} entries Newest first.
 */
export const buildHistoryRows = (entries, { hasOlderEntries }) => {
	const years = Object.entries(groupBy(entries, entry => getYear(entry.date))).reverse();
	return years.flatMap(([year, yearEntries], index) => {
		const isPartial = hasOlderEntries && index === years.length - 1;
		const costs = yearEntries
			.filter(entry => isNotNil(entry.cost))
			.map(entry => ({ amount: entry.cost, currency: entry.currency }));
		return [
			{ id: year, year, totals: isPartial ? [] : sumByCurrency(costs) },
			...yearEntries.map(entry => ({ id: entry.id, entry })),
		];
	});
};

/** Returns the date of `entry`, and its mileage if it has one. */
export const formatEntryFacts = (entry, mileageUnit, { formatDate, formatDistance }) =>
	joinDetails(
		formatDate(entry.date),
		isNotNil(entry.mileage) && formatDistance(entry.mileage, mileageUnit),
	);

/** Whether a verified entry was written for a car described differently from `vehicle`. */
export const hasIdentityMismatch = (entry, vehicle) =>
	Boolean(entry.verified && entry.verifiedVehicle) &&
	["year", "make", "model", "vin"].some(
		field => entry.verifiedVehicle[field] !== vehicle[field],
	);
