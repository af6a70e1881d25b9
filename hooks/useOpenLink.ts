import { useTranslation } from "react-i18next";
import { useToastStore } from "./useStores";

/** Returns a function that opens a web page or a system setting, and reports a failure. */
export const useOpenLink = (): ((open: () => Promise<unknown>) => void) => {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);
  return (open) =>
    void open().catch(() =>
      showToast({ message: t("common.openFailed"), isError: true }),
    );
};
