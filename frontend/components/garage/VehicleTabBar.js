import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { heights, spacing } from "../../theme/metrics";
import { Icon } from "../Icon";
import { useTopBarHeight } from "../PhotoScreen";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

/** The bar starts with an empty band as high as the floating top bar, so that it sticks below that. */
export const VehicleTabBar = ({ tabs, activeTab, onSelect }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const scrollRef = useRef(null);
	const [isAtEnd, setIsAtEnd] = useState(false);

	const trackScroll = ({
		nativeEvent: { contentOffset, contentSize, layoutMeasurement },
	}) =>
		setIsAtEnd(
			contentOffset.x + layoutMeasurement.width > contentSize.width - spacing.screen,
		);

	const renderTab = tab => (
		<Touchable
			key={tab.name}
			role="tab"
			aria-selected={tab === activeTab}
			hitSlop={{ left: 10, right: 10 }}
			onPress={() => onSelect(tab.name)}
			style={[
				styles.tab,
				{ borderColor: tab === activeTab ? colors.primary : colors.transparent },
			]}
		>
			<Text variant="label" color={tab === activeTab ? "primaryText" : "textVariant"}>
				{tab.title}
			</Text>
		</Touchable>
	);

	return (
		<View style={[styles.band, { paddingTop: useTopBarHeight() }]}>
			<View
				style={[
					styles.bar,
					{ backgroundColor: colors.surface, borderColor: colors.outline },
				]}
			>
				<ScrollView
					ref={scrollRef}
					horizontal
					role="tablist"
					showsHorizontalScrollIndicator={false}
					scrollEventThrottle={16}
					onScroll={trackScroll}
					contentContainerStyle={styles.tabs}
				>
					{tabs.map(renderTab)}
				</ScrollView>
				{isAtEnd ? null : (
					<Touchable
						aria-label={t("common.next")}
						hitSlop={{ left: 16 }}
						onPress={() => scrollRef.current.scrollToEnd()}
						style={[
							styles.more,
							{
								backgroundColor: colors.surface,
								boxShadow: `-12px 0 8px -4px ${colors.surface}`,
							},
						]}
					>
						<Icon name="chevron-forward" size={16} />
					</Touchable>
				)}
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	band: { paddingBottom: spacing.card, pointerEvents: "box-none" },
	bar: { borderBottomWidth: 1 },
	tabs: { paddingHorizontal: spacing.screen, gap: 22 },
	tab: {
		minHeight: heights.touchTarget,
		justifyContent: "center",
		borderBottomWidth: 2.5,
	},
	more: {
		position: "absolute",
		top: 0,
		right: 0,
		bottom: 3,
		width: 28,
		alignItems: "center",
		justifyContent: "center",
	},
});
