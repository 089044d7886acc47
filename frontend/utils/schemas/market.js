import { z } from "zod";

import {
	addFieldError,
	checkVin,
	createAmountSchema,
	createIntegerSchema,
	createYearSchema,
	longTextSchema,
	shortTextSchema,
	vinSchema,
} from "./fields";

/** A draft may be incomplete; publishing validates it. */
const checkCompleteness = (listing, context) => {
	if (listing.isDraft) return;
	const isCar = listing.kind === "car";
	for (const field of isCar
		? ["year", "make", "model", "country"]
		: ["title", "country"]) {
		if (!listing[field]) addFieldError(context, field, { code: "required" });
	}
	if (!(Number(listing.price) > 0))
		addFieldError(context, "price", { code: "not_positive" });
	if (isCar && listing.photos.length === 0)
		addFieldError(context, "photos", { code: "photo_required" });
	checkVin(listing, context);
};

export const createListingSchema = locale =>
	z
		.looseObject({
			title: shortTextSchema,
			description: longTextSchema,
			price: createAmountSchema(locale),
			year: createYearSchema(),
			make: shortTextSchema,
			model: shortTextSchema,
			vin: vinSchema,
			mileage: createIntegerSchema(locale),
			engine: shortTextSchema,
			color: shortTextSchema,
			partNumber: shortTextSchema,
			fitsModels: z.string().transform(text =>
				text
					.split(/[,;\n]/)
					.map(model => model.trim())
					.filter(Boolean),
			),
		})
		.superRefine(checkCompleteness);

const createRangeSchema = boundSchema =>
	z
		.looseObject({ min: boundSchema, max: boundSchema })
		.superRefine(({ min, max }, context) => {
			if (min && max && Number(min) > Number(max))
				addFieldError(context, "max", { code: "range_reversed" });
		});

export const yearRangeSchema = createRangeSchema(createYearSchema());

export const createPriceRangeSchema = locale =>
	createRangeSchema(createAmountSchema(locale));
