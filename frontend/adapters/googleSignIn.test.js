import { GoogleSignin } from "@react-native-google-signin/google-signin";

import { createGoogleSignIn } from "./googleSignIn";

jest.mock("@react-native-google-signin/google-signin", () => ({
	GoogleSignin: {
		configure: jest.fn(),
		hasPlayServices: jest.fn(),
		signOut: jest.fn(),
		signIn: jest.fn(),
	},
}));

const googleSignIn = createGoogleSignIn({
	googleWebClientId: "web-id",
	googleIosClientId: "ios-id",
});

it("returns an ID token for the web client", async () => {
	GoogleSignin.signIn.mockResolvedValue({
		type: "success",
		data: { idToken: "id-token" },
	});

	expect(await googleSignIn.requestIdToken()).toBe("id-token");
	expect(GoogleSignin.configure).toHaveBeenCalledWith({
		webClientId: "web-id",
		iosClientId: "ios-id",
	});
});

it("returns null when the user cancels", async () => {
	GoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });

	expect(await googleSignIn.requestIdToken()).toBeNull();
});

it("rejects with a translatable error without Play Services", async () => {
	GoogleSignin.hasPlayServices.mockRejectedValueOnce(
		new Error("Play services not available"),
	);

	await expect(googleSignIn.requestIdToken()).rejects.toMatchObject({
		code: "google_rejected",
	});
});

it("is unavailable without client ids", () => {
	expect(createGoogleSignIn({}).isAvailable).toBe(false);
});
