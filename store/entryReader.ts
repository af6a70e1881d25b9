import type { Database } from "../database/Database";
import {
  countEntries,
  getEntryRange,
  listEntryPage,
  readWeightSeries,
} from "../database/entryQueries";
import { getInjectionSummary } from "../database/injectionRepository";
import { listWeightPoints } from "../database/weightRepository";
import type {
  Entry,
  EntryFilter,
  InjectionSummary,
  PageQuery,
  WeightPoint,
  WeightSeries,
} from "../types/entries";
import type { DateRange } from "../types/time";

/** Reads that screens run on demand, because their results grow with the history. */
export type EntryReader = {
  listPage: (filter: EntryFilter, query: PageQuery) => Promise<Entry[]>;
  countEntries: (filter: EntryFilter, range: DateRange) => Promise<number>;
  getEntryRange: () => Promise<DateRange | null>;
  listWeightPoints: (range: DateRange) => Promise<WeightPoint[]>;
  getWeightSeries: (range: DateRange) => Promise<WeightSeries>;
  getInjectionSummary: (excludedId: string) => Promise<InjectionSummary>;
};

export const createEntryReader = (database: Database): EntryReader => ({
  listPage: (filter, query) =>
    database.read((connection) => listEntryPage(connection, filter, query)),
  countEntries: (filter, range) =>
    database.read((connection) => countEntries(connection, filter, range)),
  getEntryRange: () => database.read(getEntryRange),
  listWeightPoints: (range) =>
    database.read((connection) => listWeightPoints(connection, range)),
  getWeightSeries: (range) =>
    database.read((connection) => readWeightSeries(connection, range)),
  getInjectionSummary: (excludedId) =>
    database.read((connection) => getInjectionSummary(connection, excludedId)),
});
