import { useTranslation } from "react-i18next";

import { LANGUAGE_NAMES } from "../../constants";
import { CountryField } from "../form/ChoiceField";
import { TextField } from "../form/TextField";

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
	value,
	label,
}));

export const ProfileFields = ({ control }) => {
	const { t } = useTranslation();
	return (
		<>
			<TextField
				control={control}
				name="displayName"
				label={t("fields.displayName")}
				hint={t("account.nameHint")}
				autoComplete="name"
				autoCapitalize="words"
			/>
			<CountryField control={control} />
		</>
	);
};
