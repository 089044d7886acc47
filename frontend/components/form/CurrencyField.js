import { union } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PickerField } from "./PickerField";
import { CURRENCIES, HISTORIC_CURRENCIES } from "../../constants";

export const listCurrencyOptions = (currentCurrency, { includesHistoric }) =>
	union(
		[...CURRENCIES, ...(includesHistoric ? HISTORIC_CURRENCIES : [])],
		[currentCurrency],
	).map(code => ({ value: code, label: code }));

export const CurrencyField = ({ control, includesHistoric }) => {
	const { t } = useTranslation();
	const currency = useWatch({ control, name: "currency" });
	return (
		<PickerField
			control={control}
			name="currency"
			label={t("fields.currency")}
			options={listCurrencyOptions(currency, { includesHistoric })}
		/>
	);
};
