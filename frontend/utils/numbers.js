import { BigNumber } from "bignumber.js";

const FRACTION_PATTERN = /^(.*)([.,])(\d{1,2}|-)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$/;

export const getDecimalMark = locale => new Intl.NumberFormat(locale).format(1.5)[1];

/**
 * Parses a non-negative number as typed in `locale`. A mark before one or two final digits
 * is a decimal mark in every locale.
 *
 * @returns {string | null} A decimal string, or null if `text` is invalid or ambiguous.
 */
export const parseAmount = (text, locale) => {
	const normalized = text.trim().replace(/\s/g, " ");
	const [, integerPart = normalized, typedMark, fraction = "0"] =
		FRACTION_PATTERN.exec(normalized) ?? [];

	if (!/^\d+$/.test(integerPart)) {
		const [, groupMark, secondGroup] = GROUPED_PATTERN.exec(integerPart) ?? [];
		const isAmbiguous =
			!typedMark && !secondGroup && groupMark === getDecimalMark(locale);
		if (!groupMark || groupMark === typedMark || isAmbiguous) return null;
	}
	return new BigNumber(
		`${integerPart.replace(/\D/g, "")}.${fraction.replace("-", "0")}`,
	).toFixed();
};

/**
 * Sums amounts per currency. Currencies are never converted.
 *
 * @param {{amount: string, currency: string}[]} values
 */
export const sumByCurrency = values => {
	const totals = new Map();
	for (const { amount, currency } of values) {
		totals.set(currency, new BigNumber(amount).plus(totals.get(currency) ?? 0));
	}
	return [...totals].map(([currency, total]) => ({ currency, amount: total.toFixed() }));
};

export const computePercentChange = (first, latest) =>
	new BigNumber(latest).minus(first).dividedBy(first).times(100).toNumber();
