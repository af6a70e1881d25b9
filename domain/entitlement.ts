import { PLANS, PRODUCT_IDS } from "../constants/billing";
import { FREE_HISTORY_WEEKS, MAX_DATE, MIN_DATE } from "../constants/limits";
import { DAYS_PER_WEEK } from "../constants/units";
import type { Entitlement, Plan, StorePurchase } from "../types/billing";
import type { CalendarDate } from "../types/time";
import { addDays } from "./calendar";
import { toTimestamp } from "./timeZone";

type Grant = Pick<Entitlement, "productId" | "expiresAt">;

export const findPlan = (productId: string | null): Plan | null =>
  PLANS.find((plan) => PRODUCT_IDS[plan] === productId) ?? null;

/** An unknown product, or a subscription without `expiresAt`, ends at instant 0. */
const getGrantEnd = ({ productId, expiresAt }: Grant): number => {
  const plan = findPlan(productId);
  if (plan === "lifetime") return Date.parse(MAX_DATE);
  return plan !== null && expiresAt !== null ? Date.parse(expiresAt) : 0;
};

export const getActivePlan = (
  entitlement: Entitlement | null,
  now: number,
): Plan | null =>
  entitlement?.plusActive && getGrantEnd(entitlement) > now
    ? findPlan(entitlement.productId)
    : null;

/**
 * Merges the store's `purchases` into `cache`. Only a revocation ends the cached product early:
 * while offline, StoreKit can omit a purchase, or its grace period, without an error.
 */
export const resolveEntitlement = (
  cache: Entitlement | null,
  purchases: StorePurchase[],
  now: number,
): Entitlement => {
  const grants: Grant[] = purchases.filter((purchase) => !purchase.isRevoked);
  const isCacheRevoked = purchases.some(
    (purchase) => purchase.isRevoked && purchase.productId === cache?.productId,
  );
  if (cache?.plusActive && !isCacheRevoked) grants.push(cache);

  const [longestGrant] = grants
    .filter((grant) => getGrantEnd(grant) > now)
    .sort((first, second) => getGrantEnd(second) - getGrantEnd(first));
  return {
    plusActive: longestGrant !== undefined,
    productId: longestGrant?.productId ?? null,
    expiresAt: longestGrant?.expiresAt ?? null,
    lastCheckedAt: toTimestamp(now),
  };
};

/** The free limit: entries dated before the returned date are stored but not shown. */
export const getFirstVisibleDate = (
  isPlus: boolean,
  today: CalendarDate,
): CalendarDate =>
  isPlus ? MIN_DATE : addDays(today, -FREE_HISTORY_WEEKS * DAYS_PER_WEEK);
