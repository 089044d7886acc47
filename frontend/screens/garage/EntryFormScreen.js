import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { ProField } from "../../components/discover/ProField";
import { CurrencyField } from "../../components/form/CurrencyField";
import { DateField } from "../../components/form/DateField";
import { FieldPair } from "../../components/form/Field";
import { FilesField } from "../../components/form/FilesField";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { getVehicleVisibility } from "../../components/media/MediaImage";
import { Notice } from "../../components/Notice";
import { useSession } from "../../context/SessionContext";
import { useFormatter } from "../../hooks/useFormatter";
import { useSaveRecord } from "../../hooks/useGarage";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { getDeviceDefaults } from "../../services/deviceLocale";
import { getToday } from "../../utils/dates";
import { createEntrySchema } from "../../utils/schemas/garage";
import { isOwnVehicle } from "../../utils/vehicleAccess";

const buildFormValues = (entry = {}, { formatInput }) => ({
	title: entry.title ?? "",
	date: entry.date ?? getToday(),
	mileage: formatInput(entry.mileage),
	cost: formatInput(entry.cost),
	currency: entry.currency ?? getDeviceDefaults().currency,
	description: entry.description ?? "",
	pro: entry.proId ? { id: entry.proId, businessName: entry.proName } : null,
	attachments:
		entry.attachments?.map(({ id, mediaKey, name }) => ({ id, key: mediaKey, name })) ??
		[],
});

export const EntryFormScreen = ({ route }) => {
	const { vehicle, record: entry } = route.params;
	const { t } = useTranslation();
	const { user } = useSession();
	const formatter = useFormatter();
	const saveEntry = useSaveRecord("entries", vehicle, entry);

	const form = useSubmitForm({
		schema: createEntrySchema(formatter.locale),
		defaultValues: buildFormValues(entry, formatter),
		onSubmit: ({ pro, attachments, ...fields }) =>
			saveEntry(fields.title, {
				values: {
					...fields,
					currency: fields.cost === null ? entry?.currency : fields.currency,
					proId: pro?.id,
					attachmentIds: attachments.map(({ id }) => id),
				},
				preview: {
					proName: pro?.businessName ?? null,
					createdBy: entry ? entry.createdBy : user.id,
					verified: Boolean(entry?.verified) && !isOwnVehicle(vehicle),
				},
				attachments: attachments.filter(({ uri }) => uri),
			}),
	});
	const { control } = form;

	return (
		<FormScreen
			form={form}
			title={entry ? t("entries.edit") : t("entries.new")}
			submitLabel={t("entries.save")}
			worksOffline
		>
			<Card>
				<TextField
					control={control}
					name="title"
					label={t("fields.title")}
					placeholder={t("entries.titleExample")}
				/>
				<FieldPair>
					<DateField
						control={control}
						name="date"
						label={t("fields.date")}
						maxDate={getToday()}
					/>
					<TextField
						control={control}
						name="mileage"
						label={t("fields.mileage")}
						unit={vehicle.mileageUnit}
						inputMode="numeric"
					/>
				</FieldPair>
				<FieldPair>
					<TextField
						control={control}
						name="cost"
						label={t("fields.cost")}
						inputMode="decimal"
					/>
					<CurrencyField control={control} includesHistoric />
				</FieldPair>
				<TextField
					control={control}
					name="description"
					label={t("fields.description")}
					multiline
				/>
			</Card>
			{isOwnVehicle(vehicle) ? (
				<ProField control={control} title={t("entries.whoDidTheWork")} isOptional />
			) : (
				<Notice
					tone="success"
					icon="shield-checkmark"
					message={t("entries.willBeVerified")}
				/>
			)}
			<FilesField
				control={control}
				name="attachments"
				label={t("fields.attachmentIds")}
				acceptsDocuments
				visibility={getVehicleVisibility(vehicle)}
			/>
		</FormScreen>
	);
};
