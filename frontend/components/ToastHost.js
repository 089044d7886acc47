import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Notice } from "./Notice";
import { useTopBarHeight } from "./PhotoScreen";
import { useTheme } from "../context/ThemeContext";
import { useCurrentToast } from "../context/ToastContext";
import { spacing } from "../theme/metrics";

export const ToastHost = () => {
	const { colors } = useTheme();
	const toast = useCurrentToast();
	const top = useTopBarHeight() + 8;
	if (!useIsFocused() || !toast) return null;
	return (
		<Notice
			{...toast}
			style={[
				styles.toast,
				{
					top,
					borderColor: colors[toast.tone],
					boxShadow: `0 6px 20px ${colors.shadow}`,
				},
			]}
		/>
	);
};

const styles = StyleSheet.create({
	toast: {
		position: "absolute",
		left: spacing.screen,
		right: spacing.screen,
		borderWidth: 1,
		pointerEvents: "none",
	},
});
