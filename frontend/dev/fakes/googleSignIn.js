import { buildTestLogin, SEEDED_MAILBOXES } from "../testLogins";
import { showDialog } from "./dialog";

const loginChoices = SEEDED_MAILBOXES.map(buildTestLogin).map(email => ({
	label: email,
	value: email,
}));

export const fakeGoogleSignIn = {
	isAvailable: true,
	requestIdToken: () =>
		showDialog({
			title: "Choose a test login",
			choices: [...loginChoices, { label: "Cancel", value: null, color: "textVariant" }],
		}),
};
