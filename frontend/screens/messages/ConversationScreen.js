import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { MessageThread } from "../../components/messages/MessageThread";
import { RecordGate } from "../../components/RecordGate";
import { MenuButton } from "../../components/sheets/ActionSheet";
import { useServices } from "../../context/ServicesContext";
import { useAction } from "../../hooks/useAction";
import { useConfirmedAction } from "../../hooks/useConfirm";
import {
	useConversation,
	useConversationWriter,
	useMessages,
	useOutbox,
} from "../../hooks/useMessages";

const Conversation = ({ conversation, onStarted }) => {
	const { t } = useTranslation();
	const { reportError } = useServices();
	const isFocused = useIsFocused();
	const writer = useConversationWriter();
	const { id, peerId, peerName, unreadCount, lastMessageAt } = conversation;

	const markRead = useEffectEvent(() => writer.markRead(id).catch(reportError));
	useEffect(() => {
		if (isFocused && unreadCount > 0) markRead();
	}, [isFocused, unreadCount, lastMessageAt]);

	const block = useConfirmedAction(
		{
			title: t("messages.blockTitle", { name: peerName }),
			message: t("messages.blockMessage"),
			confirmLabel: t("messages.block"),
		},
		() => writer.blockUser(peerId),
	);
	const unblock = useAction(() => writer.unblockUser(peerId));
	const blockAction = conversation.isPeerBlocked
		? { icon: "ban-outline", title: t("messages.unblock"), onPress: unblock.run }
		: {
				icon: "ban-outline",
				tone: "error",
				title: t("messages.block"),
				onPress: block.run,
			};

	return (
		<MessageThread
			conversation={conversation}
			messagesQuery={useMessages(id)}
			outbox={useOutbox(conversation, onStarted)}
			actions={
				id ? (
					<MenuButton title={peerName} variant="surface" actions={[blockAction]} />
				) : null
			}
		/>
	);
};

/** Opens `conversationId`, or the buyer's conversation about `listingId`, which its first message creates. */
export const ConversationScreen = ({ navigation, route }) => (
	<RecordGate query={useConversation(route.params)}>
		{conversation => (
			<Conversation
				conversation={conversation}
				onStarted={({ id }) => navigation.setParams({ conversationId: id })}
			/>
		)}
	</RecordGate>
);
