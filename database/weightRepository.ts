import { MAX_DATE } from "../constants/limits";
import type { PageQuery, WeightPoint } from "../types/entries";
import type { WeightEntry } from "../types/records";
import type { DateRange } from "../types/time";
import type { SqlConnection } from "../types/sql";
import { selectRows, type Table, upsertRows } from "./table";

const TABLE: Table<WeightEntry> = {
  name: "weights",
  columns: ["id", "measuredAt", "valueKg", "note", "createdAt"],
};

const CHART_BUCKET_COUNT = 100;

export const saveWeights = (
  connection: SqlConnection,
  weights: WeightEntry[],
): Promise<void> => upsertRows(connection, TABLE, weights);

export const deleteWeight = async (
  connection: SqlConnection,
  id: string,
): Promise<void> => {
  await connection.runAsync("DELETE FROM weights WHERE id = ?", [id]);
};

/** Oldest first. */
export const listWeights = (
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<WeightEntry[]> =>
  selectRows(
    connection,
    TABLE,
    "WHERE measuredAt BETWEEN ? AND ? ORDER BY measuredAt, createdAt, id",
    [startDate, endDate],
  );

/** Newest first. */
export const listWeightPage = (
  connection: SqlConnection,
  { startDate, cursor, limit }: PageQuery,
): Promise<WeightEntry[]> =>
  selectRows(
    connection,
    TABLE,
    `WHERE measuredAt >= ? AND (measuredAt, createdAt, id) < (?, ?, ?)
     ORDER BY measuredAt DESC, createdAt DESC, id DESC LIMIT ?`,
    [
      startDate,
      cursor?.date ?? MAX_DATE,
      cursor?.timestamp ?? "",
      cursor?.id ?? "",
      limit,
    ],
  );

export const countWeights = async (
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<number> => {
  const [row] = await connection.getAllAsync<{ rowCount: number }>(
    "SELECT count(*) AS rowCount FROM weights WHERE measuredAt BETWEEN ? AND ?",
    [startDate, endDate],
  );
  return row?.rowCount ?? 0;
};

/**
 * Returns a bounded number of real entries for a chart, oldest first: the first, the last, and the
 * lowest and highest of each time bucket. A short range has one bucket for each date.
 */
export const listWeightPoints = (
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<WeightPoint[]> =>
  connection.getAllAsync<WeightPoint>(
    `WITH
       bucketSize AS (
         SELECT CAST((julianday(?2) - julianday(min(measuredAt))) / ${CHART_BUCKET_COUNT} AS INTEGER) + 1 AS dayCount
         FROM weights WHERE measuredAt BETWEEN ?1 AND ?2
       ),
       inRange AS NOT MATERIALIZED (
         SELECT measuredAt, createdAt, id, valueKg,
           CAST(julianday(measuredAt) AS INTEGER) / (SELECT dayCount FROM bucketSize) AS bucket
         FROM weights WHERE measuredAt BETWEEN ?1 AND ?2
       )
     SELECT measuredAt, valueKg FROM (
       SELECT measuredAt, createdAt, id, min(valueKg) AS valueKg FROM inRange GROUP BY bucket
       UNION SELECT measuredAt, createdAt, id, max(valueKg) FROM inRange GROUP BY bucket
       UNION SELECT * FROM (SELECT measuredAt, createdAt, id, valueKg FROM inRange ORDER BY 1, 2, 3 LIMIT 1)
       UNION SELECT * FROM (SELECT measuredAt, createdAt, id, valueKg FROM inRange ORDER BY 1 DESC, 2 DESC, 3 DESC LIMIT 1)
     )
     ORDER BY measuredAt, createdAt, id`,
    [startDate, endDate],
  );
