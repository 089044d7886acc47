import { getEndOfDayTimestamp } from "./dates";
import { createFormatter } from "./format";

const { formatDate, formatMoney, formatPercentChange } = createFormatter("en-GB");

it.each([
	["2024-03-01", "1 Mar 2024"],
	["1886-01-29", "29 Jan 1886"],
])("does not shift the calendar date %s", (date, expected) => {
	expect(formatDate(date)).toBe(expected);
});

it("formats a timestamp as its local date", () => {
	expect(formatDate("2024-03-01T02:00:00Z")).toBe("29 Feb 2024");
});

it("ends a day in the device's time zone", () => {
	expect(getEndOfDayTimestamp("2026-07-01")).toBe("2026-07-02T06:59:59.999Z");
});

it.each([
	["186", "€186"],
	["186.5", "€186.50"],
	["0", "€0"],
])("formats the amount %s as %s", (amount, expected) => {
	expect(formatMoney(amount, "EUR")).toBe(expected);
});

it.each([
	[30, "+30.0%"],
	[-6.87, "−6.9%"],
])("formats a change of %d as %s", (percent, expected) => {
	expect(formatPercentChange(percent)).toBe(expected);
});
