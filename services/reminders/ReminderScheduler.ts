import type { ClockTime, IsoWeekday } from "../../types/time";

/** "undetermined" means that the system prompt can still be shown. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

export type ReminderContent = { title: string; body: string };

export type ReminderScheduler = {
  /** Replaces the one weekly reminder, and resolves with its notification ID. */
  schedule: (
    weekday: IsoWeekday,
    time: ClockTime,
    timezone: string,
    content: ReminderContent,
  ) => Promise<string>;
  cancelAll: () => Promise<void>;
  permissionStatus: () => Promise<PermissionStatus>;
  /** `channelName` labels the notification channel in Android's settings. */
  requestPermission: (channelName: string) => Promise<void>;
  dismissDelivered: () => Promise<void>;
  /** Also reports a tap that launched the app. Returns a function that removes the listener. */
  addTapListener: (listener: () => void) => () => void;
  openNotificationSettings: () => Promise<void>;
  /** `null` on systems that deliver reminders on time without a separate permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
};
