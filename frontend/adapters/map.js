import Constants from "expo-constants";
import { useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import MapView, { Circle, Marker } from "react-native-maps";

import originImage from "../assets/map/origin.png";
import selectedPinImage from "../assets/map/pin-selected.png";
import pinImage from "../assets/map/pin.png";
import { lightPalette } from "../theme/colors";
import { darkMapStyle } from "../theme/mapStyle";

/**
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {{lat: number, lng: number}} location
 * @property {string} label
 * @property {number} count Above 1, the marker is a cluster.
 * @property {boolean} [isSelected]
 * @property {() => void} [onPress]
 */

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

// On Android, view markers flicker while they track changes, so pins are images.
const PinMarker = ({ location, label, count, isSelected, onPress }) => {
	const markerProps = {
		coordinate: toCoordinate(location),
		anchor: CENTER_ANCHOR,
		accessibilityLabel: label,
		stopPropagation: true,
		onPress,
	};
	if (count === 1)
		return <Marker {...markerProps} image={isSelected ? selectedPinImage : pinImage} />;
	return (
		<Marker {...markerProps} tracksViewChanges={false}>
			<View style={styles.cluster}>
				<Text style={styles.clusterCount} allowFontScaling={false}>
					{count}
				</Text>
			</View>
		</Marker>
	);
};

/** `ref` exposes `showRegion(region)`. `onPress` receives the tapped `{lat, lng}`. */
const MapCanvas = ({
	ref,
	initialRegion,
	markers,
	origin,
	radiusKm,
	isDark,
	onRegionChange,
	onPress,
}) => {
	const mapRef = useRef(null);
	useImperativeHandle(
		ref,
		() => ({ showRegion: region => mapRef.current?.animateToRegion(region) }),
		[],
	);

	return (
		<MapView
			ref={mapRef}
			style={StyleSheet.absoluteFill}
			initialRegion={initialRegion}
			customMapStyle={isDark ? darkMapStyle : []}
			userInterfaceStyle={isDark ? "dark" : "light"}
			rotateEnabled={false}
			pitchEnabled={false}
			toolbarEnabled={false}
			moveOnMarkerPress={false}
			onRegionChangeComplete={region => onRegionChange?.(region)}
			onPress={({ nativeEvent: { coordinate } }) =>
				onPress({ lat: coordinate.latitude, lng: coordinate.longitude })
			}
		>
			{origin && radiusKm ? (
				<Circle
					center={toCoordinate(origin)}
					radius={radiusKm * 1000}
					strokeColor={lightPalette.primary}
					fillColor={lightPalette.radiusFill}
				/>
			) : null}
			{origin ? (
				<Marker
					coordinate={toCoordinate(origin)}
					anchor={CENTER_ANCHOR}
					image={originImage}
					zIndex={-1}
				/>
			) : null}
			{markers.map(marker => (
				<PinMarker key={marker.id} {...marker} />
			))}
		</MapView>
	);
};

export const map = {
	// Google Maps crashes without an API key. Apple Maps needs none.
	isAvailable:
		Platform.OS !== "android" || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey),
	Canvas: MapCanvas,
};

const styles = StyleSheet.create({
	cluster: {
		width: 40,
		height: 40,
		borderRadius: 20,
		borderWidth: 2,
		borderColor: lightPalette.onPrimary,
		backgroundColor: lightPalette.navy,
		alignItems: "center",
		justifyContent: "center",
	},
	clusterCount: { color: lightPalette.onPrimary, fontSize: 12, fontWeight: "700" },
});
