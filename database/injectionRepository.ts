import { MAX_DATE } from "../constants/limits";
import type {
  DosePeriod,
  InjectionSummary,
  PageQuery,
  SiteUsage,
} from "../types/entries";
import type { Injection, RecordedTime, SiteCode } from "../types/records";
import type { CalendarDate, DateRange } from "../types/time";
import type { SqlConnection } from "../types/sql";
import { selectRows, type Table, upsertRows } from "./table";

const TABLE: Table<Injection> = {
  name: "injections",
  columns: [
    "id",
    "medicineId",
    "takenAt",
    "utcOffsetMinutes",
    "occurrenceDate",
    "doseAmount",
    "doseUnit",
    "siteCode",
    "note",
    "createdAt",
    "updatedAt",
  ],
};

export const saveInjections = (
  connection: SqlConnection,
  injections: Injection[],
): Promise<void> => upsertRows(connection, TABLE, injections);

export const deleteInjection = async (
  connection: SqlConnection,
  id: string,
): Promise<void> => {
  await connection.runAsync("DELETE FROM injections WHERE id = ?", [id]);
};

/** Oldest first. */
export const listInjections = (
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<Injection[]> =>
  selectRows(
    connection,
    TABLE,
    "WHERE localDate BETWEEN ? AND ? ORDER BY localDate, takenAt, id",
    [startDate, endDate],
  );

/** Newest first. */
export const listInjectionPage = (
  connection: SqlConnection,
  { startDate, cursor, limit }: PageQuery,
): Promise<Injection[]> =>
  selectRows(
    connection,
    TABLE,
    `WHERE localDate >= ? AND (localDate, takenAt, id) < (?, ?, ?)
     ORDER BY localDate DESC, takenAt DESC, id DESC LIMIT ?`,
    [
      startDate,
      cursor?.date ?? MAX_DATE,
      cursor?.timestamp ?? "",
      cursor?.id ?? "",
      limit,
    ],
  );

/** Newest first, by instant. */
export const listLatestInjections = (
  connection: SqlConnection,
  limit: number,
): Promise<Injection[]> =>
  selectRows(
    connection,
    TABLE,
    "ORDER BY takenAt DESC, createdAt DESC LIMIT ?",
    [limit],
  );

export const countInjections = async (
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<number> => {
  const [row] = await connection.getAllAsync<{ rowCount: number }>(
    "SELECT count(*) AS rowCount FROM injections WHERE localDate BETWEEN ? AND ?",
    [startDate, endDate],
  );
  return row?.rowCount ?? 0;
};

/** Summarises all injections except `excludedId`. Each subquery is one index lookup. */
export const getInjectionSummary = async (
  connection: SqlConnection,
  excludedId = "",
): Promise<InjectionSummary> => {
  const [summary] = await connection.getAllAsync<InjectionSummary>(
    `SELECT (SELECT max(takenAt) FROM injections WHERE id != ?1) AS lastTakenAt,
       max(
         (SELECT max(localDate) FROM injections WHERE id != ?1),
         (SELECT ifnull(max(occurrenceDate), '') FROM injections WHERE occurrenceDate IS NOT NULL AND id != ?1)
       ) AS lastCountedDate`,
    [excludedId],
  );
  return summary ?? { lastTakenAt: null, lastCountedDate: null };
};

export const getSiteUsage = async (
  connection: SqlConnection,
): Promise<SiteUsage> => {
  const rows = await connection.getAllAsync<
    RecordedTime & { siteCode: SiteCode }
  >(
    `SELECT siteCode, takenAt, utcOffsetMinutes FROM injections WHERE rowid IN (
       SELECT (SELECT rowid FROM injections WHERE siteCode = sites.code ORDER BY takenAt DESC LIMIT 1) FROM sites
     )`,
    [],
  );
  return Object.fromEntries(
    rows.map(({ siteCode, ...recordedTime }) => [siteCode, recordedTime]),
  );
};

/** Returns the latest recorded date before `date`, or `null` if there is none. */
export const findInjectionDateBefore = async (
  connection: SqlConnection,
  date: CalendarDate,
): Promise<CalendarDate | null> => {
  const [row] = await connection.getAllAsync<{
    previousDate: CalendarDate | null;
  }>(
    "SELECT max(localDate) AS previousDate FROM injections WHERE localDate < ?",
    [date],
  );
  return row?.previousDate ?? null;
};

/**
 * Oldest first. Within one period, a shot's position among all shots and its position among shots
 * of the same dose differ by a constant, which identifies the period.
 */
export const listDosePeriods = (
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<DosePeriod[]> =>
  connection.getAllAsync<DosePeriod>(
    `SELECT medicineId, doseAmount, doseUnit,
       min(localDate) AS startDate, max(localDate) AS endDate, count(*) AS shotCount
     FROM (
       SELECT localDate, medicineId, doseAmount, doseUnit,
         row_number() OVER (ORDER BY localDate, takenAt, id) AS position,
         row_number() OVER (PARTITION BY medicineId, doseAmount, doseUnit ORDER BY localDate, takenAt, id) AS dosePosition
       FROM injections WHERE localDate BETWEEN ? AND ?
     )
     GROUP BY medicineId, doseAmount, doseUnit, position - dosePosition
     ORDER BY min(position)`,
    [startDate, endDate],
  );
