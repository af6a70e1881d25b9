import type { PLANS } from "../constants/billing";
import type { Timestamp } from "./time";

export type Plan = (typeof PLANS)[number];

export type Offer = {
  plan: Plan;
  productId: string;
  /** The price as the store formats it, with its currency. */
  displayPrice: string;
  /** `null` unless the product has a free trial and the user is eligible for it. */
  trialDays: number | null;
};

/** A signature-verified transaction, as last reported by the store. */
export type StorePurchase = {
  productId: string;
  expiresAt: Timestamp | null;
  isRevoked: boolean;
};

export type Entitlement = {
  plusActive: boolean;
  productId: string | null;
  expiresAt: Timestamp | null;
  lastCheckedAt: Timestamp;
};
