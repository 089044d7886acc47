import { StyleSheet } from "react-native";

import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useTheme } from "../context/ThemeContext";
import { radii } from "../theme/metrics";

export const SegmentedControl = ({ options, value, onChange }) => {
	const { colors } = useTheme();
	return (
		<Row
			gap={0}
			align="stretch"
			role="radiogroup"
			style={[styles.track, { backgroundColor: colors.outline }]}
		>
			{options.map(option => (
				<Touchable
					key={option.value}
					role="radio"
					aria-checked={option.value === value}
					hitSlop={{ top: 3, bottom: 3 }}
					onPress={() => onChange(option.value)}
					style={[
						styles.segment,
						option.value === value && { backgroundColor: colors.surface },
					]}
				>
					<Text variant="label" align="center" style={styles.label}>
						{option.label}
					</Text>
				</Touchable>
			))}
		</Row>
	);
};

const styles = StyleSheet.create({
	track: { padding: 3, borderRadius: radii.field },
	segment: {
		flex: 1,
		minHeight: 38,
		paddingHorizontal: 4,
		borderRadius: radii.field - 3,
		justifyContent: "center",
	},
	label: { fontSize: 14 },
});
