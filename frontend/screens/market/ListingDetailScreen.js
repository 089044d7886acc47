import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "../../components/Button";
import { Column, Row } from "../../components/Layout";
import { ListingOverview } from "../../components/market/ListingOverview";
import { getListingVisibility } from "../../components/market/ListingRow";
import { SellerFooter } from "../../components/market/SellerFooter";
import { Gallery } from "../../components/media/Gallery";
import { PhotoScreen } from "../../components/PhotoScreen";
import { RecordGate } from "../../components/RecordGate";
import { SaveButton } from "../../components/SaveButton";
import { MenuButton } from "../../components/sheets/ActionSheet";
import { Overline, Text } from "../../components/Text";
import { useRecordView } from "../../hooks/useAnalytics";
import { useReportAction, useShareAction } from "../../hooks/useContentActions";
import { useFormatter } from "../../hooks/useFormatter";
import { useListing } from "../../hooks/useListings";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { isPublished } from "../../utils/listings";

const ListingDetail = ({ listing }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { formatMoney } = useFormatter();
	const shareAction = useShareAction(listing.title, `listings/${listing.id}`);
	const reportAction = useReportAction("listing", listing.id);
	const contactSeller = useRequireSignIn(() =>
		navigation.push("Conversation", { listingId: listing.id }),
	);
	useRecordView({ listingId: listing.id });

	const renderActions = variant =>
		isPublished(listing) ? (
			<>
				{listing.isOwn ? null : (
					<SaveButton targetType="listing" target={listing} variant={variant} />
				)}
				<MenuButton
					title={listing.title}
					variant={variant}
					actions={[shareAction, !listing.isOwn && reportAction]}
				/>
			</>
		) : null;

	const footer = (
		<>
			<Row gap={20}>
				<Column gap={0}>
					<Overline>{t("fields.price")}</Overline>
					<Text variant="title">
						{listing.price ? formatMoney(listing.price, listing.currency) : "–"}
					</Text>
				</Column>
				{listing.isOwn ? null : (
					<Button label={t("listing.contactSeller")} grow={1} onPress={contactSeller} />
				)}
			</Row>
			{listing.isOwn && !listing.moderatedAt ? <SellerFooter listing={listing} /> : null}
		</>
	);

	return (
		<PhotoScreen title={listing.title} renderActions={renderActions} footer={footer}>
			{scrollProps => (
				<ScrollView {...scrollProps}>
					<Gallery
						photoKeys={listing.photoKeys}
						visibility={getListingVisibility(listing)}
					/>
					<ListingOverview listing={listing} />
				</ScrollView>
			)}
		</PhotoScreen>
	);
};

export const ListingDetailScreen = ({ route }) => {
	const { t } = useTranslation();
	return (
		<RecordGate
			query={useListing(route.params.listingId)}
			unavailableMessage={t("listing.unavailable")}
		>
			{listing => <ListingDetail listing={listing} />}
		</RecordGate>
	);
};
