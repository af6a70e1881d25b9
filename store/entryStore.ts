import { createStore, type StoreApi } from "zustand";
import type { Database } from "../database/Database";
import { readEntryOverview } from "../database/entryQueries";
import {
  deleteInjection,
  saveInjections,
} from "../database/injectionRepository";
import { listMedicines, saveMedicines } from "../database/medicineRepository";
import { deleteWeight, saveWeights } from "../database/weightRepository";
import type { ShotValues } from "../domain/forms/shotForm";
import type { WeightValues } from "../domain/forms/weightForm";
import { requireActiveMedicine } from "../domain/medicine";
import { toTimestamp } from "../domain/timeZone";
import type { DeviceService } from "../services/device/DeviceService";
import type { ReminderScheduler } from "../services/reminders/ReminderScheduler";
import type { Entry, EntryOverview } from "../types/entries";
import type { Injection, WeightEntry } from "../types/records";
import type { SqlTask } from "../types/sql";
import type { RoutineState } from "./routineStore";

export type EntryState = EntryOverview & {
  /** Increases with each change to the entries, so that open queries run again. */
  revision: number;
  /** `original` is the entry being edited, or `null` for a new entry. */
  saveShot: (values: ShotValues, original: Injection | null) => Promise<void>;
  saveWeight: (
    values: WeightValues,
    original: WeightEntry | null,
  ) => Promise<void>;
  deleteEntry: (entry: Entry) => Promise<void>;
  undoDelete: (entry: Entry) => Promise<void>;
};

type Dependencies = {
  database: Database;
  device: DeviceService;
  reminders: ReminderScheduler;
  routineStore: StoreApi<RoutineState>;
};

export const createEntryStore = ({
  database,
  device,
  reminders,
  routineStore,
}: Dependencies): StoreApi<EntryState> =>
  createStore<EntryState>((set, get) => {
    // The overview is read inside the transaction, so the screen always agrees with the database.
    const commitChange = async <Result>(
      task: SqlTask<Result>,
    ): Promise<Result> => {
      const { result, overview } = await database.write(async (connection) => ({
        result: await task(connection),
        overview: await readEntryOverview(connection),
      }));
      set({ ...overview, revision: get().revision + 1 });
      return result;
    };

    return {
      latestInjections: [],
      injectionSummary: { lastTakenAt: null, lastCountedDate: null },
      siteUsage: {},
      lastWeight: null,
      revision: 0,

      saveShot: async (
        { recordedTime, updatesPrescribedDose, ...values },
        original,
      ) => {
        const updatedAt = toTimestamp(device.getNow());
        const getMedicine = () =>
          requireActiveMedicine(routineStore.getState().medicines);
        const identity = original ?? {
          id: device.createId(),
          medicineId: getMedicine().id,
          createdAt: updatedAt,
        };

        const medicines = await commitChange(async (connection) => {
          await saveInjections(connection, [
            { ...identity, ...values, ...recordedTime, updatedAt },
          ]);
          if (!updatesPrescribedDose) return null;
          const { doseAmount, doseUnit } = values;
          await saveMedicines(connection, [
            { ...getMedicine(), doseAmount, doseUnit, updatedAt },
          ]);
          return listMedicines(connection);
        });
        if (medicines) routineStore.setState({ medicines });
        // The shot is stored; a notification that stays in the tray must not fail the save.
        if (original === null)
          void Promise.allSettled([reminders.dismissDelivered()]);
      },

      saveWeight: (values, original) => {
        const identity = original ?? {
          id: device.createId(),
          createdAt: toTimestamp(device.getNow()),
        };
        return commitChange((connection) =>
          saveWeights(connection, [{ ...identity, ...values }]),
        );
      },

      deleteEntry: ({ kind, record }) =>
        commitChange((connection) =>
          kind === "injection"
            ? deleteInjection(connection, record.id)
            : deleteWeight(connection, record.id),
        ),

      undoDelete: ({ kind, record }) =>
        commitChange((connection) =>
          kind === "injection"
            ? saveInjections(connection, [record])
            : saveWeights(connection, [record]),
        ),
    };
  });
