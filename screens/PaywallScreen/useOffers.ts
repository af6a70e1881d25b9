import { useEffect, useState } from "react";
import { useEntitlementStore } from "../../hooks/useStores";
import type { OfferResult } from "../../store/entitlementStore";

/** `result` is `null` while the offers are loading. */
export const useOffers = (): {
  result: OfferResult | null;
  retry: () => void;
} => {
  const loadOffers = useEntitlementStore((state) => state.loadOffers);
  const [result, setResult] = useState<OfferResult | null>(null);

  useEffect(() => {
    if (result === null) void loadOffers().then(setResult);
  }, [result, loadOffers]);

  return { result, retry: () => setResult(null) };
};
