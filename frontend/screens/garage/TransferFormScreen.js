import { xor } from "es-toolkit";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextButton } from "../../components/Button";
import { Card, CardGroup } from "../../components/Card";
import { FormScreen } from "../../components/form/FormScreen";
import { SwitchField } from "../../components/form/SwitchField";
import { EMAIL_INPUT_PROPS, TextField } from "../../components/form/TextField";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Section } from "../../components/Section";
import { SelectionMark } from "../../components/sheets/ActionSheet";
import { Caption } from "../../components/Text";
import { useShowToast } from "../../context/ToastContext";
import { useGarageRecords } from "../../hooks/useGarage";
import { useRecordId } from "../../hooks/useRecordId";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { useTransferWriter } from "../../hooks/useTransfers";
import { transferSchema } from "../../utils/schemas/garage";

const DocumentsField = ({ control, vehicleId }) => {
	const { t } = useTranslation();
	const { field } = useController({ control, name: "documentIds" });
	const documents = useGarageRecords("documents", { vehicleId }).data ?? [];
	if (documents.length === 0) return null;

	const hasAll = field.value.length === documents.length;
	const toggleAll = () => field.onChange(hasAll ? [] : documents.map(({ id }) => id));

	return (
		<Section
			title={t("documents.title")}
			action={
				<TextButton
					label={hasAll ? t("transfer.selectNone") : t("transfer.selectAll")}
					onPress={toggleAll}
				/>
			}
		>
			<CardGroup>
				{documents.map(({ id, name }) => (
					<ListRow
						key={id}
						title={name}
						role="checkbox"
						aria-checked={field.value.includes(id)}
						trailing={<SelectionMark isSelected={field.value.includes(id)} />}
						onPress={() => field.onChange(xor(field.value, [id]))}
					/>
				))}
			</CardGroup>
			<Caption>{t("transfer.documentsHint")}</Caption>
		</Section>
	);
};

export const TransferFormScreen = ({ route }) => {
	const vehicleId = route.params.vehicle.id;
	const { t } = useTranslation();
	const showToast = useShowToast();
	const { createTransfer } = useTransferWriter();
	const transferId = useRecordId();

	const form = useSubmitForm({
		schema: transferSchema,
		defaultValues: { email: "", includeCosts: false, documentIds: [] },
		onSubmit: async values => {
			await createTransfer(vehicleId, { ...values, id: transferId });
			showToast({
				tone: "success",
				message: t("transfer.outgoing", { email: values.email }),
			});
		},
	});

	return (
		<FormScreen form={form} title={t("transfer.title")} submitLabel={t("transfer.send")}>
			<Notice icon="swap-horizontal" message={t("transfer.explanation")} />
			<Card>
				<TextField
					control={form.control}
					name="email"
					label={t("transfer.buyerEmail")}
					icon="mail-outline"
					{...EMAIL_INPUT_PROPS}
					autoComplete="off"
				/>
			</Card>
			<CardGroup>
				<SwitchField
					control={form.control}
					name="includeCosts"
					icon="cash-outline"
					title={t("transfer.includeCosts")}
				/>
			</CardGroup>
			<DocumentsField control={form.control} vehicleId={vehicleId} />
		</FormScreen>
	);
};
