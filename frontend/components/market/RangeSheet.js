import { useTranslation } from "react-i18next";

import { useSubmitForm } from "../../hooks/useSubmitForm";
import { Card } from "../Card";
import { CurrencyField } from "../form/CurrencyField";
import { FieldPair } from "../form/Field";
import { TextField } from "../form/TextField";
import { FilterButtons } from "../sheets/ChoiceSheet";
import { Sheet } from "../sheets/Sheet";
import { Caption } from "../Text";

/** Edits `{min, max}`, and `currency` when `defaultValues` has one. */
export const RangeSheet = ({ title, schema, defaultValues, onChange, onClose }) => {
	const { t } = useTranslation();

	const applyRange = range => {
		onClose();
		onChange(range);
	};
	const { control, submit } = useSubmitForm({
		schema,
		defaultValues,
		onSubmit: applyRange,
	});

	return (
		<Sheet title={title} onClose={onClose}>
			<Card>
				<FieldPair>
					<TextField
						control={control}
						name="min"
						label={t("filters.from")}
						inputMode="numeric"
					/>
					<TextField
						control={control}
						name="max"
						label={t("filters.to")}
						inputMode="numeric"
					/>
				</FieldPair>
				{defaultValues.currency ? (
					<>
						<CurrencyField control={control} />
						<Caption>{t("filters.currencyHint")}</Caption>
					</>
				) : null}
			</Card>
			<FilterButtons onReset={() => applyRange({})} onApply={submit} />
		</Sheet>
	);
};
