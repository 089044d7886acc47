// Expo inlines EXPO_PUBLIC_ variables when it builds the bundle.
export const config = {
	apiUrl: process.env.EXPO_PUBLIC_API_URL,
	termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
	privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
	supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
	googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
	googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};
