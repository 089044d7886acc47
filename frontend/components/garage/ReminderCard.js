import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import { isRepeating } from "../../utils/reminders";
import { formatVehicleTitle } from "../../utils/text";
import { canManage } from "../../utils/vehicleAccess";
import { Badge } from "../Badge";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { listDueLabels } from "./ReminderBadge";
import { SyncBadge } from "./SyncStatus";

const STATE_STYLES = {
	due: { icon: "alarm", tone: "warning" },
	active: { icon: "calendar-outline", tone: "primary" },
	done: { icon: "checkmark-done", tone: "success" },
};

export const ReminderCard = ({ reminder, showsVehicle }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const formatter = useFormatter();
	const { vehicle, state, repeatMonths, repeatDistance } = reminder;
	const isEditable = canManage(vehicle);

	const timing =
		state === "done"
			? t("reminders.doneOn", { date: formatter.formatDate(reminder.completedOn) })
			: listDueLabels(reminder, formatter).join(" · ");
	const intervals = [
		repeatMonths && t("reminders.monthCount", { count: repeatMonths }),
		repeatDistance && formatter.formatDistance(repeatDistance, vehicle.mileageUnit),
	];

	const completeButton = (
		<IconButton
			icon="checkmark"
			label={t("reminders.markDoneFor", { title: reminder.title })}
			variant={state === "due" ? "primary" : "secondary"}
			onPress={() =>
				navigation.navigate("ReminderCompletion", { vehicle, record: reminder })
			}
		/>
	);

	return (
		<Card isFlush>
			<ListRow
				{...STATE_STYLES[state]}
				title={reminder.title}
				subtitle={showsVehicle ? `${formatVehicleTitle(vehicle)}\n${timing}` : timing}
				badges={[
					state === "due" && (
						<Badge key="due" tone="warning" label={t("reminders.due")} />
					),
					state !== "done" && isRepeating(reminder) && (
						<Badge
							key="repeat"
							icon="repeat"
							label={intervals.filter(Boolean).join(" / ")}
						/>
					),
					reminder.syncState && <SyncBadge key="sync" record={reminder} />,
				]}
				accessory={isEditable && state !== "done" ? completeButton : null}
				onPress={
					isEditable
						? () => navigation.navigate("ReminderForm", { vehicle, record: reminder })
						: undefined
				}
			/>
		</Card>
	);
};
