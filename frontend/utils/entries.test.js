import { buildHistoryRows, computeLatestMileage } from "./entries";

it("takes the latest mileage from the newest entry that has one", () => {
	const entries = [
		{ date: "2026-01-01" },
		{ date: "2025-01-01", mileage: 600 },
		{ date: "2024-01-01", mileage: 9000 },
	];

	expect(computeLatestMileage({ mileage: 500 }, entries)).toBe(600);
});

it("prefers the vehicle's mileage when it is greater", () => {
	expect(
		computeLatestMileage({ mileage: 700 }, [{ date: "2025-01-01", mileage: 600 }]),
	).toBe(700);
});

it("distinguishes a cost of 0 from no cost", () => {
	const rows = buildHistoryRows(
		[{ date: "2026-01-01", cost: "0", currency: "EUR" }, { date: "2025-01-01" }],
		{ hasOlderEntries: false },
	);

	expect(rows.filter(row => row.year).map(row => row.totals)).toEqual([
		[{ amount: "0", currency: "EUR" }],
		[],
	]);
});

it("omits the total of a year that is not fully loaded", () => {
	const [yearRow] = buildHistoryRows(
		[{ date: "2026-01-01", cost: "10", currency: "EUR" }],
		{ hasOlderEntries: true },
	);

	expect(yearRow.totals).toEqual([]);
});
