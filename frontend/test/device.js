import { onlineManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import {
	getForegroundPermissionsAsync,
	requestForegroundPermissionsAsync,
} from "expo-location";

/** Advances the clock, and renders whatever that causes. */
export const advanceTime = (durationMs = 300) =>
	act(() => jest.advanceTimersByTimeAsync(durationMs));

export const setOnline = async isOnline => {
	await act(async () => onlineManager.setOnline(isOnline));
	await advanceTime();
};

export const setLocationPermission = granted => {
	getForegroundPermissionsAsync.mockResolvedValue({ granted });
	requestForegroundPermissionsAsync.mockResolvedValue({ granted });
};

export const stubDocumentPicker = asset =>
	getDocumentAsync.mockResolvedValueOnce({
		canceled: false,
		assets: [
			{
				uri: "file:///picked",
				name: "Invoice.pdf",
				mimeType: "application/pdf",
				size: 2048,
				...asset,
			},
		],
	});

export const stubPhotoLibrary = asset =>
	launchImageLibraryAsync.mockResolvedValueOnce({
		canceled: false,
		assets: [{ uri: "file:///4096x3072.heic", fileName: "IMG_1.HEIC", ...asset }],
	});
