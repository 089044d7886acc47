import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { CardGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Screen, ScrollContent } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { useConfirmedAction } from "../../hooks/useConfirm";

export const DeleteAccountScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { session } = useServices();
	const showToast = useShowToast();

	const deleteAccount = useConfirmedAction(
		{ title: t("deletion.confirmTitle"), message: t("common.cannotUndo") },
		async () => {
			await session.deleteAccount();
			showToast({ tone: "success", message: t("deletion.done") });
		},
	);

	return (
		<Screen
			title={t("deletion.title")}
			offlineMessage={t("offline.needsConnection")}
			footer={
				<Button
					label={t("deletion.submit")}
					variant="destructive"
					isLoading={deleteAccount.isRunning}
					onPress={deleteAccount.run}
				/>
			}
		>
			<ScrollContent>
				<Text color="textVariant">{t("common.cannotUndo")}</Text>
				<CardGroup>
					<ListRow
						icon="eye-off-outline"
						tone="warning"
						title={t("deletion.now")}
						subtitle={t("deletion.nowDetail")}
					/>
					<ListRow
						icon="trash-outline"
						tone="warning"
						title={t("deletion.later")}
						subtitle={t("deletion.laterDetail")}
					/>
					<ListRow
						icon="shield-checkmark-outline"
						tone="success"
						title={t("deletion.kept")}
						subtitle={t("deletion.keptDetail")}
					/>
				</CardGroup>
				<CardGroup>
					<ListRow
						icon="download-outline"
						title={t("deletion.exportFirst")}
						onPress={() => navigation.navigate("Export")}
					/>
				</CardGroup>
			</ScrollContent>
		</Screen>
	);
};
