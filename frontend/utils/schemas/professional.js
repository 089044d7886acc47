import { z } from "zod";

import {
	createTextSchema,
	longTextSchema,
	nameSchema,
	requiredTextSchema,
} from "./fields";
import { LIMITS } from "../../constants";

// The server validates phone, email and website, because these forms need a connection.
export const businessSchema = z.looseObject({
	businessName: nameSchema,
	about: longTextSchema,
	specializations: z.array(z.string()).min(1, "required"),
	address: nameSchema,
	city: z.looseObject({}, "required"),
});

export const applicationSchema = businessSchema.extend({
	documents: z.array(z.unknown()).min(1, "required"),
});

export const captionSchema = z.object({
	caption: createTextSchema(LIMITS.captionLength),
});

export const reviewSchema = z.object({
	rating: z.number().min(1, "rating_required"),
	text: longTextSchema,
});

export const reasonSchema = z.object({ reason: requiredTextSchema });
