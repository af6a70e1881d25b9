import { getActivePlan } from "../domain/entitlement";
import { computeNextShot, type Occurrence } from "../domain/schedule";
import { selectNextSite } from "../domain/siteRotation";
import {
  buildWidgetSnapshot,
  type WidgetSnapshot,
} from "../services/widgets/widgetSnapshot";
import type { SiteCode } from "../types/records";
import type { Stores } from "./createStores";

export const selectNextShot = ({
  routineStore,
  entryStore,
  deviceStore,
}: Stores): Occurrence | null => {
  const { schedule } = routineStore.getState();
  return (
    schedule &&
    computeNextShot(
      schedule,
      entryStore.getState().injectionSummary,
      deviceStore.getState().settings.timeZone,
    )
  );
};

export const selectNextSiteCode = ({
  routineStore,
  entryStore,
}: Stores): SiteCode | null =>
  selectNextSite(
    routineStore.getState().sites,
    entryStore.getState().siteUsage,
  );

/** Returns `null` when there is no medicine, which the widgets show as "Set up". */
export const selectWidgetSnapshot = (stores: Stores): WidgetSnapshot | null => {
  const { lastWeight } = stores.entryStore.getState();
  const nextShot = selectNextShot(stores);
  const nextSite = selectNextSiteCode(stores);
  if (nextShot === null || nextSite === null) return null;

  const { entitlement } = stores.entitlementStore.getState();
  return buildWidgetSnapshot(
    {
      nextShot,
      nextSite,
      lastWeightKg: lastWeight?.valueKg ?? null,
      plusActive:
        getActivePlan(entitlement, stores.services.device.getNow()) !== null,
      plusExpiresAt: entitlement?.expiresAt ?? null,
    },
    stores.localizationStore.getState(),
  );
};
