import type { Schedule } from "../types/records";
import type { SqlConnection } from "../types/sql";
import { selectRows, type Table, upsertRows } from "./table";

const TABLE: Table<Schedule> = {
  name: "schedules",
  columns: [
    "id",
    "medicineId",
    "weekday",
    "time",
    "enabled",
    "notificationId",
    "timezone",
    "createdAt",
    "effectiveFrom",
    "overdueAt",
  ],
  booleanColumns: ["enabled"],
};

type ReminderRegistration = Pick<Schedule, "notificationId" | "timezone">;

export const getSchedule = async (
  connection: SqlConnection,
): Promise<Schedule | null> => (await selectRows(connection, TABLE))[0] ?? null;

export const saveSchedule = (
  connection: SqlConnection,
  schedule: Schedule,
): Promise<void> => upsertRows(connection, TABLE, [schedule]);

/** Writes only these two columns, so that a sync cannot overwrite a concurrent schedule edit. */
export const saveReminderRegistration = async (
  connection: SqlConnection,
  { notificationId, timezone }: ReminderRegistration,
): Promise<void> => {
  await connection.runAsync(
    "UPDATE schedules SET notificationId = ?, timezone = ?",
    [notificationId, timezone],
  );
};
