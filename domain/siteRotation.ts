import { MIN_DATE } from "../constants/limits";
import { SITE_CODES } from "../constants/sites";
import type { SiteUsage } from "../types/entries";
import type { Site, SiteCode } from "../types/records";

export const createSites = (enabledCodes: readonly SiteCode[]): Site[] =>
  SITE_CODES.map((code, order) => ({
    code,
    order,
    enabled: enabledCodes.includes(code),
  }));

export const listEnabledSiteCodes = (sites: Site[]): SiteCode[] =>
  sites.filter((site) => site.enabled).map((site) => site.code);

/** Returns the least recently used enabled site. Unused sites come first; `order` breaks ties. */
export const selectNextSite = (
  sites: Site[],
  usage: SiteUsage,
): SiteCode | null => {
  const getLastUse = (site: Site): number =>
    Date.parse(usage[site.code]?.takenAt ?? MIN_DATE);
  const [nextSite] = sites
    .filter((site) => site.enabled)
    .sort(
      (first, second) =>
        getLastUse(first) - getLastUse(second) || first.order - second.order,
    );
  return nextSite?.code ?? null;
};
