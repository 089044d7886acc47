import { isNil, omit } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { Chip, ChipRow } from "../../components/Chip";
import { DateField } from "../../components/form/DateField";
import { FieldPair } from "../../components/form/Field";
import { FormScreen } from "../../components/form/FormScreen";
import { useOptions } from "../../components/form/PickerField";
import { SegmentedField } from "../../components/form/SegmentedField";
import { TextField } from "../../components/form/TextField";
import { DeleteRecordButton } from "../../components/garage/DeleteRecordButton";
import { useAction } from "../../hooks/useAction";
import { useFormatter } from "../../hooks/useFormatter";
import { useSaveRecord } from "../../hooks/useGarage";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { buildPresetReminder, REMINDER_PRESETS } from "../../utils/reminders";
import { createReminderSchema } from "../../utils/schemas/garage";

const getTrigger = ({ dueDate, dueMileage }) => {
	if (isNil(dueMileage)) return "date";
	return dueDate ? "both" : "mileage";
};

const buildFormValues = (reminder = {}) => ({
	title: reminder.title ?? "",
	trigger: getTrigger(reminder),
	dueDate: reminder.dueDate ?? null,
	dueMileage: String(reminder.dueMileage ?? ""),
	repeatMonths: String(reminder.repeatMonths ?? ""),
	repeatDistance: String(reminder.repeatDistance ?? ""),
	recurrenceBasis: reminder.recurrenceBasis ?? "completion",
});

export const ReminderFormScreen = ({ route }) => {
	const { vehicle, record: reminder } = route.params;
	const { t } = useTranslation();
	const { locale } = useFormatter();
	const saveReminder = useSaveRecord("reminders", vehicle, reminder);
	const requestPermission = useAction(useNotificationPermission().requestPermission);

	const form = useSubmitForm({
		schema: createReminderSchema(locale),
		defaultValues: buildFormValues(reminder),
		onSubmit: async values => {
			await saveReminder(values.title, { values: omit(values, ["trigger"]) });
			requestPermission.run();
		},
	});
	const { control } = form;
	const trigger = useWatch({ control, name: "trigger" });

	const applyPreset = name =>
		form.fillValues(
			buildFormValues({
				...buildPresetReminder(name, vehicle),
				title: t(`reminderPreset.${name}`),
			}),
		);

	return (
		<FormScreen
			form={form}
			title={reminder ? t("reminders.edit") : t("reminders.new")}
			worksOffline
		>
			{reminder ? null : (
				<ChipRow>
					{Object.keys(REMINDER_PRESETS).map(name => (
						<Chip
							key={name}
							label={t(`reminderPreset.${name}`)}
							onPress={() => applyPreset(name)}
						/>
					))}
				</ChipRow>
			)}
			<Card>
				<TextField control={control} name="title" label={t("fields.title")} />
				<SegmentedField
					control={control}
					name="trigger"
					label={t("reminders.trigger")}
					options={useOptions("reminderTrigger", ["date", "mileage", "both"])}
				/>
				{trigger === "mileage" ? null : (
					<FieldPair>
						<DateField control={control} name="dueDate" label={t("fields.dueDate")} />
						<TextField
							control={control}
							name="repeatMonths"
							label={t("reminders.repeatEvery")}
							unit={t("reminders.months")}
							inputMode="numeric"
						/>
					</FieldPair>
				)}
				{trigger === "date" ? null : (
					<FieldPair>
						<TextField
							control={control}
							name="dueMileage"
							label={t("fields.dueMileage")}
							unit={vehicle.mileageUnit}
							inputMode="numeric"
						/>
						<TextField
							control={control}
							name="repeatDistance"
							label={t("reminders.repeatAfter")}
							unit={vehicle.mileageUnit}
							inputMode="numeric"
						/>
					</FieldPair>
				)}
				<SegmentedField
					control={control}
					name="recurrenceBasis"
					label={t("reminders.recurrenceBasis")}
					options={useOptions("recurrenceBasis", ["completion", "due"])}
				/>
			</Card>
			{reminder ? (
				<DeleteRecordButton
					resource="reminders"
					vehicle={vehicle}
					recordId={reminder.id}
					label={reminder.title}
				/>
			) : null}
		</FormScreen>
	);
};
