import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/Button";
import { NoResultsState } from "../../components/EmptyState";
import { useOptions } from "../../components/form/PickerField";
import { SearchBox } from "../../components/form/SearchBox";
import { ListingCard } from "../../components/market/ListingCard";
import { ListingFilters } from "../../components/market/ListingFilters";
import { useSellSheet } from "../../components/market/useSellSheet";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { PhotoCardSkeleton } from "../../components/Skeleton";
import { useAccountCounts } from "../../hooks/useAccount";
import { useFilters } from "../../hooks/useFilters";
import { useListingSearch } from "../../hooks/useListings";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { getDeviceDefaults } from "../../services/deviceLocale";

export const MarketScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const [hasScrolled, setHasScrolled] = useState(false);
	const [kind, setKind] = useState("car");
	const { filters, clearCount, changeFilters, clearFilters } = useFilters();
	const { unreadMessageCount } = useAccountCounts();
	const sellSheet = useSellSheet();
	const openInbox = useRequireSignIn(() => navigation.navigate("Inbox"));

	// Prices compare only within one currency.
	const currency = filters.currency ?? getDeviceDefaults().currency;
	const listingsQuery = useListingSearch({
		...filters,
		kind,
		currency: filters.sort ? currency : filters.currency,
	});

	const changeKind = newKind => {
		setKind(newKind);
		changeFilters({ yearMin: undefined, yearMax: undefined });
	};

	return (
		<Screen
			title={t("market.title")}
			isTab
			actions={
				<>
					<IconButton
						icon="chatbubbles-outline"
						label={t("messages.title")}
						count={unreadMessageCount}
						onPress={openInbox}
					/>
					<IconButton variant="primary" {...sellSheet.buttonProps} />
				</>
			}
		>
			<QueryList
				query={listingsQuery}
				header={
					<>
						<SegmentedControl
							options={useOptions("listingKind", ["car", "part"])}
							value={kind}
							onChange={changeKind}
						/>
						<SearchBox
							key={clearCount}
							label={kind === "car" ? t("market.searchCars") : t("market.searchParts")}
							onSearch={q => changeFilters({ q: q || undefined })}
						/>
						<ListingFilters
							kind={kind}
							filters={filters}
							currency={currency}
							onChange={changeFilters}
						/>
					</>
				}
				renderItem={listing => <ListingCard listing={listing} />}
				// Until the user scrolls, render and download only the cards near the viewport.
				initialNumToRender={4}
				maxToRenderPerBatch={hasScrolled ? 4 : 1}
				windowSize={hasScrolled ? 5 : 2}
				onScrollBeginDrag={() => setHasScrolled(true)}
				skeleton={<PhotoCardSkeleton />}
				emptyState={<NoResultsState message={t("market.empty")} onClear={clearFilters} />}
			/>
			{sellSheet.sheet}
		</Screen>
	);
};
