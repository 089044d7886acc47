import { screen } from "@testing-library/react-native";

import { fillFields, getField, press } from "../../test/actions";
import { advanceTime, setLocationPermission, setOnline } from "../../test/device";
import { buildPro } from "../../test/factories";
import { getCurrentScreenName, renderScreen } from "../../test/renderScreen";

const pro = buildPro({ distanceKm: 9 });

const renderDiscover = ({ data, adapters } = {}) =>
	renderScreen("Discover", {
		user: null,
		adapters,
		data: {
			"/pros": [pro],
			"/pros/map": [{ location: pro.location, count: 1, spanDegrees: 0, pro }],
			"/brands": [{ key: "porsche", name: "Porsche", aliases: [] }],
			"/specializations": [{ key: "paint", labels: { en: "Paint" } }],
			"/geo": [
				{ name: "Munich", region: "Bavaria", country: "DE", lat: 48.14, lng: 11.58 },
			],
			...data,
		},
	});

it("shows rating, distance and specializations of a result", async () => {
	await renderDiscover();

	expect(screen.getByRole("button", { name: /Boxer Werk/ })).toHaveTextContent(
		/4\.5 \(2\) · Zeist · 9\skm.*Paint/,
	);
});

it("pins only the server's matches for the list's brand and radius", async () => {
	setLocationPermission(true);
	const { getLastRequest } = await renderDiscover();
	await press("Brand");
	await press("Porsche", "checkbox");
	await press("Apply");
	await press("Distance");
	await press("Apply");

	await press("Map");

	expect(getLastRequest("GET /pros/map").params).toMatchObject({
		brand: ["porsche"],
		radiusKm: 50,
		lat: 52.09,
		lng: 5.12,
	});
	expect(screen.getByTestId("marker")).toHaveAccessibleName("Boxer Werk");
});

it("centres the map on a typed city when location is denied", async () => {
	await renderDiscover();
	await press("Map");
	await fillFields({ "Type a city": "München" });

	await press(/Munich/);

	expect(screen.getByTestId("map").props.region).toMatchObject({
		latitude: 48.14,
		longitude: 11.58,
	});
});

it("leads from a pin through its card to the profile", async () => {
	await renderDiscover();
	await press("Map");
	await press("Boxer Werk");

	await press(/Zeist/);

	expect(getCurrentScreenName()).toBe("ProProfile");
});

it("zooms into a cluster", async () => {
	await renderDiscover({
		data: {
			"/pros/map": [{ location: { lat: 51, lng: 4 }, count: 7, spanDegrees: 0.4 }],
		},
	});
	await press("Map");

	await press("7 specialists");

	expect(screen.getByTestId("map").props.region).toMatchObject({
		latitude: 51,
		latitudeDelta: 1,
	});
});

it("lists the PROs of a cluster that zooming cannot separate", async () => {
	await renderDiscover({
		data: {
			"/pros": [pro, buildPro({ id: "pro-2", businessName: "Next Door" })],
			"/pros/map": [{ location: pro.location, count: 2, spanDegrees: 0 }],
		},
	});
	await press("Map");

	await press("2 specialists");

	expect(screen.getByText("Next Door")).toBeOnTheScreen();
});

it("clears the search from the empty state", async () => {
	await renderDiscover({ data: { "/pros": [] } });
	await fillFields({ "Search specialists": "zeppelin" });

	await press("Clear filters");

	expect(getField("Search specialists")).toHaveDisplayValue("");
});

it("shows cached results under the offline banner after a restart", async () => {
	const { restartApp } = await renderDiscover();
	await advanceTime(1000);
	await setOnline(false);

	await restartApp();

	expect(screen.getByText("Offline")).toBeOnTheScreen();
	expect(screen.getByText("Boxer Werk")).toBeOnTheScreen();
});

it("offers no map in a build without a map key", async () => {
	await renderDiscover({ adapters: { map: { isAvailable: false } } });

	expect(screen.queryByRole("button", { name: "Map" })).not.toBeOnTheScreen();
});
