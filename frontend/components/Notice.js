import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TextButton } from "./Button";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Caption } from "./Text";
import { useTheme } from "../context/ThemeContext";
import { useIsOnline } from "../hooks/useIsOnline";
import { tones } from "../theme/colors";
import { radii, spacing } from "../theme/metrics";

const TONE_ICONS = {
	error: "alert-circle",
	warning: "warning",
	success: "checkmark-circle",
};

/** `action` is the props of a TextButton. */
export const Notice = ({ tone = "primary", icon, title, message, action, style }) => {
	const { colors } = useTheme();
	const { foreground, background } = tones[tone];
	return (
		<Row
			align="flex-start"
			role={tone === "error" ? "alert" : undefined}
			style={[styles.notice, { backgroundColor: colors[background] }, style]}
		>
			<Icon
				name={icon ?? TONE_ICONS[tone] ?? "information-circle"}
				size={17}
				color={foreground}
			/>
			<Column gap={6} flex={1} align="flex-start">
				<View style={styles.text}>
					{title ? (
						<Caption color={foreground} style={styles.title}>
							{title}
						</Caption>
					) : null}
					<Caption color={foreground}>{message}</Caption>
				</View>
				{action ? <TextButton color={foreground} {...action} /> : null}
			</Column>
		</Row>
	);
};

export const OfflineBanner = ({ message, style }) => {
	const { t } = useTranslation();
	if (useIsOnline()) return null;
	return (
		<Notice
			tone="warning"
			icon="cloud-offline-outline"
			title={t("offline.title")}
			message={message ?? t("offline.cached")}
			style={style ?? styles.banner}
		/>
	);
};

const styles = StyleSheet.create({
	notice: { padding: 12, borderRadius: radii.field },
	text: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, maxWidth: "100%" },
	title: { fontWeight: "700" },
	banner: { borderRadius: 0, paddingHorizontal: spacing.screen, paddingVertical: 9 },
});
