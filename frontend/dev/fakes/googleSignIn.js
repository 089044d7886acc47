import { ActionSheetIOS, Platform } from "react-native";

import { buildTestLogin, SEEDED_MAILBOXES } from "../testLogins";
import { showDialog } from "./dialog";

const title = "Choose a test login";
const logins = SEEDED_MAILBOXES.map(buildTestLogin);

// iOS cannot present the root's Modal while the sign-in screen, itself a modal, is open.
const chooseInActionSheet = () =>
	new Promise(resolve => {
		ActionSheetIOS.showActionSheetWithOptions(
			{ title, options: [...logins, "Cancel"], cancelButtonIndex: logins.length },
			index => resolve(logins[index] ?? null),
		);
	});

const chooseInDialog = () =>
	showDialog({
		title,
		choices: [
			...logins.map(email => ({ label: email, value: email })),
			{ label: "Cancel", value: null, color: "textVariant" },
		],
	});

export const fakeGoogleSignIn = {
	isAvailable: true,
	requestIdToken: Platform.OS === "ios" ? chooseInActionSheet : chooseInDialog,
};
