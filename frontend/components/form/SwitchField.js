import { useController } from "react-hook-form";
import { Switch } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { ListRow } from "../ListRow";

export const SwitchRow = ({ value, disabled, onChange, ...rowProps }) => {
	const { colors } = useTheme();
	return (
		<ListRow
			{...rowProps}
			accessory={
				<Switch
					aria-label={rowProps.title}
					value={value}
					disabled={disabled}
					aria-disabled={disabled}
					onValueChange={onChange}
					trackColor={{ true: colors.primary, false: colors.textVariant }}
					thumbColor={colors.onPrimary}
					activeThumbColor={colors.onPrimary}
				/>
			}
		/>
	);
};

export const SwitchField = ({ control, name, ...rowProps }) => {
	const { field } = useController({ control, name });
	return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
};
