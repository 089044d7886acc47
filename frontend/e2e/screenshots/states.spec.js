import { test } from "./fixtures";
import { PHOTO_PATH } from "../support/api";

const LIST_TABS = ["garage", "discover", "market", "saved"];

const API_FAILURES = {
	loading: () => {},
	error: route =>
		route.fulfill({
			status: 503,
			json: { code: "unavailable" },
			headers: { "Access-Control-Allow-Origin": "*" },
		}),
};

for (const [state, handleRoute] of Object.entries(API_FAILURES)) {
	test(`${state} states`, async ({ openCamera, api, apiUrl, t }) => {
		const phone = await openCamera(await api.createOwner(), {
			prepare: page =>
				page.route(`${apiUrl}/{vehicles,pros,listings,me/favorites}*`, handleRoute),
		});
		for (const tab of LIST_TABS) {
			await phone.openTab(t(`${tab}.title`));
			if (state === "error") await phone.findButton(t("common.retry")).waitFor();
			await phone.capture(`state-${state}-${tab}`);
		}
	});
}

test("empty states", async ({ openCamera, api, t }) => {
	const phone = await openCamera(await api.createOwner());
	await phone.capture("state-empty-garage");
	await phone.openTab(t("saved.title"));
	await phone.capture("state-empty-saved");
	await phone.openTab(t("market.title"));
	await phone.fillFields({ [t("market.searchCars")]: "zeppelin" });
	await phone.capture("state-empty-market");
	await phone.tap(t("messages.title"));
	await phone.capture("state-empty-messages");
	await phone.tap(t("common.back"));
	await phone.openTab(t("discover.title"));
	await phone.findText("Köln").waitFor();
	await phone.setOffline(true);
	await phone.capture("offline-discover");
});

test("extreme content", async ({ openCamera, api, t }) => {
	const owner = await api.createOwner();
	await owner.createVehicle({
		photoKeys: [await owner.uploadFile(process.env.SCREENSHOT_PHOTO ?? PHOTO_PATH)],
	});
	const vehicle = await owner.createVehicle({
		year: 1937,
		make: "Talbot-Lago",
		model: "T150 C Super Sport Teardrop Coupé by Figoni et Falaschi, Paris",
		mileage: 1_999_999,
	});
	for (const [date, amount] of [
		["1999-05-01", "9850000"],
		["2024-06-01", "8250000.50"],
	]) {
		await owner.send("POST", `/vehicles/${vehicle.id}/valuations`, {
			date,
			amount,
			currency: "CHF",
			source: "sale",
		});
	}
	const phone = await openCamera(owner);
	await phone.findText("Talbot").waitFor();
	await phone.capture("state-extreme-garage");
	await phone.tapCard("Talbot");
	for (const tab of ["entries", "value", "recalls"]) {
		await phone.openTab(t(`${tab}.title`));
		await phone.capture(`state-extreme-${tab}`);
	}
	await phone.setOffline(true);
	await owner.send("DELETE", `/vehicles/${vehicle.id}`);
	await phone.findText(t("offline.title")).waitFor();
	await phone.setOffline(false);
	await phone.findText(t("common.unavailable")).waitFor();
	await phone.capture("state-unavailable");
});
