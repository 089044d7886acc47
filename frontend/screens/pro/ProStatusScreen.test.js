import { act, screen } from "@testing-library/react-native";

import { fillFields, press } from "../../test/actions";
import { stubDocumentPicker } from "../../test/device";
import { buildBusinessProfile } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

const renderStatus = profile =>
	renderScreen("ProStatus", {
		data: {
			"/me/pro": profile && buildBusinessProfile(profile),
			"/specializations": [{ key: "paint", labels: { en: "Paint" } }],
			"/geo": [
				{ name: "Zeist", region: "Utrecht", country: "NL", lat: 52.09, lng: 5.23 },
			],
		},
	});

it("submits an application with a moved pin and a registration document", async () => {
	const { getLastRequest } = await renderStatus();
	await press("Apply for verification");
	await fillFields({ "Business name": "Lakwerk", "Street and number": "Ambachtsweg 1" });
	await press(/^Specializations: /);
	await press("Paint", "checkbox");
	await press("Apply");
	await press(/^City: /);
	await fillFields({ "Type a city": "zei" });
	await press(/Utrecht/);
	await act(async () =>
		screen.getByTestId("map").props.onMapPress({ lat: 52.1, lng: 5.25 }),
	);
	stubDocumentPicker();
	await press("Add a file");
	await press("Choose a file");

	await press("Send application");

	expect(getLastRequest("POST /me/pro").body).toMatchObject({
		businessName: "Lakwerk",
		specializations: ["paint"],
		city: "Zeist",
		location: { lat: 52.1, lng: 5.25 },
		registrationDocumentKey: expect.stringMatching(/^upload-/),
	});
});

it("shows the reason of a rejection", async () => {
	await renderStatus({ status: "rejected", rejectReason: "The extract is too old." });

	expect(screen.getByText("The extract is too old.")).toBeOnTheScreen();
});

it("resubmits a rejected application with its earlier values", async () => {
	const { getLastRequest } = await renderStatus({ status: "rejected" });
	await press("Correct and resubmit");

	await press("Send application");

	expect(getLastRequest("POST /me/pro").body).toMatchObject({
		businessName: "Boxer Werk",
		registrationDocumentKey: "registration.pdf",
	});
});

it("offers a suspended PRO no way to apply again", async () => {
	await renderStatus({ status: "suspended" });

	expect(screen.getByText("Suspended")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /resubmit|Apply/ })).not.toBeOnTheScreen();
});

it("shows an approval as it happens", async () => {
	const { api, emitEvent } = await renderStatus({ status: "pending" });
	api.data["/me/pro"].status = "verified";

	await emitEvent({ type: "pro.changed" });

	expect(screen.getByText("Boxer Werk now appears in Discover.")).toBeOnTheScreen();
});
