import { useCallback, useState } from "react";
import { addMonths } from "../../domain/calendar";
import { useToday } from "../../hooks/useCurrentTime";
import { useEntryQuery } from "../../hooks/useEntryQuery";
import type { EntryReader } from "../../store/entryReader";
import type { DateRange } from "../../types/time";

/** A number is a count of months that ends today. */
export const PERIODS = [1, 3, "all", "custom"] as const;

export type Period = (typeof PERIODS)[number];

type ExportRange = {
  period: Period;
  setPeriod: (period: Period) => void;
  range: DateRange;
  setCustomRange: (range: DateRange) => void;
  /** `undefined` until the first count has loaded. */
  entryCount: number | undefined;
  hasCountFailed: boolean;
};

const DEFAULT_MONTH_COUNT = 3;

const queryEntryRange = (reader: EntryReader): Promise<DateRange | null> =>
  reader.getEntryRange();

export const useExportRange = (): ExportRange => {
  const today = useToday();
  const getRecentRange = (monthCount: number): DateRange => ({
    startDate: addMonths(today, -monthCount),
    endDate: today,
  });
  const [period, setPeriod] = useState<Period>(DEFAULT_MONTH_COUNT);
  const [customRange, setCustomRange] = useState(
    getRecentRange(DEFAULT_MONTH_COUNT),
  );
  const entryRange = useEntryQuery(queryEntryRange);

  const getRange = (): DateRange => {
    if (period === "custom") return customRange;
    return period === "all"
      ? (entryRange.data ?? getRecentRange(0))
      : getRecentRange(period);
  };
  const { startDate, endDate } = getRange();
  const count = useEntryQuery(
    useCallback(
      (reader: EntryReader) =>
        reader.countEntries("all", { startDate, endDate }),
      [startDate, endDate],
    ),
  );

  return {
    period,
    setPeriod,
    range: { startDate, endDate },
    setCustomRange,
    entryCount: count.data,
    hasCountFailed: count.hasFailed || entryRange.hasFailed,
  };
};
