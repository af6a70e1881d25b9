import { PLANS, PRODUCT_IDS } from "../../constants/billing";
import { DAY_MS } from "../../constants/units";
import { findPlan } from "../../domain/entitlement";
import { toTimestamp } from "../../domain/timeZone";
import {
  BillingError,
  type BillingService,
  type PurchaseResult,
} from "../../services/billing/BillingService";
import type { Offer, Plan, StorePurchase } from "../../types/billing";

export const BILLING_MODES = [
  "success",
  "cancelled",
  "pending",
  "failure",
  "slow",
  "offline",
  "unavailable",
] as const;

type BillingMode = (typeof BILLING_MODES)[number];

type KeyValueStorage = Pick<Storage, "getItem" | "setItem">;

const STORAGE_KEY = "fakeBilling.purchases";
const SLOW_RESPONSE_MS = 15_000;
const TRIAL_DAYS = 7;
const PRICES: Record<Plan, string> = {
  annual: "$19.99",
  monthly: "$2.99",
  lifetime: "$39.99",
};
const PERIOD_DAYS: Record<Plan, number | null> = {
  annual: 365,
  monthly: 30,
  lifetime: null,
};

/** An app store in memory. Purchases go to `storage`, so they survive a relaunch. */
export class FakeBillingService implements BillingService {
  mode: BillingMode = "success";
  /** While false, purchases are reported only after `restore()`, as on a new phone. */
  isAccountSynced = true;

  private pendingProductId: string | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValueStorage) {}

  async getOffers(): Promise<Offer[]> {
    await this.connect();
    const hasUsedTrial = this.readPurchases().some(
      (purchase) => purchase.productId === PRODUCT_IDS.annual,
    );
    return PLANS.map((plan) => ({
      plan,
      productId: PRODUCT_IDS[plan],
      displayPrice: PRICES[plan],
      trialDays: plan === "annual" && !hasUsedTrial ? TRIAL_DAYS : null,
    }));
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await this.connect();
    if (this.mode === "failure")
      throw new BillingError(
        "failed",
        `The purchase of ${productId} was declined`,
      );
    if (this.mode === "pending") this.pendingProductId = productId;
    if (this.mode === "pending" || this.mode === "cancelled")
      return { status: this.mode };
    return { status: "purchased", purchase: this.addPurchase(productId) };
  }

  async restore(): Promise<StorePurchase[]> {
    await this.connect();
    if (this.mode === "failure")
      throw new BillingError("failed", "The restore request was declined");
    this.isAccountSynced = true;
    return this.readPurchases();
  }

  async currentEntitlements(): Promise<StorePurchase[]> {
    await this.connect();
    return this.isAccountSynced ? this.readPurchases() : [];
  }

  addUpdateListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  addPurchase(productId: string): StorePurchase {
    const periodDays = PERIOD_DAYS[findPlan(productId) ?? "lifetime"];
    const expiresAt =
      periodDays === null
        ? null
        : toTimestamp(Date.now() + periodDays * DAY_MS);
    const purchase = { productId, expiresAt, isRevoked: false };
    this.writePurchases([
      ...this.readPurchases().filter((other) => other.productId !== productId),
      purchase,
    ]);
    return purchase;
  }

  approvePendingPurchase(): void {
    if (this.pendingProductId !== null) this.addPurchase(this.pendingProductId);
    this.notifyListeners();
  }

  refundPurchases(): void {
    this.writePurchases(
      this.readPurchases().map((purchase) => ({
        ...purchase,
        isRevoked: true,
      })),
    );
    this.notifyListeners();
  }

  clearPurchases(): void {
    this.writePurchases([]);
  }

  private async connect(): Promise<void> {
    if (this.mode === "offline" || this.mode === "unavailable")
      throw new BillingError(this.mode, `The store is ${this.mode}`);
    if (this.mode === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  private readPurchases(): StorePurchase[] {
    return JSON.parse(this.storage.getItem(STORAGE_KEY) ?? "[]");
  }

  private writePurchases(purchases: StorePurchase[]): void {
    this.storage.setItem(STORAGE_KEY, JSON.stringify(purchases));
  }
}
