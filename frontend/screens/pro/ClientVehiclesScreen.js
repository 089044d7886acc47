import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { UnsentChangesNotice } from "../../components/garage/SyncStatus";
import { VehicleCard } from "../../components/garage/VehicleCard";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { PhotoCardSkeleton } from "../../components/Skeleton";
import { useServices } from "../../context/ServicesContext";
import { useGarage, useGarageRecords } from "../../hooks/useGarage";

export const ClientVehiclesScreen = () => {
	const { t } = useTranslation();
	const { reportError } = useServices();
	const garage = useGarage();

	// No event announces an owner's own edits to the PRO.
	useEffect(() => {
		garage.syncGarage().catch(reportError);
	}, [garage, reportError]);

	return (
		<Screen title={t("pro.clientVehicles")}>
			<QueryList
				query={useGarageRecords("vehicles", { isClient: true })}
				header={<UnsentChangesNotice />}
				renderItem={vehicle => <VehicleCard vehicle={vehicle} />}
				skeleton={<PhotoCardSkeleton />}
				emptyState={
					<EmptyState
						icon="key-outline"
						title={t("pro.noClients")}
						message={t("pro.noClientsMessage")}
					/>
				}
			/>
		</Screen>
	);
};
