import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesProvider } from "./context/ServicesContext";
import { SessionProvider } from "./context/SessionContext";
import { ThemeProvider } from "./context/ThemeContext";
import { ToastProvider } from "./context/ToastContext";
import { RootNavigator } from "./navigation/RootNavigator";
import { CrashScreen } from "./screens/common/CrashScreen";
import { createServices } from "./services/createServices";

preventAutoHideAsync();

export const App = ({ adapters, config }) => {
	const [services] = useState(() => createServices(adapters, config));

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<ServicesProvider services={services}>
						<I18nextProvider i18n={services.i18n}>
							<QueryClientProvider client={services.queryClient}>
								<ThemeProvider>
									<ErrorBoundary
										FallbackComponent={CrashScreen}
										onError={services.reportError}
									>
										<ToastProvider>
											<SessionProvider>
												<RootNavigator />
											</SessionProvider>
										</ToastProvider>
									</ErrorBoundary>
								</ThemeProvider>
							</QueryClientProvider>
						</I18nextProvider>
					</ServicesProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
};
