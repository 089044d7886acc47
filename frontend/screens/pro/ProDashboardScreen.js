import { useTranslation } from "react-i18next";

import { ProStatusScreen } from "./ProStatusScreen";
import { IconButton } from "../../components/Button";
import { CardGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { AnalyticsPanel } from "../../components/pro/AnalyticsPanel";
import { Screen, ScrollContent } from "../../components/Screen";
import { useAccountCounts } from "../../hooks/useAccount";
import { useBusinessProfile } from "../../hooks/useBusiness";

export const ProDashboardScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const counts = useAccountCounts();
	const profile = useBusinessProfile().data;
	if (profile?.status !== "verified") return <ProStatusScreen navigation={navigation} />;

	return (
		<Screen
			title={profile.businessName}
			actions={
				<IconButton
					icon="eye-outline"
					label={t("pro.viewProfile")}
					onPress={() => navigation.push("ProProfile", { proId: profile.id })}
				/>
			}
		>
			<ScrollContent>
				{profile.pendingBusinessName ? (
					<Notice
						tone="warning"
						icon="hourglass-outline"
						message={t("pro.namePending", { name: profile.pendingBusinessName })}
					/>
				) : null}
				{profile.rejectReason ? (
					<Notice
						tone="error"
						title={t("pro.nameRejected")}
						message={profile.rejectReason}
					/>
				) : null}
				<AnalyticsPanel />
				<CardGroup>
					<ListRow
						icon="car-sport-outline"
						tone="success"
						title={t("pro.clientVehicles")}
						value={counts.clientVehicleCount}
						onPress={() => navigation.navigate("ClientVehicles")}
					/>
					<ListRow
						icon="storefront-outline"
						title={t("pro.businessProfile")}
						onPress={() => navigation.navigate("BusinessForm", { profile })}
					/>
					<ListRow
						icon="images-outline"
						title={t("portfolio.title")}
						value={counts.portfolioItemCount}
						onPress={() => navigation.navigate("PortfolioEditor")}
					/>
					<ListRow
						icon="pricetags-outline"
						tone="warning"
						title={t("saved.listings")}
						value={counts.publishedListingCount}
						onPress={() => navigation.navigate("MyListings")}
					/>
				</CardGroup>
			</ScrollContent>
		</Screen>
	);
};
