import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useBusinessProfile } from "../../hooks/useBusiness";
import { useGarageRecords } from "../../hooks/useGarage";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { formatVehicleTitle } from "../../utils/text";
import { canManage } from "../../utils/vehicleAccess";
import { ActionSheet } from "../sheets/ActionSheet";

/** Returns the button props that ask what to sell, and the `sheet` element to render. */
export const useSellSheet = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isOpen, setIsOpen] = useState(false);
	const vehicles = useGarageRecords("vehicles").data ?? [];
	const isVerifiedPro = useBusinessProfile().data?.status === "verified";
	const openForm = params => navigation.navigate("ListingForm", params);

	const actions = [
		...vehicles
			.filter(vehicle => canManage(vehicle) && !vehicle.listingId)
			.map(vehicle => ({
				icon: "car-sport-outline",
				title: formatVehicleTitle(vehicle),
				subtitle: t("listing.fromGarage"),
				onPress: () => openForm({ kind: "car", vehicle }),
			})),
		{
			icon: "add",
			tone: "success",
			title: t("listing.otherCar"),
			onPress: () => openForm({ kind: "car" }),
		},
		isVerifiedPro && {
			icon: "cog-outline",
			tone: "warning",
			title: t("listing.part"),
			onPress: () => openForm({ kind: "part" }),
		},
	];

	return {
		buttonProps: {
			icon: "add",
			label: t("listing.new"),
			onPress: useRequireSignIn(() => setIsOpen(true)),
		},
		sheet: isOpen ? (
			<ActionSheet
				title={t("listing.whatToSell")}
				actions={actions}
				onClose={() => setIsOpen(false)}
			/>
		) : null,
	};
};
