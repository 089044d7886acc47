import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { GrantCard } from "../../../components/garage/GrantCard";
import { useGrants } from "../../../hooks/useGrants";
import { canManage } from "../../../utils/vehicleAccess";

export const useAccessTab = (vehicle, { isActive }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const query = useGrants(vehicle.id, isActive);
	if (!canManage(vehicle)) return null;

	return {
		name: "access",
		title: t("access.title"),
		action: {
			label: t("access.grant"),
			onPress: () => navigation.navigate("GrantForm", { vehicle }),
		},
		listProps: {
			query,
			renderItem: grant => <GrantCard grant={grant} />,
			emptyState: (
				<EmptyState
					icon="key-outline"
					title={t("access.emptyTitle")}
					message={t("access.emptyMessage")}
				/>
			),
		},
	};
};
