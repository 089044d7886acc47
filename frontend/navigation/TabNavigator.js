import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../components/Icon";
import { useSession } from "../context/SessionContext";
import { useTheme } from "../context/ThemeContext";
import { useAccountCounts } from "../hooks/useAccount";
import { AccountScreen } from "../screens/account/AccountScreen";
import { DiscoverScreen } from "../screens/discover/DiscoverScreen";
import { GarageScreen } from "../screens/garage/GarageScreen";
import { MarketScreen } from "../screens/market/MarketScreen";
import { SavedScreen } from "../screens/saved/SavedScreen";

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

export const TabNavigator = () => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { bottom } = useSafeAreaInsets();
	const { user } = useSession();
	const { unreadMessageCount } = useAccountCounts();

	const buildOptions = (title, icon, tabBarBadge) => ({
		title,
		tabBarBadge,
		tabBarAccessibilityLabel: title,
		tabBarIcon: ({ focused }) => (
			<Icon
				name={focused ? icon : `${icon}-outline`}
				size={24}
				color={focused ? "primaryText" : "textVariant"}
			/>
		),
	});

	return (
		<Tab.Navigator
			initialRouteName={user ? "Garage" : "Discover"}
			screenOptions={{
				headerShown: false,
				tabBarActiveTintColor: colors.primaryText,
				tabBarInactiveTintColor: colors.textVariant,
				tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
				tabBarLabelStyle: styles.label,
				tabBarAllowFontScaling: false,
				tabBarBadgeStyle: { backgroundColor: colors.primary, color: colors.onPrimary },
			}}
		>
			<Tab.Screen
				name="Discover"
				component={DiscoverScreen}
				options={buildOptions(t("discover.title"), "compass")}
			/>
			<Tab.Screen
				name="Garage"
				component={GarageScreen}
				options={buildOptions(t("garage.title"), "car-sport")}
			/>
			<Tab.Screen
				name="Market"
				component={MarketScreen}
				options={buildOptions(
					t("market.title"),
					"pricetags",
					unreadMessageCount || undefined,
				)}
			/>
			<Tab.Screen
				name="Saved"
				component={SavedScreen}
				options={buildOptions(t("saved.title"), "heart")}
			/>
			<Tab.Screen
				name="Account"
				component={AccountScreen}
				options={buildOptions(t("account.title"), "person-circle")}
			/>
		</Tab.Navigator>
	);
};

const styles = StyleSheet.create({
	label: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
});
