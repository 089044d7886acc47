import { expect } from "@playwright/test";
import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";

import { PDF_PATH, PHOTO_PATH } from "./support/api";
import { test } from "./support/fixtures";

const openNewVehicle = async ({ api, openPhone }) => {
	const owner = await api.createOwner();
	const vehicle = await owner.createVehicle();
	const phone = await openPhone(owner);
	await phone.tapCard("911 T");
	await phone.findText("No history yet").waitFor();
	return { owner, vehicle, phone };
};

const addEntry = async (phone, textsByLabel) => {
	await phone.tap("Add entry");
	await phone.fillFields(textsByLabel);
	await phone.tap("Save entry");
};

test("a new user signs in by code and finds an empty garage", async ({
	api,
	openPhone,
}) => {
	const email = `${randomUUID()}@example.com`;
	const phone = await openPhone();
	await phone.openTab("Account");
	await phone.tap("Sign in");
	await phone.fillFields({ Email: email });
	await phone.tap("Email me a code");
	await phone.findText("Check your inbox").waitFor();

	await phone.fillFields({
		"6-digit code": await api.readSignInCode(email),
		"Your name": "Sam",
	});
	await phone.tap("Continue");

	await expect(
		phone.page.getByRole("heading", { name: "Add your first car" }),
	).toBeVisible();
});

test("the VIN rule depends on the year", async ({ api, openPhone }) => {
	const phone = await openPhone(await api.createOwner());
	await phone.tap("Add a car");
	await phone.fillFields({
		Make: "Ford",
		Model: "Mustang",
		Year: "1990",
		Mileage: "88100",
		VIN: "1FACP42E0LF10000",
	});
	await phone.tap("Save car");
	await expect(phone.findText("exactly 17 characters")).toBeVisible();

	await phone.fillFields({ Year: "1965", VIN: "ABC123" });
	await phone.tap("Save car");

	await expect(phone.findText("1965 Ford Mustang")).toBeVisible();
});

test("a car with a photo and an entry with a receipt appear on another phone", async ({
	api,
	openPhone,
}) => {
	const owner = await api.createOwner();
	const phone = await openPhone(owner);
	await phone.tap("Add a car");
	await phone.fillFields({
		Make: "Jaguar",
		Model: "E-Type",
		Year: "1965",
		Mileage: "61480",
	});
	await phone.tap("Add a photo");
	await phone.pickFile("Choose photos", PHOTO_PATH);
	await phone.findButton("Photo 1").waitFor();
	await phone.tap("Save car");
	await phone.tapCard("1965 Jaguar");
	await phone.tap("Add entry");
	await phone.fillFields({ Title: "Clutch replaced", Cost: "3,480.50" });
	await phone.tap("Add a file");
	await phone.pickFile("Choose a file", PDF_PATH);
	await phone.findButton("invoice.pdf").waitFor();
	await phone.tap("Save entry");
	await phone.findButton("Add entry").waitFor();

	const otherPhone = await openPhone(owner);
	await otherPhone.tapCard("1965 Jaguar");
	await expect(otherPhone.findButton("Photo 1")).toBeVisible();
	await otherPhone.tapCard("€3,480.50");

	await expect(otherPhone.findText("invoice.pdf")).toBeVisible();
});

test("valuations of 20,000 and 26,000 EUR show +30.0%", async ({ api, openPhone }) => {
	const { phone } = await openNewVehicle({ api, openPhone });
	await phone.openTab("Value");

	for (const amount of ["20,000", "26,000"]) {
		await phone.tap("Add valuation");
		await phone.fillFields({ Value: amount });
		await phone.tap("Save");
	}

	await expect(phone.findText("+30.0%")).toBeVisible();
});

test("an entry beyond a reminder's mileage makes it due and notifies", async ({
	api,
	openPhone,
}) => {
	const { owner, phone } = await openNewVehicle({ api, openPhone });
	await phone.openTab("Reminders");
	await phone.tap("Add reminder");
	await phone.chooseOption("Mileage");
	await phone.fillFields({ Title: "Oil change", "Due at": "100,000" });
	await phone.tap("Save");
	await phone.openTab("History");

	await addEntry(phone, { Title: "Brakes", Mileage: "100,200" });

	await expect(phone.page.getByRole("status")).toContainText("Oil change is due");
	expect((await owner.send("GET", "/me/reminders")).items).toMatchObject([
		{ state: "due" },
	]);
});

test("an offline entry is pending and syncs after reconnecting", async ({
	api,
	openPhone,
}) => {
	const { owner, vehicle, phone } = await openNewVehicle({ api, openPhone });
	await phone.setOffline(true);
	await phone.findText("Offline").waitFor();
	await addEntry(phone, { Title: "Points and condenser" });
	await expect(phone.findText("Pending")).toBeVisible();

	await phone.setOffline(false);

	await expect(phone.findText("Pending")).toBeHidden();
	expect(
		(await owner.send("GET", `/vehicles/${vehicle.id}/entries`)).items,
	).toMatchObject([{ title: "Points and condenser" }]);
});

test("a German spreadsheet is imported", async ({ api, openPhone }) => {
	const { phone } = await openNewVehicle({ api, openPhone });
	const buffer = Buffer.from(
		"Datum;km-Stand;Beschreibung;Kosten\n09.09.2011;9.135;Ölwechsel;39,25 €\n",
	);
	await phone.tap("Import history");
	await phone.pickFile("Choose a file", {
		name: "Wartung.csv",
		mimeType: "text/csv",
		buffer,
	});

	await phone.tap("Import 1 entry");

	await expect(phone.page.getByRole("button", { name: /Ölwechsel/ })).toContainText(
		/9,135\skm€39\.25/,
	);
});

test("German labels appear in the dark palette", async ({ api, openPhone }) => {
	const phone = await openPhone(await api.createOwner());
	await phone.openTab("Account");
	await phone.tapCard("Language");
	await phone.chooseOption("Deutsch");
	await phone.tapCard("Darstellung");

	await phone.chooseOption("Dunkel");
	await phone.page.goto("/");

	await expect(phone.findText("Erstes Fahrzeug anlegen")).toHaveCSS(
		"color",
		"rgb(245, 243, 238)",
	);
});
