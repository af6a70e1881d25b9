// Read-only queries that combine injections and weights.
import { MIN_DATE } from "../constants/limits";
import { mergeEntries } from "../domain/entries";
import type {
  Entry,
  EntryFilter,
  EntryOverview,
  PageQuery,
  WeightSeries,
} from "../types/entries";
import type { DateRange } from "../types/time";
import type { SqlConnection } from "../types/sql";
import {
  countInjections,
  findInjectionDateBefore,
  getInjectionSummary,
  getSiteUsage,
  listDosePeriods,
  listInjectionPage,
  listLatestInjections,
} from "./injectionRepository";
import {
  countWeights,
  listWeightPage,
  listWeightPoints,
} from "./weightRepository";

const LATEST_INJECTION_COUNT = 14;

export const readEntryOverview = async (
  connection: SqlConnection,
): Promise<EntryOverview> => ({
  latestInjections: await listLatestInjections(
    connection,
    LATEST_INJECTION_COUNT,
  ),
  injectionSummary: await getInjectionSummary(connection),
  siteUsage: await getSiteUsage(connection),
  lastWeight:
    (
      await listWeightPage(connection, {
        startDate: MIN_DATE,
        cursor: null,
        limit: 1,
      })
    )[0] ?? null,
});

export const listEntryPage = async (
  connection: SqlConnection,
  filter: EntryFilter,
  query: PageQuery,
): Promise<Entry[]> => {
  const injections =
    filter === "weights" ? [] : await listInjectionPage(connection, query);
  const weights =
    filter === "shots" ? [] : await listWeightPage(connection, query);
  return mergeEntries(injections, weights).slice(0, query.limit);
};

export const countEntries = async (
  connection: SqlConnection,
  filter: EntryFilter,
  range: DateRange,
): Promise<number> => {
  const injectionCount =
    filter === "weights" ? 0 : await countInjections(connection, range);
  const weightCount =
    filter === "shots" ? 0 : await countWeights(connection, range);
  return injectionCount + weightCount;
};

/** Returns the dates of the oldest and the newest entry, or `null` if there is none. */
export const getEntryRange = async (
  connection: SqlConnection,
): Promise<DateRange | null> => {
  const [range] = await connection.getAllAsync<DateRange>(
    `SELECT min(date) AS startDate, max(date) AS endDate FROM (
       SELECT min(localDate) AS date FROM injections
       UNION ALL SELECT max(localDate) FROM injections
       UNION ALL SELECT min(measuredAt) FROM weights
       UNION ALL SELECT max(measuredAt) FROM weights
     ) HAVING startDate IS NOT NULL`,
    [],
  );
  return range ?? null;
};

export const readWeightSeries = async (
  connection: SqlConnection,
  range: DateRange,
): Promise<WeightSeries> => {
  // The shot before the range tells whether the first shot in the range is a change.
  const previousDate = await findInjectionDateBefore(
    connection,
    range.startDate,
  );
  const periods = await listDosePeriods(connection, {
    ...range,
    startDate: previousDate ?? range.startDate,
  });
  return {
    range,
    points: await listWeightPoints(connection, range),
    doseChanges: periods.filter(
      ({ startDate }) => startDate >= range.startDate,
    ),
  };
};
