import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { ListingRow } from "../../components/market/ListingRow";
import { useSellSheet } from "../../components/market/useSellSheet";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { useOwnListings } from "../../hooks/useListings";

export const MyListingsScreen = () => {
	const { t } = useTranslation();
	const sellSheet = useSellSheet();
	return (
		<Screen
			title={t("listing.mine")}
			actions={<IconButton variant="primary" {...sellSheet.buttonProps} />}
		>
			<QueryList
				query={useOwnListings()}
				renderItem={listing => (
					<Card isFlush>
						<ListingRow listing={listing} />
					</Card>
				)}
				emptyState={
					<EmptyState
						icon="pricetags-outline"
						tone="warning"
						title={t("listing.emptyTitle")}
						message={t("listing.emptyMessage")}
						action={sellSheet.buttonProps}
					/>
				}
			/>
			{sellSheet.sheet}
		</Screen>
	);
};
