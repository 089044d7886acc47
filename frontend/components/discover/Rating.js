import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { joinDetails } from "../../utils/text";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { ProgressBar } from "../ProgressBar";
import { Caption, Text } from "../Text";

export const STAR_VALUES = range(1, 6);

export const Stars = ({ rating }) => {
	const { t } = useTranslation();
	return (
		<Row
			gap={1}
			accessible
			role="img"
			aria-label={t("reviews.stars", { count: Math.round(rating) })}
		>
			{STAR_VALUES.map(value => (
				<Icon
					key={value}
					name={value <= Math.round(rating) ? "star" : "star-outline"}
					size={14}
					color="decorative"
				/>
			))}
		</Row>
	);
};

/** A PRO's average rating, city and distance on one line. */
export const RatingLine = ({ pro, distanceKm = pro.distanceKm }) => {
	const { t } = useTranslation();
	const { formatNumber, formatDistance } = useFormatter();
	const hasReviews = pro.ratingCount > 0;
	const distance =
		distanceKm !== undefined && formatDistance(Math.max(distanceKm, 1), "km");
	return (
		<Caption>
			{hasReviews ? <Icon name="star" size={13} color="decorative" /> : null}
			{hasReviews ? (
				<Caption
					color="text"
					style={styles.average}
				>{` ${formatNumber(pro.ratingAvg, 1)} `}</Caption>
			) : null}
			{joinDetails(
				hasReviews ? `(${formatNumber(pro.ratingCount)})` : t("reviews.none"),
				pro.city,
				distance,
			)}
		</Caption>
	);
};

export const RatingDistribution = ({ pro }) => {
	const { t } = useTranslation();
	const { formatNumber } = useFormatter();
	return (
		<Card>
			<Row gap={20}>
				<Column gap={2} align="center">
					<Text variant="display">{formatNumber(pro.ratingAvg, 1)}</Text>
					<Stars rating={pro.ratingAvg} />
					<Caption>{t("reviews.count", { count: pro.ratingCount })}</Caption>
				</Column>
				<Column gap={0} flex={1}>
					{[...STAR_VALUES].reverse().map(stars => (
						<Row key={stars}>
							<Caption style={styles.digit}>{stars}</Caption>
							<ProgressBar
								flex={1}
								color="decorative"
								label={t("reviews.stars", { count: stars })}
								progress={pro.ratingDistribution[stars - 1] / pro.ratingCount}
							/>
						</Row>
					))}
				</Column>
			</Row>
		</Card>
	);
};

const styles = StyleSheet.create({
	average: { fontWeight: "700" },
	digit: { fontVariant: ["tabular-nums"] },
});
