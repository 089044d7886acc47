import { openSettings } from "expo-linking";
import { Appearance } from "react-native";

export const system = {
	openSettings: () => openSettings(),

	/** Applies the theme to native views such as alerts, pickers and the keyboard. */
	setColorScheme: theme =>
		Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
