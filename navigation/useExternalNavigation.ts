import {
  type NavigationContainerRefWithCurrent,
  StackActions,
} from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Linking } from "react-native";
import { URL_SCHEME } from "../constants/app";
import { isDue } from "../domain/schedule";
import { useStores } from "../hooks/useStores";
import { selectNextShot } from "../store/selectors";
import type { RootRoutes } from "../types/navigation";

type Destination = "Today" | "Shot" | "Paywall" | "Setup";

/** The URLs that targets/widgets opens. */
const DESTINATIONS_BY_URL: Record<string, Destination> = {
  [`${URL_SCHEME}://today`]: "Today",
  [`${URL_SCHEME}://plus`]: "Paywall",
  [`${URL_SCHEME}://setup`]: "Setup",
};

/** Opens the screen for a tapped reminder or widget, including one that launched the app. */
export const useExternalNavigation = (
  navigationRef: NavigationContainerRefWithCurrent<RootRoutes>,
): void => {
  const stores = useStores();

  const openDestination = (destination: Destination): void => {
    // Before onboarding has finished, it is already on screen.
    if (!stores.preferenceStore.getState().preferences.onboardingDone) return;
    const hasRoutine = stores.routineStore.getState().schedule !== null;
    if (destination === "Today" || (destination === "Setup" && hasRoutine)) {
      navigationRef.navigate("Tabs", { screen: "Today" }, { pop: true });
    } else if (
      destination === "Shot" &&
      navigationRef.getCurrentRoute()?.name === "Shot"
    ) {
      // A form left open since an earlier day is still prefilled with that day.
      navigationRef.dispatch(StackActions.replace("Shot"));
    } else {
      navigationRef.navigate(destination);
    }
  };

  const handleReminderTap = useEffectEvent((): void => {
    const { today } = stores.deviceStore.getState().refresh();
    const nextShot = selectNextShot(stores);
    openDestination(nextShot && isDue(nextShot, today) ? "Shot" : "Today");
  });

  const handleUrl = useEffectEvent((url: string | null): void => {
    const destination = DESTINATIONS_BY_URL[url ?? ""];
    if (destination) openDestination(destination);
  });

  useEffect(
    () => stores.services.reminders.addTapListener(() => handleReminderTap()),
    [stores],
  );

  useEffect(() => {
    void Linking.getInitialURL().then((url) => handleUrl(url));
    const subscription = Linking.addEventListener("url", ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);
};
