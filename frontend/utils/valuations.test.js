import { summarizeValuations } from "./valuations";

it("compares the latest valuation with the first one in its currency", () => {
	const newestFirst = [
		{ amount: "26000", currency: "EUR" },
		{ amount: "20000", currency: "EUR" },
		{ amount: "9000", currency: "DEM" },
	];

	expect(summarizeValuations(newestFirst).percentChange).toBe(30);
});

it("has no change with one valuation in the latest currency", () => {
	const newestFirst = [
		{ amount: "26000", currency: "GBP" },
		{ amount: "20000", currency: "EUR" },
	];

	expect(summarizeValuations(newestFirst).percentChange).toBeNull();
});
