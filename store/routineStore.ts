import { createStore, type StoreApi } from "zustand";
import type { Database } from "../database/Database";
import { getInjectionSummary } from "../database/injectionRepository";
import { saveMedicines } from "../database/medicineRepository";
import { saveSchedule } from "../database/scheduleRepository";
import { saveSites } from "../database/siteRepository";
import { readRoutine } from "../database/userData";
import type { MedicineValues } from "../domain/forms/routineForms";
import { createMedicine, requireActiveMedicine } from "../domain/medicine";
import {
  changeWeeklyTime,
  requireSchedule,
  type ScheduleValues,
} from "../domain/schedule";
import { createSites } from "../domain/siteRotation";
import { toTimestamp } from "../domain/timeZone";
import type { DeviceService } from "../services/device/DeviceService";
import type { Routine, SiteCode } from "../types/records";
import type { SqlTask } from "../types/sql";

export type RoutineState = Routine & {
  /** Edits the active medicine. Past entries keep their dose and show the corrected name. */
  updateMedicine: (values: MedicineValues) => Promise<void>;
  /** Deactivates the active medicine and starts a new one. Past entries keep their medicine. */
  replaceMedicine: (values: MedicineValues) => Promise<void>;
  updateSchedule: (values: ScheduleValues) => Promise<void>;
  updateSites: (enabledCodes: SiteCode[]) => Promise<void>;
};

type Dependencies = { database: Database; device: DeviceService };

export const createRoutineStore = ({
  database,
  device,
}: Dependencies): StoreApi<RoutineState> =>
  createStore<RoutineState>((set, get) => {
    const commitChange = async (task: SqlTask<void>): Promise<void> =>
      set(
        await database.write(async (connection) => {
          await task(connection);
          return readRoutine(connection);
        }),
      );

    return {
      medicines: [],
      schedule: null,
      sites: [],

      updateMedicine: (values) =>
        commitChange((connection) =>
          saveMedicines(connection, [
            {
              ...requireActiveMedicine(get().medicines),
              ...values,
              updatedAt: toTimestamp(device.getNow()),
            },
          ]),
        ),

      replaceMedicine: (values) =>
        commitChange(async (connection) => {
          const medicine = createMedicine(
            values,
            device.createId(),
            toTimestamp(device.getNow()),
          );
          const previous = {
            ...requireActiveMedicine(get().medicines),
            active: false,
            updatedAt: medicine.createdAt,
          };
          await saveMedicines(connection, [previous, medicine]);
          await saveSchedule(connection, {
            ...requireSchedule(get().schedule),
            medicineId: medicine.id,
          });
        }),

      updateSchedule: ({ enabled, ...weeklyTime }) =>
        commitChange(async (connection) => {
          const injections = await getInjectionSummary(connection);
          const schedule = changeWeeklyTime(
            requireSchedule(get().schedule),
            weeklyTime,
            injections,
            device.getNow(),
            device.getSettings().timeZone,
          );
          await saveSchedule(connection, { ...schedule, enabled });
        }),

      updateSites: (enabledCodes) =>
        commitChange((connection) =>
          saveSites(connection, createSites(enabledCodes)),
        ),
    };
  });
