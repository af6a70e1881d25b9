import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Toast } from "../store/toastStore";
import { useOverlay } from "./useOverlay";
import { useToastStore } from "./useStores";

/** Resolves with the toast to show after closing, or with `null` to keep the form open. */
type FormTask = () => Promise<Toast | null>;

export type FormScreen = {
  /** Runs `task`, then closes the screen. If `task` rejects, `failureMessage` is shown instead. */
  submitForm: (task: FormTask, failureMessage?: string) => Promise<void>;
  failureMessage: string | null;
};

/** The behaviour that every form shares: one write at a time, visible failures, a discard prompt. */
export const useFormScreen = (isDirty: boolean): FormScreen => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlay();
  const showToast = useToastStore((state) => state.showToast);
  const hideToast = useToastStore((state) => state.hideToast);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  // It stays "finished" while the screen animates away, so that a late second tap does nothing.
  const phase = useRef<"editing" | "submitting" | "finished">("editing");

  // A toast about the previous entry would read as the result of this form.
  useEffect(hideToast, [hideToast]);

  const confirmDiscard = (): Promise<boolean | null> =>
    showDialog({
      title: t("form.discardTitle"),
      actions: [{ label: t("form.discard"), value: true, variant: "danger" }],
      cancelLabel: t("form.keepEditing"),
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (phase.current === "finished" || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  const submitForm: FormScreen["submitForm"] = async (
    task,
    message = t("form.saveFailed"),
  ) => {
    if (phase.current !== "editing") return;
    phase.current = "submitting";
    setFailureMessage(null);
    const toast = await task().catch(() => {
      setFailureMessage(message);
      return null;
    });
    phase.current = toast ? "finished" : "editing";
    if (toast) {
      showToast(toast);
      navigation.goBack();
    }
  };

  return { submitForm, failureMessage };
};
