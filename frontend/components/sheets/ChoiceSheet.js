import { sortBy, xor } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { matchesSearch } from "../../utils/text";
import { Button } from "../Button";
import { Card } from "../Card";
import { NoResultsState } from "../EmptyState";
import { Row } from "../Layout";
import { ListRow } from "../ListRow";
import { SelectionMark } from "./ActionSheet";
import { SearchSheet } from "./SearchSheet";

export const FilterButtons = ({ onReset, onApply }) => {
	const { t } = useTranslation();
	return (
		<Row>
			<Button label={t("filters.reset")} variant="secondary" onPress={onReset} />
			<Button label={t("filters.apply")} grow={1} onPress={onApply} />
		</Row>
	);
};

/** A searchable list of `options`. `values` and the argument of `onChange` are arrays. */
export const ChoiceSheet = ({
	title,
	options,
	values,
	isMultiple,
	onChange,
	onClose,
}) => {
	const { t } = useTranslation();
	const [searchText, setSearchText] = useState("");
	const [selectedValues, setSelectedValues] = useState(values);

	const matches = options.filter(({ label, aliases = [] }) =>
		matchesSearch([label, ...aliases].join(" "), searchText),
	);
	const rows = sortBy(matches, [({ value }) => !values.includes(value)]).map(option => ({
		...option,
		id: option.value,
	}));

	const applyValues = newValues => {
		onClose();
		onChange(newValues);
	};

	const renderOption = ({ value, label }) => (
		<Card isFlush>
			<ListRow
				title={label}
				role={isMultiple ? "checkbox" : "radio"}
				aria-checked={selectedValues.includes(value)}
				trailing={<SelectionMark isSelected={selectedValues.includes(value)} />}
				onPress={() =>
					isMultiple
						? setSelectedValues(xor(selectedValues, [value]))
						: applyValues([value])
				}
			/>
		</Card>
	);

	return (
		<SearchSheet
			title={title}
			searchLabel={t("common.search")}
			onSearch={setSearchText}
			query={{ data: rows }}
			renderItem={renderOption}
			emptyState={<NoResultsState />}
			footer={
				isMultiple ? (
					<FilterButtons
						onReset={() => applyValues([])}
						onApply={() => applyValues(selectedValues)}
					/>
				) : null
			}
			onClose={onClose}
		/>
	);
};
