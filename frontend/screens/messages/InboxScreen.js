import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CountBadge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Column, Row } from "../../components/Layout";
import { ListingThumbnail } from "../../components/market/ListingRow";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { Caption, Text } from "../../components/Text";
import { useFormatter } from "../../hooks/useFormatter";
import { useConversations } from "../../hooks/useMessages";

export const InboxScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { formatRecentTime } = useFormatter();

	const renderConversation = ({
		id,
		listing,
		peerName,
		lastMessageAt,
		lastMessageText,
		unreadCount,
	}) => (
		<Card
			style={styles.card}
			onPress={() => navigation.push("Conversation", { conversationId: id })}
		>
			<ListingThumbnail listing={listing} />
			<Column gap={0} flex={1}>
				<Row>
					<Text variant="label" flex={1} numberOfLines={1}>
						{peerName}
					</Text>
					<Caption>{formatRecentTime(lastMessageAt)}</Caption>
				</Row>
				<Caption numberOfLines={1}>{listing.title}</Caption>
				<Row>
					<Caption color="text" flex={1} numberOfLines={1}>
						{lastMessageText}
					</Caption>
					<CountBadge count={unreadCount} />
				</Row>
			</Column>
		</Card>
	);

	return (
		<Screen title={t("messages.title")}>
			<QueryList
				query={useConversations()}
				renderItem={renderConversation}
				emptyState={
					<EmptyState
						icon="chatbubbles-outline"
						title={t("messages.emptyTitle")}
						message={t("messages.emptyMessage")}
					/>
				}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	card: { padding: 12, flexDirection: "row", alignItems: "center" },
});
