import {
  type RouteProp,
  StackActions,
  useIsFocused,
  useNavigation,
} from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useActivePlan } from "../../hooks/usePlus";
import { useToastStore } from "../../hooks/useStores";
import type { RootRoutes } from "../../types/navigation";
import { CurrentPlanPage } from "./components/CurrentPlanPage";
import { OffersPage } from "./components/OffersPage";

type Props = { route: RouteProp<RootRoutes, "Paywall"> };

export const PaywallScreen = ({ route }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToastStore((state) => state.showToast);
  const plan = useActivePlan();
  const [wasOpenedWithPlus] = useState(plan !== null);

  // A purchase, a restore and a pending purchase that the store approves all end here.
  const isUnlocked = !wasOpenedWithPlus && plan !== null;
  const handleUnlock = useEffectEvent((): void => {
    showToast({ message: t("plus.outcomes.unlocked") });
    navigation.dispatch(
      route.params
        ? StackActions.replace(route.params.nextRoute)
        : StackActions.pop(),
    );
  });
  useEffect(() => {
    if (isUnlocked && isFocused) handleUnlock();
  }, [isUnlocked, isFocused]);

  return wasOpenedWithPlus && plan ? (
    <CurrentPlanPage plan={plan} />
  ) : (
    <OffersPage />
  );
};
