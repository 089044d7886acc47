import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import { getVehicleScope } from "../../services/garage/collections";
import { formatVehicleTitle } from "../../utils/text";
import { isOwnVehicle } from "../../utils/vehicleAccess";
import { Badge } from "../Badge";
import { Row } from "../Layout";
import { getVehicleVisibility } from "../media/MediaImage";
import { PhotoCard } from "../media/PhotoCard";
import { Caption, Text } from "../Text";
import { ReminderBadge } from "./ReminderBadge";
import { SyncBadge } from "./SyncStatus";

export const VehicleCard = ({ vehicle, nextReminder }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatDistance } = useFormatter();

	return (
		<PhotoCard
			mediaKey={vehicle.photoKeys[0]}
			visibility={getVehicleVisibility(vehicle)}
			onPress={() => navigation.navigate("VehicleDetail", getVehicleScope(vehicle))}
		>
			<Row>
				<Text variant="heading" flex={1} numberOfLines={3}>
					{formatVehicleTitle(vehicle)}
				</Text>
				<Caption hasLimitedSpace>
					{formatDistance(vehicle.latestMileage, vehicle.mileageUnit)}
				</Caption>
			</Row>
			<Row wrap>
				{nextReminder ? (
					<ReminderBadge reminder={nextReminder} />
				) : (
					<Badge tone="primary" label={t(`condition.${vehicle.condition}`)} />
				)}
				{isOwnVehicle(vehicle) ? null : (
					<Badge icon="person-outline" label={vehicle.ownerName} />
				)}
				{vehicle.listingId ? (
					<Badge tone="success" icon="pricetag" label={t("listingState.active")} />
				) : null}
				<SyncBadge record={vehicle} />
			</Row>
		</PhotoCard>
	);
};
