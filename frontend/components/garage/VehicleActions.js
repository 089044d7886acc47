import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useConfirmedAction } from "../../hooks/useConfirm";
import { useDeleteRecord } from "../../hooks/useGarage";
import { formatVehicleTitle } from "../../utils/text";
import { canManage } from "../../utils/vehicleAccess";
import { IconButton } from "../Button";
import { MenuButton } from "../sheets/ActionSheet";

/** The owner's buttons in the top bar of a vehicle. */
export const VehicleActions = ({ vehicle, variant }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const title = formatVehicleTitle(vehicle);
	const linkTo = screenName => () => navigation.navigate(screenName, { vehicle });

	const deleteVehicle = useDeleteRecord("vehicles", vehicle, {
		recordId: vehicle.id,
		label: title,
		message: t("vehicle.deleteMessage"),
		onDeleted: navigation.goBack,
	});
	const explainListing = useConfirmedAction(
		{
			title: t("vehicle.listedTitle"),
			message: t("errors.vehicle_listed"),
			confirmLabel: t("vehicle.viewListing"),
			isDestructive: false,
		},
		() => navigation.navigate("ListingDetail", { listingId: vehicle.listingId }),
	);

	const editActions = [
		{ icon: "create-outline", title: t("vehicle.edit"), onPress: linkTo("VehicleForm") },
		{
			icon: "speedometer-outline",
			title: t("vehicle.updateMileage"),
			onPress: linkTo("MileageForm"),
		},
		{
			icon: "cloud-upload-outline",
			title: t("import.title"),
			onPress: linkTo("HistoryImport"),
		},
		{
			icon: "swap-horizontal",
			title: t("transfer.title"),
			onPress: linkTo("TransferForm"),
		},
	];
	const deleteAction = {
		icon: "trash-outline",
		tone: "error",
		title: t("vehicle.delete"),
		onPress: vehicle.listingId ? explainListing.run : deleteVehicle.run,
	};

	return (
		<>
			<IconButton
				icon="share-outline"
				label={t("report.title")}
				variant={variant}
				onPress={linkTo("HistoryReport")}
			/>
			<MenuButton
				title={title}
				variant={variant}
				actions={canManage(vehicle) ? [...editActions, deleteAction] : [deleteAction]}
			/>
		</>
	);
};
