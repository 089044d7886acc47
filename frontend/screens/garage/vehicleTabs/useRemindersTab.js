import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { ReminderCard } from "../../../components/garage/ReminderCard";
import { ListRow } from "../../../components/ListRow";
import { useGarageRecords } from "../../../hooks/useGarage";
import { getVehicleScope } from "../../../services/garage/collections";
import { canManage } from "../../../utils/vehicleAccess";

export const useRemindersTab = vehicle => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const query = useGarageRecords("reminders", getVehicleScope(vehicle));

	const mileageRow = (
		<Card isFlush>
			<ListRow
				icon="speedometer-outline"
				tone="neutral"
				title={t("vehicle.updateMileage")}
				onPress={() => navigation.navigate("MileageForm", { vehicle })}
			/>
		</Card>
	);

	return {
		name: "reminders",
		title: t("reminders.title"),
		action: canManage(vehicle) && {
			label: t("reminders.add"),
			onPress: () => navigation.navigate("ReminderForm", { vehicle }),
		},
		header: canManage(vehicle) ? mileageRow : null,
		listProps: {
			query,
			renderItem: reminder => <ReminderCard reminder={reminder} />,
			emptyState: (
				<EmptyState
					icon="alarm-outline"
					title={t("reminders.emptyTitle")}
					message={t("reminders.emptyMessage")}
				/>
			),
		},
	};
};
