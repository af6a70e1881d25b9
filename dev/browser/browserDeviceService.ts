import type { DeviceService } from "../../services/device/DeviceService";
import { createExpoDeviceService } from "../../services/device/expoDeviceService";

type LocaleWithWeekInfo = Intl.Locale & {
  getWeekInfo?: () => { firstDay: number };
};

/** Adds the settings that expo-localization does not report in a browser. */
export const createBrowserDeviceService = (
  fontScale: number,
): DeviceService => {
  const device = createExpoDeviceService();
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
  const uses24HourClock = !new Intl.DateTimeFormat(navigator.language, {
    hour: "numeric",
  }).resolvedOptions().hour12;
  const firstWeekday = locale.getWeekInfo?.().firstDay ?? 1;

  return {
    ...device,
    getSettings: () => ({
      ...device.getSettings(),
      uses24HourClock,
      firstWeekday,
      fontScale,
    }),
    setAppearance: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === "system" ? "light dark" : appearance;
    },
  };
};
