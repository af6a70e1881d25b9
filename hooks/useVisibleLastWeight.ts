import type { WeightEntry } from "../types/records";
import { useFirstVisibleDate } from "./usePlus";
import { useEntryStore } from "./useStores";

/** `null` if there is no weight, or if the last one is older than the free limit. */
export const useVisibleLastWeight = (): WeightEntry | null => {
  const firstVisibleDate = useFirstVisibleDate();
  return useEntryStore(({ lastWeight }) =>
    lastWeight && lastWeight.measuredAt >= firstVisibleDate ? lastWeight : null,
  );
};
