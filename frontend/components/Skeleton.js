import { range } from "es-toolkit";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { useTheme } from "../context/ThemeContext";
import { radii, spacing } from "../theme/metrics";

const Pulse = ({ count, children }) => {
	const { t } = useTranslation();
	const isMotionReduced = useReducedMotion();
	const [opacity] = useState(() => new Animated.Value(1));

	useEffect(() => {
		if (isMotionReduced) return undefined;
		const fadeTo = toValue =>
			Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
		const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
		animation.start();
		return animation.stop;
	}, [isMotionReduced, opacity]);

	return (
		<Animated.View
			accessible
			aria-label={t("common.loading")}
			aria-busy
			style={[styles.list, { opacity }]}
		>
			{range(count).map(index => (
				<View key={index}>{children}</View>
			))}
		</Animated.View>
	);
};

const Block = ({ width = "100%", height = 14, radius = 7 }) => (
	<View
		style={{
			width,
			height,
			borderRadius: radius,
			backgroundColor: useTheme().colors.outline,
		}}
	/>
);

const TextLines = props => (
	<Column gap={10} {...props}>
		<Block width="70%" />
		<Block width="45%" />
	</Column>
);

export const RowSkeleton = ({ count = 4, thumbnailSize = 40 }) => (
	<Pulse count={count}>
		<Card>
			<Row gap={12}>
				<Block width={thumbnailSize} height={thumbnailSize} radius={radii.tile} />
				<TextLines flex={1} />
			</Row>
		</Card>
	</Pulse>
);

export const PhotoCardSkeleton = () => (
	<Pulse count={2}>
		<Card isFlush>
			<Block height={200} radius={0} />
			<TextLines style={styles.padded} />
		</Card>
	</Pulse>
);

export const DetailSkeleton = () => (
	<Pulse count={1}>
		<Column gap={16}>
			<Block height={220} radius={radii.card} />
			<TextLines />
			<Block height={120} radius={radii.card} />
		</Column>
	</Pulse>
);

const styles = StyleSheet.create({
	list: { gap: spacing.card },
	padded: { padding: spacing.screen },
});
