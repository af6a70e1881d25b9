import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled`, Android's back gesture calls `onBack` instead of leaving the screen. */
export const useHardwareBack = (
  isEnabled: boolean,
  onBack: () => void,
): void => {
  const handleBack = useEffectEvent((): boolean => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
};
