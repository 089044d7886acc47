import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { DateField } from "../../components/form/DateField";
import { FieldPair } from "../../components/form/Field";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { Notice } from "../../components/Notice";
import { useFormatter } from "../../hooks/useFormatter";
import { useGarage, useSaveRecord } from "../../hooks/useGarage";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { getToday } from "../../utils/dates";
import { isRepeating } from "../../utils/reminders";
import { createCompletionSchema } from "../../utils/schemas/garage";
import { formatVehicleTitle } from "../../utils/text";

export const ReminderCompletionScreen = ({ route }) => {
	const { vehicle, record: reminder } = route.params;
	const { t } = useTranslation();
	const { locale, formatInput } = useFormatter();
	const garage = useGarage();
	const saveVehicle = useSaveRecord("vehicles", vehicle, vehicle);

	const form = useSubmitForm({
		schema: createCompletionSchema(locale),
		defaultValues: {
			completedOn: getToday(),
			mileage: formatInput(vehicle.latestMileage),
		},
		onSubmit: async completion => {
			await garage.completeReminder(
				{
					resource: "reminders",
					vehicleId: vehicle.id,
					recordId: reminder.id,
					label: reminder.title,
				},
				completion,
			);
			if (completion.mileage > vehicle.latestMileage)
				await saveVehicle(formatVehicleTitle(vehicle), {
					values: { mileage: completion.mileage },
				});
		},
	});

	return (
		<FormScreen
			form={form}
			title={reminder.title}
			submitLabel={t("reminders.markDone")}
			worksOffline
		>
			<Card>
				<FieldPair>
					<DateField
						control={form.control}
						name="completedOn"
						label={t("fields.completedOn")}
						maxDate={getToday()}
					/>
					<TextField
						control={form.control}
						name="mileage"
						label={t("fields.mileage")}
						unit={vehicle.mileageUnit}
						inputMode="numeric"
					/>
				</FieldPair>
			</Card>
			{isRepeating(reminder) ? (
				<Notice icon="repeat" message={t("reminders.createsNext")} />
			) : null}
		</FormScreen>
	);
};
