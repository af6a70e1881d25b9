import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { DURATION } from "../theme/metrics";
import { useToastStore } from "./useStores";

/** Announces each toast and hides it later. It runs once, above the screens that draw the toast. */
export const useToastTimer = (): void => {
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.isError ? DURATION.toastWithAction : DURATION.toast,
    );
    return () => clearTimeout(timer);
  }, [toast, hideToast]);
};
