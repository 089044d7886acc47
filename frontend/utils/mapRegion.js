import { clamp, round } from "es-toolkit";

const KM_PER_DEGREE = 111.2;
const DEFAULT_RADIUS_KM = 60;
const RADIUS_MARGIN = 1.15;

/** @typedef {{latitude: number, longitude: number, latitudeDelta: number, longitudeDelta: number}} Region */

/** @type {Region} */
const WESTERN_EUROPE = {
	latitude: 49.5,
	longitude: 6,
	latitudeDelta: 12,
	longitudeDelta: 17,
};

/** Returns the region that shows the circle of `radiusKm` around `origin`, which may be null. */
export const buildRegion = (origin, radiusKm) => {
	if (!origin) return WESTERN_EUROPE;
	const latitudeDelta =
		(2 * (radiusKm ?? DEFAULT_RADIUS_KM) * RADIUS_MARGIN) / KM_PER_DEGREE;
	return {
		latitude: origin.lat,
		longitude: origin.lng,
		latitudeDelta,
		longitudeDelta: latitudeDelta / Math.cos((origin.lat * Math.PI) / 180),
	};
};

/** Returns the region that spreads the PROs of `cluster` over the map. */
export const buildClusterRegion = ({ location, spanDegrees }) => ({
	latitude: location.lat,
	longitude: location.lng,
	latitudeDelta: spanDegrees * 2.5,
	longitudeDelta: spanDegrees * 2.5,
});

const wrapLongitude = longitude => ((longitude + 540) % 360) - 180;

/** Returns the API's `bbox` parameter for `region`. */
export const formatBoundingBox = ({
	latitude,
	longitude,
	latitudeDelta,
	longitudeDelta,
}) => {
	const halfWidth = Math.min(Math.abs(longitudeDelta), 359) / 2;
	return [
		wrapLongitude(longitude - halfWidth),
		clamp(latitude - latitudeDelta / 2, -90, 90),
		wrapLongitude(longitude + halfWidth),
		clamp(latitude + latitudeDelta / 2, -90, 90),
	]
		.map(degrees => round(degrees, 5))
		.join(",");
};
