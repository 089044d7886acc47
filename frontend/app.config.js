const { version } = require("./package.json");

const APP_ID = "app.coachline";
const NAVY = "#070D1B";
const LANGUAGES = ["en", "nl", "fr", "de"];

const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const androidServicesFile = process.env.GOOGLE_SERVICES_JSON;
const iosServicesFile = process.env.GOOGLE_SERVICES_PLIST;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

const getPermissionTexts = language => require(`./locales/${language}.json`).permissions;

const buildIosStrings = language => {
	const { camera, photos, location } = getPermissionTexts(language);
	return {
		ios: {
			NSCameraUsageDescription: camera,
			NSPhotoLibraryUsageDescription: photos,
			NSLocationWhenInUseUsageDescription: location,
		},
	};
};

const listOptionalPlugins = () => {
	const plugins = [];
	if (googleIosClientId) {
		plugins.push([
			"@react-native-google-signin/google-signin",
			{ iosUrlScheme: googleIosClientId.split(".").reverse().join(".") },
		]);
	}
	if (androidServicesFile && iosServicesFile) {
		plugins.push("@react-native-firebase/app", "@react-native-firebase/crashlytics", [
			"expo-build-properties",
			{ ios: { useFrameworks: "dynamic" } },
		]);
	}
	return plugins;
};

const permissionTexts = getPermissionTexts("en");

module.exports = {
	name: "Coachline",
	slug: "coachline",
	scheme: "coachline",
	version,
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	locales: Object.fromEntries(
		LANGUAGES.map(language => [language, buildIosStrings(language)]),
	),
	ios: {
		bundleIdentifier: APP_ID,
		googleServicesFile: iosServicesFile,
		config: { usesNonExemptEncryption: false },
		infoPlist: { CFBundleAllowMixedLocalizations: true },
	},
	android: {
		package: APP_ID,
		googleServicesFile: androidServicesFile,
		adaptiveIcon: {
			foregroundImage: "./assets/icon-foreground.png",
			backgroundColor: NAVY,
		},
		blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
	},
	plugins: [
		// Android's default of 6 MB is too small for a large offline garage.
		["./plugins/withAsyncStorageSize", { megabytes: 200 }],
		"expo-localization",
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-splash-screen",
			{ image: "./assets/icon-foreground.png", imageWidth: 260, backgroundColor: NAVY },
		],
		["expo-notifications", { icon: "./assets/notification-icon.png" }],
		[
			"expo-image-picker",
			{
				cameraPermission: permissionTexts.camera,
				photosPermission: permissionTexts.photos,
				microphonePermission: false,
			},
		],
		[
			"expo-location",
			{
				locationWhenInUsePermission: permissionTexts.location,
				locationAlwaysPermission: false,
				locationAlwaysAndWhenInUsePermission: false,
				motionUsagePermission: false,
			},
		],
		["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
		...listOptionalPlugins(),
	],
	extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};
