/** Returns the app's configuration for the dev server on `hostname`. */
export const createDevConfig = hostname => ({
	apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8080}`,
	termsUrl: "https://example.com/terms",
	privacyUrl: "https://example.com/privacy",
	supportEmail: "support@example.com",
});
