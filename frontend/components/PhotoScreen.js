import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row } from "./Layout";
import { useGalleryHeight } from "./media/Gallery";
import { OfflineBanner } from "./Notice";
import { BackButton, Footer } from "./Screen";
import { Text } from "./Text";
import { useTheme } from "../context/ThemeContext";
import { heights, spacing } from "../theme/metrics";

export const useTopBarHeight = () => useSafeAreaInsets().top + heights.topBar;

/**
 * A detail screen that starts with a Gallery. Its buttons float over the photo, and its top bar
 * turns solid once the photo has scrolled away.
 *
 * @param {object} props
 * @param {(buttonVariant: string) => React.ReactNode} props.renderActions
 * @param {(scrollProps: object) => React.ReactNode} props.children Renders the scrolling content.
 */
export const PhotoScreen = ({
	title,
	renderActions,
	offlineMessage,
	footer,
	children,
}) => {
	const { colors } = useTheme();
	const isFocused = useIsFocused();
	const topBarHeight = useTopBarHeight();
	const collapseOffset = useGalleryHeight() - topBarHeight;
	const [isCollapsed, setIsCollapsed] = useState(false);
	const buttonVariant = isCollapsed ? "surface" : "overlay";

	return (
		<View style={styles.screen}>
			{isFocused && !isCollapsed ? <StatusBar style="light" /> : null}
			<Row
				style={[
					styles.topBar,
					{ height: topBarHeight, paddingTop: topBarHeight - heights.topBar },
					isCollapsed
						? { backgroundColor: colors.surface, boxShadow: `0 1px 0 ${colors.outline}` }
						: styles.floating,
				]}
			>
				<BackButton variant={buttonVariant} />
				<Text variant="heading" flex={1} numberOfLines={1} style={styles.title}>
					{isCollapsed ? title : null}
				</Text>
				{renderActions(buttonVariant)}
			</Row>
			{children({
				scrollEventThrottle: 16,
				onScroll: event =>
					setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset),
			})}
			<OfflineBanner message={offlineMessage} />
			{footer ? <Footer>{footer}</Footer> : null}
		</View>
	);
};

const styles = StyleSheet.create({
	screen: { flex: 1 },
	topBar: {
		position: "absolute",
		top: 0,
		left: 0,
		right: 0,
		zIndex: 1,
		paddingHorizontal: spacing.screen,
	},
	floating: { pointerEvents: "box-none" },
	title: { pointerEvents: "none" },
});
