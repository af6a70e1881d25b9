import { createStore, type StoreApi } from "zustand";
import type { Database } from "../database/Database";
import {
  getSchedule,
  saveReminderRegistration,
} from "../database/scheduleRepository";
import { buildReminderContent } from "../services/reminders/reminderContent";
import type {
  PermissionStatus,
  ReminderScheduler,
} from "../services/reminders/ReminderScheduler";
import type { Localization } from "../utils/localization";
import { createTaskQueue } from "../utils/taskQueue";
import type { DeviceState } from "./deviceStore";
import type { EntryState } from "./entryStore";
import type { RoutineState } from "./routineStore";

type ReminderState = {
  /** `null` until the first sync has read it. */
  permission: PermissionStatus | null;
  hasSyncFailed: boolean;
  /** Makes the system's pending reminder match the stored state. Idempotent; never rejects. */
  syncReminder: () => Promise<void>;
  /** Shows the system prompt, then syncs. Never rejects. */
  requestPermission: () => Promise<void>;
};

type Dependencies = {
  database: Database;
  reminders: ReminderScheduler;
  deviceStore: StoreApi<DeviceState>;
  routineStore: StoreApi<RoutineState>;
  entryStore: StoreApi<EntryState>;
  localizationStore: StoreApi<Localization>;
};

/** Whether a reminder that is switched on cannot arrive. */
export const selectIsReminderBlocked = ({
  permission,
  hasSyncFailed,
}: ReminderState): boolean =>
  hasSyncFailed || permission === "denied" || permission === "undetermined";

export const createReminderStore = ({
  database,
  reminders,
  deviceStore,
  routineStore,
  entryStore,
  localizationStore,
}: Dependencies): StoreApi<ReminderState> =>
  createStore<ReminderState>((set, get) => {
    const enqueueTask = createTaskQueue();

    /** Resolves with the notification ID, or `null` if no reminder should be pending. */
    const applySchedule = async (timezone: string): Promise<string | null> => {
      const permission = await reminders.permissionStatus();
      set({ permission });
      const { schedule } = routineStore.getState();
      if (!schedule?.enabled || permission !== "granted") {
        await reminders.cancelAll();
        return null;
      }
      const content = buildReminderContent(
        entryStore.getState().latestInjections[0] ?? null,
        localizationStore.getState(),
      );
      return reminders.schedule(
        schedule.weekday,
        schedule.time,
        timezone,
        content,
      );
    };

    const storeRegistration = async (
      notificationId: string | null,
      timezone: string,
    ): Promise<void> => {
      const { schedule } = routineStore.getState();
      if (
        !schedule ||
        (schedule.notificationId === notificationId &&
          schedule.timezone === timezone)
      )
        return;
      const updatedSchedule = await database.write(async (connection) => {
        await saveReminderRegistration(connection, {
          notificationId,
          timezone,
        });
        return getSchedule(connection);
      });
      routineStore.setState({ schedule: updatedSchedule });
    };

    const runSync = async (): Promise<void> => {
      const { timeZone } = deviceStore.getState().settings;
      let notificationId: string | null = null;
      try {
        notificationId = await applySchedule(timeZone);
        set({ hasSyncFailed: false });
      } catch {
        set({ hasSyncFailed: true });
        // An earlier reminder could still be pending, with an outdated time or text.
        await Promise.allSettled([reminders.cancelAll()]);
      }
      // The reminder does not depend on this write, and the next sync repeats it.
      await Promise.allSettled([storeRegistration(notificationId, timeZone)]);
    };

    return {
      permission: null,
      hasSyncFailed: false,
      syncReminder: () => enqueueTask(runSync),
      requestPermission: async () => {
        await Promise.allSettled([
          reminders.requestPermission(
            localizationStore.getState().translator.t("notification.title"),
          ),
        ]);
        await get().syncReminder();
      },
    };
  });
