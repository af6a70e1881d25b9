import {
  createInjectionFixture,
  createScheduleFixture,
  createShotValuesFixture,
  createWeightFixture,
} from "../support/fixtures";
import { flushTasks, startStores } from "../support/testServices";

const readStoredSchedule = (stores) =>
  stores.connection.selectRows("SELECT * FROM schedules")[0];

const logShot = async (stores, instant, overrides) => {
  await stores.entryStore
    .getState()
    .saveShot(createShotValuesFixture(instant, overrides), null);
  await flushTasks();
};

const enterForeground = async (stores, changedSettings) => {
  stores.device.enterForeground(changedSettings);
  await flushTasks();
};

describe("the reminder", () => {
  test("is scheduled at launch, and names no medicine or dose", async () => {
    const { reminders } = await startStores();

    expect(reminders.pendingReminders).toEqual([
      {
        weekday: 3,
        time: "08:00",
        timezone: "Europe/London",
        title: "Weekly reminder",
        body: "No shot logged yet",
      },
    ]);
  });

  test("has its notificationId stored", async () => {
    expect(readStoredSchedule(await startStores()).notificationId).toBe(
      "weekly-reminder",
    );
  });

  test("stays pending after an early log, and states that shot", async () => {
    const stores = await startStores({ now: "2027-01-13T07:55Z" });
    await logShot(stores, "2027-01-13T07:55Z");

    expect(stores.reminders.pendingReminders).toMatchObject([
      { weekday: 3, body: "Last shot logged Wed 13 Jan, 07:55" },
    ]);
  });

  test("stops stating a shot once that shot is deleted", async () => {
    const record = createInjectionFixture("2027-01-06T08:00Z");
    const stores = await startStores({ data: { injections: [record] } });
    await stores.entryStore
      .getState()
      .deleteEntry({ kind: "injection", record });
    await flushTasks();

    expect(stores.reminders.pendingReminders[0].body).toBe(
      "No shot logged yet",
    );
  });

  test("is dismissed from the tray by logging", async () => {
    const stores = await startStores();
    stores.reminders.deliveredCount = 1;
    await logShot(stores, "2027-01-11T10:00Z");

    expect(stores.reminders.deliveredCount).toBe(0);
  });

  test("follows the language", async () => {
    const stores = await startStores();
    await stores.preferenceStore
      .getState()
      .updatePreferences({ language: "ar" });
    await flushTasks();

    expect(stores.reminders.pendingReminders[0].title).toBe("التذكير الأسبوعي");
  });

  test("keeps its wall-clock time after a time zone change", async () => {
    const stores = await startStores();
    await enterForeground(stores, { timeZone: "Asia/Dubai" });

    expect(stores.reminders.pendingReminders).toMatchObject([
      { time: "08:00", timezone: "Asia/Dubai" },
    ]);
  });

  test("stores the new time zone with the schedule", async () => {
    const stores = await startStores();
    await enterForeground(stores, { timeZone: "Asia/Dubai" });

    expect(readStoredSchedule(stores).timezone).toBe("Asia/Dubai");
  });

  test("is not scheduled without permission", async () => {
    const { reminders } = await startStores({ permission: "denied" });

    expect(reminders.calls).not.toContain("schedule");
  });

  test.each([
    ["permission is withdrawn", { permission: "denied" }],
    ["scheduling fails", { shouldFailScheduling: true }],
  ])("has no stored notificationId after %s", async (_cause, changes) => {
    const stores = await startStores();
    Object.assign(stores.reminders, changes);
    await enterForeground(stores);

    expect(readStoredSchedule(stores).notificationId).toBeNull();
  });

  test("is not pending while switched off", async () => {
    const { reminders } = await startStores({
      data: { schedule: createScheduleFixture({ enabled: false }) },
    });

    expect(reminders.pendingReminders).toEqual([]);
  });

  test("is not touched by a second sync while the first is still scheduling", async () => {
    const stores = await startStores();
    const schedule = jest
      .spyOn(stores.reminders, "schedule")
      .mockImplementation(() => new Promise(() => {}));

    await enterForeground(stores);
    await enterForeground(stores);

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test("ends in the last stored state when a slow sync overlaps a later one", async () => {
    const stores = await startStores();
    const schedule = stores.reminders.schedule.bind(stores.reminders);
    jest
      .spyOn(stores.reminders, "schedule")
      .mockImplementationOnce(async (...scheduleArguments) => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        return schedule(...scheduleArguments);
      });

    await enterForeground(stores);
    await stores.routineStore
      .getState()
      .updateSchedule({ weekday: 3, time: "08:00", enabled: false });
    await jest.advanceTimersByTimeAsync(1000);

    expect(stores.reminders.pendingReminders).toEqual([]);
  });
});

describe("the widget snapshot", () => {
  test("follows a logged shot", async () => {
    const stores = await startStores({ now: "2027-01-13T08:04Z" });
    await logShot(stores, "2027-01-13T08:04Z");

    expect(stores.widgets.snapshot).toMatchObject({
      nextShotAt: "2027-01-20T08:00:00Z",
      nextSite: "ABD_R",
    });
  });

  test("follows a site change", async () => {
    const stores = await startStores();
    await stores.routineStore.getState().updateSites(["ARM_L", "ARM_R"]);
    await flushTasks();

    expect(stores.widgets.snapshot.nextSite).toBe("ARM_L");
  });

  test("follows a time zone change", async () => {
    const stores = await startStores();
    await enterForeground(stores, { timeZone: "Asia/Dubai" });

    expect(stores.widgets.snapshot.nextShotAt).toBe("2027-01-13T04:00:00Z");
  });

  test("follows a purchase, with its expiry", async () => {
    const stores = await startStores();
    await stores.entitlementStore
      .getState()
      .purchasePlus("app.weekmark.plus.monthly");
    await flushTasks();

    expect(stores.widgets.snapshot).toMatchObject({
      plusActive: true,
      plusExpiresAt: "2027-02-10T10:00:00Z",
    });
  });

  test("holds the latest created of two weights on one date", async () => {
    const weights = [
      createWeightFixture("2027-01-11", 89, {
        id: "a",
        createdAt: "2027-01-11T09:00:00.000Z",
      }),
      createWeightFixture("2027-01-11", 90, {
        id: "b",
        createdAt: "2027-01-11T07:00:00.000Z",
      }),
    ];
    const { widgets } = await startStores({ data: { weights } });

    expect(widgets.snapshot.lastWeightKg).toBe(89);
  });

  test("is absent without a medicine", async () => {
    const { widgets } = await startStores({
      data: { medicines: [], schedule: null },
    });

    expect(widgets.snapshot).toBeNull();
  });
});

test("a failed sync does not fail a save", async () => {
  const stores = await startStores();
  stores.reminders.shouldFailScheduling = true;
  jest
    .spyOn(stores.reminders, "dismissDelivered")
    .mockRejectedValue(new Error("Injected failure"));
  jest
    .spyOn(stores.widgets, "publish")
    .mockRejectedValue(new Error("Injected failure"));

  await logShot(stores, "2027-01-11T10:00Z");

  expect(
    stores.connection.selectRows("SELECT takenAt FROM injections"),
  ).toEqual([{ takenAt: "2027-01-11T10:00:00.000Z" }]);
});
