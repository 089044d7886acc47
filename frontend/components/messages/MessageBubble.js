import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { useReportAction } from "../../hooks/useContentActions";
import { useErrorMessages } from "../../hooks/useErrorMessages";
import { useFormatter } from "../../hooks/useFormatter";
import { radii } from "../../theme/metrics";
import { TextButton } from "../Button";
import { Column, Row } from "../Layout";
import { MenuButton } from "../sheets/ActionSheet";
import { Caption, Text } from "../Text";
import { TranslatableText } from "../TranslatableText";

export const ReceivedMessage = ({ message }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { formatRecentTime } = useFormatter();
	const reportAction = useReportAction("message", message.id);
	return (
		<Column gap={4}>
			<Row gap={0}>
				<View
					style={[
						styles.bubble,
						styles.received,
						{ backgroundColor: colors.surface, borderColor: colors.outline },
					]}
				>
					{message.moderatedAt ? (
						<Caption>{t("messages.removed")}</Caption>
					) : (
						<TranslatableText text={message.text} />
					)}
				</View>
				{message.moderatedAt ? null : (
					<MenuButton title={t("reportTarget.message")} actions={[reportAction]} />
				)}
			</Row>
			<Caption>{formatRecentTime(message.createdAt)}</Caption>
		</Column>
	);
};

/** The user's own message. One from the outbox has a `status` of "pending" or "error". */
export const SentMessage = ({ message, onRetry }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { formatRecentTime } = useFormatter();
	const { describeError } = useErrorMessages();
	return (
		<Column gap={4} align="flex-end">
			<View style={[styles.bubble, styles.sent, { backgroundColor: colors.primary }]}>
				<Text color="onPrimary" selectable>
					{message.moderatedAt ? t("messages.removed") : message.text}
				</Text>
			</View>
			{message.error ? (
				<>
					<Caption
						color="error"
						align="right"
					>{`${t("messages.notSent")} ${describeError(message.error)}`}</Caption>
					<TextButton
						icon="refresh"
						label={t("common.retry")}
						onPress={() => onRetry(message)}
					/>
				</>
			) : (
				<Caption>
					{message.status ? t("messages.sending") : formatRecentTime(message.createdAt)}
				</Caption>
			)}
		</Column>
	);
};

const styles = StyleSheet.create({
	bubble: {
		maxWidth: "82%",
		paddingHorizontal: 14,
		paddingVertical: 10,
		borderRadius: radii.card,
	},
	received: { borderWidth: 1, borderBottomLeftRadius: 6 },
	sent: { borderBottomRightRadius: 6 },
});
