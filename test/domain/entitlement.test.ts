import { PRODUCT_IDS } from "../../constants/billing";
import {
  getActivePlan,
  getFirstVisibleDate,
  resolveEntitlement,
} from "../../domain/entitlement";
import { NOW } from "../support/fixtures";

const NEXT_MONTH = "2027-02-11T10:00:00.000Z";
const LAST_MONTH = "2026-12-11T10:00:00.000Z";

const createPurchase = (plan, expiresAt = null, isRevoked = false) => ({
  productId: PRODUCT_IDS[plan] ?? plan,
  expiresAt,
  isRevoked,
});
const createCache = (plan, expiresAt = null) => ({
  plusActive: true,
  productId: PRODUCT_IDS[plan],
  expiresAt,
  lastCheckedAt: LAST_MONTH,
});

test.each([
  [
    "a current subscription unlocks",
    null,
    [createPurchase("monthly", NEXT_MONTH)],
    "monthly",
  ],
  [
    "an expired subscription does not unlock",
    null,
    [createPurchase("monthly", LAST_MONTH)],
    null,
  ],
  [
    "a subscription without expiresAt is invalid",
    null,
    [createPurchase("annual")],
    null,
  ],
  [
    "an unknown product does not unlock",
    null,
    [createPurchase("other.product", NEXT_MONTH)],
    null,
  ],
  [
    "lifetime wins over a subscription",
    null,
    [createPurchase("annual", NEXT_MONTH), createPurchase("lifetime")],
    "lifetime",
  ],
  [
    "a cached lifetime wins over a new subscription",
    createCache("lifetime"),
    [createPurchase("annual", NEXT_MONTH)],
    "lifetime",
  ],
  [
    "an empty list keeps the cache",
    createCache("monthly", NEXT_MONTH),
    [],
    "monthly",
  ],
  [
    "a report without its grace period keeps the cached grace end",
    createCache("monthly", NEXT_MONTH),
    [createPurchase("monthly", LAST_MONTH)],
    "monthly",
  ],
  [
    "a refund clears the cache",
    createCache("lifetime"),
    [createPurchase("lifetime", null, true)],
    null,
  ],
  [
    "a refund of one product leaves another",
    createCache("lifetime"),
    [
      createPurchase("lifetime", null, true),
      createPurchase("monthly", NEXT_MONTH),
    ],
    "monthly",
  ],
])("%s", (_title, cache, purchases, expectedPlan) => {
  const now = Date.parse(NOW);

  expect(getActivePlan(resolveEntitlement(cache, purchases, now), now)).toBe(
    expectedPlan,
  );
});

test.each([
  [-1, "monthly"],
  [0, null],
])("%i ms from expiresAt, the cached plan is %s", (offsetMs, expectedPlan) => {
  expect(
    getActivePlan(
      createCache("monthly", NEXT_MONTH),
      Date.parse(NEXT_MONTH) + offsetMs,
    ),
  ).toBe(expectedPlan);
});

test("a cached lifetime is honoured indefinitely", () => {
  expect(getActivePlan(createCache("lifetime"), Date.parse("2127-01-01"))).toBe(
    "lifetime",
  );
});

test("on 11 January 2027, the free tier starts at 19 October 2026", () => {
  expect(getFirstVisibleDate(false, "2027-01-11")).toBe("2026-10-19");
});
