import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useQueuedOperations } from "../../hooks/useGarage";
import { Badge } from "../Badge";
import { Notice } from "../Notice";

/** Marks a record that has a queued write. */
export const SyncBadge = ({ record }) => {
	const { t } = useTranslation();
	if (record.syncState === "failed")
		return <Badge tone="error" icon="alert-circle" label={t("sync.failed")} />;
	return record.syncState ? (
		<Badge tone="warning" icon="cloud-upload-outline" label={t("sync.pending")} />
	) : null;
};

/** Links to the unsent changes, if there are any, or with `onlyIfFailed`, if any has failed. */
export const UnsentChangesNotice = ({ onlyIfFailed }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const operations = useQueuedOperations();
	const failedCount = operations.filter(operation => operation.failure).length;
	const action = {
		label: t("sync.review"),
		onPress: () => navigation.navigate("UnsentChanges"),
	};

	if (failedCount > 0)
		return (
			<Notice
				tone="error"
				message={t("sync.failedCount", { count: failedCount })}
				action={action}
			/>
		);
	if (onlyIfFailed || operations.length === 0) return null;
	return (
		<Notice
			tone="warning"
			icon="cloud-upload-outline"
			message={t("sync.pendingCount", { count: operations.length })}
			action={action}
		/>
	);
};
