import { createContext, createElement, use, useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { heights, radii } from "../../theme/metrics";
import { Icon } from "../Icon";
import { Row } from "../Layout";

/** Lets a bottom sheet substitute the text input that moves it above the keyboard. */
export const InputComponentContext = createContext(TextInput);

/** The bordered box of a field. */
export const InputBox = ({ icon, isFocused, hasError, style, children }) => {
	const { colors } = useTheme();
	const restingColor = isFocused ? colors.primaryText : colors.outline;
	return (
		<Row
			style={[
				styles.box,
				{
					backgroundColor: colors.surfaceVariant,
					borderColor: hasError ? colors.error : restingColor,
				},
				style,
			]}
		>
			{icon ? <Icon name={icon} size={18} /> : null}
			{children}
		</Row>
	);
};

export const Input = ({
	label,
	icon,
	suffix,
	hasError,
	boxStyle,
	style,
	onFocus,
	onBlur,
	...inputProps
}) => {
	const { colors } = useTheme();
	const [isFocused, setIsFocused] = useState(false);

	const input = createElement(use(InputComponentContext), {
		"aria-label": label,
		placeholderTextColor: colors.textVariant,
		maxFontSizeMultiplier: 2,
		style: [
			styles.input,
			inputProps.multiline && styles.multiline,
			{ color: colors.text },
			style,
		],
		onFocus: () => {
			setIsFocused(true);
			onFocus?.();
		},
		onBlur: () => {
			setIsFocused(false);
			onBlur?.();
		},
		...inputProps,
	});

	return (
		<InputBox icon={icon} isFocused={isFocused} hasError={hasError} style={boxStyle}>
			{input}
			{suffix}
		</InputBox>
	);
};

const styles = StyleSheet.create({
	box: {
		minHeight: heights.field,
		paddingHorizontal: 14,
		borderRadius: radii.field,
		borderWidth: 1,
	},
	input: {
		flex: 1,
		minWidth: 0,
		alignSelf: "stretch",
		paddingHorizontal: 0,
		paddingVertical: 12,
		fontSize: 16,
	},
	multiline: { minHeight: 96, textAlignVertical: "top" },
});
