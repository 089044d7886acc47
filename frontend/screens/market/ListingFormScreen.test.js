import { screen } from "@testing-library/react-native";

import { createProblem } from "../../dev/fakes/api";
import { fillFields, press, setSwitch } from "../../test/actions";
import { stubPhotoLibrary } from "../../test/device";
import {
	buildBusinessProfile,
	buildEntry,
	buildListing,
	buildVehicle,
} from "../../test/factories";
import { getCurrentScreenName, renderScreen } from "../../test/renderScreen";

const sellVehicle = async ({ photoKeys = ["front.jpg", "rear.jpg"], stubs } = {}) => {
	const app = await renderScreen("VehicleDetail", {
		params: { vehicleId: "vehicle-1" },
		data: {
			"/vehicles": [buildVehicle({ photoKeys })],
			"/vehicles/vehicle-1/entries": [buildEntry({ cost: "8940", currency: "EUR" })],
		},
		stubs,
	});
	await press("Sell this car");
	return app;
};

it("publishes a garage car with its fields and photos", async () => {
	const { getLastRequest } = await sellVehicle();
	await fillFields({ "Asking price": "98,000" });

	await press("Publish");

	expect(getLastRequest("POST /listings").body).toMatchObject({
		state: "active",
		vehicleId: "vehicle-1",
		title: "1973 Porsche 911 T",
		price: "98000",
		mileage: 99500,
		photoKeys: ["front.jpg", "rear.jpg"],
	});
	expect(getCurrentScreenName()).toBe("ListingDetail");
});

it("requires a price and a photo to publish", async () => {
	await sellVehicle({ photoKeys: [] });

	await press("Publish");

	expect(screen.getByText("Enter an amount above 0")).toBeOnTheScreen();
	expect(screen.getByText("Add at least one photo")).toBeOnTheScreen();
});

it("saves an incomplete draft", async () => {
	const { getLastRequest } = await sellVehicle({ photoKeys: [] });

	await press("Save draft");

	expect(getLastRequest("POST /listings").body).toMatchObject({
		state: "draft",
		price: null,
	});
});

it("puts the chosen cover first", async () => {
	const { getLastRequest } = await sellVehicle();
	await press("Photo 2");
	await press("Use as cover");

	await press("Save draft");

	expect(getLastRequest("POST /listings").body.photoKeys).toEqual([
		"rear.jpg",
		"front.jpg",
	]);
});

it("previews the shared history without costs", async () => {
	await sellVehicle();

	await setSwitch("Show service history", true);

	expect(screen.getByText("Engine rebuild")).toBeOnTheScreen();
	expect(screen.queryByText(/8,940/)).not.toBeOnTheScreen();
});

it("uploads a photo once when a refused form is submitted again", async () => {
	const { api } = await sellVehicle({
		stubs: {
			"POST /listings": () =>
				Promise.reject(
					createProblem(409, { code: "listing_limit", params: { limit: 50 } }),
				),
		},
	});
	stubPhotoLibrary();
	await press("Add a photo");
	await press("Choose photos");
	await fillFields({ "Asking price": "98000" });

	await press("Publish");
	await press("Publish");

	expect(
		screen.getByText("You can have at most 50 listings in the Market."),
	).toBeOnTheScreen();
	expect(api.listRequests("POST /media")).toHaveLength(1);
});

it("lets a verified PRO list a part", async () => {
	const { getLastRequest } = await renderScreen("MyListings", {
		data: { "/me/pro": buildBusinessProfile() },
	});
	await press("New listing");
	await press("A part");
	await fillFields({
		Title: "Rev counter",
		"Fits models": "911, 912,",
		"Asking price": "640",
	});

	await press("Publish");

	expect(getLastRequest("POST /listings").body).toMatchObject({
		kind: "part",
		fitsModels: ["911", "912"],
	});
});

it("does not offer parts to a private seller", async () => {
	await renderScreen("MyListings");

	await press("New listing");

	expect(screen.getByText("Another car")).toBeOnTheScreen();
	expect(screen.queryByText("A part")).not.toBeOnTheScreen();
});

it("offers the transfer when a garage car is marked as sold", async () => {
	const { api } = await renderScreen("ListingDetail", {
		params: { listingId: "listing-1" },
		data: { "/listings": [buildListing({ isOwn: true, vehicleId: "vehicle-1" })] },
	});
	await press("Change status");

	await press("Mark as sold");

	expect(api.data["/listings"][0].state).toBe("sold");
	expect(getCurrentScreenName()).toBe("TransferForm");
});
