import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createProblem } from "../../dev/fakes/api";
import { fillFields, getField, press } from "../../test/actions";
import { advanceTime, setOnline, stubDocumentPicker } from "../../test/device";
import { buildPro, buildReminder, buildVehicle } from "../../test/factories";
import { getCurrentScreenName, renderScreen } from "../../test/renderScreen";

const ENTRIES_PATH = "/vehicles/vehicle-1/entries";

const openForm = async ({ data, stubs } = {}) => {
	const app = await renderScreen("VehicleDetail", {
		params: { vehicleId: "vehicle-1" },
		data: { "/vehicles": [buildVehicle()], ...data },
		stubs,
	});
	await press("Add entry");
	await fillFields({ Title: "Valve adjustment" });
	return app;
};

const attachDocument = async asset => {
	stubDocumentPicker(asset);
	await press("Add a file");
	await press("Choose a file");
};

const chooseDate = async (datePicker, date) => {
	await press(/^Date: /);
	if (Platform.OS === "android")
		return act(async () => datePicker.openDialog.mock.lastCall[0].onChange(date));
	fireEvent(screen.getByTestId("calendar"), "change", date);
	return press("Done");
};

it("saves an entry whose receipt is a document of the vehicle", async () => {
	const { api } = await openForm();
	await fillFields({ Cost: "572,69" });
	await attachDocument();

	await press("Save entry");

	const [document] = api.data["/vehicles/vehicle-1/documents"];
	expect(document.name).toBe("Invoice.pdf");
	expect(api.data[ENTRIES_PATH]).toMatchObject([
		{ cost: "572.69", currency: "EUR", attachmentIds: [document.id] },
	]);
});

it("saves the chosen calendar date", async () => {
	const { adapters, api } = await openForm();
	await chooseDate(adapters.datePicker, "1974-01-01");

	await press("Save entry");

	expect(api.data[ENTRIES_PATH][0].date).toBe("1974-01-01");
});

it("links a saved PRO", async () => {
	const { api } = await openForm({ data: { "/me/favorites": [{ pro: buildPro() }] } });
	await press(/Who did the work/);
	await press(/Boxer Werk/);

	await press("Save entry");

	expect(api.data[ENTRIES_PATH][0].proId).toBe("pro-1");
});

it("makes a mileage reminder due and notifies once", async () => {
	const { adapters } = await openForm({
		data: { "/vehicles/vehicle-1/reminders": [buildReminder({ dueMileage: 100_000 })] },
	});
	await setOnline(false);
	await fillFields({ Mileage: "100,200" });

	await press("Save entry");
	await press("Reminders", "tab");

	expect(screen.getByText("Due")).toBeOnTheScreen();
	expect(adapters.notifications.shown).toMatchObject([{ title: "Oil change is due" }]);
});

it("shows an offline entry as pending until it syncs", async () => {
	const { api } = await openForm();
	await setOnline(false);
	await press("Save entry");
	expect(screen.getByText("Pending")).toBeOnTheScreen();

	await setOnline(true);

	expect(screen.queryByText("Pending")).not.toBeOnTheScreen();
	expect(screen.getByText("Valve adjustment")).toBeOnTheScreen();
	expect(api.data[ENTRIES_PATH]).toHaveLength(1);
});

it("closes with the entry pending when the server takes more than 15 s", async () => {
	await openForm({ stubs: { [`POST ${ENTRIES_PATH}`]: () => new Promise(() => {}) } });
	await press("Save entry");
	expect(getCurrentScreenName()).toBe("EntryForm");

	await advanceTime(15_000);

	expect(screen.getByText("Pending")).toBeOnTheScreen();
});

it("keeps form values after a 422 response", async () => {
	const problem = {
		code: "validation_failed",
		errors: [{ field: "title", code: "too_long", limit: 120 }],
	};
	await openForm({
		stubs: {
			[`POST ${ENTRIES_PATH}`]: () => Promise.reject(createProblem(422, problem)),
		},
	});

	await press("Save entry");

	expect(screen.getByText("Use at most 120 characters")).toBeOnTheScreen();
	expect(getField("Title")).toHaveDisplayValue("Valve adjustment");
});

it("creates no entry when the server refuses its attachment", async () => {
	const { api } = await openForm({
		stubs: {
			"POST /media": () =>
				Promise.reject(createProblem(415, { code: "unsupported_file_type" })),
		},
	});
	await attachDocument();

	await press("Save entry");
	await advanceTime(60_000);

	expect(screen.getByText(/Use PDF, JPEG, PNG or HEIC/)).toBeOnTheScreen();
	expect(api.listRequests(`POST ${ENTRIES_PATH}`)).toEqual([]);
});

it("names the limit for an oversized file", async () => {
	await openForm();

	await attachDocument({ size: 20 * 1024 * 1024 + 1 });

	expect(screen.getByText("This file is larger than 20 MB.")).toBeOnTheScreen();
});

it("creates one entry for a double tap", async () => {
	const { api } = await openForm();
	const saveButton = screen.getByRole("button", { name: "Save entry" });

	await act(async () => {
		fireEvent.press(saveButton);
		fireEvent.press(saveButton);
	});
	await advanceTime();

	expect(api.listRequests(`POST ${ENTRIES_PATH}`)).toHaveLength(1);
});

it("renders only the field that is typed in", async () => {
	await openForm();
	const propsBeforeTyping = getField("Description").props;

	await fillFields({ Title: "Valve adjustment and gaskets" });

	expect(getField("Description").props).toBe(propsBeforeTyping);
});
