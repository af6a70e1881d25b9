import { PLANS, PRODUCT_IDS } from "../../constants/billing";
import { DAYS_PER_WEEK } from "../../constants/units";
import { toTimestamp } from "../../domain/timeZone";
import type { StoreBillingModule } from "../../modules/store-billing";
import type { Offer, StorePurchase } from "../../types/billing";
import {
  BillingError,
  type BillingErrorCode,
  type BillingService,
} from "./BillingService";
import {
  nativeErrorSchema,
  productSchema,
  purchaseResultSchema,
  type StoreKitProduct,
  type StoreKitTransaction,
  transactionSchema,
} from "./storeKitSchemas";

const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

const ERROR_CODES: Record<string, BillingErrorCode> = {
  ERR_STORE_OFFLINE: "offline",
  ERR_STORE_CANCELLED: "cancelled",
};

// A month or year has no fixed number of days, so such a trial is left to the store's own sheet.
const getTrialDays = ({
  introductoryOffer: offer,
}: StoreKitProduct): number | null => {
  if (!offer?.isFreeTrial || !offer.isEligible) return null;
  if (offer.periodUnit === "day") return offer.periodValue;
  return offer.periodUnit === "week" ? offer.periodValue * DAYS_PER_WEEK : null;
};

const toOffers = (products: StoreKitProduct[]): Offer[] =>
  PLANS.flatMap((plan) =>
    products
      .filter((product) => product.id === PRODUCT_IDS[plan])
      .map((product) => ({
        plan,
        productId: product.id,
        displayPrice: product.displayPrice,
        trialDays: getTrialDays(product),
      })),
  );

// During the billing grace period, expiresAt is in the past and access lasts until the grace end.
const toPurchase = ({
  productId,
  expiresAt,
  gracePeriodExpiresAt,
  revokedAt,
  isUpgraded,
}: StoreKitTransaction): StorePurchase => ({
  productId,
  expiresAt:
    expiresAt === undefined
      ? null
      : toTimestamp(Math.max(expiresAt, gracePeriodExpiresAt ?? 0)),
  // An upgraded subscription was replaced by another product, even if its period has not ended.
  isRevoked: revokedAt !== undefined || isUpgraded,
});

const readPurchases = async (
  store: StoreBillingModule,
): Promise<StorePurchase[]> => {
  const transactions = transactionSchema
    .array()
    .parse(await store.getTransactions(ALL_PRODUCT_IDS));
  return transactions
    .filter((transaction) => transaction.isVerified)
    .map(toPurchase);
};

const toBillingError = (error: unknown): BillingError => {
  const nativeCode = nativeErrorSchema.safeParse(error).data?.code ?? "";
  return new BillingError(
    ERROR_CODES[nativeCode] ?? "failed",
    `StoreKit call failed: ${String(error)}`,
  );
};

/** `nativeModule` is `null` on Android, where every call rejects as "unavailable". */
export const createStoreKitBillingService = (
  nativeModule: StoreBillingModule | null,
): BillingService => {
  const callStore = async <Result>(
    call: (store: StoreBillingModule) => Promise<Result>,
  ): Promise<Result> => {
    if (nativeModule === null)
      throw new BillingError(
        "unavailable",
        "The StoreBilling module is not linked",
      );
    try {
      return await call(nativeModule);
    } catch (error) {
      throw toBillingError(error);
    }
  };

  return {
    getOffers: () =>
      callStore(async (store) =>
        toOffers(
          productSchema
            .array()
            .nonempty()
            .parse(await store.getProducts(ALL_PRODUCT_IDS)),
        ),
      ),
    purchase: (productId) =>
      callStore(async (store) => {
        const result = purchaseResultSchema.parse(
          await store.purchase(productId),
        );
        if (result.status !== "purchased") return result;
        if (!result.transaction.isVerified)
          throw new Error(
            `The transaction for ${productId} failed verification`,
          );
        return {
          status: "purchased",
          purchase: toPurchase(result.transaction),
        };
      }),
    restore: () =>
      callStore(async (store) => {
        await store.syncWithAppStore();
        return readPurchases(store);
      }),
    currentEntitlements: () => callStore(readPurchases),
    addUpdateListener: (listener) => {
      const subscription = nativeModule?.addListener(
        "onTransactionUpdate",
        listener,
      );
      return () => subscription?.remove();
    },
  };
};
