import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { ChoiceTile } from "../../../components/ChoiceTile";
import { LoadingState } from "../../../components/LoadingState";
import { Notice } from "../../../components/Notice";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useFormatters } from "../../../hooks/useFormatters";
import type { OfferResult } from "../../../store/entitlementStore";
import { SPACING } from "../../../theme/metrics";
import type { Offer, Plan } from "../../../types/billing";

type Props = {
  result: OfferResult | null;
  selectedOffer: Offer | undefined;
  onSelect: (plan: Plan) => void;
  onRetry: () => void;
};

const OfferError = ({
  error,
  onRetry,
}: Extract<OfferResult, { error: string }> & Pick<Props, "onRetry">) => {
  const { t } = useTranslation();
  const reason = error === "cancelled" ? "failed" : error;
  const title = t(`plus.offerErrors.${reason}.title`);
  useAnnouncement(title);

  return (
    <Notice
      icon={reason === "offline" ? "offline" : "store"}
      tone="warning"
      title={title}
      message={t(`plus.offerErrors.${reason}.message`)}
    >
      {reason !== "unavailable" && (
        <Button
          label={t("common.retry")}
          variant="card"
          size="medium"
          onPress={onRetry}
        />
      )}
    </Notice>
  );
};

export const OfferList = ({
  result,
  selectedOffer,
  onSelect,
  onRetry,
}: Props) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  if (result === null) return <LoadingState label={t("plus.loadingPrices")} />;
  if ("error" in result)
    return <OfferError error={result.error} onRetry={onRetry} />;

  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={t("plus.title")}
      style={styles.list}
    >
      {result.offers.map(({ plan, displayPrice, trialDays }) => (
        <ChoiceTile
          key={plan}
          title={t(`plus.plans.${plan}.title`)}
          detail={
            trialDays
              ? t("plus.trial", { count: trialDays })
              : t(`plus.plans.${plan}.detail`)
          }
          value={t(`plus.plans.${plan}.price`, {
            price: formatPrice(displayPrice),
          })}
          accessibilityRole="radio"
          isSelected={plan === selectedOffer?.plan}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.xs },
});
