import { buildSuccessor, evaluateReminderState } from "./reminders";

it.each([
	[{ dueDate: "2026-06-16" }, "active"],
	[{ dueDate: "2026-06-15" }, "due"],
	[{ dueMileage: 100_001 }, "active"],
	[{ dueMileage: 100_000 }, "due"],
	[{ dueDate: "2030-01-01", dueMileage: 0 }, "due"],
	[{ dueDate: "2020-01-01", state: "done" }, "done"],
])("evaluates %j at 100,000 km on 2026-06-15 as %s", (reminder, expectedState) => {
	expect(evaluateReminderState(reminder, 100_000, "2026-06-15")).toBe(expectedState);
});

it("counts a successor from the completion, clamped to the end of the month", () => {
	const reminder = {
		recurrenceBasis: "completion",
		repeatMonths: 6,
		repeatDistance: 5000,
	};

	expect(
		buildSuccessor(reminder, { completedOn: "2024-08-31", mileage: 6540 }),
	).toMatchObject({ dueDate: "2025-02-28", dueMileage: 11_540 });
});

it("counts a successor from the due date", () => {
	const reminder = { recurrenceBasis: "due", dueDate: "2025-11-03", repeatMonths: 12 };

	expect(buildSuccessor(reminder, { completedOn: "2025-10-08" }).dueDate).toBe(
		"2026-11-03",
	);
});
