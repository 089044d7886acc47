import { useState } from "react";
import { useTranslation } from "react-i18next";

import savedArtwork from "../../assets/saved.jpg";
import { Card } from "../../components/Card";
import { ProCard, ProCardSkeleton } from "../../components/discover/ProCard";
import { EmptyState, GuestState } from "../../components/EmptyState";
import { ListingCard } from "../../components/market/ListingCard";
import { ListingRow } from "../../components/market/ListingRow";
import { QueryList } from "../../components/QueryList";
import { SaveButton } from "../../components/SaveButton";
import { Screen, ScrollContent } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { PhotoCardSkeleton } from "../../components/Skeleton";
import { useSession } from "../../context/SessionContext";
import { useFavorites } from "../../hooks/useFavorites";
import { useLiveListings } from "../../hooks/useListings";
import { isPublished } from "../../utils/listings";

const SavedListing = ({ listing }) =>
	isPublished(listing) ? (
		<ListingCard listing={listing} />
	) : (
		<Card isFlush>
			<ListingRow
				listing={listing}
				accessory={<SaveButton targetType="listing" target={listing} />}
			/>
		</Card>
	);

export const SavedScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { user } = useSession();
	const [targetType, setTargetType] = useState("pro");
	const query = useFavorites(targetType);
	const showsPros = targetType === "pro";
	useLiveListings(showsPros ? [] : query.data);

	const typeOptions = [
		{ value: "pro", label: t("saved.pros") },
		{ value: "listing", label: t("saved.listings") },
	];
	const browseAction = showsPros
		? { label: t("saved.findPros"), onPress: () => navigation.navigate("Discover") }
		: { label: t("saved.browseMarket"), onPress: () => navigation.navigate("Market") };

	return (
		<Screen title={t("saved.title")} isTab>
			{user ? (
				<QueryList
					query={query}
					header={
						<SegmentedControl
							options={typeOptions}
							value={targetType}
							onChange={setTargetType}
						/>
					}
					renderItem={item =>
						showsPros ? <ProCard pro={item} /> : <SavedListing listing={item} />
					}
					skeleton={showsPros ? <ProCardSkeleton /> : <PhotoCardSkeleton />}
					emptyState={
						<EmptyState
							icon="heart-outline"
							title={t("saved.emptyTitle")}
							message={t("saved.emptyMessage")}
							action={browseAction}
						/>
					}
				/>
			) : (
				<ScrollContent>
					<GuestState
						artwork={savedArtwork}
						title={t("saved.guestTitle")}
						message={t("saved.guestMessage")}
					/>
				</ScrollContent>
			)}
		</Screen>
	);
};
