import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { RecallCard } from "../../../components/garage/RecallCard";
import { Notice } from "../../../components/Notice";
import { useApiQuery } from "../../../hooks/useApi";
import { useFormatter } from "../../../hooks/useFormatter";
import { PERSISTED_QUERY } from "../../../services/resultCache";
import { formatVehicleTitle } from "../../../utils/text";

export const useRecallsTab = (vehicle, { isActive }) => {
	const { t } = useTranslation();
	const { formatDate } = useFormatter();
	const query = useApiQuery({
		key: ["recalls", "vehicle", formatVehicleTitle(vehicle), vehicle.syncState ?? null],
		path: `/vehicles/${vehicle.id}/recalls`,
		enabled: isActive,
		...PERSISTED_QUERY,
	});
	/** @type {Partial<import("../../../services/api/schema").RecallResult>} */
	const { status, newestReportDate, items } = query.data ?? {};

	return {
		name: "recalls",
		title: t("recalls.title"),
		header: newestReportDate ? (
			<Notice message={t("recalls.source", { date: formatDate(newestReportDate) })} />
		) : null,
		listProps: {
			query,
			items: items?.map(recall => ({ ...recall, id: recall.campaignNumber })),
			renderItem: recall => <RecallCard recall={recall} />,
			emptyState:
				items?.length === 0 ? (
					<EmptyState
						icon="megaphone-outline"
						tone="warning"
						title={t(`recallStatus.${status}`, { year: vehicle.year })}
						message={t(`recallStatusHint.${status}`)}
					/>
				) : null,
		},
	};
};
