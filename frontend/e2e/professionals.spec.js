import { expect } from "@playwright/test";

import { test, UTRECHT_POSITION } from "./support/fixtures";

const searchPro = async (phone, { businessName }) => {
	await phone.openTab("Discover");
	await phone.fillFields({ "Search specialists": businessName });
};

const openDashboard = async phone => {
	await phone.openTab("Account");
	await phone.tapCard("PRO dashboard");
};

test("a pending PRO is absent from Discover", async ({ api, openPhone }) => {
	const { profile } = await api.createApplicant();
	const phone = await openPhone();

	await searchPro(phone, profile);

	await expect(phone.findText("No results")).toBeVisible();
});

test("the map pins only Porsche specialists within 50 km", async ({ openPhone }) => {
	const phone = await openPhone(null, UTRECHT_POSITION);
	await phone.tap("Brand");
	await phone.fillFields({ Search: "porsche" });
	await phone.chooseOption("Porsche");
	await phone.tap("Apply");
	await phone.tap("Distance");
	await phone.findText(/^50\skm$/).waitFor();
	await phone.tap("Apply");

	await phone.tap("Map");

	await expect(phone.findButton("Lakwerk Classics")).toBeVisible();
	await expect(phone.findButton("Spaak & Velg")).toBeVisible();
	// The first is within 50 km but lists other brands. The second lists Porsche but is 76 km away.
	await expect(phone.findButton("Garage De Zwaan")).toBeHidden();
	await expect(phone.findButton("Meterhuis Brabant")).toBeHidden();
});

test("without location permission, a typed city centres the map", async ({
	openPhone,
	viewport,
}) => {
	const phone = await openPhone(null, { permissions: [] });
	await phone.tap("Map");
	await phone.fillFields({ "Type a city": "Muenchen" });

	await phone.tapCard("Bavaria");

	await expect
		.poll(async () => {
			const { x, width } = await phone.findButton("Isar Boxermotoren").boundingBox();
			return Math.round(x + width / 2);
		})
		.toBe(viewport.width / 2);
});

test("a PRO's entry is verified, and revoking closes the vehicle on the PRO's phone", async ({
	api,
	openPhone,
}) => {
	const [owner, pro] = await Promise.all([api.createOwner(), api.createPro()]);
	await owner.createVehicle();
	const [ownerPhone, proPhone] = await Promise.all([openPhone(owner), openPhone(pro)]);
	await ownerPhone.tapCard("911 T");
	await ownerPhone.openTab("Access");
	await ownerPhone.tap("Grant access");
	await ownerPhone.tapCard("Choose a specialist");
	await ownerPhone.fillFields({ "Search specialists": pro.profile.businessName });
	await ownerPhone.tapCard(pro.profile.businessName);
	await ownerPhone.chooseOption("Read and add entries");
	await ownerPhone.tap("Grant access");
	await ownerPhone.openTab("History");

	await openDashboard(proPhone);
	await proPhone.tapCard("Client vehicles");
	await proPhone.tapCard("911 T");
	await proPhone.tap("Add entry");
	await proPhone.fillFields({ Title: "Engine rebuild" });
	await proPhone.tap("Save entry");
	await expect(
		ownerPhone.findText(`Verified · ${pro.profile.businessName}`),
	).toBeVisible();

	await ownerPhone.openTab("Access");
	await ownerPhone.tap("Revoke");
	await ownerPhone.confirmAlert("Revoke");
	await expect(proPhone.findText("Your access to this car has ended.")).toBeVisible();
	await proPhone.tap("Go back");
	await expect(proPhone.findText("No client vehicles")).toBeVisible();
});

test("two visits and one contact click count as 1 view and 1 click", async ({
	api,
	openPhone,
}) => {
	const pro = await api.createPro();
	const phone = await openPhone(await api.createOwner());
	await searchPro(phone, pro.profile);
	await phone.tapCard(pro.profile.businessName);
	await phone.findButton("Contact").waitFor();
	await phone.tap("Back");
	await phone.tapCard(pro.profile.businessName);
	await phone.tap("Contact");
	await phone.tapCard("Phone");

	const proPhone = await openPhone(pro);
	await openDashboard(proPhone);

	await expect(proPhone.page.getByRole("radio", { name: "Profile views" })).toHaveText(
		"1Profile views",
	);
	await expect(proPhone.page.getByRole("radio", { name: "Contact clicks" })).toHaveText(
		"1Contact clicks",
	);
});
