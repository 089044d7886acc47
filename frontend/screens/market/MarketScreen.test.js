import { screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { getInitialURL } from "expo-linking";

import { fillFields, press } from "../../test/actions";
import { buildListing, buildPro, buildVerifiedEntry } from "../../test/factories";
import { getCurrentScreenName, renderScreen } from "../../test/renderScreen";

const renderMarket = (listing, data) =>
	renderScreen("Market", { data: { "/listings": [buildListing(listing)], ...data } });

const openListing = async (listing, data) => {
	const app = await renderMarket(listing, data);
	await press(/1973 Porsche/);
	return app;
};

describe("Market", () => {
	it("shows the number of verified entries on a card", async () => {
		await renderMarket({ verifiedEntryCount: 6 });

		expect(screen.getByText("6 verified entries")).toBeOnTheScreen();
	});

	it("drops a listing that is sold while it is on screen", async () => {
		const { api, emitEvent } = await renderMarket();
		api.data["/listings"] = [];

		await emitEvent({ type: "listing.changed", id: "listing-1" });

		expect(screen.getByText("No results")).toBeOnTheScreen();
	});

	it("filters by price within one currency", async () => {
		const { getLastRequest } = await renderMarket();
		await press("Price");
		await fillFields({ To: "50,000" });

		await press("Apply");

		expect(getLastRequest("GET /listings").params).toEqual({
			kind: "car",
			priceMax: "50000",
			currency: "EUR",
		});
	});

	it("refuses a reversed year range", async () => {
		await renderMarket();
		await press("Year");
		await fillFields({ From: "1975", To: "1960" });

		await press("Apply");

		expect(screen.getByText("This is lower than “From”")).toBeOnTheScreen();
	});

	it("sorts by price within the device's currency", async () => {
		const { getLastRequest } = await renderMarket();
		await press("Sort");

		await press("Lowest price in EUR", "radio");

		expect(getLastRequest("GET /listings").params).toMatchObject({
			sort: "price_asc",
			currency: "EUR",
		});
	});
});

describe("Listing detail", () => {
	it("lists the shared service history", async () => {
		const entries = range(5).map(index => buildVerifiedEntry({ id: `entry-${index}` }));
		await openListing(
			{ showHistory: true, entryCount: 5, verifiedEntryCount: 5 },
			{ "/listings/listing-1/history": entries },
		);

		await press(/See all/);

		expect(screen.getAllByText("Engine rebuild")).toHaveLength(5);
	});

	it("does not request a history that is not shared", async () => {
		const { api } = await openListing();

		expect(api.listRequests("GET /listings/listing-1/history")).toEqual([]);
	});

	it("explains all condition grades", async () => {
		await openListing();

		await press(/visible signs of wear/);

		expect(screen.getByText("Concours")).toBeOnTheScreen();
	});

	it("shares a link to the listing", async () => {
		const { adapters } = await openListing();
		await press(/^Options for/);

		await press("Share");

		expect(adapters.sharing.shareLink).toHaveBeenCalledWith(
			"1973 Porsche 911 T",
			"https://api.example.com/links/listings/listing-1",
		);
	});

	it("reports the listing with a reason", async () => {
		const { getLastRequest } = await openListing();
		await press(/^Options for/);
		await press("Report");
		await fillFields({ Reason: "Stolen photos" });

		await press("Send report");

		expect(getLastRequest("POST /reports").body).toEqual({
			targetType: "listing",
			targetId: "listing-1",
			reason: "Stolen photos",
		});
	});

	it("leads back to the tabs from a deep link to a sold listing", async () => {
		getInitialURL.mockResolvedValueOnce("coachline://listings/listing-9");
		await renderScreen(null, { user: null });
		expect(
			await screen.findByText("This listing was sold or removed."),
		).toBeOnTheScreen();

		await press("Go back");

		expect(getCurrentScreenName()).toBe("Discover");
	});
});

describe("other lists of listings", () => {
	it("shows a saved listing that was sold as unavailable", async () => {
		await renderScreen("Saved", {
			data: {
				"/me/favorites": [
					{ pro: buildPro() },
					{ listing: buildListing({ state: "sold", isSaved: true }) },
				],
			},
		});

		await press("Listings", "radio");

		expect(screen.getByText("No longer available")).toBeOnTheScreen();
	});

	it("requests a PRO's cars and parts together", async () => {
		const { getLastRequest } = await renderScreen("SellerListings", {
			params: { proId: "pro-1", businessName: "Boxer Werk" },
			data: { "/listings": [buildListing()] },
		});

		expect(getLastRequest("GET /listings").params).toEqual({ proId: "pro-1" });
	});
});
