import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./Button";
import { Coachline, Column, Row } from "./Layout";
import { OfflineBanner } from "./Notice";
import { Text } from "./Text";
import { useTheme } from "../context/ThemeContext";
import { spacing } from "../theme/metrics";

export const BackButton = ({ variant, icon = "chevron-back" }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<IconButton
			icon={icon}
			label={icon === "close" ? t("common.close") : t("common.back")}
			variant={variant}
			onPress={navigation.goBack}
		/>
	);
};

/** The sticky bar that holds a screen's main action. */
export const Footer = ({ children, ...props }) => {
	const { colors } = useTheme();
	const { bottom } = useSafeAreaInsets();
	return (
		<Column
			gap={10}
			style={[
				styles.footer,
				{
					paddingBottom: bottom + 12,
					backgroundColor: colors.surface,
					borderColor: colors.outline,
				},
			]}
			{...props}
		>
			{children}
		</Column>
	);
};

/** A screen with a title bar. A tab's screen (`isTab`) has the large title and no back button. */
export const Screen = ({ title, isTab, actions, offlineMessage, footer, children }) => {
	const { top } = useSafeAreaInsets();
	return (
		<View style={[styles.screen, { paddingTop: top }]}>
			<Row gap={12} style={styles.titleBar}>
				{isTab ? null : <BackButton />}
				<Column gap={4} flex={1}>
					<Text variant={isTab ? "display" : "title"} role="heading" numberOfLines={1}>
						{title}
					</Text>
					{isTab ? <Coachline /> : null}
				</Column>
				<Row>{actions}</Row>
			</Row>
			<OfflineBanner message={offlineMessage} style={styles.banner} />
			{children}
			{footer ? <Footer>{footer}</Footer> : null}
		</View>
	);
};

/** Scrolling content with the screen's margins. */
export const ScrollContent = props => {
	const { bottom } = useSafeAreaInsets();
	return (
		<ScrollView
			contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.screen }]}
			{...props}
		/>
	);
};

const styles = StyleSheet.create({
	screen: { flex: 1 },
	titleBar: { paddingHorizontal: spacing.screen, paddingVertical: 12 },
	banner: {
		marginHorizontal: spacing.screen,
		marginBottom: spacing.card,
		paddingVertical: 9,
	},
	content: { flexGrow: 1, paddingHorizontal: spacing.screen, gap: spacing.card },
	footer: { paddingHorizontal: spacing.screen, paddingTop: 12, borderTopWidth: 1 },
});
