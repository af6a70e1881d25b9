// The shapes that modules/store-billing sends across the bridge. Instants are epoch milliseconds.
import { z } from "zod/v3";

export const productSchema = z.object({
  id: z.string(),
  displayPrice: z.string().min(1),
  introductoryOffer: z
    .object({
      isFreeTrial: z.boolean(),
      isEligible: z.boolean(),
      periodUnit: z.enum(["day", "week", "month", "year", "unknown"]),
      periodValue: z.number().int().positive(),
    })
    .optional(),
});

export const transactionSchema = z.object({
  productId: z.string(),
  isVerified: z.boolean(),
  isUpgraded: z.boolean().default(false),
  expiresAt: z.number().finite().optional(),
  gracePeriodExpiresAt: z.number().finite().optional(),
  revokedAt: z.number().finite().optional(),
});

export const purchaseResultSchema = z.union([
  z.object({ status: z.literal("purchased"), transaction: transactionSchema }),
  z.object({ status: z.enum(["cancelled", "pending"]) }),
]);

export const nativeErrorSchema = z.object({ code: z.string() });

export type StoreKitProduct = z.infer<typeof productSchema>;
export type StoreKitTransaction = z.infer<typeof transactionSchema>;
