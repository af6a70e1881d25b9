import { useNavigation } from "@react-navigation/native";
import { getActivePlan, getFirstVisibleDate } from "../domain/entitlement";
import type { Plan } from "../types/billing";
import type { CalendarDate } from "../types/time";
import { useToday } from "./useCurrentTime";
import { useDeviceStore, useEntitlementStore } from "./useStores";

/** `null` on the free tier. It follows the clock, so expiry takes effect while the app is open. */
export const useActivePlan = (): Plan | null => {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  return useDeviceStore((state) => getActivePlan(entitlement, state.now));
};

export const useFirstVisibleDate = (): CalendarDate =>
  getFirstVisibleDate(useActivePlan() !== null, useToday());

/** Returns a handler that opens Export, by way of the paywall on the free tier. */
export const useOpenExport = (): (() => void) => {
  const navigation = useNavigation();
  const isPlus = useActivePlan() !== null;
  return () =>
    isPlus
      ? navigation.navigate("Export")
      : navigation.navigate("Paywall", { nextRoute: "Export" });
};
