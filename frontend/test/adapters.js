import { useImperativeHandle, useState } from "react";
import { Pressable, View } from "react-native";

import { createMemoryFileStore } from "../dev/fakes/memoryFileStore";
import { createFakeNotifications } from "../dev/fakes/notifications";
import { createFakePushGateway } from "../dev/fakes/pushGateway";
import { createFakeTranslator } from "../dev/fakes/translator";

const TestMap = ({ ref, initialRegion, markers, onRegionChange, onPress }) => {
	const [region, setRegion] = useState(initialRegion);
	useImperativeHandle(ref, () => ({
		showRegion: newRegion => {
			setRegion(newRegion);
			onRegionChange?.(newRegion);
		},
	}));
	return (
		<View testID="map" region={region} onMapPress={onPress}>
			{markers.map(marker => (
				<Pressable
					key={marker.id}
					testID="marker"
					role="button"
					aria-label={marker.label}
					onPress={marker.onPress}
				/>
			))}
		</View>
	);
};

/** Returns the adapters of one test phone, except those that reach the server. */
export const createTestAdapters = initialToken => {
	let token = initialToken;
	const pushGateway = createFakePushGateway();
	return {
		alert: { confirm: jest.fn().mockResolvedValue(true) },
		crashReporter: { recordError: jest.fn(error => console.error(error)) },
		createPushGateway: () => pushGateway,
		datePicker: {
			Calendar: props => <View testID="calendar" {...props} />,
			openDialog: jest.fn(),
		},
		fileStore: createMemoryFileStore(),
		googleSignIn: {
			isAvailable: true,
			requestIdToken: jest.fn().mockResolvedValue("google-token"),
		},
		map: { isAvailable: true, Canvas: TestMap },
		notifications: createFakeNotifications(),
		Pager: ({ pageKeys, renderPage }) => renderPage(pageKeys[0], 0),
		printer: { createPdf: jest.fn().mockResolvedValue("file:///report.pdf") },
		sharing: { shareFile: jest.fn(), openFile: jest.fn(), shareLink: jest.fn() },
		system: { openSettings: jest.fn(), setColorScheme: jest.fn() },
		tokenStore: {
			getToken: async () => token,
			setToken: async newToken => (token = newToken),
			deleteToken: async () => (token = null),
		},
		translator: createFakeTranslator(async () => [
			{ nl: "Prachtig werk.", en: "Beautiful work." },
		]),
		video: {
			Player: props => <View testID="video" {...props} />,
			captureFrame: async () => "file:///1280x720.frame",
		},
	};
};
