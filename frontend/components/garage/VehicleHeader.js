import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../hooks/useFormatter";
import { spacing } from "../../theme/metrics";
import { formatVehicleTitle, joinDetails } from "../../utils/text";
import { canManage, isOwnVehicle } from "../../utils/vehicleAccess";
import { Badge } from "../Badge";
import { Column, Row } from "../Layout";
import { Gallery } from "../media/Gallery";
import { getVehicleVisibility } from "../media/MediaImage";
import { useTopBarHeight } from "../PhotoScreen";
import { Caption, Text } from "../Text";
import { ConditionBadges } from "./ConditionBadges";
import { SyncBadge } from "./SyncStatus";

/** The gallery and summary. Its negative margin hides the empty band of VehicleTabBar. */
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

const styles = StyleSheet.create({
	summary: { paddingHorizontal: spacing.screen, paddingTop: 14, paddingBottom: 2 },
});
