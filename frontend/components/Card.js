import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "./Layout";
import { Touchable } from "./Touchable";
import { useTheme } from "../context/ThemeContext";
import { radii, spacing } from "../theme/metrics";

/** `isFlush` removes the padding, for photos and rows that reach the edge. */
export const Card = ({ isFlush, gap = spacing.card, style, onPress, ...props }) => {
	const { colors } = useTheme();
	const cardStyle = [
		styles.card,
		isFlush ? styles.flush : { padding: spacing.screen, gap },
		{
			backgroundColor: colors.surface,
			borderColor: colors.outline,
			boxShadow: `0 3px 10px ${colors.shadow}`,
		},
		style,
	];
	return onPress ? (
		<Touchable style={cardStyle} onPress={() => onPress()} {...props} />
	) : (
		<View style={cardStyle} {...props} />
	);
};

/** A card of rows with dividers between them. */
export const CardGroup = ({ children }) => (
	<Card isFlush>
		{Children.toArray(children).map((child, index) => (
			<Fragment key={child.key}>
				{index > 0 ? <Divider /> : null}
				{child}
			</Fragment>
		))}
	</Card>
);

const styles = StyleSheet.create({
	card: { borderRadius: radii.card, borderWidth: 1 },
	flush: { overflow: "hidden" },
});
