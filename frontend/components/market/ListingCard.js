import { useNavigation } from "@react-navigation/native";
import { isNotNil } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { getCountryName } from "../../utils/countries";
import { joinDetails } from "../../utils/text";
import { Badge } from "../Badge";
import { Column, Row } from "../Layout";
import { PhotoCard } from "../media/PhotoCard";
import { SaveButton } from "../SaveButton";
import { Caption, Text } from "../Text";
import { ListingStateBadge } from "./ListingStateBadge";

export const ListingCard = ({ listing }) => {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const { formatDistance, formatMoney } = useFormatter();
	const details =
		listing.kind === "car"
			? [
					isNotNil(listing.mileage) &&
						formatDistance(listing.mileage, listing.mileageUnit),
					t(`transmission.${listing.transmission}`),
				]
			: [listing.make, listing.partNumber];

	return (
		<View>
			<PhotoCard
				mediaKey={listing.coverKey}
				onPress={() => navigation.push("ListingDetail", { listingId: listing.id })}
			>
				<Column gap={2}>
					<Row align="flex-start" gap={12}>
						<Text variant="heading" flex={1} numberOfLines={3}>
							{listing.title}
						</Text>
						<Text variant="heading" hasLimitedSpace>
							{formatMoney(listing.price, listing.currency)}
						</Text>
					</Row>
					<Caption>
						{joinDetails(...details, getCountryName(listing.country, i18n.language))}
					</Caption>
				</Column>
				<Row wrap>
					<Badge tone="primary" label={t(`condition.${listing.condition}`)} />
					{listing.verifiedEntryCount > 0 ? (
						<Badge
							tone="success"
							icon="shield-checkmark"
							label={t("listing.verifiedEntries", { count: listing.verifiedEntryCount })}
						/>
					) : null}
				</Row>
			</PhotoCard>
			<View style={styles.state}>
				<ListingStateBadge listing={listing} />
			</View>
			<View style={styles.save}>
				{listing.isOwn ? null : (
					<SaveButton targetType="listing" target={listing} variant="overlay" />
				)}
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	state: { position: "absolute", top: 12, left: 12, pointerEvents: "none" },
	save: { position: "absolute", top: 10, right: 10 },
});
