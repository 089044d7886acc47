import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirmedAction } from "../../hooks/useConfirm";
import { useFormatter } from "../../hooks/useFormatter";
import { useGrantWriter } from "../../hooks/useGrants";
import { joinDetails } from "../../utils/text";
import { Badge } from "../Badge";
import { TextButton } from "../Button";
import { Card } from "../Card";
import { ListRow } from "../ListRow";

export const GrantCard = ({ grant }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatDate } = useFormatter();
	const { revokeGrant } = useGrantWriter(grant.vehicleId);
	const revoke = useConfirmedAction(
		{
			title: t("access.revokeTitle", { name: grant.proName }),
			message: t("access.revokeMessage"),
			confirmLabel: t("access.revoke"),
		},
		() => revokeGrant(grant.id),
	);
	const isActive = grant.state === "active";
	const tone = isActive ? "success" : "neutral";

	return (
		<Card isFlush>
			<ListRow
				icon="key-outline"
				tone={tone}
				title={grant.proName}
				subtitle={joinDetails(
					t(`grantScope.${grant.scope}`),
					grant.expiresAt && t("access.until", { date: formatDate(grant.expiresAt) }),
				)}
				badges={[
					<Badge key="state" tone={tone} label={t(`grantState.${grant.state}`)} />,
				]}
				accessory={
					isActive ? (
						<TextButton label={t("access.revoke")} color="error" onPress={revoke.run} />
					) : null
				}
				onPress={() => navigation.navigate("ProProfile", { proId: grant.proId })}
			/>
		</Card>
	);
};
