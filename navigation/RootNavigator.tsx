import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useMemo } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { OverlayLayer } from "../components/overlays/OverlayLayer";
import { usePreferenceStore, useRoutineStore } from "../hooks/useStores";
import { useTheme } from "../hooks/useTheme";
import { AboutScreen } from "../screens/AboutScreen";
import { BackupScreen } from "../screens/BackupScreen";
import { ExportScreen } from "../screens/ExportScreen";
import { MedicineScreen } from "../screens/MedicineScreen";
import { OnboardingScreen } from "../screens/OnboardingScreen";
import { PaywallScreen } from "../screens/PaywallScreen";
import { PrivacyScreen } from "../screens/PrivacyScreen";
import { ReminderScreen } from "../screens/ReminderScreen";
import { RestoreScreen } from "../screens/RestoreScreen";
import { ShotScreen } from "../screens/ShotScreen";
import { SitesScreen } from "../screens/SitesScreen";
import { WeightEntryScreen } from "../screens/WeightEntryScreen";
import type { RootRoutes } from "../types/navigation";
import { TabNavigator } from "./TabNavigator";
import { useExternalNavigation } from "./useExternalNavigation";

const Stack = createNativeStackNavigator<RootRoutes>();

const renderScreenLayout = ({ children }: { children: ReactElement }) => (
  <OverlayLayer>{children}</OverlayLayer>
);

export const RootNavigator = () => {
  const { colors, isDark, direction } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = usePreferenceStore(
    (state) => state.preferences.onboardingDone,
  );
  const hasRoutine = useRoutineStore((state) => state.schedule !== null);
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  useExternalNavigation(navigationRef);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
      },
    }),
    [colors, isDark],
  );

  // A route that is not listed is removed from the stack, which is how onboarding starts and ends.
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "fade" : "default",
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {hasRoutine ? (
              <>
                <Stack.Screen name="Medicine" component={MedicineScreen} />
                <Stack.Screen name="Reminder" component={ReminderScreen} />
                <Stack.Screen name="Sites" component={SitesScreen} />
              </>
            ) : (
              <Stack.Screen name="Setup" component={OnboardingScreen} />
            )}
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Group screenOptions={{ presentation: "modal" }}>
              <Stack.Screen name="Shot" component={ShotScreen} />
              <Stack.Screen name="WeightEntry" component={WeightEntryScreen} />
              <Stack.Screen name="Export" component={ExportScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen
          name="Restore"
          component={RestoreScreen}
          navigationKey={String(isOnboarded)}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
