import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import type { IconName } from "../components/icons";
import { HistoryScreen } from "../screens/HistoryScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { TodayScreen } from "../screens/TodayScreen";
import { WeightScreen } from "../screens/WeightScreen";
import { SIZE, SPACING } from "../theme/metrics";
import type { TabRoutes } from "../types/navigation";

const Tab = createBottomTabNavigator<TabRoutes>();

const createTabOptions = (
  label: string,
  icon: IconName,
): BottomTabNavigationOptions => ({
  title: label,
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused }) => (
    <Icon name={icon} size="lg" color={focused ? "accent" : "secondaryText"} />
  ),
  tabBarLabel: ({ focused }) => (
    <AppText
      variant={focused ? "gridLabelStrong" : "gridLabel"}
      color={focused ? "accent" : "secondaryText"}
      isCentered
    >
      {label}
    </AppText>
  ),
});

export const TabNavigator = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          height: SIZE.tabBar + insets.bottom,
          paddingTop: SPACING.xxs,
          borderTopWidth: 0,
          elevation: 0,
        },
      }}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions(t("today.title"), "home")}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t("history.title"), "history")}
      />
      <Tab.Screen
        name="Weight"
        component={WeightScreen}
        options={createTabOptions(t("weight.title"), "trend")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t("settings.title"), "settings")}
      />
    </Tab.Navigator>
  );
};
