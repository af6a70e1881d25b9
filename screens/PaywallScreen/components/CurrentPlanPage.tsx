import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/pages/Page";
import { MANAGE_SUBSCRIPTION_URL } from "../../../constants/billing";
import { toLocalDateTime } from "../../../domain/timeZone";
import { useTimeZone } from "../../../hooks/useCurrentTime";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOpenLink } from "../../../hooks/useOpenLink";
import { useEntitlementStore } from "../../../hooks/useStores";
import type { Plan } from "../../../types/billing";
import { BenefitList } from "./BenefitList";

type Props = { plan: Plan };

export const CurrentPlanPage = ({ plan }: Props) => {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const openLink = useOpenLink();
  const timeZone = useTimeZone();
  const expiresAt = useEntitlementStore(
    (state) => state.entitlement?.expiresAt,
  );
  const isSubscription = plan !== "lifetime";

  const message =
    isSubscription && expiresAt
      ? t("plus.periodEnd", {
          date: formatFullDate(
            toLocalDateTime(Date.parse(expiresAt), timeZone).date,
            "long",
          ),
        })
      : t("plus.noRenewal");

  const footer = isSubscription && (
    <Button
      label={t("plus.manage")}
      variant="tonal"
      onPress={() => openLink(() => Linking.openURL(MANAGE_SUBSCRIPTION_URL))}
    />
  );

  return (
    <Page title={t("plus.title")} footer={footer} isModal>
      <Notice
        icon="check"
        title={t(`plus.activePlan.${plan}`)}
        message={message}
      />
      <BenefitList />
    </Page>
  );
};
