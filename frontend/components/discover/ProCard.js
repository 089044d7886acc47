import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCatalog } from "../../hooks/useCatalog";
import { radii } from "../../theme/metrics";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { MediaImage } from "../media/MediaImage";
import { RowSkeleton } from "../Skeleton";
import { Text } from "../Text";
import { RatingLine } from "./Rating";

const PHOTO_SIZE = 92;
const MAX_BADGE_CHARACTERS = 20;
const NO_BREAK_SPACE = "\u00a0";

/** A PRO in a list. It opens the profile, unless `onPress` is given. */
export const ProCard = ({ pro, onPress }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const labels = useCatalog("specializations").listLabels(pro.specializations);
	const visibleCount = labels.join("").length > MAX_BADGE_CHARACTERS ? 1 : 2;

	return (
		<Card
			style={styles.card}
			onPress={
				onPress ??
				(() =>
					navigation.navigate("ProProfile", {
						proId: pro.id,
						distanceKm: pro.distanceKm,
					}))
			}
		>
			<MediaImage mediaKey={pro.coverKey} size="thumbnail" style={styles.photo} />
			<Column gap={2} flex={1}>
				<Text variant="heading" aria-label={`${pro.businessName}, ${t("pro.verified")}`}>
					<Text variant="heading">{pro.businessName}</Text>
					{NO_BREAK_SPACE}
					<Icon name="shield-checkmark" size={15} color="success" />
				</Text>
				<RatingLine pro={pro} />
				<Row wrap gap={6} style={styles.badges}>
					{labels.slice(0, visibleCount).map(label => (
						<Badge key={label} label={label} />
					))}
					{labels.length > visibleCount ? (
						<Badge label={`+${labels.length - visibleCount}`} />
					) : null}
				</Row>
			</Column>
		</Card>
	);
};

export const ProCardSkeleton = () => <RowSkeleton thumbnailSize={PHOTO_SIZE - 8} />;

const styles = StyleSheet.create({
	card: { padding: 12, flexDirection: "row", alignItems: "center" },
	photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.field },
	badges: { marginTop: 6 },
});
