import { screen } from "@testing-library/react-native";
import { requestCameraPermissionsAsync } from "expo-image-picker";

import { fillFields, pickOption, press } from "../../test/actions";
import { stubPhotoLibrary } from "../../test/device";
import { buildVehicle } from "../../test/factories";
import { getCurrentScreenName, renderScreen } from "../../test/renderScreen";

const MUSTANG_FIELDS = { Make: "Ford", Model: "Mustang", Mileage: "88,100" };

const renderForm = vehicle =>
	renderScreen("VehicleForm", {
		params: { vehicle },
		data: {
			"/vehicles": vehicle ? [vehicle] : [],
			"/brands": [{ key: "volkswagen", name: "Volkswagen", aliases: ["VW"] }],
		},
	});

it("saves a 1965 car with the VIN ABC123", async () => {
	const { api } = await renderForm();
	await fillFields({ ...MUSTANG_FIELDS, Year: "1965", VIN: " abc123 " });

	await press("Save car");

	expect(api.data["/vehicles"]).toMatchObject([
		{ year: 1965, vin: "ABC123", mileage: 88100 },
	]);
	expect(screen.getByText("1965 Ford Mustang")).toBeOnTheScreen();
});

it("refuses a 1990 car with a 16-character VIN", async () => {
	const { api } = await renderForm();
	await fillFields({ ...MUSTANG_FIELDS, Year: "1990", VIN: "1FACP42E0LF10000" });

	await press("Save car");

	expect(screen.getByText(/exactly 17 characters/)).toBeOnTheScreen();
	expect(api.listRequests("POST /vehicles")).toEqual([]);
});

it("suggests a make by its alias", async () => {
	await renderForm();
	await fillFields({ Make: "vw" });

	await press("Volkswagen");

	expect(screen.getByDisplayValue("Volkswagen")).toBeOnTheScreen();
});

it("sends nothing for an unchanged form", async () => {
	const { api } = await renderForm(buildVehicle({ photoKeys: ["front.jpg"] }));

	await press("Save car");

	expect(getCurrentScreenName()).toBe("Garage");
	expect(api.listRequests("PATCH /vehicles/vehicle-1")).toEqual([]);
});

it("adds and removes photos by key", async () => {
	const { getLastRequest } = await renderForm(
		buildVehicle({ photoKeys: ["front.jpg", "rear.jpg"] }),
	);
	await press("Photo 2");
	await press("Remove");
	stubPhotoLibrary();
	await press("Add a photo");
	await press("Choose photos");

	await press("Save car");

	expect(getLastRequest("PATCH /vehicles/vehicle-1").body).toEqual({
		addPhotoKeys: [expect.stringMatching(/^upload-/)],
		removePhotoKeys: ["rear.jpg"],
		editedAt: expect.any(String),
		sentAt: expect.any(String),
	});
});

it("does not change the unit unless the user accepts the relabelling", async () => {
	const { adapters, api } = await renderForm(buildVehicle());
	adapters.alert.confirm.mockResolvedValue(false);
	await pickOption("Unit", 1);

	await press("Save car");

	expect(adapters.alert.confirm).toHaveBeenCalledWith(
		expect.objectContaining({ title: "Relabel all distances?" }),
	);
	expect(api.listRequests("PATCH /vehicles/vehicle-1")).toEqual([]);
});

it("stays open when the user keeps editing", async () => {
	const { adapters } = await renderForm();
	adapters.alert.confirm.mockResolvedValue(false);
	await fillFields({ Make: "Ford" });

	await press("Cancel");

	expect(getCurrentScreenName()).toBe("VehicleForm");
});

it("offers the system settings when the camera is denied", async () => {
	const { adapters } = await renderForm();
	requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
	await press("Add a photo");

	await press("Take a photo");

	expect(adapters.system.openSettings).toHaveBeenCalled();
});
