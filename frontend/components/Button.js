import { ActivityIndicator, StyleSheet } from "react-native";

import { CountBadge } from "./Badge";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useTheme } from "../context/ThemeContext";
import { heights, radii } from "../theme/metrics";

const VARIANTS = {
	primary: { background: "primary", foreground: "onPrimary", border: "primary" },
	secondary: { background: "surfaceVariant", foreground: "text", border: "outline" },
	surface: { background: "surface", foreground: "text", border: "outline" },
	destructive: {
		background: "errorContainer",
		foreground: "error",
		border: "errorContainer",
	},
	overlay: { background: "photoScrim", foreground: "onPrimary", border: "transparent" },
	plain: { background: "transparent", foreground: "textVariant", border: "transparent" },
	disabled: { background: "outline", foreground: "textVariant", border: "outline" },
};

const useVariant = (variant, disabled) => {
	const { colors } = useTheme();
	const { background, foreground, border } = VARIANTS[disabled ? "disabled" : variant];
	return {
		foreground,
		surfaceStyle: { backgroundColor: colors[background], borderColor: colors[border] },
	};
};

/** `grow` is the button's share of the free width in a Row. */
export const Button = ({
	label,
	icon,
	variant = "primary",
	isLoading = false,
	disabled,
	grow,
	onPress,
}) => {
	const { colors } = useTheme();
	const { foreground, surfaceStyle } = useVariant(variant, disabled);
	return (
		<Touchable
			aria-label={label}
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			onPress={() => onPress()}
			style={[styles.button, surfaceStyle, grow && { flexGrow: grow, flexShrink: 1 }]}
		>
			{isLoading ? <ActivityIndicator color={colors[foreground]} /> : null}
			{icon && !isLoading ? <Icon name={icon} color={foreground} /> : null}
			<Text variant="label" color={foreground} align="center" style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
};

export const IconButton = ({
	icon,
	label,
	variant = "surface",
	showsLabel,
	count,
	disabled,
	onPress,
}) => {
	const { foreground, surfaceStyle } = useVariant(variant, disabled);
	return (
		<Touchable
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			style={[
				styles.iconButton,
				variant === "overlay" && styles.round,
				showsLabel && styles.labelled,
				surfaceStyle,
			]}
		>
			<Icon name={icon} size={22} color={foreground} />
			{showsLabel ? (
				<Text variant="label" color={foreground} hasLimitedSpace>
					{label}
				</Text>
			) : null}
			<CountBadge count={count} style={styles.count} />
		</Touchable>
	);
};

export const TextButton = ({
	label,
	icon,
	color = "primaryText",
	isSmall,
	hasLimitedSpace,
	style,
	onPress,
	...props
}) => (
	<Touchable
		aria-label={label}
		hitSlop={14}
		onPress={() => onPress()}
		style={[styles.textButton, style]}
		{...props}
	>
		{icon ? <Icon name={icon} size={16} color={color} /> : null}
		<Text
			hasLimitedSpace={hasLimitedSpace}
			variant="label"
			color={color}
			style={isSmall && styles.smallLabel}
		>
			{label}
		</Text>
	</Touchable>
);

const styles = StyleSheet.create({
	button: {
		minHeight: heights.button,
		paddingHorizontal: 16,
		paddingVertical: 4,
		gap: 8,
		borderRadius: radii.button,
		borderWidth: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
	},
	label: { fontSize: 16 },
	smallLabel: { fontSize: 13 },
	labelled: { flexDirection: "row", gap: 6, paddingHorizontal: 12 },
	iconButton: {
		minWidth: heights.touchTarget,
		height: heights.touchTarget,
		borderRadius: radii.field,
		borderWidth: 1,
		alignItems: "center",
		justifyContent: "center",
	},
	round: { borderRadius: heights.touchTarget / 2 },
	count: { position: "absolute", top: -6, right: -6 },
	textButton: { flexDirection: "row", alignItems: "center", gap: 4, flexShrink: 1 },
});
