import { test } from "./fixtures";

test("buying", async ({ openCamera, api, t }) => {
	const phone = await openCamera(await api.signIn("owner"));
	await phone.openTab(t("market.title"));
	await phone.capture("market");
	await phone.tap(t("filters.price"));
	await phone.capture("market-price");
	await phone.tap(t("common.close"));
	await phone.tapCard("280 SL");
	await phone.capture("listing");
	await phone.captureBelow("listing-history");
	await phone.tapCard(t("common.seeAll"));
	await phone.capture("listing-history-all");
	await phone.tap(t("common.back"));
	await phone.tapCard(t("conditionHint.concours"));
	await phone.capture("listing-grades");
	await phone.tap(t("common.close"));
	await phone.tap(t("common.optionsFor", { title: "1969 Mercedes-Benz 280 SL" }));
	await phone.tap(t("moderation.report"));
	await phone.capture("listing-report");
	await phone.tap(t("common.cancel"));
	await phone.tap(t("common.back"));
	await phone.chooseOption(t("listingKind.part"));
	await phone.capture("market-parts");
	await phone.tap(t("messages.title"));
	await phone.capture("messages");
	await phone.tapCard("Katrin Vogler");
	await phone.findText("Hebebühne").waitFor();
	await phone.capture("messages-thread");
	await phone.setOffline(true);
	await phone.fillFields({ [t("messages.write")]: "See you then." });
	await phone.tap(t("messages.send"));
	await phone.capture("messages-failed");
});

test("selling", async ({ openCamera, api, t }) => {
	const phone = await openCamera(await api.signIn("pro"));
	await phone.openTab(t("account.title"));
	await phone.tapCard(t("listing.mine"));
	await phone.capture("selling");
	await phone.tapCard("Rev counter");
	await phone.capture("selling-part");
	await phone.tap(t("common.edit"));
	await phone.capture("selling-part-form");
	await phone.tap(t("common.cancel"));
	await phone.tap(t("common.back"));
	await phone.tap(t("listing.new"));
	await phone.capture("selling-choice");

	const ownerPhone = await openCamera(await api.signIn("owner"));
	await ownerPhone.tapCard("911 T");
	await ownerPhone.tap(t("vehicle.sell"));
	await ownerPhone.page.getByRole("switch").click();
	await ownerPhone.captureBelow("selling-car-form", 200);
});
