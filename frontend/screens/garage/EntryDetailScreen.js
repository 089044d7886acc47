import { useNavigation } from "@react-navigation/native";
import { isNotNil } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Button, IconButton } from "../../components/Button";
import { Card, CardGroup } from "../../components/Card";
import { DocumentRow } from "../../components/garage/DocumentRow";
import { SyncBadge, UnsentChangesNotice } from "../../components/garage/SyncStatus";
import { IdentityNote, VerifiedBadge } from "../../components/garage/VerifiedBadge";
import { Row } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { RecordGate } from "../../components/RecordGate";
import { Screen, ScrollContent } from "../../components/Screen";
import { FactGrid, Section } from "../../components/Section";
import { TranslatableText } from "../../components/TranslatableText";
import { useSession } from "../../context/SessionContext";
import { useConfirmedAction } from "../../hooks/useConfirm";
import { useEntries } from "../../hooks/useEntries";
import { useFormatter } from "../../hooks/useFormatter";
import { useDeleteRecord, useVehicle } from "../../hooks/useGarage";
import { formatVehicleTitle } from "../../utils/text";
import { canEditEntry, canManage, isOwnVehicle } from "../../utils/vehicleAccess";

const EntryDetail = ({ entry, vehicle }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { user } = useSession();
	const { formatDate, formatDistance, formatMoney } = useFormatter();
	const isVerifiedForOwner = entry.verified && isOwnVehicle(vehicle);

	const openForm = () => navigation.navigate("EntryForm", { vehicle, record: entry });
	const openFormAfterWarning = useConfirmedAction(
		{
			title: t("entries.editVerifiedTitle"),
			message: t("entries.editVerifiedMessage"),
			confirmLabel: t("entries.editAnyway"),
		},
		openForm,
	);
	const deleteEntry = useDeleteRecord("entries", vehicle, {
		recordId: entry.id,
		label: entry.title,
		message: t("entries.deleteMessage"),
		onDeleted: navigation.goBack,
	});

	const facts = [
		{ label: t("fields.date"), value: formatDate(entry.date) },
		isNotNil(entry.mileage) && {
			label: t("fields.mileage"),
			value: formatDistance(entry.mileage, vehicle.mileageUnit),
		},
		isNotNil(entry.cost) && {
			label: t("fields.cost"),
			value: formatMoney(entry.cost, entry.currency),
		},
	].filter(Boolean);

	return (
		<Screen
			title={formatVehicleTitle(vehicle)}
			offlineMessage={t("offline.queued")}
			actions={
				canManage(vehicle) ? (
					<IconButton
						icon="trash-outline"
						label={t("common.delete")}
						onPress={deleteEntry.run}
					/>
				) : null
			}
			footer={
				canEditEntry(vehicle, entry, user) ? (
					<Button
						label={t("entries.edit")}
						icon="create-outline"
						variant="secondary"
						onPress={isVerifiedForOwner ? openFormAfterWarning.run : openForm}
					/>
				) : null
			}
		>
			<ScrollContent>
				{entry.syncState ? <UnsentChangesNotice onlyIfFailed /> : null}
				<Card>
					{entry.verified || entry.syncState ? (
						<Row wrap>
							<VerifiedBadge entry={entry} />
							<SyncBadge record={entry} />
						</Row>
					) : null}
					<TranslatableText
						title={entry.title}
						text={entry.description}
						isOwn={entry.createdBy === user.id}
					/>
					<IdentityNote entry={entry} vehicle={vehicle} />
				</Card>
				<FactGrid facts={facts} />
				{entry.proId ? (
					<Section title={t("entries.whoDidTheWork")}>
						<CardGroup>
							<ListRow
								icon="construct-outline"
								title={entry.proName}
								onPress={() => navigation.navigate("ProProfile", { proId: entry.proId })}
							/>
							{isVerifiedForOwner && user.role !== "moderator" ? (
								<ListRow
									icon="star-outline"
									tone="warning"
									title={t("reviews.write")}
									onPress={() =>
										navigation.navigate("ReviewForm", { proId: entry.proId })
									}
								/>
							) : null}
						</CardGroup>
					</Section>
				) : null}
				{entry.attachments.length > 0 ? (
					<Section title={t("fields.attachmentIds")}>
						<CardGroup>
							{entry.attachments.map(document => (
								<DocumentRow key={document.id} document={document} vehicle={vehicle} />
							))}
						</CardGroup>
					</Section>
				) : null}
			</ScrollContent>
		</Screen>
	);
};

export const EntryDetailScreen = ({ route }) => {
	const { t } = useTranslation();
	const { entryId, searchText, isClient } = route.params;
	const vehicle = useVehicle(route.params).data;
	const entriesQuery = useEntries(route.params);
	// An entry beyond the loaded pages is known only to the search that found it.
	const searchResults = useEntries(route.params, { searchText }).data ?? [];
	const entry =
		entriesQuery.data &&
		([...entriesQuery.data, ...searchResults].find(({ id }) => id === entryId) ?? null);

	return (
		<RecordGate
			query={{ ...entriesQuery, data: vehicle && entry }}
			unavailableMessage={
				isClient && !vehicle ? t("access.ended") : t("entries.unavailable")
			}
		>
			{() => <EntryDetail entry={entry} vehicle={vehicle} />}
		</RecordGate>
	);
};
