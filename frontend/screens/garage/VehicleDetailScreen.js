import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useAccessTab } from "./vehicleTabs/useAccessTab";
import { useDocumentsTab } from "./vehicleTabs/useDocumentsTab";
import { useHistoryTab } from "./vehicleTabs/useHistoryTab";
import { useRecallsTab } from "./vehicleTabs/useRecallsTab";
import { useRemindersTab } from "./vehicleTabs/useRemindersTab";
import { useValueTab } from "./vehicleTabs/useValueTab";
import { Button } from "../../components/Button";
import { UnsentChangesNotice } from "../../components/garage/SyncStatus";
import { VehicleActions } from "../../components/garage/VehicleActions";
import { VehicleHeader } from "../../components/garage/VehicleHeader";
import { VehicleTabBar } from "../../components/garage/VehicleTabBar";
import { Row } from "../../components/Layout";
import { useGalleryHeight } from "../../components/media/Gallery";
import { PhotoScreen } from "../../components/PhotoScreen";
import { UploadProgress } from "../../components/ProgressBar";
import { QueryList } from "../../components/QueryList";
import { RecordGate } from "../../components/RecordGate";
import { useVehicle } from "../../hooks/useGarage";
import { formatVehicleTitle } from "../../utils/text";
import { canManage, isOwnVehicle } from "../../utils/vehicleAccess";

// All tabs share one list, so that the photo and the scroll position stay when the tab changes.
// Each tab's hook returns its title, main action, header and list props, or null if it is hidden.
const VehicleDetail = ({ vehicle, tabName }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const listRef = useRef(null);
	const galleryHeight = useGalleryHeight();

	const tabs = [
		useHistoryTab(vehicle, {
			onSearchFocus: () => listRef.current.scrollToOffset({ offset: galleryHeight }),
		}),
		useValueTab(vehicle),
		useRemindersTab(vehicle),
		useDocumentsTab(vehicle),
		useAccessTab(vehicle, { isActive: tabName === "access" }),
		useRecallsTab(vehicle, { isActive: tabName === "recalls" }),
	].filter(Boolean);
	const activeTab = tabs.find(({ name }) => name === tabName) ?? tabs[0];

	const saleAction = vehicle.listingId
		? {
				label: t("vehicle.viewListing"),
				onPress: () =>
					navigation.navigate("ListingDetail", { listingId: vehicle.listingId }),
			}
		: {
				label: t("vehicle.sell"),
				onPress: () => navigation.navigate("ListingForm", { kind: "car", vehicle }),
			};

	const footer = (
		<>
			<UnsentChangesNotice onlyIfFailed />
			<UploadProgress />
			<Row>
				{activeTab.action ? <Button icon="add" grow={3} {...activeTab.action} /> : null}
				{canManage(vehicle) ? (
					<Button variant="secondary" grow={1} {...saleAction} />
				) : null}
			</Row>
			{activeTab.sheet}
		</>
	);

	return (
		<PhotoScreen
			title={formatVehicleTitle(vehicle)}
			renderActions={variant =>
				isOwnVehicle(vehicle) ? (
					<VehicleActions vehicle={vehicle} variant={variant} />
				) : null
			}
			offlineMessage={t("offline.queued")}
			footer={activeTab.action || canManage(vehicle) ? footer : null}
		>
			{scrollProps => (
				<QueryList
					ref={listRef}
					hero={<VehicleHeader vehicle={vehicle} />}
					stickyBar={
						<VehicleTabBar
							tabs={tabs}
							activeTab={activeTab}
							onSelect={tab => navigation.setParams({ tab })}
						/>
					}
					header={activeTab.header}
					{...activeTab.listProps}
					{...scrollProps}
				/>
			)}
		</PhotoScreen>
	);
};

export const VehicleDetailScreen = ({ route }) => {
	const { t } = useTranslation();
	return (
		<RecordGate
			query={useVehicle(route.params)}
			unavailableMessage={
				route.params.isClient ? t("access.ended") : t("vehicle.unavailable")
			}
		>
			{vehicle => <VehicleDetail vehicle={vehicle} tabName={route.params.tab} />}
		</RecordGate>
	);
};
