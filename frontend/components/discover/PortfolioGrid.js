import { useNavigation } from "@react-navigation/native";
import { chunk } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, spacing } from "../../theme/metrics";
import { Badge } from "../Badge";
import { Row } from "../Layout";
import { MediaImage } from "../media/MediaImage";
import { Touchable } from "../Touchable";

const COLUMN_COUNT = 3;
export const GRID_GAP = 4;

const formatDuration = seconds =>
	`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

/** Splits a portfolio into the rows of a grid. */
export const buildGridRows = portfolio =>
	chunk(portfolio, COLUMN_COUNT).map(items => ({ id: items[0].id, items }));

export const PortfolioThumbnail = ({ item, size }) => (
	<View>
		<MediaImage
			mediaKey={item.kind === "video" ? item.posterKey : item.mediaKey}
			size="thumbnail"
			style={{ width: size, height: size, borderRadius: radii.tile }}
		/>
		{item.kind === "video" ? (
			<View style={styles.duration}>
				<Badge tone="overlay" icon="play" label={formatDuration(item.durationSeconds)} />
			</View>
		) : null}
	</View>
);

/** One row of the grid. A tap opens the whole `portfolio` at that item. */
export const PortfolioRow = ({ row, portfolio }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const tileSize =
		(useWindowDimensions().width - 2 * spacing.screen - (COLUMN_COUNT - 1) * GRID_GAP) /
		COLUMN_COUNT;
	return (
		<Row gap={GRID_GAP}>
			{row.items.map(item => (
				<Touchable
					key={item.id}
					aria-label={item.caption || t(`portfolioKind.${item.kind}`)}
					onPress={() =>
						navigation.navigate("MediaViewer", {
							items: portfolio,
							initialIndex: portfolio.indexOf(item),
						})
					}
				>
					<PortfolioThumbnail item={item} size={tileSize} />
				</Touchable>
			))}
		</Row>
	);
};

const styles = StyleSheet.create({
	duration: { position: "absolute", left: 4, bottom: 4 },
});
