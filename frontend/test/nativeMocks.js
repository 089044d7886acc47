jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
	...require("react-native-reanimated/mock"),
	useReducedMotion: () => true,
}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-vector-icons/ionicons", () =>
	require("@react-native-vector-icons/ionicons/static"),
);

jest.mock("react-native-zoom-toolkit", () => ({
	Gallery: ({ data, initialIndex, renderItem }) =>
		renderItem(data[initialIndex], initialIndex),
}));
jest.mock("expo-crypto", () => ({
	randomUUID: () => require("node:crypto").randomUUID(),
}));
jest.mock("expo-localization", () => ({
	getLocales: () => [{ languageCode: "en", regionCode: "IE", currencyCode: "EUR" }],
	getCalendars: () => [{ timeZone: "Europe/Dublin" }],
}));
jest.mock("expo-image", () => {
	const { View } = require("react-native");
	const Image = props => <View testID="image" {...props} />;
	return {
		Image: Object.assign(Image, {
			clearMemoryCache: jest.fn(),
			clearDiskCache: jest.fn(),
		}),
	};
});
jest.mock("expo-linking", () => ({
	openURL: jest.fn(),
	openSettings: jest.fn(),
	getInitialURL: jest.fn(),
	addEventListener: () => ({ remove: () => {} }),
}));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));
jest.mock("expo-location", () => ({
	Accuracy: { Balanced: 3 },
	getForegroundPermissionsAsync: jest.fn(),
	requestForegroundPermissionsAsync: jest.fn(),
	getCurrentPositionAsync: async () => ({
		coords: { latitude: 52.0907, longitude: 5.1214 },
	}),
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
	VideoExportPreset: { H264_1280x720: 6 },
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
}));

// The image's size is read from its URI, such as "file:///4032x3024.heic".
jest.mock("expo-image-manipulator", () => {
	const createContext = (width, height) => ({
		resize: size => {
			const scale = size.width ? size.width / width : size.height / height;
			return createContext(width * scale, height * scale);
		},
		renderAsync: async () => ({
			width,
			height,
			saveAsync: async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` }),
		}),
	});
	return {
		SaveFormat: { JPEG: "jpeg" },
		ImageManipulator: {
			manipulate: uri => createContext(.../(\d+)x(\d+)/.exec(uri).slice(1).map(Number)),
		},
	};
});
