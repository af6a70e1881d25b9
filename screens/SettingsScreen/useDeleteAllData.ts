import { useTranslation } from "react-i18next";
import { useOverlay } from "../../hooks/useOverlay";
import { useDataStore, useToastStore } from "../../hooks/useStores";

/** Returns a handler that asks twice, deletes everything, and reports the result. */
export const useDeleteAllData = (): (() => Promise<void>) => {
  const { t } = useTranslation();
  const { showDialog } = useOverlay();
  const deleteAllData = useDataStore((state) => state.deleteAllData);
  const showToast = useToastStore((state) => state.showToast);

  const confirmStep = (step: "first" | "second"): Promise<boolean | null> =>
    showDialog({
      title: t(`deleteAll.${step}.title`),
      message: t(`deleteAll.${step}.message`),
      isDelayed: step === "second",
      actions: [
        {
          label: t(`deleteAll.${step}.action`),
          value: true,
          variant: "danger",
        },
      ],
    });

  return async () => {
    if (!(await confirmStep("first")) || !(await confirmStep("second"))) return;
    try {
      const { isErased } = await deleteAllData();
      showToast({
        message: t(isErased ? "deleteAll.done" : "deleteAll.eraseFailed"),
        isError: !isErased,
      });
    } catch {
      showToast({ message: t("deleteAll.failed"), isError: true });
    }
  };
};
