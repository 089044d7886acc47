import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { OperationCard } from "../../components/garage/OperationCard";
import { UploadProgress } from "../../components/ProgressBar";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { useGarage, useQueuedOperations } from "../../hooks/useGarage";

export const UnsentChangesScreen = () => {
	const { t } = useTranslation();
	const garage = useGarage();
	const rows = useQueuedOperations().map(operation => ({
		id: String(operation.sequence),
		operation,
	}));
	return (
		<Screen title={t("sync.title")} offlineMessage={t("offline.queued")}>
			<QueryList
				query={{ data: rows, refetch: garage.flushQueue }}
				header={<UploadProgress />}
				renderItem={({ operation }) => <OperationCard operation={operation} />}
				emptyState={
					<EmptyState
						icon="cloud-done-outline"
						tone="success"
						title={t("sync.allSent")}
					/>
				}
			/>
		</Screen>
	);
};
