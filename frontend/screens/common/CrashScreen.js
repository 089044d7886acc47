import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { ScrollContent } from "../../components/Screen";
import { useTheme } from "../../context/ThemeContext";

export const CrashScreen = ({ resetErrorBoundary }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();

	useEffect(() => {
		hideSplashScreen();
	}, []);

	return (
		<ScrollContent style={{ backgroundColor: colors.background }}>
			<EmptyState
				icon="construct-outline"
				tone="warning"
				title={t("crash.title")}
				message={t("crash.message")}
				action={{ label: t("crash.restart"), onPress: resetErrorBoundary }}
			/>
		</ScrollContent>
	);
};
