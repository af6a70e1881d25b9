import type { DeviceSettings, Preferences } from "../../types/preferences";

export type DeviceService = {
  getNow: () => number;
  getSettings: () => DeviceSettings;
  createId: () => string;
  /** Returns a function that removes the listener. */
  addForegroundListener: (listener: () => void) => () => void;
  /** Applies the preference to system surfaces such as the keyboard and the share sheet. */
  setAppearance: (appearance: Preferences["appearance"]) => void;
  hideSplashScreen: () => void;
};
