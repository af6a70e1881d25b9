export const PLANS = ["annual", "monthly", "lifetime"] as const;

export const PRODUCT_IDS = {
  annual: "app.weekmark.plus.annual",
  monthly: "app.weekmark.plus.monthly",
  lifetime: "app.weekmark.plus.lifetime",
} as const;

export const OFFER_TIMEOUT_MS = 10_000;

export const TERMS_URL =
  "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/";
export const MANAGE_SUBSCRIPTION_URL =
  "https://apps.apple.com/account/subscriptions";
