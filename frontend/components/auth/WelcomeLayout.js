import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import welcomeArtwork from "../../assets/welcome.jpg";
import { useTheme } from "../../context/ThemeContext";
import { radii, spacing } from "../../theme/metrics";
import { Coachline, Column } from "../Layout";
import { useGalleryHeight } from "../media/Gallery";
import { Text } from "../Text";

// Keeps the submit button below a focused field above the keyboard.
const KEYBOARD_CLEARANCE = 130;

/** The artwork and title around the sign-in and onboarding forms. */
export const WelcomeLayout = ({ title, subtitle, cornerButton, children }) => {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const artworkHeight = useGalleryHeight();

	return (
		<KeyboardAwareScrollView
			bottomOffset={KEYBOARD_CLEARANCE}
			bounces={false}
			keyboardShouldPersistTaps="handled"
		>
			<StatusBar style="light" />
			<Image source={welcomeArtwork} style={{ height: artworkHeight }} />
			<View style={[styles.corner, { top: insets.top + 8 }]}>{cornerButton}</View>
			<Column
				gap={spacing.screen}
				style={[
					styles.sheet,
					{ backgroundColor: colors.background, paddingBottom: insets.bottom + 24 },
				]}
			>
				<Column align="center">
					<Text variant="display" role="heading" align="center">
						{title}
					</Text>
					<Coachline />
					<Text color="textVariant" align="center">
						{subtitle}
					</Text>
				</Column>
				{children}
			</Column>
		</KeyboardAwareScrollView>
	);
};

const styles = StyleSheet.create({
	corner: { position: "absolute", left: spacing.screen },
	sheet: {
		marginTop: -radii.sheet,
		paddingTop: 24,
		paddingHorizontal: spacing.screen,
		borderTopLeftRadius: radii.sheet,
		borderTopRightRadius: radii.sheet,
	},
});
