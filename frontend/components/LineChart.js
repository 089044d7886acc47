import { scaleLinear } from "d3-scale";
import { minBy } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";

import { Column, Row } from "./Layout";
import { Caption } from "./Text";
import { useTheme } from "../context/ThemeContext";
import { useFormatter } from "../hooks/useFormatter";
import { toCalendarDate, parseCalendarDate } from "../utils/dates";

const PLOT_HEIGHT = 136;
const PLOT_INSET = 8;
const MAX_DOT_COUNT = 12;

const getTime = point => parseCalendarDate(point.date).getTime();

const AxisLabel = ({ children }) => (
	<Caption allowFontScaling={false} style={styles.axisLabel}>
		{children}
	</Caption>
);

const buildValueScale = (points, startsAtZero) => {
	const values = points.map(({ value }) => value);
	const minValue = startsAtZero ? 0 : Math.min(...values);
	// A span of at least 2 keeps the ticks whole and distinct.
	return scaleLinear(
		[minValue, Math.max(...values, minValue + 2)],
		[PLOT_HEIGHT - PLOT_INSET, PLOT_INSET],
	).nice(2);
};

/**
 * A line on a true time axis. Touching it shows the nearest point.
 *
 * @param {object} props
 * @param {{date: string, value: number}[]} props.points Oldest first.
 * @param {string} props.summary What a screen reader says instead.
 */
export const LineChart = ({
	points,
	summary,
	startsAtZero,
	formatAxisDate,
	formatValue,
}) => {
	const { colors } = useTheme();
	const { formatNumber, formatDate } = useFormatter();
	const [width, setWidth] = useState(0);
	const [selectedDate, setSelectedDate] = useState(null);

	const timeScale = scaleLinear(
		[getTime(points[0]), getTime(points.at(-1))],
		[PLOT_INSET, Math.max(width, 3 * PLOT_INSET) - PLOT_INSET],
	);
	const valueScale = buildValueScale(points, startsAtZero);
	const getX = point => timeScale(getTime(point));
	const [minValue, maxValue] = valueScale.domain();
	const [startTime, endTime] = timeScale.domain();
	const valueTicks = [maxValue, (minValue + maxValue) / 2, minValue];
	const line = points.map(point => `${getX(point)},${valueScale(point.value)}`).join(" ");
	const baseline = valueScale(minValue);

	const selectedPoint = points.find(({ date }) => date === selectedDate);
	const selectNearest = event =>
		setSelectedDate(
			minBy(points, point => Math.abs(getX(point) - event.nativeEvent.locationX)).date,
		);

	return (
		<Column gap={2} accessible role="img" aria-label={summary}>
			<Caption color="primaryText" align="right" style={styles.readout}>
				{selectedPoint
					? `${formatDate(selectedPoint.date)} · ${formatValue(selectedPoint.value)}`
					: null}
			</Caption>
			<Row gap={4} align="flex-start">
				<View style={styles.valueAxis}>
					{valueTicks.map(tick => (
						<AxisLabel key={tick}>
							{Number.isInteger(tick) ? formatNumber(tick) : null}
						</AxisLabel>
					))}
				</View>
				<Column gap={0} flex={1}>
					<View
						testID="chartPlot"
						style={styles.plot}
						onLayout={event => setWidth(event.nativeEvent.layout.width)}
						onStartShouldSetResponder={() => true}
						onResponderGrant={selectNearest}
						onResponderMove={selectNearest}
					>
						<Svg width={width} height={PLOT_HEIGHT}>
							{valueTicks.map(tick => (
								<Line
									key={tick}
									x1={0}
									x2={width}
									y1={valueScale(tick)}
									y2={valueScale(tick)}
									stroke={colors.outline}
								/>
							))}
							<Polygon
								points={`${getX(points[0])},${baseline} ${line} ${getX(points.at(-1))},${baseline}`}
								fill={colors.primary}
								opacity={0.12}
							/>
							<Polyline
								points={line}
								fill="none"
								stroke={colors.primaryText}
								strokeWidth={2.5}
								strokeLinejoin="round"
								strokeLinecap="round"
							/>
							{points.map((point, index) =>
								points.length <= MAX_DOT_COUNT || point === selectedPoint ? (
									<Circle
										key={index}
										cx={getX(point)}
										cy={valueScale(point.value)}
										r={point === selectedPoint ? 6 : 4}
										fill={point === selectedPoint ? colors.primaryText : colors.surface}
										stroke={colors.primaryText}
										strokeWidth={2}
									/>
								) : null,
							)}
						</Svg>
					</View>
					<Row justify="space-between">
						{[startTime, (startTime + endTime) / 2, endTime].map((time, index) => (
							<AxisLabel key={index}>
								{formatAxisDate(toCalendarDate(new Date(time)))}
							</AxisLabel>
						))}
					</Row>
				</Column>
			</Row>
		</Column>
	);
};

const styles = StyleSheet.create({
	readout: { minHeight: 18, fontWeight: "600" },
	valueAxis: { height: PLOT_HEIGHT, justifyContent: "space-between" },
	plot: { height: PLOT_HEIGHT, pointerEvents: "box-only" },
	axisLabel: { fontSize: 11, lineHeight: 16 },
});
