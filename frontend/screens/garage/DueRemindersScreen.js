import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { ReminderCard } from "../../components/garage/ReminderCard";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { useGarageRecords } from "../../hooks/useGarage";

export const DueRemindersScreen = () => {
	const { t } = useTranslation();
	const query = useGarageRecords("reminders");
	return (
		<Screen title={t("reminders.allCars")} offlineMessage={t("offline.queued")}>
			<QueryList
				query={query}
				items={query.data?.filter(({ state }) => state !== "done")}
				renderItem={reminder => <ReminderCard reminder={reminder} showsVehicle />}
				emptyState={
					<EmptyState
						icon="checkmark-done"
						tone="success"
						title={t("reminders.nothingDue")}
						message={t("reminders.nothingDueMessage")}
					/>
				}
			/>
		</Screen>
	);
};
