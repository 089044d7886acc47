import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, IconTile } from "./Icon";
import { Column, Row } from "./Layout";
import { Caption, Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A row with an icon tile or `leading` element. `trailing` replaces the chevron inside the
 * pressable area; `accessory` is a separate control beside it.
 */
export const ListRow = ({
	icon,
	tone,
	leading,
	title,
	subtitle,
	badges = [],
	value,
	trailing,
	accessory,
	isLoading,
	onPress,
	...props
}) => {
	const Container = onPress ? Touchable : View;
	const chevron =
		onPress && !accessory ? <Icon name="chevron-forward" size={18} /> : null;
	return (
		<Row gap={0}>
			<Container style={styles.content} onPress={onPress && (() => onPress())} {...props}>
				{icon ? <IconTile name={icon} tone={tone} /> : leading}
				<Column gap={0} flex={1}>
					<Text variant="label" color={tone === "error" ? "error" : "text"}>
						{title}
					</Text>
					{subtitle ? <Caption>{subtitle}</Caption> : null}
					{badges.some(Boolean) ? (
						<Row wrap gap={6} style={styles.badges}>
							{badges}
						</Row>
					) : null}
				</Column>
				{value ? (
					<Caption hasLimitedSpace numberOfLines={1}>
						{value}
					</Caption>
				) : null}
				{isLoading ? <ActivityIndicator /> : (trailing ?? chevron)}
			</Container>
			{accessory ? <View style={styles.accessory}>{accessory}</View> : null}
		</Row>
	);
};

const styles = StyleSheet.create({
	content: {
		flex: 1,
		minHeight: 56,
		paddingHorizontal: 14,
		paddingVertical: 10,
		gap: 12,
		flexDirection: "row",
		alignItems: "center",
	},
	badges: { marginTop: 6 },
	accessory: { paddingRight: 14 },
});
