import { expect } from "@playwright/test";

import { buildTestLogin } from "../dev/testLogins";
import { generateName, PHOTO_PATH } from "./support/api";
import { test } from "./support/fixtures";

/** Creates a seller whose vehicle has a photo and one entry that a PRO wrote. */
const createSeller = async api => {
	const [seller, pro] = await Promise.all([api.createOwner(), api.createPro()]);
	const vehicle = await seller.createVehicle({
		model: generateName("Targa"),
		photoKeys: [await seller.uploadFile(PHOTO_PATH)],
	});
	await seller.send("POST", `/vehicles/${vehicle.id}/grants`, {
		proId: pro.profile.id,
		scope: "read_write",
	});
	await pro.send("POST", `/vehicles/${vehicle.id}/entries`, {
		date: "2025-05-03",
		title: "Engine rebuild",
	});
	const publishListing = () =>
		seller.send("POST", "/listings", {
			kind: "car",
			vehicleId: vehicle.id,
			price: "98000",
			showHistory: true,
		});
	return { seller, pro, vehicle, publishListing };
};

const openListing = async (phone, { model }) => {
	await phone.openTab("Market");
	await phone.fillFields({ "Make, model or keyword": model });
	await phone.tapCard(model);
};

const markAsSold = async phone => {
	await phone.tap("Change status");
	await phone.tap("Mark as sold");
};

test("a listing shows its history, and leaves the Market when sold", async ({
	api,
	openPhone,
}) => {
	const { seller, vehicle, publishListing } = await createSeller(api);
	await publishListing();
	const [buyerPhone, sellerPhone] = await Promise.all([openPhone(), openPhone(seller)]);
	await openListing(buyerPhone, vehicle);
	await expect(buyerPhone.findText("Engine rebuild")).toBeVisible();

	await openListing(sellerPhone, vehicle);
	await markAsSold(sellerPhone);

	await buyerPhone.tap("Go back");
	await expect(buyerPhone.findText("No results")).toBeVisible();
});

test("a guest signs in to contact a seller and sees the reply arrive", async ({
	api,
	openPhone,
}) => {
	const { seller, vehicle, publishListing } = await createSeller(api);
	await publishListing();
	const [buyerPhone, sellerPhone] = await Promise.all([openPhone(), openPhone(seller)]);
	await openListing(buyerPhone, vehicle);
	await buyerPhone.tap("Contact seller");
	await buyerPhone.tap("Continue with Google");
	await buyerPhone.confirmAlert(buildTestLogin("buyer"));
	await buyerPhone.fillFields({ "Write a message": "Is it still for sale?" });
	await buyerPhone.tap("Send");

	await sellerPhone.openTab("Market");
	await sellerPhone.tap("Messages");
	await sellerPhone.tapCard("Is it still for sale?");
	await sellerPhone.fillFields({ "Write a message": "Yes, come and see it." });
	await sellerPhone.tap("Send");

	await expect(buyerPhone.findText("Yes, come and see it.")).toBeVisible();
	await buyerPhone.tap("Back");
	await expect(buyerPhone.findButton("Contact seller")).toBeVisible();
});

test("a verified entry follows the car to its buyer", async ({ api, openPhone }) => {
	const [{ seller, pro, vehicle }, buyer] = await Promise.all([
		createSeller(api),
		api.createOwner(),
	]);
	const [sellerPhone, buyerPhone] = await Promise.all([
		openPhone(seller),
		openPhone(buyer),
	]);
	await sellerPhone.tapCard(vehicle.model);
	await sellerPhone.tap("Sell this car");
	await sellerPhone.fillFields({ "Asking price": "98,000" });
	await sellerPhone.tap("Publish");
	await markAsSold(sellerPhone);
	await sellerPhone.confirmAlert("Transfer to buyer");
	await sellerPhone.fillFields({ "Buyer’s email": buyer.user.email });
	await sellerPhone.tap("Send to buyer");

	await buyerPhone.tap("Accept");
	await buyerPhone.tapCard(vehicle.model);

	await expect(
		buyerPhone.findText(`Verified · ${pro.profile.businessName}`),
	).toBeVisible();
});
