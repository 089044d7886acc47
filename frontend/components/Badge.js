import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { useTheme } from "../context/ThemeContext";
import { tones } from "../theme/colors";
import { radii } from "../theme/metrics";

export const Badge = ({ label, icon, tone = "neutral", ...props }) => {
	const { colors } = useTheme();
	const { foreground, background } = tones[tone];
	return (
		<Row
			gap={4}
			style={[styles.badge, { backgroundColor: colors[background] }]}
			{...props}
		>
			{icon ? <Icon name={icon} size={13} color={foreground} /> : null}
			<Text variant="badge" color={foreground} numberOfLines={1}>
				{label}
			</Text>
		</Row>
	);
};

/** An unread count. It renders nothing for 0. */
export const CountBadge = ({ count, style }) => {
	const { colors } = useTheme();
	if (!count) return null;
	return (
		<View style={[styles.count, { backgroundColor: colors.primary }, style]}>
			<Text variant="badge" color="onPrimary" hasLimitedSpace>
				{count}
			</Text>
		</View>
	);
};

const styles = StyleSheet.create({
	badge: {
		maxWidth: "100%",
		paddingHorizontal: 8,
		paddingVertical: 4,
		borderRadius: radii.badge,
	},
	count: {
		minWidth: 20,
		paddingHorizontal: 6,
		paddingVertical: 2,
		borderRadius: 12,
		alignItems: "center",
	},
});
