import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { PublicEntryRow } from "../../components/market/PublicHistory";
import { Notice } from "../../components/Notice";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { useListingHistory } from "../../hooks/useListings";

export const ListingHistoryScreen = ({ route }) => {
	const { listing } = route.params;
	const { t } = useTranslation();
	return (
		<Screen title={t("listing.history")}>
			<QueryList
				query={useListingHistory(listing.id)}
				header={
					<Notice tone="success" icon="shield-checkmark" message={t("report.footer")} />
				}
				renderItem={entry => (
					<Card isFlush>
						<PublicEntryRow entry={entry} car={listing} />
					</Card>
				)}
				emptyState={
					<EmptyState icon="construct-outline" title={t("entries.emptyTitle")} />
				}
			/>
		</Screen>
	);
};
