import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import { useListingHistory } from "../../hooks/useListings";
import { formatEntryFacts, hasIdentityMismatch } from "../../utils/entries";
import { joinDetails } from "../../utils/text";
import { CardGroup } from "../Card";
import { IdentityNote } from "../garage/VerifiedBadge";
import { ListRow } from "../ListRow";
import { QueryPlaceholder } from "../QueryList";
import { Section } from "../Section";
import { RowSkeleton } from "../Skeleton";
import { Caption } from "../Text";

export const HISTORY_PREVIEW_COUNT = 3;

/** A service entry as buyers see it. With `linksToPro`, a verified one opens its PRO. */
export const PublicEntryRow = ({ entry, car, linksToPro = true }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const facts = formatEntryFacts(
		entry,
		entry.mileageUnit ?? car.mileageUnit,
		useFormatter(),
	);
	return (
		<ListRow
			icon={entry.verified ? "shield-checkmark" : "build-outline"}
			tone={entry.verified ? "success" : "primary"}
			title={entry.title}
			subtitle={
				entry.verified
					? `${facts}\n${joinDetails(t("entries.verified"), entry.proName)}`
					: facts
			}
			badges={[
				hasIdentityMismatch(entry, car) && (
					<IdentityNote key="identity" entry={entry} vehicle={car} />
				),
			]}
			onPress={
				linksToPro && entry.proId
					? () => navigation.push("ProProfile", { proId: entry.proId })
					: undefined
			}
		/>
	);
};

/** The newest entries of a listing that shares its history. */
export const PublicHistory = ({ listing }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const query = useListingHistory(listing.id);
	return (
		<Section
			title={t("listing.history")}
			action={
				<Caption>
					{t("listing.historySummary", {
						count: listing.entryCount,
						verifiedCount: listing.verifiedEntryCount,
					})}
				</Caption>
			}
		>
			{query.data ? (
				<CardGroup>
					{query.data.slice(0, HISTORY_PREVIEW_COUNT).map(entry => (
						<PublicEntryRow key={entry.id} entry={entry} car={listing} />
					))}
					{listing.entryCount > HISTORY_PREVIEW_COUNT ? (
						<ListRow
							title={t("common.seeAll")}
							value={listing.entryCount}
							onPress={() => navigation.push("ListingHistory", { listing })}
						/>
					) : null}
				</CardGroup>
			) : (
				<QueryPlaceholder query={query} skeleton={<RowSkeleton count={1} />} />
			)}
		</Section>
	);
};
