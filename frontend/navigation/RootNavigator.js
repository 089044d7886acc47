import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState } from "react";

import { createLinking } from "./linking";
import { navigationRef } from "./navigationRef";
import { formScreens, privateScreens, publicScreens } from "./routes";
import { ScreenLayout } from "./ScreenLayout";
import { TabNavigator } from "./TabNavigator";
import { getSessionStatus, useSessionRouting } from "./useSessionRouting";
import { useAdapters } from "../context/ServicesContext";
import { useSession } from "../context/SessionContext";
import { useTheme } from "../context/ThemeContext";
import { useUserSync } from "../hooks/useAccount";
import { OnboardingScreen } from "../screens/auth/OnboardingScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { MediaViewerScreen } from "../screens/common/MediaViewerScreen";

const MODAL_OPTIONS = { presentation: "fullScreenModal", animation: "slide_from_bottom" };

const Stack = createNativeStackNavigator();

const renderPublicLayout = ({ children }) => <ScreenLayout>{children}</ScreenLayout>;
const renderPrivateLayout = ({ children }) => (
	<ScreenLayout requiresUser>{children}</ScreenLayout>
);
const renderScreens = screens =>
	Object.entries(screens).map(([name, component]) => (
		<Stack.Screen key={name} name={name} component={component} />
	));

const buildNavigationTheme = ({ isDark, colors }) => ({
	...DefaultTheme,
	dark: isDark,
	colors: {
		primary: colors.primaryText,
		background: colors.background,
		card: colors.surface,
		text: colors.text,
		border: colors.outline,
		notification: colors.primary,
	},
});

export const RootNavigator = () => {
	const theme = useTheme();
	const { notifications } = useAdapters();
	const { user, scope } = useSession();
	const [isReady, setIsReady] = useState(false);
	const linking = useMemo(() => createLinking(notifications), [notifications]);
	const status = getSessionStatus(user);
	useSessionRouting(isReady);
	useUserSync();

	const handleReady = () => {
		setIsReady(true);
		hideSplashScreen();
	};

	// Without the socket, nothing announces changes, so each newly focused screen refreshes.
	const refreshIfDisconnected = () => {
		if (!scope.realtime.isConnected()) scope.refreshAll();
	};

	return (
		<NavigationContainer
			ref={navigationRef}
			theme={buildNavigationTheme(theme)}
			linking={linking}
			onReady={handleReady}
			onStateChange={refreshIfDisconnected}
		>
			<StatusBar style={theme.isDark ? "light" : "dark"} />
			<Stack.Navigator
				screenOptions={{ headerShown: false }}
				screenLayout={renderPublicLayout}
			>
				<Stack.Screen name="Tabs" component={TabNavigator} />
				{renderScreens(publicScreens)}
				<Stack.Group screenLayout={renderPrivateLayout}>
					{renderScreens(privateScreens)}
				</Stack.Group>
				<Stack.Group screenLayout={renderPrivateLayout} screenOptions={MODAL_OPTIONS}>
					{renderScreens(formScreens)}
				</Stack.Group>
				<Stack.Group screenOptions={MODAL_OPTIONS}>
					<Stack.Screen
						name="MediaViewer"
						component={MediaViewerScreen}
						options={{ animation: "fade" }}
					/>
					{status === "guest" ? (
						<Stack.Screen name="SignIn" component={SignInScreen} />
					) : null}
					{status === "onboarding" ? (
						<Stack.Screen name="Onboarding" component={OnboardingScreen} />
					) : null}
				</Stack.Group>
			</Stack.Navigator>
		</NavigationContainer>
	);
};
