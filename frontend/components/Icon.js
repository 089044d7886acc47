import { Ionicons } from "@react-native-vector-icons/ionicons";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../context/ThemeContext";
import { tones } from "../theme/colors";

export const Icon = ({ name, size = 20, color = "textVariant" }) => {
	const { colors } = useTheme();
	return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
};

export const IconTile = ({ name, tone = "primary", size = 38 }) => {
	const { colors } = useTheme();
	const { foreground, background } = tones[tone];
	return (
		<View
			style={[
				styles.tile,
				{
					width: size,
					height: size,
					borderRadius: size * 0.32,
					backgroundColor: colors[background],
				},
			]}
		>
			<Icon name={name} size={size / 2} color={foreground} />
		</View>
	);
};

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center" },
});
