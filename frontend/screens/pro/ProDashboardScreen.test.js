import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { fillFields, press } from "../../test/actions";
import { advanceTime, setOnline, stubPhotoLibrary } from "../../test/device";
import {
	buildBusinessProfile,
	buildEntry,
	buildPortfolioItem,
	buildVehicle,
} from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

const NO_EVENTS = { view: 0, contact_click: 0, save: 0, listing_view: 0 };

const renderDashboard = (totals, previousTotals = NO_EVENTS) =>
	renderScreen("ProDashboard", {
		data: {
			"/me/pro": buildBusinessProfile(),
			"/me/pro/analytics": {
				totals,
				previousTotals,
				daily: [
					{ date: "2026-06-14", counts: NO_EVENTS },
					{ date: "2026-06-15", counts: totals },
				],
			},
		},
	});

describe("analytics", () => {
	it("shows 1 view and 1 contact click", async () => {
		await renderDashboard({ ...NO_EVENTS, view: 1, contact_click: 1 });

		expect(screen.getByRole("radio", { name: /Profile views/ })).toHaveTextContent(
			"1Profile views",
		);
		expect(screen.getByRole("radio", { name: /Contact clicks/ })).toHaveTextContent(
			"1Contact clicks",
		);
	});

	it("compares with the previous period", async () => {
		await renderDashboard({ ...NO_EVENTS, view: 118 }, { ...NO_EVENTS, view: 100 });

		expect(screen.getByText("+18%")).toBeOnTheScreen();
	});

	it("loads the chosen period", async () => {
		const { getLastRequest } = await renderDashboard(NO_EVENTS);

		await press("90 days", "radio");

		expect(getLastRequest("GET /me/pro/analytics").params).toEqual({ days: 90 });
	});
});

describe("client vehicles", () => {
	const openClientVehicle = async (access = "read_write") => {
		const app = await renderScreen("ClientVehicles", {
			data: {
				"/me/pro/vehicles": [
					buildVehicle({ access, ownerName: "Femke", photoKeys: ["front.jpg"] }),
				],
				"/vehicles/vehicle-1/entries": [buildEntry({ createdBy: "user-3" })],
			},
		});
		await press(/1973 Porsche/);
		return app;
	};

	it("hides valuations and grants", async () => {
		await openClientVehicle();

		expect(screen.getByLabelText("Photo 1")).toBeOnTheScreen();
		expect(screen.queryByRole("tab", { name: /Value|Access/ })).not.toBeOnTheScreen();
	});

	it("offers no new entry under a read-only grant", async () => {
		await openClientVehicle("read");

		expect(screen.getByText("Engine rebuild")).toBeOnTheScreen();
		expect(screen.queryByText("Add entry")).not.toBeOnTheScreen();
	});

	it("queues the PRO's entry like any other", async () => {
		await openClientVehicle();
		await setOnline(false);
		await press("Add entry");
		await fillFields({ Title: "Carburettors balanced" });

		await press("Save entry");

		expect(screen.getByText("Pending")).toBeOnTheScreen();
	});

	it("stores nothing of the vehicle on the device", async () => {
		const { adapters } = await openClientVehicle();
		await advanceTime(5000);

		const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

		expect(JSON.stringify(storedValues)).not.toMatch(/Porsche|Engine rebuild/);
		expect(adapters.fileStore.sourcesByPath.size).toBe(0);
		expect(screen.getAllByTestId("image").at(-1)).toHaveProp("cachePolicy", "memory");
	});

	it("drops the open vehicle and its images when the grant is revoked", async () => {
		const { api, emitEvent } = await openClientVehicle();
		api.data["/me/pro/vehicles"] = [];
		Image.clearMemoryCache.mockClear();

		await emitEvent({ type: "grant.revoked", vehicleId: "vehicle-1" });

		expect(screen.getByText("Your access to this car has ended.")).toBeOnTheScreen();
		expect(Image.clearMemoryCache).toHaveBeenCalled();
	});

	it("notifies the owner of a PRO's entry through the push gateway", async () => {
		const { adapters } = await renderScreen("Garage");

		await act(async () =>
			adapters
				.createPushGateway()
				.emitEvent({ type: "entry.created", vehicleId: "vehicle-1" }),
		);

		expect(adapters.notifications.shown).toMatchObject([
			{ title: "New verified entry", path: "vehicles/vehicle-1" },
		]);
	});
});

describe("portfolio", () => {
	const renderEditor = () =>
		renderScreen("PortfolioEditor", {
			data: {
				"/me/pro/portfolio": [
					buildPortfolioItem(),
					buildPortfolioItem({ id: "item-2", caption: "Bare metal" }),
				],
			},
		});

	const addVideo = async durationMs => {
		stubPhotoLibrary({
			uri: "file:///clip.mp4",
			mimeType: "video/mp4",
			duration: durationMs,
		});
		await press("Add photos or a video");
		await press("Choose a video");
	};

	it("adds a video with a poster", async () => {
		const { getLastRequest } = await renderEditor();

		await addVideo(180_000);

		expect(getLastRequest("POST /me/pro/portfolio").body).toMatchObject({
			mediaKey: expect.any(String),
			posterKey: expect.any(String),
		});
	});

	it("refuses a video above 3 minutes before uploading it", async () => {
		const { api } = await renderEditor();

		await addVideo(181_000);

		expect(screen.getByText("This video is longer than 3 minutes.")).toBeOnTheScreen();
		expect(api.listRequests("POST /media")).toEqual([]);
	});

	it("moves an item forward", async () => {
		const { getLastRequest } = await renderEditor();
		await press("Options for Bare metal");

		await press("Move forward");

		expect(getLastRequest("PATCH /me/pro/portfolio/item-2").body).toEqual({ order: 0 });
	});

	it("changes a caption", async () => {
		await renderEditor();
		await press("Options for Bare metal");
		await press("Edit caption");
		await fillFields({ Caption: "In primer" });

		await press("Save");

		expect(screen.getByText("In primer")).toBeOnTheScreen();
	});
});
