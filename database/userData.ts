// Operations that span every table except the entitlement cache.
import { MAX_DATE, MIN_DATE } from "../constants/limits";
import type { Routine, UserData } from "../types/records";
import type { SqlConnection } from "../types/sql";
import { listInjections, saveInjections } from "./injectionRepository";
import { listMedicines, saveMedicines } from "./medicineRepository";
import { getPreferences, savePreferences } from "./preferenceRepository";
import { getSchedule, saveSchedule } from "./scheduleRepository";
import { listSites, saveSites } from "./siteRepository";
import { listWeights, saveWeights } from "./weightRepository";

const ALL_DATES = { startDate: MIN_DATE, endDate: MAX_DATE };

// Referencing tables come before the tables that they reference.
const TABLE_NAMES = [
  "injections",
  "weights",
  "schedules",
  "medicines",
  "sites",
  "preferences",
];

export const readRoutine = async (
  connection: SqlConnection,
): Promise<Routine> => ({
  medicines: await listMedicines(connection),
  schedule: await getSchedule(connection),
  sites: await listSites(connection),
});

export const readUserData = async (
  connection: SqlConnection,
): Promise<UserData> => {
  const preferences = await getPreferences(connection);
  if (preferences === null)
    throw new Error(
      "The preferences table is empty; onboarding has not been completed",
    );
  return {
    preferences,
    ...(await readRoutine(connection)),
    injections: await listInjections(connection, ALL_DATES),
    weights: await listWeights(connection, ALL_DATES),
  };
};

export const deleteUserData = async (
  connection: SqlConnection,
): Promise<void> => {
  for (const tableName of TABLE_NAMES)
    await connection.execAsync(`DELETE FROM ${tableName}`);
};

export const replaceUserData = async (
  connection: SqlConnection,
  data: UserData,
): Promise<void> => {
  await deleteUserData(connection);
  await savePreferences(connection, data.preferences);
  await saveMedicines(connection, data.medicines);
  if (data.schedule) await saveSchedule(connection, data.schedule);
  await saveSites(connection, data.sites);
  await saveInjections(connection, data.injections);
  await saveWeights(connection, data.weights);
};
