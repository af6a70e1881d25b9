import { getMonthStart } from "../../domain/calendar";
import { getEntryKey } from "../../domain/entries";
import type { Entry } from "../../types/entries";
import type { CalendarDate } from "../../types/time";

export type ListItem =
  | { type: "month"; key: string; monthStart: CalendarDate; isFirst: boolean }
  | {
      type: "entry";
      key: string;
      entry: Entry;
      olderEntry: Entry | undefined;
      isFirst: boolean;
      isLast: boolean;
    };

/** Inserts a heading before each month of `entries`, which must be ordered newest first. */
export const buildListItems = (entries: Entry[]): ListItem[] => {
  const monthStarts = entries.map((entry) =>
    getMonthStart(getEntryKey(entry).date),
  );

  return entries.flatMap((entry, index): ListItem[] => {
    const monthStart = monthStarts[index] ?? "";
    const isFirst = monthStart !== monthStarts[index - 1];
    const isLast = monthStart !== monthStarts[index + 1];
    const item: ListItem = {
      type: "entry",
      key: `${entry.kind}-${entry.record.id}`,
      entry,
      olderEntry: entries[index + 1],
      isFirst,
      isLast,
    };
    return isFirst
      ? [
          { type: "month", key: monthStart, monthStart, isFirst: index === 0 },
          item,
        ]
      : [item];
  });
};
