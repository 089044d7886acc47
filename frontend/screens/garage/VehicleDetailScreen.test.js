import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { fillFields, press, setSwitch } from "../../test/actions";
import {
	buildDocument,
	buildEntry,
	buildGrant,
	buildPro,
	buildValuation,
	buildVehicle,
	buildVerifiedEntry,
} from "../../test/factories";
import { getCurrentScreenName, renderScreen } from "../../test/renderScreen";

const MENU_LABEL = "Options for 1973 Porsche 911 T";

const renderTab = (tab, recordsByResource = {}, vehicle = buildVehicle()) =>
	renderScreen("VehicleDetail", {
		params: { vehicleId: vehicle.id, tab },
		data: {
			"/vehicles": [vehicle],
			"/pros": [buildPro()],
			...Object.fromEntries(
				Object.entries(recordsByResource).map(([resource, records]) => [
					`/vehicles/vehicle-1/${resource}`,
					records,
				]),
			),
		},
	});

describe("History", () => {
	it("shows spending per year", async () => {
		await renderTab("history", {
			entries: [
				buildEntry({ cost: "100.5", currency: "EUR" }),
				buildEntry({ id: "entry-2", cost: "20", currency: "EUR" }),
			],
		});

		expect(screen.getByText("€120.50")).toBeOnTheScreen();
	});

	it("searches without regard to case and accents", async () => {
		await renderTab("history", {
			entries: [buildEntry(), buildEntry({ id: "entry-2", title: "Ölwechsel" })],
		});

		await fillFields({ "Search history": "olw" });

		expect(screen.getByText("Ölwechsel")).toBeOnTheScreen();
		expect(screen.queryByText("Engine rebuild")).not.toBeOnTheScreen();
	});

	it("mounts fewer than 40 rows of 2,000 entries", async () => {
		await renderTab("history", {
			entries: range(2000).map(index => buildEntry({ id: `entry-${index}` })),
		});

		expect(screen.getAllByText("Engine rebuild").length).toBeLessThan(40);
	});

	it("marks a PRO's entry as verified when it arrives", async () => {
		const { api, emitEvent } = await renderTab("history");
		Object.assign(api.data, {
			"/vehicles": [buildVehicle({ revision: 2 })],
			"/vehicles/vehicle-1/entries": [buildVerifiedEntry()],
		});

		await emitEvent({ type: "entry.created", vehicleId: "vehicle-1" });

		expect(screen.getByText("Verified · Boxer Werk")).toBeOnTheScreen();
	});

	it("names the car that a verified entry was written for when it differs", async () => {
		await renderTab(
			"history",
			{ entries: [buildVerifiedEntry()] },
			buildVehicle({ model: "911 RS" }),
		);

		expect(screen.getByText("Written for 1973 Porsche 911 T")).toBeOnTheScreen();
	});

	it("warns before a verified entry is edited", async () => {
		const { adapters } = await renderTab("history", { entries: [buildVerifiedEntry()] });
		await press(/Engine rebuild/);

		await press("Edit entry");

		expect(adapters.alert.confirm).toHaveBeenCalledWith(
			expect.objectContaining({ title: "This entry will lose its badge" }),
		);
	});

	it("deletes an entry from its detail screen", async () => {
		await renderTab("history", { entries: [buildEntry()] });
		await press(/Engine rebuild/);

		await press("Delete");

		expect(screen.getByText("No history yet")).toBeOnTheScreen();
	});
});

describe("Value", () => {
	it("shows +30.0% for 20,000 and then 26,000 EUR", async () => {
		await renderTab("value", { valuations: [buildValuation()] });
		await press("Add valuation");
		await fillFields({ Value: "26,000" });

		await press("Save");

		expect(screen.getByText("+30.0% since 2020")).toBeOnTheScreen();
	});

	it("shows the nearest valuation when the chart is touched", async () => {
		await renderTab("value", {
			valuations: [
				buildValuation(),
				buildValuation({ id: "valuation-2", date: "2025-01-01", amount: "26000" }),
			],
		});

		fireEvent(screen.getByTestId("chartPlot"), "responderGrant", {
			nativeEvent: { locationX: 0 },
		});

		expect(screen.getByText("1 Jan 2020 · €20,000")).toBeOnTheScreen();
	});

	it("deletes a valuation from its form", async () => {
		await renderTab("value", { valuations: [buildValuation()] });
		await press(/Appraisal/);

		await press("Delete");

		expect(screen.getByText("No valuations yet")).toBeOnTheScreen();
	});
});

