import type { Entry, EntryKey } from "../types/entries";
import type { Injection, WeightEntry } from "../types/records";
import { getRecordedDateTime } from "./timeZone";

export const getEntryKey = ({ kind, record }: Entry): EntryKey =>
  kind === "injection"
    ? {
        date: getRecordedDateTime(record).date,
        timestamp: record.takenAt,
        id: record.id,
      }
    : { date: record.measuredAt, timestamp: record.createdAt, id: record.id };

/** Merges both kinds, newest first, in the order of their `EntryKey`. */
export const mergeEntries = (
  injections: Injection[],
  weights: WeightEntry[],
): Entry[] => {
  const entries: Entry[] = [
    ...injections.map((record) => ({ kind: "injection" as const, record })),
    ...weights.map((record) => ({ kind: "weight" as const, record })),
  ];
  return entries
    .map((entry) => {
      const { date, timestamp, id } = getEntryKey(entry);
      return { entry, sortKey: `${date} ${timestamp} ${id}` };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({ entry }) => entry);
};
