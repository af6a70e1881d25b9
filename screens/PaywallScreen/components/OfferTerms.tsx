import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { useFormatters } from "../../../hooks/useFormatters";
import type { Offer } from "../../../types/billing";

type Props = { offer: Offer };

export const OfferTerms = ({
  offer: { plan, displayPrice, trialDays },
}: Props) => {
  const { t } = useTranslation();
  const price = t(`plus.plans.${plan}.price`, {
    price: useFormatters().formatPrice(displayPrice),
  });
  const subscriptionTerms = trialDays
    ? t("plus.trialTerms", { count: trialDays, price })
    : t("plus.renewalTerms", { price });

  return (
    <AppText variant="caption" color="secondaryText" isCentered>
      {plan === "lifetime"
        ? t("plus.lifetimeTerms", { price })
        : subscriptionTerms}
    </AppText>
  );
};
