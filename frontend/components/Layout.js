import { StyleSheet, View } from "react-native";

import { useTheme } from "../context/ThemeContext";

export const Row = ({
	gap = 8,
	align = "center",
	justify,
	wrap,
	flex,
	style,
	...props
}) => (
	<View
		style={[
			{
				flexDirection: "row",
				gap,
				alignItems: align,
				justifyContent: justify,
				flexWrap: wrap ? "wrap" : "nowrap",
				flex,
			},
			style,
		]}
		{...props}
	/>
);

export const Column = ({ gap = 8, align, flex, style, ...props }) => (
	<View style={[{ gap, alignItems: align, flex }, style]} {...props} />
);

export const Divider = ({ flex }) => (
	<View style={{ flex, height: 1, backgroundColor: useTheme().colors.outline }} />
);

/** The brass double line that gives the app its name. */
export const Coachline = () => (
	<View style={[styles.coachline, { borderColor: useTheme().colors.decorative }]} />
);

const styles = StyleSheet.create({
	coachline: { width: 44, height: 6, borderTopWidth: 2, borderBottomWidth: 1 },
});
