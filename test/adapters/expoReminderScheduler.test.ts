import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { createExpoReminderScheduler } from "../../services/reminders/expoReminderScheduler";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { WEEKLY: "weekly" },
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(() => null),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: "Weekly reminder", body: "No shot logged yet" };
const isAndroid = Platform.OS === "android";

const createScheduler = (now = "2027-01-11T10:00Z") =>
  createExpoReminderScheduler(() => Date.parse(now));

const getLastRequest = () =>
  Notifications.scheduleNotificationAsync.mock.lastCall[0];

test.each([
  [1, 2],
  [2, 3],
  [3, 4],
  [4, 5],
  [5, 6],
  [6, 7],
  [7, 1],
])(
  "ISO weekday %i is scheduled as Expo weekday %i",
  async (isoWeekday, expoWeekday) => {
    await createScheduler().schedule(
      isoWeekday,
      "20:05",
      "Europe/London",
      CONTENT,
    );

    expect(getLastRequest().trigger).toEqual({
      type: "weekly",
      channelId: "weekly-reminder",
      weekday: expoWeekday,
      hour: 20,
      minute: 5,
    });
  },
);

test("the request has a fixed identifier and the given text", async () => {
  await createScheduler().schedule(3, "08:00", "Europe/London", CONTENT);

  expect(getLastRequest()).toMatchObject({
    identifier: "weekly-reminder",
    content: CONTENT,
  });
});

test.each([
  [
    "an unchanged reminder within an hour of its time is left alone",
    "2027-01-13T08:05Z",
    CONTENT,
    1,
  ],
  [
    "a changed reminder within that hour is replaced",
    "2027-01-13T08:05Z",
    { ...CONTENT, body: "Last shot logged" },
    2,
  ],
  [
    "an unchanged reminder after that hour is registered again",
    "2027-01-13T09:05Z",
    CONTENT,
    2,
  ],
])("%s", async (_title, now, content, expectedCallCount) => {
  await createScheduler().schedule(3, "08:00", "Europe/London", CONTENT);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    getLastRequest(),
  ]);

  await createScheduler(now).schedule(3, "08:00", "Europe/London", content);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(
    expectedCallCount,
  );
});

test.each([
  [{ granted: true }, "granted"],
  [{ granted: false, canAskAgain: true, ios: { status: 3 } }, "granted"],
  [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the permission response %j is %s", async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createScheduler().permissionStatus()).toBe(expectedStatus);
});

test("a blocked channel counts as denied on Android only", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: 2,
  });

  expect(await createScheduler().permissionStatus()).toBe(
    isAndroid ? "denied" : "granted",
  );
});

test("the channel exists before the prompt on Android only", async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(
    () =>
      (channelCountAtPrompt =
        Notifications.setNotificationChannelAsync.mock.calls.length),
  );

  await createScheduler().requestPermission("Weekly reminder");

  expect(channelCountAtPrompt).toBe(isAndroid ? 1 : 0);
});

test("cancelAll cancels the scheduled notifications", async () => {
  await createScheduler().cancelAll();

  expect(
    Notifications.cancelAllScheduledNotificationsAsync,
  ).toHaveBeenCalledTimes(1);
});

test("dismissDelivered dismisses the delivered notifications", async () => {
  await createScheduler().dismissDelivered();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("a reminder is shown while the app is in the foreground", async () => {
  createScheduler();

  expect(
    await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(),
  ).toMatchObject({ shouldShowBanner: true });
});

test("the tap that launched the app is reported once and cleared", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});
  const listener = jest.fn();

  createScheduler().addTapListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test("the exact-alarm setting opens on Android 12 and later only", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(31);
  const sendIntent = jest.spyOn(Linking, "sendIntent").mockResolvedValue();

  await createScheduler().openExactAlarmSettings?.();

  expect(sendIntent.mock.calls).toEqual(
    isAndroid ? [["android.settings.REQUEST_SCHEDULE_EXACT_ALARM"]] : [],
  );
});
