import { createStore, type StoreApi } from "zustand";
import type { Database } from "../database/Database";
import { getEntitlement } from "../database/entitlementRepository";
import { readEntryOverview } from "../database/entryQueries";
import { saveMedicines } from "../database/medicineRepository";
import { UnsupportedSchemaError } from "../database/migrations";
import { savePreferences } from "../database/preferenceRepository";
import { saveSchedule } from "../database/scheduleRepository";
import { saveSites } from "../database/siteRepository";
import {
  deleteUserData,
  readRoutine,
  replaceUserData,
} from "../database/userData";
import type { OnboardingValues } from "../domain/forms/routineForms";
import { createMedicine } from "../domain/medicine";
import { createSchedule } from "../domain/schedule";
import { createSites } from "../domain/siteRotation";
import { toTimestamp } from "../domain/timeZone";
import type { AppServices } from "../services/AppServices";
import type { UserData } from "../types/records";
import type { SqlConnection, SqlTask } from "../types/sql";
import type { DeviceState } from "./deviceStore";
import type { EntitlementState } from "./entitlementStore";
import type { EntryState } from "./entryStore";
import { type PreferenceState, readPreferences } from "./preferenceStore";
import type { RoutineState } from "./routineStore";

/** Actions that load or replace the stored data as a whole. */
type DataState = {
  status: "loading" | "ready" | "failed" | "unsupportedSchema";
  /** Never rejects, and never erases anything; a failure sets `status`. */
  loadData: () => Promise<void>;
  completeOnboarding: (values: OnboardingValues) => Promise<void>;
  restoreData: (data: UserData) => Promise<void>;
  /** Rejects if nothing was deleted. Otherwise `isErased` tells whether each clean-up step ran. */
  deleteAllData: () => Promise<{ isErased: boolean }>;
};

type Dependencies = Pick<AppServices, "device" | "files" | "reminders"> & {
  database: Database;
  deviceStore: StoreApi<DeviceState>;
  preferenceStore: StoreApi<PreferenceState>;
  routineStore: StoreApi<RoutineState>;
  entryStore: StoreApi<EntryState>;
  entitlementStore: StoreApi<EntitlementState>;
};

export const createDataStore = (
  dependencies: Dependencies,
): StoreApi<DataState> => {
  const { database, device, files, reminders } = dependencies;
  const {
    deviceStore,
    preferenceStore,
    routineStore,
    entryStore,
    entitlementStore,
  } = dependencies;

  const readState = async (connection: SqlConnection) => ({
    preferences: await readPreferences(
      connection,
      deviceStore.getState().settings.regionCode,
    ),
    routine: await readRoutine(connection),
    overview: await readEntryOverview(connection),
  });

  const applyState = ({
    preferences,
    routine,
    overview,
  }: Awaited<ReturnType<typeof readState>>): void => {
    routineStore.setState(routine);
    entryStore.setState(({ revision }) => ({
      ...overview,
      revision: revision + 1,
    }));
    preferenceStore.setState({ preferences });
  };

  const commitChange = async (task: SqlTask<void>): Promise<void> =>
    applyState(
      await database.write(async (connection) => {
        await task(connection);
        return readState(connection);
      }),
    );

  return createStore<DataState>((set) => ({
    status: "loading",

    loadData: async () => {
      try {
        await database.open();
        entitlementStore.setState({
          entitlement: await database.read(getEntitlement),
        });
        applyState(await database.read(readState));
        set({ status: "ready" });
      } catch (error) {
        set({
          status:
            error instanceof UnsupportedSchemaError
              ? "unsupportedSchema"
              : "failed",
        });
      }
    },

    completeOnboarding: ({ weekday, time, siteCodes, ...medicineValues }) =>
      commitChange(async (connection) => {
        const { now, settings } = deviceStore.getState().refresh();
        const createdAt = toTimestamp(now);
        const medicine = createMedicine(
          medicineValues,
          device.createId(),
          createdAt,
        );
        const schedule = createSchedule({
          id: device.createId(),
          medicineId: medicine.id,
          weekday,
          time,
          timezone: settings.timeZone,
          createdAt,
        });
        await saveMedicines(connection, [medicine]);
        await saveSchedule(connection, schedule);
        await saveSites(connection, createSites(siteCodes));
        await savePreferences(connection, {
          ...preferenceStore.getState().preferences,
          onboardingDone: true,
          disclaimerAcceptedAt: createdAt,
        });
      }),

    // A backup can only come from an install that finished onboarding.
    restoreData: (data) =>
      commitChange((connection) =>
        replaceUserData(connection, {
          ...data,
          preferences: { ...data.preferences, onboardingDone: true },
        }),
      ),

    // The sync that follows the commit cancels the pending reminder and removes the widget file.
    deleteAllData: async () => {
      await commitChange(deleteUserData);
      const results = await Promise.allSettled([
        reminders.dismissDelivered(),
        files.deleteTemporaryFiles(),
        database.eraseDeletedContent(),
      ]);
      return {
        isErased: results.every((result) => result.status === "fulfilled"),
      };
    },
  }));
};
