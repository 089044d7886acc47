import { Buffer } from "node:buffer";

import { test } from "./fixtures";
import { PDF_PATH } from "../support/api";

const HISTORY_CSV =
	"Date;Mileage;Work;Cost\n05/03/2019;84.100;Ignition timing;120,50\n11/10/2019;85.900;New battery;189,00\nspring;86.000;Polish;40\n";

const openPorsche = async ({ openCamera, api }) => {
	const phone = await openCamera(await api.signIn("owner"));
	await phone.tapCard("911 T");
	return phone;
};

test("garage and vehicle tabs", async ({ openCamera, api, t }) => {
	const phone = await openCamera(await api.signIn("owner"));
	await phone.findText("911 T").waitFor();
	await phone.capture("garage");
	await phone.tapCard(t("garage.dueNow"));
	await phone.capture("garage-due");
	await phone.tap(t("reminders.markDoneFor", { title: "Oil change" }));
	await phone.capture("form-completion");
	await phone.tap(t("common.cancel"));
	await phone.tap(t("common.back"));
	await phone.tapCard("911 T");
	for (const tab of ["value", "reminders", "documents", "access", "recalls", "entries"]) {
		await phone.openTab(t(`${tab}.title`));
		await phone.capture(`vehicle-${tab}`);
	}
	await phone.tap(t("files.photoNumber", { number: 1 }));
	await phone.capture("vehicle-photo");
	await phone.tap(t("common.close"));
	await phone.captureBelow("vehicle-scrolled", 450);
	await phone.tapCard("Engine rebuild");
	await phone.capture("vehicle-entry");
});

test("record forms", async ({ openCamera, api, t }) => {
	const phone = await openPorsche({ openCamera, api });
	await phone.openTab(t("value.title"));
	await phone.tap(t("value.add"));
	await phone.capture("form-valuation");
	await phone.tap(t("common.cancel"));
	await phone.openTab(t("access.title"));
	await phone.tap(t("access.grant"));
	await phone.capture("form-grant");
	await phone.tapCard(t("discover.choose"));
	await phone.capture("form-grant-picker");
	await phone.tap(t("common.close"));
	await phone.tap(t("common.cancel"));
	await phone.openTab(t("reminders.title"));
	await phone.tap(t("reminders.add"));
	await phone.tap(t("reminderPreset.oilChange"));
	await phone.capture("form-reminder");
});

test("entry form offline", async ({ openCamera, api, t }) => {
	const phone = await openPorsche({ openCamera, api });
	await phone.findText("Engine rebuild").waitFor();
	await phone.tap(t("entries.add"));
	await phone.fillFields({
		[t("fields.title")]: "Valve adjustment",
		[t("fields.mileage")]: "100450",
		[t("fields.cost")]: "12,3,4",
	});
	await phone.tap(t("files.addFile"));
	await phone.capture("form-entry-sources");
	await phone.setOffline(true);
	await phone.pickFile(t("fileSource.document"), PDF_PATH);
	await phone.tap(t("entries.save"));
	await phone.capture("form-entry");
	await phone.fillFields({ [t("fields.cost")]: "340" });
	await phone.tap(t("entries.save"));
	await phone.capture("offline-vehicle");
	await phone.tap(t("common.back"));
	await phone.capture("offline-garage");
	await phone.tap(t("sync.review"));
	await phone.capture("offline-unsent");
});

test("vehicle menu", async ({ openCamera, api, t }) => {
	const phone = await openPorsche({ openCamera, api });
	const openMenu = () =>
		phone.tap(t("common.optionsFor", { title: "1973 Porsche 911 T" }));
	await phone.tap(t("report.title"));
	await phone.capture("form-report");
	await phone.tap(t("common.cancel"));
	for (const [name, labelKey] of Object.entries({
		vehicle: "vehicle.edit",
		mileage: "vehicle.updateMileage",
		transfer: "transfer.title",
	})) {
		await openMenu();
		await phone.tap(t(labelKey));
		await phone.capture(`form-${name}`);
		await phone.tap(t("common.cancel"));
	}
	await openMenu();
	await phone.capture("vehicle-menu");
	await phone.tap(t("import.title"));
	await phone.capture("import");
	await phone.pickFile(t("fileSource.document"), {
		name: "History.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(HISTORY_CSV),
	});
	await phone.capture("import-questions");
	await phone.captureBelow("import-columns");
});
