import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import { useSetting } from "./ServicesContext";
import { darkPalette, lightPalette } from "../theme/colors";

const LIGHT_THEME = { isDark: false, colors: lightPalette };
const DARK_THEME = { isDark: true, colors: darkPalette };

const ThemeContext = createContext(LIGHT_THEME);

export const ThemeProvider = ({ children }) => {
	const [preference] = useSetting("theme");
	const systemScheme = useColorScheme();
	const scheme = preference === "system" ? systemScheme : preference;
	return (
		<ThemeContext value={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>
			{children}
		</ThemeContext>
	);
};

export const useTheme = () => use(ThemeContext);
