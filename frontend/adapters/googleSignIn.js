import { Platform } from "react-native";

import { AppError } from "../utils/AppError";

export const createGoogleSignIn = ({ googleWebClientId, googleIosClientId }) => ({
	isAvailable: Boolean(googleWebClientId && (Platform.OS !== "ios" || googleIosClientId)),

	/** Resolves with an ID token whose audience is the web client, or null if the user cancels. */
	requestIdToken: async () => {
		// The module throws on import in a build that does not link it.
		const { GoogleSignin } = require("@react-native-google-signin/google-signin");
		try {
			GoogleSignin.configure({
				webClientId: googleWebClientId,
				iosClientId: googleIosClientId,
			});
			await GoogleSignin.hasPlayServices();
			// Without this, Android reuses the previous account and shows no chooser.
			await GoogleSignin.signOut();
			const response = await GoogleSignin.signIn();
			return response.type === "success" ? response.data.idToken : null;
		} catch {
			throw new AppError("google_rejected");
		}
	},
});
