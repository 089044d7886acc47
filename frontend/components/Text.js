import { Text as NativeText } from "react-native";

import { useTheme } from "../context/ThemeContext";
import { typography } from "../theme/metrics";

// Titles are already large and badges cannot wrap, so they grow less with the system font size.
const MAX_FONT_SCALES = { display: 1.2, title: 1.5, badge: 1.4 };
const LIMITED_SPACE_FONT_SCALE = 1.3;

/**
 * `variant` is a key of `typography`, and `color` a key of the palette. `hasLimitedSpace` is
 * for text in a bar or beside a title.
 */
export const Text = ({
	variant = "body",
	color = "text",
	align,
	flex,
	hasLimitedSpace,
	style,
	...props
}) => {
	const { colors } = useTheme();
	return (
		<NativeText
			maxFontSizeMultiplier={
				hasLimitedSpace ? LIMITED_SPACE_FONT_SCALE : (MAX_FONT_SCALES[variant] ?? 2)
			}
			style={[
				typography[variant],
				{ color: colors[color], textAlign: align, flex, flexShrink: 1 },
				style,
			]}
			{...props}
		/>
	);
};

export const Caption = props => <Text variant="caption" color="textVariant" {...props} />;

export const Overline = props => (
	<Text variant="overline" color="textVariant" {...props} />
);
