import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales, Weekday } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, AppState, PixelRatio } from "react-native";
import { LANGUAGES } from "../../constants/preferences";
import { DAYS_PER_WEEK } from "../../constants/units";
import type { DeviceSettings } from "../../types/preferences";
import type { DeviceService } from "./DeviceService";

const getSettings = (): DeviceSettings => {
  const locales = getLocales();
  const [calendar] = getCalendars();
  const [language = "en"] = locales.flatMap((locale) =>
    LANGUAGES.filter((code) => code === locale.languageCode),
  );
  const firstWeekday = calendar.firstWeekday ?? Weekday.MONDAY;
  return {
    timeZone: calendar.timeZone ?? "UTC",
    languageTag: locales[0].languageTag,
    language,
    regionCode: locales[0].regionCode,
    decimalSeparator: locales[0].decimalSeparator ?? ".",
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization numbers weekdays from Sunday = 1; IsoWeekday from Monday = 1.
    firstWeekday:
      firstWeekday === Weekday.SUNDAY ? DAYS_PER_WEEK : firstWeekday - 1,
    fontScale: PixelRatio.getFontScale(),
  };
};

export const createExpoDeviceService = (): DeviceService => {
  void SplashScreen.preventAutoHideAsync();
  return {
    getNow: () => Date.now(),
    getSettings,
    createId: () => randomUUID(),
    addForegroundListener: (listener) => {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      });
      return () => subscription.remove();
    },
    setAppearance: (appearance) =>
      Appearance.setColorScheme(
        appearance === "system" ? "unspecified" : appearance,
      ),
    hideSplashScreen: () => SplashScreen.hide(),
  };
};
