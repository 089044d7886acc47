import { memoize } from "es-toolkit";

import { BYTES_PER_MIB } from "../constants";
import { getToday, parseCalendarDate, toCalendarDate } from "./dates";
import { getDecimalMark } from "./numbers";

const NO_BREAK_SPACE = "\u00a0";

/** Returns the formatting functions of `locale`. They use only Intl features that Hermes has. */
export const createFormatter = memoize(locale => {
	// Constructing an Intl format is slow on Hermes, so each is built once.
	const cacheOptions = { getCacheKey: JSON.stringify };
	const getNumberFormat = memoize(
		options => new Intl.NumberFormat(locale, options),
		cacheOptions,
	);
	const getDateFormat = memoize(
		options => new Intl.DateTimeFormat(locale, options),
		cacheOptions,
	);

	const formatNumber = (value, digitCount = 0, options = {}) =>
		getNumberFormat({
			...options,
			minimumFractionDigits: digitCount,
			maximumFractionDigits: digitCount,
		}).format(Number(value));

	// A calendar date or a timestamp is formatted as its local date.
	const formatDateParts = (value, options) =>
		getDateFormat({ ...options, timeZone: "UTC" }).format(
			new Date(toCalendarDate(parseCalendarDate(value))),
		);
	const formatDayMonth = value =>
		formatDateParts(value, { day: "numeric", month: "short" });
	const formatMoney = (amount, currency) =>
		formatNumber(amount, Number.isInteger(Number(amount)) ? 0 : 2, {
			style: "currency",
			currency,
		});

	return {
		locale,
		formatNumber,
		formatMoney,
		formatDayMonth,
		formatTotals: totals =>
			totals.map(total => formatMoney(total.amount, total.currency)).join(" + "),
		formatDistance: (distance, unit) => formatNumber(distance) + NO_BREAK_SPACE + unit,
		formatDate: value =>
			formatDateParts(value, { day: "numeric", month: "short", year: "numeric" }),
		formatMonthYear: value => formatDateParts(value, { month: "short", year: "numeric" }),
		formatRecentTime: timestamp =>
			toCalendarDate(new Date(timestamp)) === getToday()
				? getDateFormat({ hour: "numeric", minute: "2-digit" }).format(
						new Date(timestamp),
					)
				: formatDayMonth(timestamp),
		formatPercentChange: (percent, digitCount = 1) =>
			(percent < 0 ? "−" : "+") +
			formatNumber(Math.abs(percent) / 100, digitCount, { style: "percent" }),
		formatFileSize: sizeBytes =>
			sizeBytes < BYTES_PER_MIB
				? `${formatNumber(Math.ceil(sizeBytes / 1024))}${NO_BREAK_SPACE}kB`
				: `${formatNumber(sizeBytes / BYTES_PER_MIB, 1)}${NO_BREAK_SPACE}MB`,
		/** Returns the text of a number field, which parseAmount reads back unchanged. */
		formatInput: value =>
			String(value ?? "")
				.replace(/\.\d$/, "$&0")
				.replace(".", getDecimalMark(locale)),
	};
});
