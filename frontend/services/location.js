import { round, withTimeout } from "es-toolkit";
import {
	Accuracy,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	requestForegroundPermissionsAsync,
} from "expo-location";

import { REQUEST_TIMEOUT_MS } from "../constants";
import { AppError } from "../utils/AppError";

// Two decimals are about 1 km, so the server never learns where a car is kept.
const COORDINATE_PRECISION = 2;

export const hasLocationPermission = async () =>
	(await getForegroundPermissionsAsync()).granted;

/** Requests permission if necessary, and resolves with the device's approximate position. */
export const locateDevice = async () => {
	if (!(await requestForegroundPermissionsAsync()).granted)
		throw new AppError("location_denied");
	try {
		const { coords } = await withTimeout(
			() => getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
			REQUEST_TIMEOUT_MS,
		);
		return {
			lat: round(coords.latitude, COORDINATE_PRECISION),
			lng: round(coords.longitude, COORDINATE_PRECISION),
		};
	} catch {
		throw new AppError("location_unavailable");
	}
};
