import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import { getYear } from "../../utils/dates";
import { summarizeValuations } from "../../utils/valuations";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Row } from "../Layout";
import { LineChart } from "../LineChart";
import { Caption, Overline, Text } from "../Text";

export const ValueChartCard = ({ valuations }) => {
	const { t } = useTranslation();
	const { formatMoney, formatMonthYear, formatPercentChange } = useFormatter();
	const { latest, series, percentChange } = summarizeValuations(valuations);
	const formatValue = amount => formatMoney(amount, latest.currency);
	const isLoss = percentChange < 0;

	return (
		<Card gap={2}>
			<Overline>{t("value.latest")}</Overline>
			<Row wrap justify="space-between">
				<Text variant="display">{formatValue(latest.amount)}</Text>
				{percentChange === null ? null : (
					<Badge
						tone={isLoss ? "error" : "success"}
						icon={isLoss ? "trending-down" : "trending-up"}
						label={t("value.change", {
							percent: formatPercentChange(percentChange),
							year: getYear(series[0].date),
						})}
					/>
				)}
			</Row>
			{percentChange === null ? (
				<Caption>{t("value.needsSecond")}</Caption>
			) : (
				<LineChart
					points={series.map(({ date, amount }) => ({ date, value: Number(amount) }))}
					summary={t("value.chartSummary", {
						first: formatValue(series[0].amount),
						latest: formatValue(latest.amount),
					})}
					formatAxisDate={formatMonthYear}
					formatValue={formatValue}
				/>
			)}
		</Card>
	);
};
