import { useController } from "react-hook-form";

import { SegmentedControl } from "../SegmentedControl";
import { Field } from "./Field";

export const SegmentedField = ({ control, name, label, options }) => {
	const { field, fieldState } = useController({ control, name });
	return (
		<Field
			label={label}
			error={fieldState.error}
			hint={options.find(({ value }) => value === field.value)?.hint}
		>
			<SegmentedControl options={options} value={field.value} onChange={field.onChange} />
		</Field>
	);
};
