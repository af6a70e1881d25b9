import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { DAYS_PER_WEEK, HOUR_MS } from "../../constants/units";
import { findOccurrenceAfter } from "../../domain/schedule";
import { splitClockTime } from "../../domain/timeZone";
import type { PermissionStatus, ReminderScheduler } from "./ReminderScheduler";

const REMINDER_ID = "weekly-reminder";
const REMINDER_CHANNEL_ID = "weekly-reminder";
const ANDROID_12_API_LEVEL = 31;
/** Without the exact-alarm permission, Android delivers an alarm up to this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

const registerChannel = async (name: string): Promise<void> => {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const isChannelBlocked = async (): Promise<boolean> => {
  if (Platform.OS !== "android") return false;
  const channel =
    await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
};

const getPermissionStatus = async (): Promise<PermissionStatus> => {
  const { granted, canAskAgain, ios } =
    await Notifications.getPermissionsAsync();
  if (
    granted ||
    ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  ) {
    return (await isChannelBlocked()) ? "denied" : "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
};

const isScheduled = async (signature: string): Promise<boolean> => {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.some(({ content }) => content.data?.signature === signature);
};

const addTapListener = (listener: () => void): (() => void) => {
  const handleTap = (): void => {
    Notifications.clearLastNotificationResponse();
    listener();
  };
  const launchResponse = Notifications.getLastNotificationResponse();
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleTap);
  if (launchResponse) handleTap();
  return () => subscription.remove();
};

export const createExpoReminderScheduler = (
  getNow: () => number,
): ReminderScheduler => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting =
    Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    schedule: async (weekday, time, timezone, content) => {
      const signature = JSON.stringify([weekday, time, timezone, content]);
      const now = getNow();
      // Rescheduling an unchanged reminder would cancel an alarm that is late but still pending.
      const mayBeLate =
        findOccurrenceAfter(
          { weekday, time },
          now - MAX_DELIVERY_DELAY_MS,
          timezone,
        ).dueAt <= now;
      if (mayBeLate && (await isScheduled(signature))) return REMINDER_ID;

      await registerChannel(content.title);
      return Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { ...content, sound: true, data: { signature } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
          channelId: REMINDER_CHANNEL_ID,
          // expo-notifications numbers weekdays from Sunday = 1; IsoWeekday from Monday = 1.
          weekday: (weekday % DAYS_PER_WEEK) + 1,
          ...splitClockTime(time),
        },
      });
    },
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    permissionStatus: getPermissionStatus,
    requestPermission: async (channelName) => {
      // Android shows the prompt only once a channel exists.
      await registerChannel(channelName);
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
    },
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    addTapListener,
    openNotificationSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting
      ? () =>
          Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
      : null,
  };
};
