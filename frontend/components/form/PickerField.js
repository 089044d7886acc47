import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { Button } from "../Button";
import { Field } from "./Field";
import { SelectBox } from "./SelectBox";
import { Sheet } from "../sheets/Sheet";

/** Returns `{value, label}` options whose labels are the translations under `namespace`. */
export const useOptions = (namespace, values) => {
	const { t } = useTranslation();
	return values.map(value => ({ value, label: t(`${namespace}.${value}`) }));
};

/** A short choice in the native picker: a wheel in a sheet on iOS, and a dialog on Android. */
export const PickerInput = ({ label, options, value, hasError, onChange }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const boxProps = {
		label,
		hasError,
		text: options.find(option => option.value === value)?.label,
	};

	const renderPicker = style => (
		<Picker
			accessibilityLabel={label}
			prompt={label}
			selectedValue={value}
			onValueChange={newValue => onChange(newValue)}
			style={style}
			itemStyle={{ color: colors.text }}
		>
			{options.map(option => (
				<Picker.Item key={option.value} label={option.label} value={option.value} />
			))}
		</Picker>
	);

	if (Platform.OS !== "ios") {
		return (
			<View>
				<SelectBox {...boxProps} />
				{renderPicker(styles.invisiblePicker)}
			</View>
		);
	}
	return (
		<>
			<SelectBox {...boxProps} onPress={() => setIsSheetOpen(true)} />
			{isSheetOpen ? (
				<Sheet title={label} hasDraggableContent onClose={() => setIsSheetOpen(false)}>
					{renderPicker()}
					<Button label={t("common.done")} onPress={() => setIsSheetOpen(false)} />
				</Sheet>
			) : null}
		</>
	);
};

export const PickerField = ({ control, name, label, options }) => {
	const { field, fieldState } = useController({ control, name });
	return (
		<Field
			label={label}
			error={fieldState.error}
			hint={options.find(({ value }) => value === field.value)?.hint}
		>
			<PickerInput
				label={label}
				options={options}
				value={field.value}
				hasError={fieldState.invalid}
				onChange={field.onChange}
			/>
		</Field>
	);
};

const styles = StyleSheet.create({
	// TalkBack skips a view whose opacity is 0.
	invisiblePicker: { position: "absolute", width: "100%", height: "100%", opacity: 0.01 },
});
