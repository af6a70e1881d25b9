import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { excludeFromBackup } from "../modules/backup-exclusion";
import type { SqlConnection } from "../types/sql";

export const openDeviceConnection = async (): Promise<SqlConnection> => {
  // Excluded first, so that no health data is written to a directory that iCloud backs up.
  excludeFromBackup(defaultDatabaseDirectory);
  return openDatabaseAsync("weekmark.db");
};
