import { isNotNil } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import { joinDetails } from "../../utils/text";
import { Badge } from "../Badge";

/** Returns the due date and due mileage of `reminder`, as far as it has them. */
export const listDueLabels = (
	{ dueDate, dueMileage, vehicle },
	{ formatDate, formatDistance },
) =>
	[
		dueDate && formatDate(dueDate),
		isNotNil(dueMileage) && formatDistance(dueMileage, vehicle.mileageUnit),
	].filter(Boolean);

export const ReminderBadge = ({ reminder }) => {
	const { t } = useTranslation();
	const formatter = useFormatter();
	if (reminder.state === "due")
		return (
			<Badge
				tone="warning"
				icon="alarm"
				label={t("reminders.isDue", { title: reminder.title })}
			/>
		);
	return (
		<Badge
			icon="calendar-outline"
			label={joinDetails(reminder.title, listDueLabels(reminder, formatter)[0])}
		/>
	);
};