describe("Documents", () => {
	it("downloads a document once and opens the stored copy afterwards", async () => {
		const { adapters } = await renderTab("documents", { documents: [buildDocument()] });
		const downloadFile = jest.spyOn(adapters.fileStore, "downloadFile");

		await press(/2\skB/);
		await press(/2\skB/);

		expect(downloadFile).toHaveBeenCalledTimes(1);
		expect(adapters.sharing.openFile).toHaveBeenNthCalledWith(
			2,
			expect.stringMatching(/Invoice\.pdf$/),
			"application/pdf",
		);
	});

	it("renames a document", async () => {
		await renderTab("documents", { documents: [buildDocument()] });
		await press("Options for Invoice.pdf");
		await press("Rename");
		await fillFields({ Name: "TÜV 2025" });

		await press("Save");

		expect(screen.getByText("TÜV 2025")).toBeOnTheScreen();
	});
});

describe("Access", () => {
	it("grants a PRO access to read and add entries", async () => {
		const { getLastRequest } = await renderTab("access");
		await press("Grant access");
		await press(/Choose a specialist/);
		await press(/Boxer Werk/);
		await press("Read and add entries", "radio");

		await press("Grant access");

		expect(getLastRequest("POST /vehicles/vehicle-1/grants").body).toMatchObject({
			proId: "pro-1",
			scope: "read_write",
		});
		expect(screen.getByText("Active")).toBeOnTheScreen();
	});

	it("revokes a grant", async () => {
		const { api } = await renderTab("access", { grants: [buildGrant()] });

		await press("Revoke");

		expect(api.listRequests("DELETE /vehicles/vehicle-1/grants/grant-1")).toHaveLength(1);
	});
});

describe("Recalls", () => {
	const recall = {
		campaignNumber: "73V001000",
		component: "FUEL SYSTEM",
		summary: "A HOSE CAN LEAK.",
		consequence: "",
		remedy: "",
		models: ["911"],
	};

	it.each([
		["found", [recall], "A hose can leak."],
		["none_for_year", [], "No recalls listed for 1973"],
		["no_us_data", [], "No US-market data for this car"],
		["not_loaded", [], "Recall data is not available"],
	])("explains the status %s", async (status, items, expectedText) => {
		await renderTab("recalls", { recalls: { status, items } });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
	});
});

describe("actions", () => {
	it("opens a photo full screen", async () => {
		await renderTab("history", {}, buildVehicle({ photoKeys: ["front.jpg"] }));

		await press("Photo 1");

		expect(getCurrentScreenName()).toBe("MediaViewer");
	});

	it("deletes the vehicle and returns to the garage", async () => {
		await renderTab("history");
		await press(MENU_LABEL);

		await press("Delete car");

		expect(screen.getByText("Add your first car")).toBeOnTheScreen();
	});

	it("leads to the listing instead of deleting a listed vehicle", async () => {
		const { api } = await renderTab(
			"history",
			{},
			buildVehicle({ listingId: "listing-1" }),
		);
		await press(MENU_LABEL);

		await press("Delete car");

		expect(getCurrentScreenName()).toBe("ListingDetail");
		expect(api.listRequests("DELETE /vehicles/vehicle-1")).toEqual([]);
	});

	it("shares the history report under the car's name, without costs by default", async () => {
		const { adapters } = await renderTab("history", {
			entries: [buildEntry({ cost: "8940", currency: "EUR" })],
		});
		await press("History report");

		await press("Create and share PDF");

		expect(adapters.printer.createPdf).toHaveBeenCalledWith(
			expect.not.stringContaining("8,940"),
		);
		expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
			expect.stringMatching(/1973 Porsche 911 T\.pdf$/),
			"application/pdf",
		);
	});

	it("offers a transfer with the chosen costs and documents", async () => {
		const { getLastRequest } = await renderTab("history", {
			documents: [
				buildDocument(),
				buildDocument({ id: "document-2", name: "Passport.pdf" }),
			],
		});
		await press(MENU_LABEL);
		await press("Transfer to buyer");
		await fillFields({ "Buyer’s email": "sam@example.com" });
		await setSwitch("Include costs", true);
		await press("Invoice.pdf", "checkbox");

		await press("Send to buyer");

		expect(getLastRequest("POST /vehicles/vehicle-1/transfers").body).toMatchObject({
			email: "sam@example.com",
			includeCosts: true,
			documentIds: ["document-1"],
		});
	});
});
