import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { SyncBadge } from "./SyncStatus";
import { useDocumentActions } from "../../hooks/useDocumentActions";
import { useFormatter } from "../../hooks/useFormatter";
import { useDeleteRecord } from "../../hooks/useGarage";
import { joinDetails } from "../../utils/text";
import { canManage, isOwnVehicle } from "../../utils/vehicleAccess";
import { ListRow } from "../ListRow";
import { FileThumbnail } from "../media/FileThumbnail";
import { getVehicleVisibility } from "../media/MediaImage";
import { MenuButton } from "../sheets/ActionSheet";

export const DocumentRow = ({ document, vehicle }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatDate, formatFileSize } = useFormatter();
	const { openDocument, shareDocument } = useDocumentActions({
		isTemporary: !isOwnVehicle(vehicle),
	});
	const deleteDocument = useDeleteRecord("documents", vehicle, {
		recordId: document.id,
		label: document.name,
		message: t("documents.deleteMessage"),
	});

	const actions = [
		{
			icon: "share-outline",
			title: t("common.share"),
			onPress: () => shareDocument.run(document),
		},
		canManage(vehicle) && {
			icon: "create-outline",
			title: t("documents.rename"),
			onPress: () =>
				navigation.navigate("DocumentNameForm", { vehicle, record: document }),
		},
		canManage(vehicle) && {
			icon: "trash-outline",
			tone: "error",
			title: t("common.delete"),
			onPress: deleteDocument.run,
		},
	];

	return (
		<ListRow
			leading={
				<FileThumbnail
					mediaKey={document.mediaKey}
					visibility={getVehicleVisibility(vehicle)}
				/>
			}
			title={document.name}
			subtitle={joinDetails(
				formatDate(document.uploadedAt),
				document.sizeBytes && formatFileSize(document.sizeBytes),
			)}
			badges={[document.syncState && <SyncBadge key="sync" record={document} />]}
			isLoading={openDocument.isRunning || shareDocument.isRunning}
			accessory={<MenuButton title={document.name} actions={actions} />}
			onPress={() => openDocument.run(document)}
		/>
	);
};
