import { createStore, type StoreApi } from "zustand";
import { shallow } from "zustand/shallow";
import { toLocalDateTime } from "../domain/timeZone";
import type { DeviceService } from "../services/device/DeviceService";
import type { DeviceSettings } from "../types/preferences";
import type { CalendarDate } from "../types/time";

type DeviceSnapshot = {
  now: number;
  today: CalendarDate;
  settings: DeviceSettings;
};

export type DeviceState = DeviceSnapshot & {
  /** Reads the clock and the settings again, and returns the result. */
  refresh: () => DeviceSnapshot;
};

export const createDeviceStore = (
  device: DeviceService,
): StoreApi<DeviceState> => {
  const readSnapshot = (settings: DeviceSettings): DeviceSnapshot => {
    const now = device.getNow();
    return {
      now,
      today: toLocalDateTime(now, settings.timeZone).date,
      settings,
    };
  };

  return createStore<DeviceState>((set, get) => ({
    ...readSnapshot(device.getSettings()),
    refresh: () => {
      const settings = device.getSettings();
      // Unchanged settings keep their identity, so that subscribers do not run again.
      const snapshot = readSnapshot(
        shallow(settings, get().settings) ? get().settings : settings,
      );
      set(snapshot);
      return snapshot;
    },
  }));
};
