import type { Offer, StorePurchase } from "../../types/billing";

export type PurchaseResult =
  | { status: "purchased"; purchase: StorePurchase }
  | { status: "cancelled" | "pending" };

export type BillingErrorCode =
  "offline" | "unavailable" | "cancelled" | "failed";

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Each call rejects with a `BillingError`. The lists can include expired and revoked purchases. */
export type BillingService = {
  getOffers: () => Promise<Offer[]>;
  purchase: (productId: string) => Promise<PurchaseResult>;
  restore: () => Promise<StorePurchase[]>;
  currentEntitlements: () => Promise<StorePurchase[]>;
  /** Reports renewals, refunds and approvals. Returns a function that removes the listener. */
  addUpdateListener: (listener: () => void) => () => void;
};
