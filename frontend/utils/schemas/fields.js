import { z } from "zod";

import { LIMITS } from "../../constants";
import { getToday } from "../dates";
import { parseAmount } from "../numbers";

const STANDARD_VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;
const MAX_AMOUNT = 999_999_999_999;

/** Returns a form error message: a key under `validation` in the locales, and its limit. */
export const encodeFieldError = ({ code, limit }) =>
	limit === undefined ? code : `${code}:${limit}`;

export const addFieldError = (context, field, fieldError) =>
	context.addIssue({
		code: "custom",
		path: [field],
		message: encodeFieldError(fieldError),
	});

export const createTextSchema = (limit = LIMITS.nameLength) =>
	z
		.string()
		.trim()
		.max(limit, encodeFieldError({ code: "too_long", limit }));

export const shortTextSchema = createTextSchema();
export const longTextSchema = createTextSchema(LIMITS.textLength);
export const nameSchema = shortTextSchema.min(1, "required");
export const requiredTextSchema = longTextSchema.min(1, "required");
export const emailSchema = z
	.string()
	.trim()
	.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, "invalid_email");
export const pastDateSchema = z
	.string()
	.refine(
		date => date >= `${LIMITS.firstModelYear}` && date <= getToday(),
		"date_out_of_range",
	);

/** Returns a schema from typed text to a decimal string, or to null for empty text. */
const createNumberTextSchema = (locale, { isRequired, invalidCode, findError }) =>
	z
		.string()
		.trim()
		.transform((text, context) => {
			const amount = parseAmount(text, locale);
			let fieldError;
			if (text === "") fieldError = isRequired && { code: "required" };
			else
				fieldError = amount === null ? { code: invalidCode } : findError(Number(amount));

			if (fieldError)
				context.addIssue({
					code: "custom",
					message: encodeFieldError(fieldError),
					continue: true,
				});
			return amount;
		});

export const createAmountSchema = (
	locale,
	{ isRequired = false, isPositive = false } = {},
) =>
	createNumberTextSchema(locale, {
		isRequired,
		invalidCode: "invalid_amount",
		findError: value => {
			if (isPositive && value === 0) return { code: "not_positive" };
			return value > MAX_AMOUNT && { code: "too_large", limit: MAX_AMOUNT };
		},
	});

export const createIntegerSchema = (
	locale,
	{ isRequired = false, min = 0, max = LIMITS.mileage } = {},
) =>
	createNumberTextSchema(locale, {
		isRequired,
		invalidCode: "invalid_integer",
		findError: value => {
			if (!Number.isInteger(value)) return { code: "invalid_integer" };
			if (value < min) return { code: "too_small", limit: min };
			return value > max && { code: "too_large", limit: max };
		},
	}).transform(amount => (amount === null ? null : Number(amount)));

const isModelYear = text =>
	/^\d{4}$/.test(text) &&
	Number(text) >= LIMITS.firstModelYear &&
	Number(text) <= new Date().getFullYear();

export const createYearSchema = ({ isRequired = false } = {}) =>
	z
		.string()
		.trim()
		.refine(text => isModelYear(text) || (text === "" && !isRequired), "invalid_year")
		.transform(text => (text === "" ? null : Number(text)));

export const vinSchema = z.string().trim().toUpperCase();

/** A refinement for an object with `year` and `vin`. */
export const checkVin = ({ year, vin }, context) => {
	if (vin !== "" && year >= LIMITS.standardVinYear && !STANDARD_VIN_PATTERN.test(vin)) {
		addFieldError(context, "vin", { code: "invalid_vin" });
	} else if (vin.length > LIMITS.vinLength) {
		addFieldError(context, "vin", { code: "too_long", limit: LIMITS.vinLength });
	}
};
