import { useMemo, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "./Field";
import { SelectBox } from "./SelectBox";
import { listCountryOptions } from "../../utils/countries";
import { ChoiceSheet } from "../sheets/ChoiceSheet";

/** A choice from a long list, in a searchable sheet. With `isMultiple`, its value is an array. */
export const ChoiceField = ({
	control,
	name,
	label,
	hint,
	placeholder,
	options,
	isMultiple,
}) => {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name });
	const [isOpen, setIsOpen] = useState(false);
	const values = [field.value ?? []].flat();
	const text = options
		.filter(({ value }) => values.includes(value))
		.map(option => option.label)
		.join(", ");

	return (
		<Field label={label} error={fieldState.error} hint={hint}>
			<SelectBox
				label={label}
				text={text}
				placeholder={placeholder ?? t("common.choose")}
				hasError={fieldState.invalid}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen ? (
				<ChoiceSheet
					title={label}
					options={options}
					values={values}
					isMultiple={isMultiple}
					onChange={newValues => field.onChange(isMultiple ? newValues : newValues[0])}
					onClose={() => setIsOpen(false)}
				/>
			) : null}
		</Field>
	);
};

export const useCountryOptions = () => {
	const { language } = useTranslation().i18n;
	return useMemo(() => listCountryOptions(language), [language]);
};

export const CountryField = ({ control }) => {
	const { t } = useTranslation();
	return (
		<ChoiceField
			control={control}
			name="country"
			label={t("fields.country")}
			options={useCountryOptions()}
		/>
	);
};
