import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListingStateBadge } from "./ListingStateBadge";
import { useFormatter } from "../../hooks/useFormatter";
import { radii } from "../../theme/metrics";
import { isPublished } from "../../utils/listings";
import { ListRow } from "../ListRow";
import { MediaImage } from "../media/MediaImage";

/** Only the seller can load the photos of a listing that is not in the Market. */
export const getListingVisibility = listing =>
	isPublished(listing) ? "public" : "private";

export const ListingThumbnail = ({ listing }) => (
	<MediaImage
		mediaKey={listing.coverKey}
		size="thumbnail"
		visibility={getListingVisibility(listing)}
		style={styles.thumbnail}
	/>
);

export const ListingRow = ({ listing, accessory }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatMoney } = useFormatter();
	const isReadable = listing.isOwn || isPublished(listing);
	return (
		<ListRow
			leading={<ListingThumbnail listing={listing} />}
			title={listing.title || t("listing.untitled")}
			subtitle={
				isReadable
					? listing.price && formatMoney(listing.price, listing.currency)
					: t("common.unavailable")
			}
			badges={[
				listing.state !== "active" && <ListingStateBadge key="state" listing={listing} />,
			]}
			accessory={accessory}
			onPress={
				isReadable
					? () => navigation.push("ListingDetail", { listingId: listing.id })
					: undefined
			}
		/>
	);
};

const styles = StyleSheet.create({
	thumbnail: { width: 76, height: 56, borderRadius: radii.tile },
});
