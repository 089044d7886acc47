import { screen } from "@testing-library/react-native";

import { fillFields, press } from "../../test/actions";
import { buildBusinessProfile, buildUser } from "../../test/factories";
import { renderScreen } from "../../test/renderScreen";

const application = buildBusinessProfile({ status: "pending" });

const renderModeration = () =>
	renderScreen("Moderation", {
		user: buildUser({ role: "moderator" }),
		data: {
			"/moderation/verifications": [application],
			"/moderation/suspensions": [
				buildBusinessProfile({ status: "suspended", rejectReason: "Fake reviews" }),
			],
			"/moderation/reports": [
				{
					id: "report-1",
					targetType: "message",
					contentText: "Pay by gift card",
					reason: "Scam",
					authorName: "Sam",
					reporterName: "Femke",
					createdAt: "2026-06-01T12:00:00Z",
				},
			],
		},
	});

it("approves the submission that the moderator saw", async () => {
	const { getLastRequest } = await renderModeration();

	await press("Approve");

	expect(getLastRequest("POST /moderation/verifications/pro-1").body).toEqual({
		decision: "approve",
		submittedAt: application.submittedAt,
	});
});

it("requires a reason for a rejection", async () => {
	await renderModeration();
	await press("Reject");

	await press("Send decision");

	expect(screen.getByText("This is required")).toBeOnTheScreen();
});

it("opens the registration document from a temporary copy", async () => {
	const { adapters } = await renderModeration();

	await press("Registration document");

	expect(adapters.sharing.openFile).toHaveBeenCalledWith(
		expect.stringContaining("/temporary/"),
		"application/pdf",
	);
});

it("upholds a report with a reason", async () => {
	const { getLastRequest } = await renderModeration();
	await press("Reports", "radio");
	await press("Uphold");
	await fillFields({ Reason: "Payment fraud" });

	await press("Send decision");

	expect(getLastRequest("POST /moderation/reports/report-1").body).toEqual({
		decision: "uphold",
		reason: "Payment fraud",
	});
});

it("lifts a suspension", async () => {
	await renderModeration();
	await press("Suspended", "radio");

	await press("Lift suspension");

	expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
});
