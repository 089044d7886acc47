const hasFirebase = Boolean(
	process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICES_PLIST,
);

const ANDROID_ONLY = { platforms: { ios: null } };
const firebaseLinking = hasFirebase ? {} : { platforms: { ios: null, android: null } };

// package.json excludes expo-translate-text, an Expo module, from Android.
module.exports = {
	dependencies: {
		"@react-native-firebase/app": firebaseLinking,
		"@react-native-firebase/crashlytics": firebaseLinking,
		"@react-native-ml-kit/identify-languages": ANDROID_ONLY,
		"@react-native-ml-kit/translate-text": ANDROID_ONLY,
	},
};
