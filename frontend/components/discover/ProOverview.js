import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCatalog } from "../../hooks/useCatalog";
import { useListingSearch } from "../../hooks/useListings";
import { getCountryName } from "../../utils/countries";
import { Badge } from "../Badge";
import { TextButton } from "../Button";
import { Card, CardGroup } from "../Card";
import { Column, Row } from "../Layout";
import { ListRow } from "../ListRow";
import { ListingRow } from "../market/ListingRow";
import { Section } from "../Section";
import { Text } from "../Text";
import { TranslatableText } from "../TranslatableText";
import { ExpertiseBadges } from "./ExpertiseBadges";
import { buildGridRows, GRID_GAP, PortfolioRow } from "./PortfolioGrid";
import { RatingDistribution, RatingLine } from "./Rating";

const PREVIEW_ROW_COUNT = 2;
const PREVIEW_LISTING_COUNT = 3;

/** Everything on a PRO's profile between the photo and the reviews. */
export const ProOverview = ({ pro, portfolio, distanceKm }) => {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const listings = useListingSearch({ proId: pro.id }).data ?? [];
	const serviceLabels = useCatalog("services").listLabels(pro.services);
	const gridRows = buildGridRows(portfolio);

	const renderSeeAll = screenName => (
		<TextButton
			label={t("common.seeAll")}
			isSmall
			onPress={() =>
				navigation.push(screenName, { proId: pro.id, businessName: pro.businessName })
			}
		/>
	);

	return (
		<>
			<Column gap={2} style={styles.heading}>
				<Row wrap justify="space-between" gap={4}>
					<Text variant="title" role="heading">
						{pro.businessName}
					</Text>
					<Badge tone="success" icon="shield-checkmark" label={t("pro.verified")} />
				</Row>
				<RatingLine pro={pro} distanceKm={distanceKm} />
			</Column>
			{pro.about ? (
				<Card>
					<TranslatableText text={pro.about} isOwn={pro.isOwn} />
				</Card>
			) : null}
			<Section title={t("pro.expertise")}>
				<ExpertiseBadges pro={pro} />
			</Section>
			{portfolio.length > 0 ? (
				<Section
					title={t("portfolio.title")}
					action={gridRows.length > PREVIEW_ROW_COUNT ? renderSeeAll("Portfolio") : null}
				>
					<Column gap={GRID_GAP}>
						{gridRows.slice(0, PREVIEW_ROW_COUNT).map(row => (
							<PortfolioRow key={row.id} row={row} portfolio={portfolio} />
						))}
					</Column>
				</Section>
			) : null}
			<CardGroup>
				{serviceLabels.length > 0 ? (
					<ListRow
						icon="construct-outline"
						title={t("fields.services")}
						subtitle={serviceLabels.join(", ")}
					/>
				) : null}
				<ListRow
					icon="location-outline"
					title={pro.address}
					subtitle={`${pro.city}, ${getCountryName(pro.country, i18n.language)}`}
				/>
			</CardGroup>
			{listings.length > 0 ? (
				<Section
					title={t("listingState.active")}
					action={
						listings.length > PREVIEW_LISTING_COUNT
							? renderSeeAll("SellerListings")
							: null
					}
				>
					<CardGroup>
						{listings.slice(0, PREVIEW_LISTING_COUNT).map(listing => (
							<ListingRow key={listing.id} listing={listing} />
						))}
					</CardGroup>
				</Section>
			) : null}
			<Section title={t("reviews.title")}>
				{pro.ratingCount > 0 ? <RatingDistribution pro={pro} /> : null}
			</Section>
		</>
	);
};

const styles = StyleSheet.create({ heading: { paddingTop: 14 } });
