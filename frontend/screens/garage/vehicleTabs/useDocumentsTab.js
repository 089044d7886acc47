import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { DocumentRow } from "../../../components/garage/DocumentRow";
import { useFilePicker } from "../../../components/media/useFilePicker";
import { LIMITS } from "../../../constants";
import { useGarage, useGarageRecords } from "../../../hooks/useGarage";
import { getVehicleScope } from "../../../services/garage/collections";
import { canManage } from "../../../utils/vehicleAccess";

export const useDocumentsTab = vehicle => {
	const { t } = useTranslation();
	const garage = useGarage();
	const query = useGarageRecords("documents", getVehicleScope(vehicle));
	const picker = useFilePicker({
		title: t("files.addFile"),
		sources: ["camera", "library", "document"],
		maxCount: LIMITS.filesPerRecord,
		onPick: files => garage.addDocuments(getVehicleScope(vehicle), files),
	});

	return {
		name: "documents",
		title: t("documents.title"),
		action: canManage(vehicle) && {
			label: t("documents.add"),
			isLoading: picker.isPicking,
			onPress: picker.open,
		},
		sheet: picker.sheet,
		listProps: {
			query,
			renderItem: document => (
				<Card isFlush>
					<DocumentRow document={document} vehicle={vehicle} />
				</Card>
			),
			emptyState: (
				<EmptyState
					icon="documents-outline"
					title={t("documents.emptyTitle")}
					message={t("documents.emptyMessage")}
				/>
			),
		},
	};
};
