import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { SyncBadge } from "../../../components/garage/SyncStatus";
import { ValueChartCard } from "../../../components/garage/ValueChartCard";
import { ListRow } from "../../../components/ListRow";
import { Text } from "../../../components/Text";
import { useFormatter } from "../../../hooks/useFormatter";
import { useGarageRecords } from "../../../hooks/useGarage";
import { getVehicleScope } from "../../../services/garage/collections";
import { canManage, isOwnVehicle } from "../../../utils/vehicleAccess";

const SOURCE_ICONS = {
	owner: "person-outline",
	appraisal: "ribbon-outline",
	sale: "pricetag-outline",
};

export const useValueTab = vehicle => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatDate, formatMoney } = useFormatter();
	const query = useGarageRecords("valuations", getVehicleScope(vehicle), {
		enabled: isOwnVehicle(vehicle),
	});
	if (!isOwnVehicle(vehicle)) return null;

	const openForm = record => navigation.navigate("ValuationForm", { vehicle, record });

	const renderValuation = valuation => (
		<Card isFlush>
			<ListRow
				icon={SOURCE_ICONS[valuation.source]}
				title={t(`valuationSource.${valuation.source}`)}
				subtitle={formatDate(valuation.date)}
				badges={[valuation.syncState && <SyncBadge key="sync" record={valuation} />]}
				trailing={
					<Text variant="label">{formatMoney(valuation.amount, valuation.currency)}</Text>
				}
				onPress={canManage(vehicle) ? () => openForm(valuation) : undefined}
			/>
		</Card>
	);

	return {
		name: "value",
		title: t("value.title"),
		action: canManage(vehicle) && { label: t("value.add"), onPress: openForm },
		header: query.data?.length > 0 ? <ValueChartCard valuations={query.data} /> : null,
		listProps: {
			query,
			renderItem: renderValuation,
			emptyState: (
				<EmptyState
					icon="trending-up"
					title={t("value.emptyTitle")}
					message={t("value.emptyMessage")}
				/>
			),
		},
	};
};
