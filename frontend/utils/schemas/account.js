import { z } from "zod";

import { emailSchema, nameSchema } from "./fields";

export const signInSchema = z.object({ email: emailSchema });

export const codeSchema = z.object({
	code: z
		.string()
		.transform(text => text.replace(/\D/g, ""))
		.refine(code => code.length === 6, "invalid_code"),
});

export const profileSchema = z.looseObject({
	displayName: nameSchema,
	country: z.string("required"),
});
