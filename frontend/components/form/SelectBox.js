import { StyleSheet } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { InputBox } from "./Input";

/** A field's box that shows a chosen value. It is a button when `onPress` is given. */
export const SelectBox = ({
	label,
	text,
	placeholder,
	icon,
	hasChevron = !icon,
	hasError,
	onPress,
}) => {
	const box = (
		<InputBox icon={icon} hasError={hasError}>
			<Text flex={1} color={text ? "text" : "textVariant"} style={styles.text}>
				{text || placeholder}
			</Text>
			{hasChevron ? <Icon name="chevron-down" size={16} /> : null}
		</InputBox>
	);
	return onPress ? (
		<Touchable aria-label={`${label}: ${text || placeholder}`} onPress={onPress}>
			{box}
		</Touchable>
	) : (
		box
	);
};

const styles = StyleSheet.create({ text: { paddingVertical: 12 } });
