import { useNavigation } from "@react-navigation/native";
import { isNotNil } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { useFormatter } from "../../hooks/useFormatter";
import { getVehicleScope } from "../../services/garage/collections";
import { spacing } from "../../theme/metrics";
import { joinDetails } from "../../utils/text";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Column, Row } from "../Layout";
import { Caption, Overline, Text } from "../Text";
import { SyncBadge } from "./SyncStatus";
import { IdentityNote, VerifiedBadge } from "./VerifiedBadge";

const getDotColor = entry => {
	if (entry.syncState) return "warning";
	return entry.verified ? "success" : "textVariant";
};

export const YearRow = ({ year, totals }) => {
	const { formatTotals } = useFormatter();
	return (
		<Row justify="space-between">
			<Overline role="heading">{year}</Overline>
			<Caption>{formatTotals(totals)}</Caption>
		</Row>
	);
};

export const EntryRow = ({ entry, vehicle, searchText }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const navigation = useNavigation();
	const { formatDayMonth, formatDistance, formatMoney } = useFormatter();
	const attachmentCount = entry.attachments.length;

	return (
		<Row gap={10} align="stretch">
			<View style={styles.rail}>
				<View style={[styles.line, { backgroundColor: colors.outline }]} />
				<View style={[styles.dot, { backgroundColor: colors[getDotColor(entry)] }]} />
			</View>
			<Card
				gap={8}
				style={styles.card}
				onPress={() =>
					navigation.navigate("EntryDetail", {
						...getVehicleScope(vehicle),
						entryId: entry.id,
						searchText,
					})
				}
			>
				<Row align="flex-start">
					<Column gap={0} flex={1}>
						<Text variant="label" numberOfLines={2}>
							{entry.title}
						</Text>
						<Caption>
							{joinDetails(
								formatDayMonth(entry.date),
								isNotNil(entry.mileage) &&
									formatDistance(entry.mileage, vehicle.mileageUnit),
								!entry.verified && entry.proName,
							)}
						</Caption>
					</Column>
					{isNotNil(entry.cost) ? (
						<Text variant="label">{formatMoney(entry.cost, entry.currency)}</Text>
					) : null}
				</Row>
				{entry.verified || entry.syncState || attachmentCount > 0 ? (
					<Row wrap>
						<SyncBadge record={entry} />
						<VerifiedBadge entry={entry} />
						{attachmentCount > 0 ? (
							<Badge
								icon="attach"
								label={attachmentCount}
								aria-label={t("documents.count", { count: attachmentCount })}
							/>
						) : null}
					</Row>
				) : null}
				<IdentityNote entry={entry} vehicle={vehicle} />
			</Card>
		</Row>
	);
};

const styles = StyleSheet.create({
	rail: { width: 12, alignItems: "center" },
	line: { position: "absolute", top: 0, bottom: -spacing.card, width: 2 },
	dot: { width: 12, height: 12, marginTop: 21, borderRadius: 6 },
	card: { flex: 1 },
});
