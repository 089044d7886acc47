import { screen } from "@testing-library/react-native";
import { delay, range } from "es-toolkit";
import { openURL } from "expo-linking";

import { createNetworkError } from "../../dev/fakes/api";
import { createFakeTranslator } from "../../dev/fakes/translator";
import { fillFields, press } from "../../test/actions";
import { advanceTime } from "../../test/device";
import {
	buildPortfolioItem,
	buildPro,
	buildReview,
	buildUser,
} from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

const renderProfile = ({ pro, data, ...options } = {}) =>
	renderScreen("ProProfile", {
		params: { proId: "pro-1" },
		data: { "/pros": [buildPro(pro)], "/pros/pro-1/reviews": [buildReview()], ...data },
		...options,
	});

it("records one view and one contact click", async () => {
	const { api } = await renderProfile();
	await press("Contact");

	await press(/Phone/);

	expect(api.listRequests("POST /analytics/events").map(({ body }) => body.type)).toEqual(
		["view", "contact_click"],
	);
});

it("dials an international number without its trunk prefix", async () => {
	await renderProfile();
	await press("Contact");

	await press(/Phone/);

	expect(openURL).toHaveBeenCalledWith("tel:+31301234567");
});

it("shows a guest the contact details after sign-in", async () => {
	const { api } = await renderProfile({
		user: null,
		pro: { phone: undefined },
		stubs: { "POST /auth/google": () => ({ token: "new-token", user: buildUser() }) },
	});
	await press("Contact");
	api.stubRoute("GET /pros/pro-1", () => delay(1000).then(() => buildPro()));

	await press("Continue with Google");
	await advanceTime(2000);

	expect(await screen.findByText("+31 (0)30 123 4567")).toBeOnTheScreen();
});

it("fills the heart while the request runs", async () => {
	await renderProfile({
		stubs: { "PUT /me/favorites/pro/pro-1": () => new Promise(() => {}) },
	});

	await press("Save");

	expect(screen.getByRole("button", { name: "Remove from Saved" })).toBeOnTheScreen();
});

it("empties the heart again when saving fails", async () => {
	await renderProfile({
		stubs: { "PUT /me/favorites/pro/pro-1": () => Promise.reject(createNetworkError()) },
	});

	await press("Save");

	expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
	expect(screen.getByText(/cannot be reached/)).toBeOnTheScreen();
});

it("says that an unverified PRO is unavailable", async () => {
	await renderProfile({ data: { "/pros": [] } });

	expect(screen.getByText("No longer available")).toBeOnTheScreen();
});

it("plays a video from the full portfolio", async () => {
	const photos = range(6).map(index => buildPortfolioItem({ id: `item-${index}` }));
	await renderProfile({
		data: {
			"/pros/pro-1/portfolio": [
				...photos,
				buildPortfolioItem({
					id: "video",
					kind: "video",
					mediaKey: "work.mp4",
					durationSeconds: 84,
				}),
			],
		},
	});
	await press("See all");

	await press("Video");

	expect(screen.getByTestId("video")).toHaveProp(
		"uri",
		"https://api.example.com/media/work.mp4",
	);
});

describe("reviews", () => {
	it("publishes a rating with text", async () => {
		const { getLastRequest } = await renderProfile();
		await press("Write review");
		await press("4 stars", "radio");
		await fillFields({ "Your experience": "On time." });

		await press("Publish review");

		expect(getLastRequest("PUT /pros/pro-1/review").body).toEqual({
			rating: 4,
			text: "On time.",
		});
	});

	it("deletes the user's review", async () => {
		const { api } = await renderProfile({
			pro: { ownReview: buildReview() },
			stubs: { "DELETE /pros/pro-1/review": () => null },
		});
		await press("Edit review");

		await press("Delete");

		expect(api.listRequests("DELETE /pros/pro-1/review")).toHaveLength(1);
	});

	it("are not offered to a moderator", async () => {
		await renderProfile({ user: buildUser({ role: "moderator" }) });

		expect(screen.queryByText("Write review")).not.toBeOnTheScreen();
	});
});

describe("translation", () => {
	it("translates after the language pack download is accepted", async () => {
		const { adapters } = await renderProfile();

		await press("Translate");

		expect(adapters.alert.confirm).toHaveBeenCalledWith(
			expect.objectContaining({ title: "Download a language pack?" }),
		);
		expect(screen.getByText("Beautiful work.")).toBeOnTheScreen();
	});

	it("returns to the original text", async () => {
		await renderProfile();
		await press("Translate");

		await press("Show original");

		expect(screen.getByText("Prachtig werk.")).toBeOnTheScreen();
	});

	it("downloads nothing when the prompt is declined", async () => {
		const downloadTexts = jest.fn();
		const { adapters } = await renderProfile({
			adapters: { translator: createFakeTranslator(downloadTexts) },
		});
		adapters.alert.confirm.mockResolvedValue(false);

		await press("Translate");

		expect(downloadTexts).not.toHaveBeenCalled();
	});

	it.each([
		["Translation unavailable", async () => []],
		[
			"The language pack could not be downloaded.",
			() => Promise.reject(new Error("offline")),
		],
		["Translating…", () => new Promise(() => {})],
	])(
		"keeps the original text beside the note %p",
		async (expectedNote, downloadTexts) => {
			await renderProfile({
				adapters: { translator: createFakeTranslator(downloadTexts) },
			});

			await press("Translate");

			expect(screen.getByText(expectedNote)).toBeOnTheScreen();
			expect(screen.getByText("Prachtig werk.")).toBeOnTheScreen();
		},
	);
});
