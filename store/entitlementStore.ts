import { createStore, type StoreApi } from "zustand";
import { OFFER_TIMEOUT_MS } from "../constants/billing";
import type { Database } from "../database/Database";
import { saveEntitlement } from "../database/entitlementRepository";
import { resolveEntitlement } from "../domain/entitlement";
import {
  BillingError,
  type BillingErrorCode,
  type BillingService,
} from "../services/billing/BillingService";
import type { DeviceService } from "../services/device/DeviceService";
import type { Entitlement, Offer, StorePurchase } from "../types/billing";
import { TimeoutError, applyTimeout } from "../utils/timeout";

export type OfferResult =
  { offers: Offer[] } | { error: BillingErrorCode | "timeout" };
export type PurchaseOutcome = "unlocked" | "pending" | BillingErrorCode;
export type RestoreOutcome = "unlocked" | "nothingToRestore" | BillingErrorCode;

/** No action rejects. A store error keeps the cached entitlement. */
export type EntitlementState = {
  entitlement: Entitlement | null;
  refreshEntitlement: () => Promise<void>;
  loadOffers: () => Promise<OfferResult>;
  purchasePlus: (productId: string) => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<RestoreOutcome>;
};

type Dependencies = {
  database: Database;
  device: DeviceService;
  billing: BillingService;
};

const getErrorCode = (error: unknown): BillingErrorCode =>
  error instanceof BillingError ? error.code : "failed";

export const createEntitlementStore = ({
  database,
  device,
  billing,
}: Dependencies): StoreApi<EntitlementState> =>
  createStore<EntitlementState>((set, get) => {
    /** Returns whether Plus is active afterwards. */
    const applyPurchases = async (
      purchases: StorePurchase[],
    ): Promise<boolean> => {
      const entitlement = resolveEntitlement(
        get().entitlement,
        purchases,
        device.getNow(),
      );
      set({ entitlement });
      // The store is the source of truth: a failed cache write must not undo a paid purchase, and
      // the next refresh repeats the write.
      await Promise.allSettled([
        database.write((connection) =>
          saveEntitlement(connection, entitlement),
        ),
      ]);
      return entitlement.plusActive;
    };

    return {
      entitlement: null,

      refreshEntitlement: async () => {
        const purchases = await billing.currentEntitlements().catch(() => null);
        if (purchases) await applyPurchases(purchases);
      },

      loadOffers: async () => {
        try {
          return {
            offers: await applyTimeout(billing.getOffers(), OFFER_TIMEOUT_MS),
          };
        } catch (error) {
          return {
            error:
              error instanceof TimeoutError ? "timeout" : getErrorCode(error),
          };
        }
      },

      purchasePlus: async (productId) => {
        try {
          const result = await billing.purchase(productId);
          if (result.status !== "purchased") return result.status;
          return (await applyPurchases([result.purchase]))
            ? "unlocked"
            : "failed";
        } catch (error) {
          return getErrorCode(error);
        }
      },

      restorePurchases: async () => {
        try {
          return (await applyPurchases(await billing.restore()))
            ? "unlocked"
            : "nothingToRestore";
        } catch (error) {
          return getErrorCode(error);
        }
      },
    };
  });
