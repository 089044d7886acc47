import { useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "../../context/ServicesContext";
import { useTheme } from "../../context/ThemeContext";
import { useErrorMessages } from "../../hooks/useErrorMessages";
import { useMapClusters, useProSearch } from "../../hooks/usePros";
import { spacing } from "../../theme/metrics";
import {
	buildClusterRegion,
	buildRegion,
	formatBoundingBox,
} from "../../utils/mapRegion";
import { IconButton } from "../Button";
import { Column, Row } from "../Layout";
import { Notice, OfflineBanner } from "../Notice";
import { ProCard } from "./ProCard";

// Zooming cannot separate PROs that are closer than about 50 m.
const MIN_ZOOM_SPAN_DEGREES = 0.0005;

/** Lists the PROs that share the location of `cluster`. */
const ClusterCards = ({ cluster, params }) => {
	const { data: pros = [] } = useProSearch({
		...params,
		...cluster.location,
		radiusKm: 0.1,
		limit: 100,
	});
	return (
		<ScrollView style={styles.clusterCards} contentContainerStyle={styles.clusterContent}>
			{pros.map(pro => (
				<ProCard key={pro.id} pro={{ ...pro, distanceKm: undefined }} />
			))}
		</ScrollView>
	);
};

/** The map of the PROs that match `params`. `children` float above it. */
export const ProMap = ({ params, origin, onChooseOrigin, children }) => {
	const { t } = useTranslation();
	const { isDark } = useTheme();
	const { map } = useAdapters();
	const { top } = useSafeAreaInsets();
	const { describeError } = useErrorMessages();
	const mapRef = useRef(null);
	const homeRegion = useMemo(
		() => buildRegion(origin, params.radiusKm),
		[origin, params.radiusKm],
	);
	const [region, setRegion] = useState(homeRegion);
	const [selectedId, setSelectedId] = useState(null);
	const {
		data: clusters,
		error,
		refetch,
	} = useMapClusters(params, formatBoundingBox(region));

	useEffect(() => {
		mapRef.current.showRegion(homeRegion);
	}, [homeRegion]);

	const markers = (clusters ?? []).map(cluster => {
		const id =
			cluster.pro?.id ??
			`${cluster.location.lat},${cluster.location.lng},${cluster.count}`;
		return {
			...cluster,
			id,
			label:
				cluster.pro?.businessName ?? t("discover.clusterLabel", { count: cluster.count }),
			isSelected: id === selectedId,
			onPress: () =>
				cluster.spanDegrees > MIN_ZOOM_SPAN_DEGREES
					? mapRef.current.showRegion(buildClusterRegion(cluster))
					: setSelectedId(id),
		};
	});
	const selection = markers.find(({ isSelected }) => isSelected);

	return (
		<View style={styles.container}>
			<map.Canvas
				ref={mapRef}
				initialRegion={homeRegion}
				markers={markers}
				origin={origin}
				radiusKm={params.radiusKm}
				isDark={isDark}
				onRegionChange={setRegion}
				onPress={() => setSelectedId(null)}
			/>
			<Column gap={spacing.card} style={[styles.overlay, { top: top + spacing.card }]}>
				{children}
				<OfflineBanner style={styles.banner} />
				{error ? (
					<Notice
						tone="error"
						message={describeError(error)}
						action={{ label: t("common.retry"), onPress: refetch }}
					/>
				) : null}
			</Column>
			<Column gap={spacing.card} style={[styles.overlay, styles.bottom]}>
				<Row justify="flex-end" style={styles.buttons}>
					<IconButton
						icon="location-outline"
						label={t("discover.setLocation")}
						onPress={onChooseOrigin}
					/>
					<IconButton
						icon="locate"
						label={t("discover.recentre")}
						onPress={() => mapRef.current.showRegion(homeRegion)}
					/>
				</Row>
				{clusters?.length === 0 ? <Notice message={t("discover.emptyMap")} /> : null}
				{selection?.pro ? <ProCard pro={selection.pro} /> : null}
				{selection && !selection.pro ? (
					<ClusterCards cluster={selection} params={params} />
				) : null}
			</Column>
		</View>
	);
};

const styles = StyleSheet.create({
	container: { flex: 1 },
	overlay: {
		position: "absolute",
		left: 0,
		right: 0,
		paddingHorizontal: spacing.screen,
		pointerEvents: "box-none",
	},
	bottom: { bottom: spacing.card },
	buttons: { pointerEvents: "box-none" },
	banner: { paddingVertical: 9 },
	clusterCards: { maxHeight: 290 },
	clusterContent: { gap: 8 },
});
