import { geoCircle, geoGraticule, geoMercator, geoPath } from "d3-geo";
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from "react";
import { Image, Pressable, StyleSheet, Text, View } from "react-native";
import { feature } from "topojson-client";
import world from "world-atlas/countries-50m.json";

import originImage from "../../../assets/map/origin.png";
import selectedPinImage from "../../../assets/map/pin-selected.png";
import pinImage from "../../../assets/map/pin.png";
import { darkPalette, lightPalette } from "../../../theme/colors";

const KM_PER_DEGREE = 111.2;
const SETTLE_DELAY_MS = 150;
const countries = feature(world, world.objects.countries);

/** Returns the projection that shows all of `region` in a view of `size`. */
const buildProjection = (
	{ latitude, longitude, latitudeDelta, longitudeDelta },
	{ width, height },
) => {
	const pixelsPerDegree = Math.min(
		width / longitudeDelta,
		(height * Math.cos((latitude * Math.PI) / 180)) / latitudeDelta,
	);
	return geoMercator()
		.center([longitude, latitude])
		.scale((pixelsPerDegree * 180) / Math.PI)
		.translate([width / 2, height / 2])
		.clipExtent([
			[-2, -2],
			[width + 2, height + 2],
		]);
};

const measureVisibleRegion = (projection, { width, height }) => {
	const [west, north] = projection.invert([0, 0]);
	const [east, south] = projection.invert([width, height]);
	return {
		latitude: (north + south) / 2,
		longitude: (west + east) / 2,
		latitudeDelta: north - south,
		longitudeDelta: east - west,
	};
};

const Pin = ({ position: [left, top], label, count = 1, image, onPress }) => (
	<Pressable
		role={onPress && "button"}
		aria-label={label}
		onPress={onPress}
		style={[styles.pin, { left, top }, count > 1 && styles.cluster]}
	>
		{count > 1 ? <Text style={styles.count}>{count}</Text> : <Image source={image} />}
	</Pressable>
);

/** Country outlines with the radius and the pins. Drag to pan, and scroll to zoom. */
const BrowserMapCanvas = ({
	ref,
	initialRegion,
	markers,
	origin,
	radiusKm,
	isDark,
	onRegionChange,
	onPress,
}) => {
	const colors = isDark ? darkPalette : lightPalette;
	const [region, setRegion] = useState(initialRegion);
	const [size, setSize] = useState({ width: 390, height: 780 });
	const projection = useMemo(() => buildProjection(region, size), [region, size]);
	const drawPath = geoPath(projection);
	const landPath = useMemo(() => geoPath(projection)(countries), [projection]);
	const project = ({ lat, lng }) => projection([lng, lat]);
	useImperativeHandle(ref, () => ({ showRegion: setRegion }), []);

	const reportRegion = useEffectEvent(() =>
		onRegionChange?.(measureVisibleRegion(projection, size)),
	);
	useEffect(() => {
		const timer = setTimeout(reportRegion, SETTLE_DELAY_MS);
		return () => clearTimeout(timer);
	}, [projection]);

	const panMap = ({ buttons, movementX, movementY }) => {
		const [longitude, latitude] = projection.invert([
			size.width / 2 - movementX,
			size.height / 2 - movementY,
		]);
		if (buttons) setRegion({ ...region, latitude, longitude });
	};
	const zoomMap = ({ deltaY }) => {
		const factor = Math.min(Math.exp(deltaY / 400), 90 / region.longitudeDelta);
		setRegion({
			...region,
			latitudeDelta: region.latitudeDelta * factor,
			longitudeDelta: region.longitudeDelta * factor,
		});
	};
	const pressMap = ({ nativeEvent }) => {
		const [lng, lat] = projection.invert([nativeEvent.offsetX, nativeEvent.offsetY]);
		onPress({ lat, lng });
	};

	return (
		<View
			style={[StyleSheet.absoluteFill, styles.canvas]}
			onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
		>
			<svg
				width="100%"
				height="100%"
				style={{ background: colors.primaryContainer, touchAction: "none" }}
				onPointerMove={panMap}
				onWheel={zoomMap}
				onClick={pressMap}
			>
				<path
					d={landPath}
					fill={colors.background}
					stroke={colors.textVariant}
					strokeOpacity={0.45}
				/>
				<path
					d={drawPath(geoGraticule().step([2, 2])())}
					fill="none"
					stroke={colors.outline}
				/>
				{origin && radiusKm ? (
					<path
						d={drawPath(
							geoCircle()
								.center([origin.lng, origin.lat])
								.radius(radiusKm / KM_PER_DEGREE)(),
						)}
						fill={colors.radiusFill}
						stroke={colors.primary}
					/>
				) : null}
			</svg>
			{origin ? <Pin position={project(origin)} image={originImage} /> : null}
			{markers.map(marker => (
				<Pin
					key={marker.id}
					{...marker}
					position={project(marker.location)}
					image={marker.isSelected ? selectedPinImage : pinImage}
				/>
			))}
		</View>
	);
};

export const browserMap = { isAvailable: true, Canvas: BrowserMapCanvas };

const styles = StyleSheet.create({
	canvas: { overflow: "hidden" },
	pin: {
		position: "absolute",
		width: 38,
		height: 38,
		margin: -19,
		alignItems: "center",
		justifyContent: "center",
	},
	cluster: {
		borderRadius: 19,
		borderWidth: 2,
		borderColor: lightPalette.onPrimary,
		backgroundColor: lightPalette.navy,
	},
	count: { color: lightPalette.onPrimary, fontWeight: "700" },
});
