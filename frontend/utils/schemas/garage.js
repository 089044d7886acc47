import { z } from "zod";

import { LIMITS } from "../../constants";
import { getToday } from "../dates";
import {
	checkVin,
	createAmountSchema,
	createIntegerSchema,
	createYearSchema,
	emailSchema,
	longTextSchema,
	nameSchema,
	pastDateSchema,
	shortTextSchema,
	vinSchema,
} from "./fields";

// Fields that only pickers and switches set are always valid, and pass through looseObject.

export const createVehicleSchema = locale =>
	z
		.looseObject({
			year: createYearSchema({ isRequired: true }),
			make: nameSchema,
			model: nameSchema,
			vin: vinSchema,
			mileage: createIntegerSchema(locale, { isRequired: true }),
			engine: shortTextSchema,
			color: shortTextSchema,
		})
		.superRefine(checkVin);

export const createMileageSchema = locale =>
	z.object({ mileage: createIntegerSchema(locale, { isRequired: true }) });

export const createEntrySchema = locale =>
	z.looseObject({
		title: nameSchema,
		date: pastDateSchema,
		mileage: createIntegerSchema(locale),
		cost: createAmountSchema(locale),
		description: longTextSchema,
	});

export const createValuationSchema = locale =>
	z.looseObject({
		date: pastDateSchema,
		amount: createAmountSchema(locale, { isRequired: true, isPositive: true }),
	});

const hiddenFieldSchema = z.unknown().transform(() => null);

export const createReminderSchema = locale => {
	const dateFields = {
		dueDate: z.string("required"),
		repeatMonths: createIntegerSchema(locale, { min: 1, max: LIMITS.repeatMonths }),
	};
	const mileageFields = {
		dueMileage: createIntegerSchema(locale, { isRequired: true }),
		repeatDistance: createIntegerSchema(locale, { min: 1, max: LIMITS.repeatDistance }),
	};
	const createVariant = (trigger, hiddenFields) =>
		z.looseObject({
			trigger: z.literal(trigger),
			title: nameSchema,
			...dateFields,
			...mileageFields,
			...hiddenFields,
		});

	return z.discriminatedUnion("trigger", [
		createVariant("both"),
		createVariant("date", {
			dueMileage: hiddenFieldSchema,
			repeatDistance: hiddenFieldSchema,
		}),
		createVariant("mileage", {
			dueDate: hiddenFieldSchema,
			repeatMonths: hiddenFieldSchema,
		}),
	]);
};

export const createCompletionSchema = locale =>
	createMileageSchema(locale).extend({ completedOn: pastDateSchema });

export const documentNameSchema = z.object({ name: nameSchema });

export const grantSchema = z.looseObject({
	pro: z.looseObject({}, "required"),
	expiresAt: z
		.string()
		.refine(date => date >= getToday(), "date_in_past")
		.nullable(),
});

export const transferSchema = z.looseObject({ email: emailSchema });
