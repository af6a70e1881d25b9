import type { CalendarDate } from "../types/time";
import { useDeviceStore } from "./useStores";

/** Updates each minute and on foreground. */
export const useCurrentTime = (): number =>
  useDeviceStore((state) => state.now);

export const useToday = (): CalendarDate =>
  useDeviceStore((state) => state.today);

export const useTimeZone = (): string =>
  useDeviceStore((state) => state.settings.timeZone);
