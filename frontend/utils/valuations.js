import { uniqBy } from "es-toolkit";

import { computePercentChange, sumByCurrency } from "./numbers";

/** @typedef {import("../services/api/schema").Valuation} Valuation */

/**
 * Compares the latest valuation with the first one in the same currency.
 *
 * @param {Valuation[]} valuations One vehicle's, newest first, at least one.
 */
export const summarizeValuations = valuations => {
	const [latest] = valuations;
	const series = valuations
		.filter(valuation => valuation.currency === latest.currency)
		.reverse();
	const percentChange =
		series.length > 1 ? computePercentChange(series[0].amount, latest.amount) : null;
	return { latest, series, percentChange };
};

/**
 * Sums the latest valuation of each of `vehicles` per currency.
 *
 * @param {Valuation[]} valuations Newest first.
 */
export const sumLatestValuations = (valuations, vehicles) => {
	const vehicleIds = new Set(vehicles.map(vehicle => vehicle.id));
	return sumByCurrency(
		uniqBy(valuations, valuation => valuation.vehicleId).filter(valuation =>
			vehicleIds.has(valuation.vehicleId),
		),
	);
};
