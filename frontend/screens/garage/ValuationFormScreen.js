import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { CurrencyField } from "../../components/form/CurrencyField";
import { DateField } from "../../components/form/DateField";
import { FieldPair } from "../../components/form/Field";
import { FormScreen } from "../../components/form/FormScreen";
import { useOptions } from "../../components/form/PickerField";
import { SegmentedField } from "../../components/form/SegmentedField";
import { TextField } from "../../components/form/TextField";
import { DeleteRecordButton } from "../../components/garage/DeleteRecordButton";
import { VALUATION_SOURCES } from "../../constants";
import { useFormatter } from "../../hooks/useFormatter";
import { useSaveRecord } from "../../hooks/useGarage";
import { useSubmitForm } from "../../hooks/useSubmitForm";
import { getDeviceDefaults } from "../../services/deviceLocale";
import { getToday } from "../../utils/dates";
import { createValuationSchema } from "../../utils/schemas/garage";

export const ValuationFormScreen = ({ route }) => {
	const { vehicle, record: valuation } = route.params;
	const { t } = useTranslation();
	const { locale, formatInput, formatMoney } = useFormatter();
	const saveValuation = useSaveRecord("valuations", vehicle, valuation);

	const form = useSubmitForm({
		schema: createValuationSchema(locale),
		defaultValues: {
			amount: formatInput(valuation?.amount),
			currency: valuation?.currency ?? getDeviceDefaults().currency,
			date: valuation?.date ?? getToday(),
			source: valuation?.source ?? "owner",
		},
		onSubmit: values =>
			saveValuation(formatMoney(values.amount, values.currency), { values }),
	});
	const { control } = form;

	return (
		<FormScreen
			form={form}
			title={valuation ? t("value.edit") : t("value.new")}
			worksOffline
		>
			<Card>
				<FieldPair>
					<TextField
						control={control}
						name="amount"
						label={t("fields.amount")}
						inputMode="decimal"
					/>
					<CurrencyField control={control} includesHistoric />
				</FieldPair>
				<DateField
					control={control}
					name="date"
					label={t("fields.date")}
					maxDate={getToday()}
				/>
				<SegmentedField
					control={control}
					name="source"
					label={t("fields.source")}
					options={useOptions("valuationSource", VALUATION_SOURCES)}
				/>
			</Card>
			{valuation ? (
				<DeleteRecordButton
					resource="valuations"
					vehicle={vehicle}
					recordId={valuation.id}
					label={formatMoney(valuation.amount, valuation.currency)}
				/>
			) : null}
		</FormScreen>
	);
};
