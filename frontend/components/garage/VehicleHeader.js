import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../hooks/useFormatter";
import { heights, spacing } from "../../theme/metrics";
import { formatVehicleTitle, joinDetails } from "../../utils/text";
import { canManage, isOwnVehicle } from "../../utils/vehicleAccess";
import { Badge } from "../Badge";
import { Column, Row } from "../Layout";
import { Gallery } from "../media/Gallery";
import { getVehicleVisibility } from "../media/MediaImage";
import { useTopBarHeight } from "../PhotoScreen";
import { Caption, Text } from "../Text";
import { Touchable } from "../Touchable";
import { ConditionBadges } from "./ConditionBadges";
import { SyncBadge } from "./SyncStatus";

// The tab bar must stick below the floating top bar. It therefore starts with an empty band of
// that height, which the header's negative margin hides until the bar sticks.

export const VehicleHeader = ({ vehicle }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { formatDistance } = useFormatter();

	return (
		<View style={{ marginBottom: -useTopBarHeight(), backgroundColor: colors.surface }}>
			<Gallery photoKeys={vehicle.photoKeys} visibility={getVehicleVisibility(vehicle)} />
			<Column style={styles.summary}>
				<Column gap={2}>
					<Text variant="title" role="heading">
						{formatVehicleTitle(vehicle)}
					</Text>
					<Caption>
						{joinDetails(
							vehicle.engine,
							t(`transmission.${vehicle.transmission}`),
							vehicle.color,
							vehicle.vin,
						)}
					</Caption>
				</Column>
				<Row wrap>
					<Badge
						icon="speedometer-outline"
						label={formatDistance(vehicle.latestMileage, vehicle.mileageUnit)}
					/>
					<ConditionBadges car={vehicle} />
					{isOwnVehicle(vehicle) ? null : (
						<Badge
							icon="person-outline"
							label={joinDetails(vehicle.ownerName, t(`grantScope.${vehicle.access}`))}
						/>
					)}
					{isOwnVehicle(vehicle) && !canManage(vehicle) ? (
						<Badge tone="warning" label={t("garage.previouslyOwned")} />
					) : null}
					<SyncBadge record={vehicle} />
				</Row>
			</Column>
		</View>
	);
};

export const VehicleTabBar = ({ tabs, activeTab, onSelect }) => {
	const { colors } = useTheme();
	return (
		<View style={[styles.stickyBand, { paddingTop: useTopBarHeight() }]}>
			<ScrollView
				horizontal
				role="tablist"
				showsHorizontalScrollIndicator={false}
				style={[
					styles.tabBar,
					{ backgroundColor: colors.surface, borderColor: colors.outline },
				]}
				contentContainerStyle={styles.tabs}
			>
				{tabs.map(tab => (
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
						<Text
							variant="label"
							color={tab === activeTab ? "primaryText" : "textVariant"}
						>
							{tab.title}
						</Text>
					</Touchable>
				))}
			</ScrollView>
		</View>
	);
};

const styles = StyleSheet.create({
	summary: { paddingHorizontal: spacing.screen, paddingTop: 14, paddingBottom: 2 },
	stickyBand: { paddingBottom: spacing.card, pointerEvents: "box-none" },
	tabBar: { borderBottomWidth: 1 },
	tabs: { paddingHorizontal: spacing.screen, gap: 22 },
	tab: {
		minHeight: heights.touchTarget,
		justifyContent: "center",
		borderBottomWidth: 2.5,
	},
});
