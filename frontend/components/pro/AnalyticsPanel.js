import { chunk } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { useAnalyticsReport } from "../../hooks/useAnalytics";
import { useFormatter } from "../../hooks/useFormatter";
import { spacing } from "../../theme/metrics";
import { computePercentChange } from "../../utils/numbers";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Row } from "../Layout";
import { LineChart } from "../LineChart";
import { QueryPlaceholder } from "../QueryList";
import { SegmentedControl } from "../SegmentedControl";
import { DetailSkeleton } from "../Skeleton";
import { Caption, Overline, Text } from "../Text";

const PERIOD_DAYS = [7, 30, 90];
const EVENT_TYPES = ["view", "contact_click", "save", "listing_view"];

const MetricCard = ({ report, eventType, isSelected, onSelect }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { formatNumber, formatPercentChange } = useFormatter();
	const total = report.totals[eventType];
	const previousTotal = report.previousTotals[eventType];

	return (
		<Card
			gap={0}
			role="radio"
			aria-checked={isSelected}
			style={[styles.metric, isSelected && { borderColor: colors.primary }]}
			onPress={() => onSelect(eventType)}
		>
			<Row wrap gap={2} justify="space-between">
				<Text variant="title">{formatNumber(total)}</Text>
				{previousTotal > 0 ? (
					<Badge
						tone={total > previousTotal ? "success" : "neutral"}
						label={formatPercentChange(computePercentChange(previousTotal, total), 0)}
					/>
				) : null}
			</Row>
			<Caption>{t(`metric.${eventType}`)}</Caption>
		</Card>
	);
};

export const AnalyticsPanel = () => {
	const { t } = useTranslation();
	const { formatDayMonth, formatNumber } = useFormatter();
	const [days, setDays] = useState(30);
	const [chartedType, setChartedType] = useState("view");
	const query = useAnalyticsReport(days);
	const report = query.data;
	const metric = t(`metric.${chartedType}`);

	return (
		<>
			<SegmentedControl
				options={PERIOD_DAYS.map(count => ({
					value: count,
					label: t("analytics.days", { count }),
				}))}
				value={days}
				onChange={setDays}
			/>
			{report ? (
				<>
					{chunk(EVENT_TYPES, 2).map(eventTypes => (
						<Row key={eventTypes[0]} gap={spacing.card} align="stretch">
							{eventTypes.map(eventType => (
								<MetricCard
									key={eventType}
									report={report}
									eventType={eventType}
									isSelected={eventType === chartedType}
									onSelect={setChartedType}
								/>
							))}
						</Row>
					))}
					<Card gap={0}>
						<Overline>{t("analytics.perDay", { metric })}</Overline>
						<LineChart
							points={report.daily.map(({ date, counts }) => ({
								date,
								value: counts[chartedType],
							}))}
							summary={t("analytics.chartSummary", {
								metric,
								total: report.totals[chartedType],
								previous: report.previousTotals[chartedType],
							})}
							startsAtZero
							formatAxisDate={formatDayMonth}
							formatValue={formatNumber}
						/>
					</Card>
				</>
			) : (
				<QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
			)}
		</>
	);
};

const styles = StyleSheet.create({ metric: { flex: 1, paddingVertical: 14 } });
