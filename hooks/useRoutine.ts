import { useMemo } from "react";
import { findActiveMedicine } from "../domain/medicine";
import { computeNextShot, type Occurrence } from "../domain/schedule";
import { listEnabledSiteCodes, selectNextSite } from "../domain/siteRotation";
import type { Injection, Medicine, SiteCode } from "../types/records";
import { useTimeZone } from "./useCurrentTime";
import { useEntryStore, useRoutineStore } from "./useStores";

export const useActiveMedicine = (): Medicine | null =>
  useRoutineStore((state) => findActiveMedicine(state.medicines));

export const useLastInjection = (): Injection | null =>
  useEntryStore((state) => state.latestInjections[0] ?? null);

export const useEnabledSiteCodes = (): SiteCode[] =>
  listEnabledSiteCodes(useRoutineStore((state) => state.sites));

export const useNextShot = (): Occurrence | null => {
  const schedule = useRoutineStore((state) => state.schedule);
  const injectionSummary = useEntryStore((state) => state.injectionSummary);
  const timeZone = useTimeZone();
  return useMemo(
    () => schedule && computeNextShot(schedule, injectionSummary, timeZone),
    [schedule, injectionSummary, timeZone],
  );
};

export const useNextSite = (): SiteCode | null => {
  const sites = useRoutineStore((state) => state.sites);
  return useEntryStore((state) => selectNextSite(sites, state.siteUsage));
};
