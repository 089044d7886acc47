import { ScrollView, StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useTheme } from "../context/ThemeContext";
import { heights, spacing } from "../theme/metrics";

export const Chip = ({ label, isActive = false, opensSheet, onPress, ...props }) => {
	const { colors } = useTheme();
	const foreground = isActive ? "primaryText" : "text";
	const surfaceStyle = {
		backgroundColor: isActive ? colors.primaryContainer : colors.surface,
		borderColor: isActive ? colors.primaryText : colors.outline,
	};
	return (
		<Touchable
			hitSlop={4}
			onPress={() => onPress()}
			style={[styles.chip, surfaceStyle]}
			{...props}
		>
			<Text variant="caption" color={foreground} style={styles.label}>
				{label}
			</Text>
			{opensSheet ? <Icon name="chevron-down" size={14} color={foreground} /> : null}
		</Touchable>
	);
};

/** Chips that scroll sideways, out to the edges of a padded parent. */
export const ChipRow = ({ children }) => (
	<ScrollView
		horizontal
		showsHorizontalScrollIndicator={false}
		keyboardShouldPersistTaps="handled"
		style={styles.row}
		contentContainerStyle={styles.rowContent}
	>
		{children}
	</ScrollView>
);

const styles = StyleSheet.create({
	chip: {
		minHeight: heights.chip,
		paddingHorizontal: 14,
		gap: 4,
		borderRadius: heights.chip,
		borderWidth: 1,
		flexDirection: "row",
		alignItems: "center",
	},
	label: { fontWeight: "600" },
	row: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -4 },
	rowContent: { paddingHorizontal: spacing.screen, paddingVertical: 4, gap: 8 },
});
