import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { openBrowserAsync } from "expo-web-browser";

import { createFakeNotifications } from "../../dev/fakes/notifications";
import { fillFields, press, setSwitch } from "../../test/actions";
import { setOnline } from "../../test/device";
import { buildReminder, buildUser, buildVehicle } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";
import { darkPalette } from "../../theme/colors";

const GARAGE_DATA = {
	"/vehicles": [buildVehicle()],
	"/vehicles/vehicle-1/reminders": [buildReminder({ dueDate: "2026-09-01" })],
};

it("shows German labels in the dark palette", async () => {
	await renderScreen("Account");
	await press(/Language/);
	await press("Deutsch", "radio");
	await press(/Darstellung/);

	await press("Dunkel", "radio");

	expect(screen.getByRole("heading", { name: "Konto" })).toHaveStyle({
		color: darkPalette.text,
	});
	expect(screen.getByText("Einstellungen")).toBeOnTheScreen();
});

it("sends the device's time zone to the server", async () => {
	const { api } = await renderScreen("Account", { user: buildUser({ timeZone: "UTC" }) });

	expect(api.data["/me"].timeZone).toBe("Europe/Dublin");
});

it("shows a changed name", async () => {
	await renderScreen("Account");
	await press(/alex@example.com/);
	await fillFields({ "Your name": "Alex Hartley" });

	await press("Save");

	expect(screen.getByText("Alex Hartley")).toBeOnTheScreen();
});

it("disables the reminder switch with a hint when notifications are denied", async () => {
	await renderScreen("Account", {
		adapters: { notifications: createFakeNotifications({ permission: "denied" }) },
	});

	expect(screen.getByLabelText("Reminders")).toBeDisabled();
	expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
});

it("cancels scheduled notifications when reminders are switched off", async () => {
	const { adapters } = await renderScreen("Account", { data: GARAGE_DATA });
	expect(adapters.notifications.schedule).toHaveLength(1);

	await setSwitch("Reminders", false);

	expect(adapters.notifications.schedule).toEqual([]);
});

it("clears caches, images and notifications on sign-out", async () => {
	const { adapters } = await renderScreen("Account", { data: GARAGE_DATA });

	await press("Sign out");

	expect((await AsyncStorage.getAllKeys()).filter(key => key.includes("user-1"))).toEqual(
		[],
	);
	expect(Image.clearDiskCache).toHaveBeenCalled();
	expect(adapters.notifications.schedule).toEqual([]);
});

it("closes the socket and revokes the session on sign-out", async () => {
	const { api, sockets } = await renderScreen("Account");

	await press("Sign out");

	expect(sockets[0].isClosed).toBe(true);
	expect(api.listRequests("POST /auth/signout")).toHaveLength(1);
});

it("warns about unsent changes before sign-out", async () => {
	const { adapters, navigate } = await renderScreen("MileageForm", {
		params: { vehicle: buildVehicle() },
		data: GARAGE_DATA,
	});
	await setOnline(false);
	await fillFields({ Mileage: "99600" });
	await press("Save");
	await navigate("Account");

	await press("Sign out");

	expect(adapters.alert.confirm).toHaveBeenCalledWith(
		expect.objectContaining({
			message: expect.stringContaining("1 change has not been sent"),
		}),
	);
});

it("offers the export in the share sheet", async () => {
	const { adapters } = await renderScreen("Export");

	await press("Create export");

	expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
		expect.stringMatching(/Coachline 2026-06-15\.zip$/),
		"application/zip",
	);
});

it("deletes the account and continues as a guest", async () => {
	const { api } = await renderScreen("DeleteAccount");

	await press("Delete my account");

	expect(api.listRequests("DELETE /me")).toHaveLength(1);
	expect(await screen.findByText("You are browsing as a guest")).toBeOnTheScreen();
});

it("keeps the account when the confirmation is declined", async () => {
	const { adapters, api } = await renderScreen("DeleteAccount");
	adapters.alert.confirm.mockResolvedValue(false);

	await press("Delete my account");

	expect(api.listRequests("DELETE /me")).toEqual([]);
});

it("opens the operator's privacy policy", async () => {
	await renderScreen("About", { user: null });

	await press("Privacy policy");

	expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/privacy");
});
