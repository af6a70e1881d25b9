import { useMemo } from "react";
import { addMonths, getLaterDate } from "../domain/calendar";
import type { DateRange } from "../types/time";
import { useToday } from "./useCurrentTime";
import { useFirstVisibleDate } from "./usePlus";
import { useEntryStore } from "./useStores";

/** Returns the last `monthCount` months, or everything for `null`, within the free limit. */
export const useWeightRange = (monthCount: number | null): DateRange => {
  const today = useToday();
  const firstVisibleDate = useFirstVisibleDate();
  // After travelling west, the last weight can be dated later than today.
  const endDate = useEntryStore((state) =>
    getLaterDate(today, state.lastWeight?.measuredAt ?? today),
  );
  const startDate =
    monthCount === null
      ? firstVisibleDate
      : getLaterDate(firstVisibleDate, addMonths(today, -monthCount));
  return useMemo(() => ({ startDate, endDate }), [startDate, endDate]);
};
