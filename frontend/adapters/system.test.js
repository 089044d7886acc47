import { openSettings } from "expo-linking";
import { Appearance } from "react-native";

import { system } from "./system";

it.each([
	["dark", "dark"],
	["system", "unspecified"],
])("applies the theme %s as the scheme %s", (theme, expectedScheme) => {
	jest.spyOn(Appearance, "setColorScheme").mockReturnValue();

	system.setColorScheme(theme);

	expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it("opens the app's system settings", () => {
	system.openSettings();

	expect(openSettings).toHaveBeenCalled();
});
