import { useNavigation } from "@react-navigation/native";
import { omit } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { spacing } from "../../theme/metrics";
import { getCountryName } from "../../utils/countries";
import { listSpecifications } from "../../utils/specifications";
import { joinDetails } from "../../utils/text";
import { Avatar } from "../Avatar";
import { Card, CardGroup } from "../Card";
import { ConditionBadges } from "../garage/ConditionBadges";
import { Column, Row } from "../Layout";
import { ListRow } from "../ListRow";
import { Notice } from "../Notice";
import { FactGrid, Section } from "../Section";
import { Caption } from "../Text";
import { TranslatableText } from "../TranslatableText";
import { ConditionGuide } from "./ConditionGuide";
import { ListingStateBadge } from "./ListingStateBadge";
import { PublicHistory } from "./PublicHistory";

/** Everything on a listing below its photos. */
export const ListingOverview = ({ listing }) => {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const formatter = useFormatter();
	const { seller } = listing;
	const isCar = listing.kind === "car";

	const partFacts = [
		{ label: t("filters.brand"), value: listing.make },
		{ label: t("fields.partNumber"), value: listing.partNumber },
		{ label: t("fields.fitsModels"), value: listing.fitsModels.join(", ") },
		{ label: t("fields.condition"), value: t(`condition.${listing.condition}`) },
	].filter(({ value }) => value);

	return (
		<Column gap={spacing.card} style={styles.content}>
			<Column gap={2}>
				<TranslatableText
					title={listing.title || t("listing.untitled")}
					isOwn={listing.isOwn || isCar}
				/>
				<Caption>
					{joinDetails(
						t(`sellerType.${seller.type}`),
						listing.country && getCountryName(listing.country, i18n.language),
						listing.publishedAt &&
							t("listing.listedOn", { date: formatter.formatDate(listing.publishedAt) }),
					)}
				</Caption>
			</Column>
			<Row wrap>
				<ListingStateBadge listing={listing} />
				<ConditionBadges car={listing} />
			</Row>
			{listing.moderatedAt ? (
				<Notice tone="error" message={t("errors.content_moderated")} />
			) : null}
			<FactGrid
				facts={
					isCar
						? listSpecifications(omit(listing, ["condition"]), t, formatter)
						: partFacts
				}
			/>
			{listing.showHistory && listing.entryCount > 0 ? (
				<PublicHistory listing={listing} />
			) : null}
			{listing.description ? (
				<Section title={t("fields.description")}>
					<Card>
						<TranslatableText text={listing.description} isOwn={listing.isOwn} />
					</Card>
				</Section>
			) : null}
			<CardGroup>
				<ConditionGuide condition={listing.condition} />
				<ListRow
					leading={<Avatar name={seller.name} />}
					title={seller.name}
					subtitle={joinDetails(
						t(`sellerType.${seller.type}`),
						t("listing.memberSince", {
							date: formatter.formatMonthYear(seller.memberSince),
						}),
					)}
					onPress={
						seller.proId && (() => navigation.push("ProProfile", { proId: seller.proId }))
					}
				/>
			</CardGroup>
		</Column>
	);
};

const styles = StyleSheet.create({ content: { padding: spacing.screen } });
