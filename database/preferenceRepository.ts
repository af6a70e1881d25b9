import type { Preferences } from "../types/preferences";
import type { SqlConnection } from "../types/sql";
import { selectRows, type Table, upsertRows } from "./table";

const TABLE: Table<Preferences & { id: 1 }> = {
  name: "preferences",
  columns: [
    "id",
    "numerals",
    "language",
    "appearance",
    "weightUnit",
    "onboardingDone",
    "disclaimerAcceptedAt",
  ],
  booleanColumns: ["onboardingDone"],
};

export const getPreferences = async (
  connection: SqlConnection,
): Promise<Preferences | null> => {
  const [row] = await selectRows(connection, TABLE);
  if (!row) return null;
  const { id, ...preferences } = row;
  return preferences;
};

export const savePreferences = (
  connection: SqlConnection,
  preferences: Preferences,
): Promise<void> => upsertRows(connection, TABLE, [{ ...preferences, id: 1 }]);
