import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { useTheme } from "../context/ThemeContext";

export const Avatar = ({ name, size = 38 }) => {
	const { colors } = useTheme();
	const [initial] = name;
	return (
		<View
			aria-hidden
			style={[
				styles.avatar,
				{
					width: size,
					height: size,
					borderRadius: size / 2,
					backgroundColor: colors.primaryContainer,
				},
			]}
		>
			<Text
				variant={size > 48 ? "title" : "label"}
				color="primaryText"
				allowFontScaling={false}
			>
				{initial?.toUpperCase()}
			</Text>
		</View>
	);
};

const styles = StyleSheet.create({
	avatar: { alignItems: "center", justifyContent: "center" },
});
