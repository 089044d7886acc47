import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCatalog } from "../../hooks/useCatalog";
import { matchesSearch } from "../../utils/text";
import { Chip } from "../Chip";
import { TextField } from "../form/TextField";
import { Column, Row } from "../Layout";

const MAX_SUGGESTION_COUNT = 3;
const MIN_TYPED_LENGTH = 2;

/** The make as free text, with suggestions from the brand catalogue. */
export const MakeField = ({ control }) => {
	const { t } = useTranslation();
	const { options } = useCatalog("brands");
	const { field } = useController({ control, name: "make" });
	const typedText = field.value.trim();

	const needsSuggestions =
		typedText.length >= MIN_TYPED_LENGTH &&
		!options.some(({ label }) => label === typedText);
	const suggestions = needsSuggestions
		? options.filter(({ label, aliases }) =>
				matchesSearch([label, ...aliases].join(" "), typedText),
			)
		: [];

	return (
		<Column>
			<TextField
				control={control}
				name="make"
				label={t("fields.make")}
				autoCapitalize="words"
				autoCorrect={false}
			/>
			{suggestions.length > 0 ? (
				<Row wrap>
					{suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ label }) => (
						<Chip
							key={label}
							label={label}
							isActive
							onPress={() => field.onChange(label)}
						/>
					))}
				</Row>
			) : null}
		</Column>
	);
};
