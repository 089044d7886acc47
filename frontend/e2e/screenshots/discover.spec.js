import { test } from "./fixtures";
import { UTRECHT_POSITION } from "../support/fixtures";

test("search, map and profile", async ({ openCamera, api, t }) => {
	const phone = await openCamera(await api.createOwner("Alex Hartley"), UTRECHT_POSITION);
	await phone.openTab(t("discover.title"));
	await phone.tap(t("filters.specialization"));
	await phone.capture("discover-specializations");
	await phone.tap(t("common.close"));
	await phone.tap(t("filters.distance"));
	await phone.capture("discover-radius");
	await phone.tap(t("filters.apply"));
	await phone.capture("discover");
	await phone.tap(t("discover.map"));
	await phone.tap("Lakwerk Classics");
	await phone.capture("discover-map");
	await phone.tap(t("discover.list"));
	await phone.tapCard("Boxer Werk");
	await phone.tap(t("saved.add"));
	await phone.capture("profile");
	await phone.captureBelow("profile-middle");
	await phone.captureBelow("profile-reviews");
	await phone.tap(t("pro.contact"));
	await phone.capture("profile-contact");
	await phone.tap(t("common.close"));
	await phone.tap(t("reviews.write"));
	await phone.capture("form-review");
	await phone.tap(t("common.cancel"));
	await phone.tapCard(t("common.seeAll"));
	await phone.capture("profile-portfolio");
	await phone.tap(t("common.back"));
	await phone.tap(t("common.back"));
	await phone.openTab(t("saved.title"));
	await phone.capture("saved");
});

test("location denied", async ({ openCamera, t }) => {
	const phone = await openCamera(null, { permissions: [] });
	await phone.tap(t("discover.map"));
	await phone.capture("discover-denied");
	await phone.tap(t("discover.setLocation"));
	await phone.capture("discover-origin");
	await phone.fillFields({ [t("discover.typeCity")]: "Bergen" });
	await phone.findText("Vestland").waitFor();
	await phone.capture("discover-cities");
});

test("dashboard", async ({ openCamera, api, t }) => {
	const phone = await openCamera(await api.signIn("pro"));
	await phone.openTab(t("account.title"));
	await phone.tapCard(t("pro.dashboard"));
	await phone.capture("pro-dashboard");
	await phone.tapCard(t("pro.businessProfile"));
	await phone.capture("pro-form");
	await phone.captureBelow("pro-form-location");
	await phone.tap(t("common.cancel"));
	await phone.tapCard(t("portfolio.title"));
	await phone.capture("pro-portfolio");
	await phone.tap(t("common.optionsFor", { title: t("portfolioKind.video") }));
	await phone.tap(t("portfolio.editCaption"));
	await phone.capture("pro-caption");
	await phone.tap(t("common.cancel"));
	await phone.tap(t("common.back"));
	await phone.tapCard(t("pro.clientVehicles"));
	await phone.capture("pro-clients");
	await phone.tapCard("911 T");
	await phone.capture("pro-client-vehicle");
});

test("application", async ({ openCamera, api, t }) => {
	const openStatus = async account => {
		const phone = await openCamera(account);
		await phone.openTab(t("account.title"));
		await phone.tapCard(t("pro.become"));
		return phone;
	};
	await (await openStatus(await api.createOwner())).capture("pro-become");

	const applicant = await api.createApplicant("Nordlys Klassisk");
	const phone = await openStatus(applicant);
	await phone.capture("pro-pending");
	const moderator = await api.signIn("moderator");
	await moderator.send("POST", `/moderation/verifications/${applicant.profile.id}`, {
		decision: "reject",
		reason: "The extract is older than a year.",
	});
	await phone.capture("pro-rejected");
});
