import { assert, constantFrom, nat, property } from "fast-check";

import { createFormatter } from "./format";
import { parseAmount, sumByCurrency } from "./numbers";

it.each([
	["572,69", "de-DE", "572.69"],
	["1 234,5", "fr-FR", "1234.5"],
	["1\u202f234,5", "fr-FR", "1234.5"],
	["26.000", "nl-NL", "26000"],
	["26.000,-", "nl-NL", "26000"],
	["1'234.56", "de-CH", "1234.56"],
	["1,250.50", "en-GB", "1250.5"],
	["12,5", "en-GB", "12.5"],
	["12.5", "de-DE", "12.5"],
	["1.250.000", "en-GB", "1250000"],
	[" 0 ", "en-GB", "0"],
])("parses %p in %s as %s", (text, locale, expected) => {
	expect(parseAmount(text, locale)).toBe(expected);
});

it.each([
	["12,3,4", "de-DE"],
	["26.000", "en-GB"],
	["26,000", "de-DE"],
	["1.234.56", "de-DE"],
	["-5", "en-GB"],
	["1e3", "en-GB"],
	["", "en-GB"],
])("rejects %p in %s", (text, locale) => {
	expect(parseAmount(text, locale)).toBeNull();
});

it("reads back every amount that a form shows", () => {
	assert(
		property(
			nat(2e9),
			constantFrom("en-GB", "nl-BE", "fr-CH", "de-DE"),
			(cents, locale) => {
				const amount = String(cents / 100);
				expect(parseAmount(createFormatter(locale).formatInput(amount), locale)).toBe(
					amount,
				);
			},
		),
		{ seed: 1 },
	);
});

it("sums exactly and keeps currencies apart", () => {
	const values = [
		{ amount: "0.1", currency: "EUR" },
		{ amount: "5", currency: "GBP" },
		{ amount: "0.2", currency: "EUR" },
	];

	expect(sumByCurrency(values)).toEqual([
		{ amount: "0.3", currency: "EUR" },
		{ amount: "5", currency: "GBP" },
	]);
});
