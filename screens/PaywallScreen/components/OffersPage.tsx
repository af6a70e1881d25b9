import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ErrorText } from "../../../components/ErrorText";
import { Page } from "../../../components/pages/Page";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useEntitlementStore } from "../../../hooks/useStores";
import { useTheme } from "../../../hooks/useTheme";
import type {
  PurchaseOutcome,
  RestoreOutcome,
} from "../../../store/entitlementStore";
import type { Plan } from "../../../types/billing";
import { useOffers } from "../useOffers";
import { BenefitList } from "./BenefitList";
import { LegalLinks } from "./LegalLinks";
import { OfferList } from "./OfferList";
import { OfferTerms } from "./OfferTerms";
import { PendingPage } from "./PendingPage";

export const OffersPage = () => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { result, retry } = useOffers();
  const { purchasePlus, restorePurchases } = useEntitlementStore(
    (state) => state,
  );
  const [selectedPlan, setSelectedPlan] = useState<Plan>("annual");
  const [outcome, setOutcome] = useState<
    PurchaseOutcome | RestoreOutcome | null
  >(null);
  const { runTask, isRunning } = useAsyncAction();

  const offers = result && "offers" in result ? result.offers : [];
  const offer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  const isStoreUnavailable =
    result !== null && "error" in result && result.error === "unavailable";
  const isError =
    outcome !== null &&
    outcome !== "cancelled" &&
    outcome !== "pending" &&
    outcome !== "unlocked";

  const callStore = (
    call: () => Promise<PurchaseOutcome | RestoreOutcome>,
  ): Promise<void> =>
    runTask(async () => {
      setOutcome(null);
      setOutcome(await call());
    });

  if (outcome === "pending") return <PendingPage />;

  const purchaseLabel = t(
    offer?.trialDays ? "plus.startTrial" : "plus.purchase",
  );

  const checkout = (
    <>
      <ErrorText message={isError ? t(`plus.outcomes.${outcome}`) : null} />
      {offer && (
        <>
          <OfferTerms offer={offer} />
          <Button
            label={isRunning ? t("plus.waiting") : purchaseLabel}
            isBusy={isRunning}
            onPress={() => callStore(() => purchasePlus(offer.productId))}
          />
        </>
      )}
      <LegalLinks
        // With an offer, the purchase button shows the busy state.
        isBusy={isRunning && !offer}
        onRestore={
          isStoreUnavailable ? null : () => callStore(restorePurchases)
        }
      />
    </>
  );

  // The button always stays with its price and terms. With large text they would fill a fixed
  // footer, so all of them scroll.
  return (
    <Page title={t("plus.title")} footer={!isLargeText && checkout} isModal>
      <AppText color="secondaryText">{t("plus.alwaysFree")}</AppText>
      <BenefitList />
      <OfferList
        result={result}
        selectedOffer={offer}
        onSelect={setSelectedPlan}
        onRetry={retry}
      />
      {isLargeText && checkout}
    </Page>
  );
};
