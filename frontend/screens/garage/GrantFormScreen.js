import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { ProField } from "../../components/discover/ProField";
import { DateField } from "../../components/form/DateField";
import { FormScreen } from "../../components/form/FormScreen";
import { useOptions } from "../../components/form/PickerField";
import { SegmentedField } from "../../components/form/SegmentedField";
import { Notice } from "../../components/Notice";
import { useGrantWriter } from "../../hooks/useGrants";
import { useRecordId } from "../../hooks/useRecordId";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { getEndOfDayTimestamp, getToday } from "../../utils/dates";
import { grantSchema } from "../../utils/schemas/garage";

export const GrantFormScreen = ({ route }) => {
	const { t } = useTranslation();
	const { createGrant } = useGrantWriter(route.params.vehicle.id);
	const grantId = useRecordId();

	const form = useSubmitForm({
		schema: grantSchema,
		defaultValues: { pro: null, scope: "read", expiresAt: null },
		onSubmit: ({ pro, scope, expiresAt }) =>
			createGrant({
				id: grantId,
				proId: pro.id,
				scope,
				expiresAt: expiresAt ? getEndOfDayTimestamp(expiresAt) : undefined,
			}),
	});

	return (
		<FormScreen form={form} title={t("access.new")} submitLabel={t("access.grant")}>
			<ProField control={form.control} title={t("fields.proId")} />
			<Card>
				<SegmentedField
					control={form.control}
					name="scope"
					label={t("access.scope")}
					options={useOptions("grantScope", ["read", "read_write"])}
				/>
				<DateField
					control={form.control}
					name="expiresAt"
					label={t("access.lastDay")}
					emptyLabel={t("access.noExpiry")}
					minDate={getToday()}
				/>
			</Card>
			<Notice icon="eye-outline" message={t("access.explanation")} />
		</FormScreen>
	);
};
