import { useState } from "react";

import { Chip } from "../Chip";
import { ChoiceSheet } from "./ChoiceSheet";

/** A chip that shows `valueLabel` when the filter is set, and opens the sheet from `renderSheet`. */
export const FilterChip = ({ title, valueLabel, renderSheet }) => {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Chip
				label={valueLabel || title}
				aria-label={valueLabel ? `${title}: ${valueLabel}` : title}
				isActive={Boolean(valueLabel)}
				opensSheet
				onPress={() => setIsOpen(true)}
			/>
			{isOpen ? renderSheet({ title, onClose: () => setIsOpen(false) }) : null}
		</>
	);
};

/** A FilterChip for any number of `options`. */
export const ChoiceFilterChip = ({ title, options, values = [], onChange }) => {
	const firstLabel = options.find(({ value }) => value === values[0])?.label;
	return (
		<FilterChip
			title={title}
			valueLabel={values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel}
			renderSheet={sheetProps => (
				<ChoiceSheet
					isMultiple
					options={options}
					values={values}
					onChange={newValues => onChange(newValues.length > 0 ? newValues : undefined)}
					{...sheetProps}
				/>
			)}
		/>
	);
};
