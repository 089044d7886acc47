import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { IdentityNote, VerifiedBadge } from "../../components/garage/VerifiedBadge";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { Caption } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { TranslatableText } from "../../components/TranslatableText";
import { useFormatter } from "../../hooks/useFormatter";
import { useListingHistory } from "../../hooks/useListings";
import { formatEntryFacts } from "../../utils/entries";

export const ListingHistoryScreen = ({ navigation, route }) => {
	const { listing } = route.params;
	const { t } = useTranslation();
	const formatter = useFormatter();

	const renderEntry = entry => (
		<Card gap={8}>
			<Caption>{formatEntryFacts(entry, entry.mileageUnit, formatter)}</Caption>
			<TranslatableText
				title={entry.title}
				titleVariant="heading"
				isOwn={listing.isOwn && !entry.verified}
			/>
			{entry.verified ? (
				<Column>
					<Touchable
						hitSlop={10}
						disabled={!entry.proId}
						onPress={() => navigation.push("ProProfile", { proId: entry.proId })}
					>
						<Row>
							<VerifiedBadge entry={entry} />
						</Row>
					</Touchable>
					<IdentityNote entry={entry} vehicle={listing} />
				</Column>
			) : null}
		</Card>
	);

	return (
		<Screen title={t("listing.history")}>
			<QueryList
				query={useListingHistory(listing.id)}
				header={
					<Notice tone="success" icon="shield-checkmark" message={t("report.footer")} />
				}
				renderItem={renderEntry}
				emptyState={
					<EmptyState icon="construct-outline" title={t("entries.emptyTitle")} />
				}
			/>
		</Screen>
	);
};
