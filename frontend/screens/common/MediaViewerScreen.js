import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { Gallery as ZoomGallery } from "react-native-zoom-toolkit";

import { IconButton } from "../../components/Button";
import { Row } from "../../components/Layout";
import { MediaImage } from "../../components/media/MediaImage";
import { BackButton, Footer } from "../../components/Screen";
import { Text } from "../../components/Text";
import { TranslatableText } from "../../components/TranslatableText";
import { useAdapters } from "../../context/ServicesContext";
import { useUserScope } from "../../context/SessionContext";
import { useTheme } from "../../context/ThemeContext";
import { spacing } from "../../theme/metrics";

const MEDIA_HEIGHT_RATIO = 0.72;

/** Shows `items` full screen. Each is a PortfolioItem, or `{mediaKey}` or `{uri}` with an optional `caption`. */
export const MediaViewerScreen = ({ route }) => {
	const { items, visibility, initialIndex = 0 } = route.params;
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { video } = useAdapters();
	const { api } = useUserScope();
	const { top } = useSafeAreaInsets();
	const { width, height } = useSafeAreaFrame();
	const galleryRef = useRef(null);
	const [currentIndex, setCurrentIndex] = useState(initialIndex);
	const { caption, proId } = items[currentIndex];
	const frame = { width, height: height * MEDIA_HEIGHT_RATIO };

	const showNeighbor = offset =>
		galleryRef.current.setIndex((currentIndex + offset + items.length) % items.length);

	const renderItem = (item, index) => {
		if (item.kind !== "video")
			return (
				<MediaImage
					mediaKey={item.mediaKey}
					uri={item.uri}
					size="full"
					visibility={visibility}
					style={frame}
				/>
			);
		if (index !== currentIndex)
			return <MediaImage mediaKey={item.posterKey} size="full" style={frame} />;
		return <video.Player uri={api.buildUrl(`/media/${item.mediaKey}`)} style={frame} />;
	};

	return (
		<View
			style={[styles.fill, { paddingTop: top, backgroundColor: colors.viewerBackground }]}
		>
			<StatusBar style="light" />
			<Row justify="space-between" style={styles.topBar}>
				<BackButton icon="close" variant="overlay" />
				{items.length > 1 ? (
					<Row gap={0}>
						<IconButton
							icon="chevron-back"
							label={t("common.previous")}
							variant="overlay"
							onPress={() => showNeighbor(-1)}
						/>
						<Text
							variant="label"
							color="onPrimary"
						>{`${currentIndex + 1} / ${items.length}`}</Text>
						<IconButton
							icon="chevron-forward"
							label={t("common.next")}
							variant="overlay"
							onPress={() => showNeighbor(1)}
						/>
					</Row>
				) : null}
			</Row>
			<View style={styles.fill}>
				<ZoomGallery
					ref={galleryRef}
					data={items}
					initialIndex={initialIndex}
					renderItem={renderItem}
					tapOnEdgeToItem={false}
					onIndexChange={setCurrentIndex}
				/>
			</View>
			{caption ? (
				<Footer>
					{proId ? <TranslatableText text={caption} /> : <Text>{caption}</Text>}
				</Footer>
			) : null}
		</View>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	topBar: { paddingHorizontal: spacing.screen, paddingVertical: 8 },
});
