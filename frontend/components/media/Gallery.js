import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "../../context/ServicesContext";
import { spacing } from "../../theme/metrics";
import { Badge } from "../Badge";
import { MediaImage } from "./MediaImage";

const PHOTO_ASPECT_RATIO = 3 / 2;

export const useGalleryHeight = () =>
	Math.round(
		useWindowDimensions().width / PHOTO_ASPECT_RATIO + useSafeAreaInsets().top / 2,
	);

/** Swipeable photos at the top of a PhotoScreen. A tap opens them full screen. */
export const Gallery = ({ photoKeys, visibility }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { Pager } = useAdapters();
	const height = useGalleryHeight();
	const [pageIndex, setPageIndex] = useState(0);
	const currentIndex = Math.min(pageIndex, photoKeys.length - 1);
	if (photoKeys.length === 0) return <MediaImage style={{ height }} />;

	const openViewer = initialIndex =>
		navigation.navigate("MediaViewer", {
			items: photoKeys.map(mediaKey => ({ mediaKey })),
			visibility,
			initialIndex,
		});

	const renderPage = (mediaKey, index) => (
		<Pressable
			role="button"
			aria-label={t("files.photoNumber", { number: index + 1 })}
			onPress={() => openViewer(index)}
		>
			<MediaImage
				mediaKey={Math.abs(index - currentIndex) <= 1 ? mediaKey : undefined}
				visibility={visibility}
				style={{ height }}
			/>
		</Pressable>
	);

	return (
		<View style={{ height }}>
			<Pager pageKeys={photoKeys} renderPage={renderPage} onIndexChange={setPageIndex} />
			{photoKeys.length > 1 ? (
				<View style={styles.counter}>
					<Badge tone="overlay" label={`${currentIndex + 1} / ${photoKeys.length}`} />
				</View>
			) : null}
		</View>
	);
};

const styles = StyleSheet.create({
	counter: { position: "absolute", right: spacing.screen, bottom: 12 },
});
