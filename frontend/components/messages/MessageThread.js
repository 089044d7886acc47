import { uniqBy } from "es-toolkit";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LIMITS } from "../../constants";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { spacing } from "../../theme/metrics";
import { IconButton } from "../Button";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { Input } from "../form/Input";
import { Row } from "../Layout";
import { ListingRow } from "../market/ListingRow";
import { Notice } from "../Notice";
import { QueryList } from "../QueryList";
import { Screen } from "../Screen";
import { ReceivedMessage, SentMessage } from "./MessageBubble";

const Composer = ({ onSend }) => {
	const { t } = useTranslation();
	const [text, setText] = useState("");
	const hasText = text.trim() !== "";
	useDiscardGuard(hasText);

	const sendText = () => {
		onSend({ id: randomUUID(), text: text.trim() });
		setText("");
	};

	return (
		<Row>
			<Input
				label={t("messages.write")}
				placeholder={t("messages.write")}
				value={text}
				onChangeText={setText}
				maxLength={LIMITS.textLength}
				multiline
				boxStyle={styles.fill}
				style={styles.input}
			/>
			<IconButton
				icon="arrow-up"
				label={t("messages.send")}
				variant="primary"
				disabled={!hasText}
				onPress={sendText}
			/>
		</Row>
	);
};

/**
 * The screen of a conversation: its listing, its messages and the composer.
 *
 * @param {object} props
 * @param {ReturnType<typeof import("../../hooks/useMessages").useOutbox>} props.outbox
 */
export const MessageThread = ({ conversation, messagesQuery, outbox, actions }) => {
	const { t } = useTranslation();
	const { bottom } = useSafeAreaInsets();
	const messages = uniqBy(
		[...outbox.unsentMessages, ...(messagesQuery.data ?? [])],
		({ id }) => id,
	);
	const footer = conversation.canSend ? (
		<Composer onSend={outbox.sendMessage} />
	) : (
		<Notice tone="warning" icon="ban-outline" message={t("errors.messages_blocked")} />
	);

	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-bottom}
			style={styles.fill}
		>
			<Screen title={conversation.peerName} actions={actions} footer={footer}>
				<Card isFlush style={styles.listing}>
					<ListingRow listing={conversation.listing} />
				</Card>
				<QueryList
					query={messagesQuery}
					items={messages}
					inverted={messages.length > 0}
					refreshControl={undefined}
					renderItem={message =>
						message.senderId === conversation.peerId ? (
							<ReceivedMessage message={message} />
						) : (
							<SentMessage message={message} onRetry={outbox.sendMessage} />
						)
					}
					emptyState={
						<EmptyState
							icon="chatbubbles-outline"
							title={t("messages.startTitle")}
							message={t("messages.startMessage")}
						/>
					}
				/>
			</Screen>
		</KeyboardAvoidingView>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	listing: { marginHorizontal: spacing.screen, marginBottom: 8 },
	input: { minHeight: 0, maxHeight: 120 },
});
