import type { NavigatorScreenParams } from "@react-navigation/native";
import type { Injection, WeightEntry } from "./records";

export type TabRoutes = {
  Today: undefined;
  History: undefined;
  Weight: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Onboarding again, for stored data that has no active medicine. */
  Setup: undefined;
  /** Logs a new shot, or edits `injection`. */
  Shot: { injection: Injection } | undefined;
  /** Adds a weight, or edits `weight`. */
  WeightEntry: { weight: WeightEntry } | undefined;
  Medicine: undefined;
  Reminder: undefined;
  Sites: undefined;
  Backup: undefined;
  Restore: undefined;
  About: undefined;
  Privacy: undefined;
  Export: undefined;
  /** `nextRoute` replaces the paywall once Plus is unlocked. */
  Paywall: { nextRoute: "Export" } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
