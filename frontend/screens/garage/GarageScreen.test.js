import { screen } from "@testing-library/react-native";

import { createProblem } from "../../dev/fakes/api";
import { fillFields, press } from "../../test/actions";
import { advanceTime, setOnline, stubPhotoLibrary } from "../../test/device";
import {
	buildEntry,
	buildReminder,
	buildUser,
	buildValuation,
	buildVehicle,
} from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

const jaguar = buildVehicle({
	id: "vehicle-2",
	year: 1965,
	make: "Jaguar",
	model: "E-Type",
});

const createCarWithEntryOffline = async () => {
	const app = await renderScreen("Garage");
	await setOnline(false);
	await press("Add a car");
	await fillFields({ Make: "Saab", Model: "96", Year: "1968", Mileage: "71000" });
	stubPhotoLibrary();
	await press("Add a photo");
	await press("Choose photos");
	await press("Save car");
	await press(/1968 Saab 96/);
	await press("Add entry");
	await fillFields({ Title: "Freewheel repaired" });
	await press("Save entry");
	return app;
};

it("tells a guest what signing in gives", async () => {
	await renderScreen("Garage", { user: null });

	expect(screen.getByText("A home for your cars")).toBeOnTheScreen();
});

it("shows a skeleton while the first load runs", async () => {
	await renderScreen("Garage", {
		stubs: { "GET /vehicles": () => new Promise(() => {}) },
	});

	expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("recovers from a failed load on Retry", async () => {
	const { api } = await renderScreen("Garage", {
		data: { "/vehicles": [jaguar] },
		stubs: {
			"GET /vehicles": () => Promise.reject(createProblem(503, { code: "unavailable" })),
		},
	});
	api.stubRoute("GET /vehicles");

	await press("Retry");

	expect(screen.getByText("1965 Jaguar E-Type")).toBeOnTheScreen();
});

it("sums the latest values per currency", async () => {
	await renderScreen("Garage", {
		data: {
			"/vehicles": [buildVehicle(), jaguar],
			"/vehicles/vehicle-1/valuations": [
				buildValuation(),
				buildValuation({ id: "valuation-2", date: "2025-01-01", amount: "26000" }),
			],
			"/vehicles/vehicle-2/valuations": [
				buildValuation({
					id: "valuation-3",
					vehicleId: jaguar.id,
					amount: "90000",
					currency: "GBP",
				}),
			],
		},
	});

	expect(screen.getByText("€26,000 £90,000")).toBeOnTheScreen();
});

it("lists what is due on all cars", async () => {
	await renderScreen("Garage", {
		data: {
			"/vehicles": [buildVehicle(), jaguar],
			"/vehicles/vehicle-1/reminders": [buildReminder({ dueDate: "2026-06-15" })],
			"/vehicles/vehicle-2/reminders": [
				buildReminder({
					id: "reminder-2",
					vehicleId: jaguar.id,
					title: "Grease",
					dueMileage: 90000,
				}),
			],
		},
	});

	await press(/Due now/);

	expect(screen.getAllByText("Due")).toHaveLength(2);
});

it("lists a transferred car under its own heading", async () => {
	await renderScreen("Garage", {
		data: { "/vehicles": [buildVehicle({ archivedAt: "2026-02-01T00:00:00Z" })] },
	});

	expect(screen.getByRole("heading", { name: "Previously owned" })).toBeOnTheScreen();
});

it("accepts an incoming transfer", async () => {
	const transfer = {
		id: "transfer-1",
		isIncoming: true,
		vehicle: jaguar,
		sellerName: "Katrin",
		entryCount: 3,
		documentCount: 1,
		expiresAt: "2026-06-20T12:00:00Z",
	};
	const { api } = await renderScreen("Garage", { data: { "/transfers": [transfer] } });

	await press("Accept");

	expect(api.listRequests("POST /transfers/transfer-1/accept")).toHaveLength(1);
});

describe("offline", () => {
	it("shows a vehicle that was never opened, with its cover, after a cold start", async () => {
		const { restartApp } = await renderScreen("Account", {
			data: {
				"/vehicles": [buildVehicle({ photoKeys: ["cover.jpg"] })],
				"/vehicles/vehicle-1/entries": [buildEntry()],
			},
		});
		await setOnline(false);
		await restartApp();

		await press(/1973 Porsche/);

		expect(screen.getByText("Engine rebuild")).toBeOnTheScreen();
		expect(screen.getAllByTestId("image").at(-1).props.source.uri).toMatch(
			/^memory:.*cover\.jpg$/,
		);
	});

	it("syncs a new car with its photo and entry after a restart", async () => {
		const { api, restartApp } = await createCarWithEntryOffline();
		await restartApp();

		await setOnline(true);

		const [vehicle] = api.data["/vehicles"];
		expect(vehicle).toMatchObject({
			make: "Saab",
			photoKeys: [expect.stringMatching(/^upload-/)],
		});
		expect(api.data[`/vehicles/${vehicle.id}/entries`]).toMatchObject([
			{ title: "Freewheel repaired" },
		]);
	});

	it("neither shows nor sends queued writes as the next account", async () => {
		const { api, navigate } = await createCarWithEntryOffline();
		api.data["/me"] = buildUser({ id: "user-2" });
		api.stubRoute("POST /auth/google", () => ({
			token: "other-token",
			user: api.data["/me"],
		}));
		await navigate("Account");
		await press("Sign out");
		await setOnline(true);

		await press("Sign in");
		await press("Continue with Google");
		await navigate("Garage");
		await advanceTime(60_000);

		expect(screen.getByText("Add your first car")).toBeOnTheScreen();
		expect(api.listRequests("POST /vehicles")).toEqual([]);
	});
});

describe("a write that the server refuses later", () => {
	const openFailedWrite = async () => {
		const app = await createCarWithEntryOffline();
		app.api.stubRoute("POST /vehicles", () =>
			Promise.reject(
				createProblem(409, { code: "vehicle_limit", params: { limit: 500 } }),
			),
		);
		await setOnline(true);
		await press("Review");
		app.api.stubRoute("POST /vehicles");
		return app;
	};

	it("shows as failed with the reason", async () => {
		await openFailedWrite();

		expect(screen.getByText("A garage holds at most 500 cars.")).toBeOnTheScreen();
	});

	it("is sent with its dependents on Retry", async () => {
		await openFailedWrite();

		await press("Retry");

		expect(screen.getByText("Everything has been sent")).toBeOnTheScreen();
	});

	it("is replaced by its correction on Edit", async () => {
		const { api } = await openFailedWrite();
		await press("Edit");
		await fillFields({ Model: "96 V4" });

		await press("Save car");

		expect(api.data["/vehicles"]).toMatchObject([
			{ model: "96 V4", photoKeys: [expect.stringMatching(/^upload-/)] },
		]);
		expect(screen.getByText("Everything has been sent")).toBeOnTheScreen();
	});

	it("is removed with its dependents and files on Discard", async () => {
		const { adapters } = await openFailedWrite();

		await press("Discard");

		expect(screen.getByText("Everything has been sent")).toBeOnTheScreen();
		expect(adapters.fileStore.sourcesByPath.size).toBe(0);
	});
});
