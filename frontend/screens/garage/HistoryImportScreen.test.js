import { screen } from "@testing-library/react-native";

import { createProblem } from "../../dev/fakes/api";
import { pickOption, press } from "../../test/actions";
import { stubDocumentPicker } from "../../test/device";
import { buildVehicle } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

const IMPORT_ROUTE = "POST /vehicles/vehicle-1/entry-imports";

const buildPreview = fields => ({
	columns: [
		{ header: "Datum", example: "09.09.2011", field: "date" },
		{ header: "Arbeit", example: "Ölwechsel", field: "ignore" },
	],
	questions: [],
	errors: [],
	errorCount: 0,
	entries: [{ date: "2011-09-09", title: "Ölwechsel" }],
	newCount: 1,
	duplicateCount: 0,
	...fields,
});

const pickHistoryFile = async handleImport => {
	const app = await renderScreen("HistoryImport", {
		params: { vehicle: buildVehicle() },
		stubs: { [IMPORT_ROUTE]: handleImport },
	});
	stubDocumentPicker({ name: "History.csv", mimeType: "text/csv" });
	await press("Choose a file");
	return app;
};

it("commits only after a preview", async () => {
	const { api } = await pickHistoryFile(() => buildPreview());

	await press("Import 1 entry");

	expect(api.listRequests(IMPORT_ROUTE).map(({ params }) => params.dryRun)).toEqual([
		true,
		false,
	]);
});

it("blocks the import until an open question is answered", async () => {
	await pickHistoryFile(({ params }) =>
		buildPreview(
			params.dateOrder
				? {}
				: { questions: [{ parameter: "dateOrder", example: "05/03/2024" }] },
		),
	);
	expect(screen.getByRole("button", { name: "Import 1 entry" })).toBeDisabled();

	await press("Day first", "radio");

	expect(screen.getByRole("button", { name: "Import 1 entry" })).toBeEnabled();
});

it("sends a changed column mapping", async () => {
	const { getLastRequest } = await pickHistoryFile(() => buildPreview());

	await pickOption("Arbeit", 2);

	expect(getLastRequest(IMPORT_ROUTE).params.columns).toEqual(["date", "title"]);
});

it("drops the column mapping when another sheet is chosen", async () => {
	const { getLastRequest } = await pickHistoryFile(() =>
		buildPreview({ workbook: { sheet: "2011", sheetNames: ["2011", "2012"] } }),
	);
	await pickOption("Arbeit", 2);

	await pickOption("Sheet", 1);

	expect(getLastRequest(IMPORT_ROUTE).params).toEqual({ sheet: "2012", dryRun: true });
});

it("names the line and column of an error", async () => {
	await pickHistoryFile(() =>
		buildPreview({
			errorCount: 1,
			errors: [{ line: 4, column: "Datum", code: "invalid_date", value: "spring" }],
		}),
	);

	expect(screen.getByText("Line 4, column Datum")).toBeOnTheScreen();
});

it("explains an unreadable file", async () => {
	await pickHistoryFile(() =>
		Promise.reject(createProblem(415, { code: "import_unreadable" })),
	);

	expect(screen.getByText(/not a CSV or .xlsx file/)).toBeOnTheScreen();
});
