import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { GuestState } from "../components/EmptyState";
import { Screen, ScrollContent } from "../components/Screen";
import { ToastHost } from "../components/ToastHost";
import { useSession } from "../context/SessionContext";

/** Gives each screen its own sheets and toast, because a native modal covers those of its parent. */
export const ScreenLayout = ({ requiresUser, children }) => {
	const { t } = useTranslation();
	const { user } = useSession();

	const signInPrompt = (
		<Screen>
			<ScrollContent>
				<GuestState icon="lock-closed-outline" title={t("auth.required")} />
			</ScrollContent>
		</Screen>
	);

	return (
		<GestureHandlerRootView>
			<BottomSheetModalProvider>
				{requiresUser && !user ? signInPrompt : children}
			</BottomSheetModalProvider>
			<ToastHost />
		</GestureHandlerRootView>
	);
};
