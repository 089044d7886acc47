import { useTranslation } from "react-i18next";

import { Avatar } from "../../components/Avatar";
import { TextButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { ListRow } from "../../components/ListRow";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { useAction } from "../../hooks/useAction";
import { useBlocks, useConversationWriter } from "../../hooks/useMessages";

export const BlockedUsersScreen = () => {
	const { t } = useTranslation();
	const unblock = useAction(useConversationWriter().unblockUser);

	const renderBlock = ({ userId, displayName }) => (
		<Card isFlush>
			<ListRow
				leading={<Avatar name={displayName} />}
				title={displayName}
				accessory={
					<TextButton label={t("messages.unblock")} onPress={() => unblock.run(userId)} />
				}
			/>
		</Card>
	);

	return (
		<Screen title={t("messages.blockedUsers")}>
			<QueryList
				query={useBlocks()}
				renderItem={renderBlock}
				emptyState={
					<EmptyState
						icon="ban-outline"
						title={t("messages.noBlocks")}
						message={t("messages.noBlocksMessage")}
					/>
				}
			/>
		</Screen>
	);
};
