import { createEntrySchema, createValuationSchema, createVehicleSchema } from "./garage";

const VEHICLE_VALUES = {
	year: "1990",
	make: "Saab",
	model: "900",
	vin: "",
	mileage: "0",
	engine: "",
	color: "",
};
const ENTRY_VALUES = {
	title: "Service",
	date: "2026-06-15",
	mileage: "",
	cost: "",
	description: "",
};

const listMessages = (schema, values) =>
	schema.safeParse(values).error?.issues.map(issue => issue.message) ?? [];

it.each([
	[{ year: "1886" }, []],
	[{ year: "1885" }, ["invalid_year"]],
	[{ year: "2026" }, []],
	[{ year: "2027" }, ["invalid_year"]],
	[{ mileage: "2,000,000" }, []],
	[{ mileage: "2000001" }, ["too_large:2000000"]],
	[{ mileage: "12.5" }, ["invalid_integer"]],
	[{ make: "  " }, ["required"]],
	[{ model: "x".repeat(121) }, ["too_long:120"]],
	[{ year: "1981", vin: "ys3ak35d0l2000001" }, []],
	[{ year: "1981", vin: "YS3AK35DOL2000001" }, ["invalid_vin"]],
	[{ year: "1980", vin: "IOQ-1" }, []],
	[{ year: "1980", vin: "1".repeat(18) }, ["too_long:17"]],
	[{ mileage: "", vin: "SHORT" }, ["required", "invalid_vin"]],
])("validates the vehicle fields %j", (values, expectedMessages) => {
	expect(
		listMessages(createVehicleSchema("en-GB"), { ...VEHICLE_VALUES, ...values }),
	).toEqual(expectedMessages);
});

it.each([
	[{ date: "1886-01-01" }, []],
	[{ date: "2026-06-16" }, ["date_out_of_range"]],
	[{ cost: "12,3,4" }, ["invalid_amount"]],
])("validates the entry fields %j", (values, expectedMessages) => {
	expect(
		listMessages(createEntrySchema("en-GB"), { ...ENTRY_VALUES, ...values }),
	).toEqual(expectedMessages);
});

it("requires a valuation above 0", () => {
	expect(
		listMessages(createValuationSchema("en-GB"), { date: "2026-01-01", amount: "0" }),
	).toEqual(["not_positive"]);
});
