import { useTranslation } from "react-i18next";
import type { Toast } from "../store/toastStore";
import type { Entry } from "../types/entries";
import { useOverlay } from "./useOverlay";
import { useEntryStore, useToastStore } from "./useStores";

/** Returns a form task that asks, deletes the entry, and resolves with a toast that offers Undo. */
export const useDeleteEntry = (): ((entry: Entry) => Promise<Toast | null>) => {
  const { t } = useTranslation();
  const { showDialog } = useOverlay();
  const deleteEntry = useEntryStore((state) => state.deleteEntry);
  const undoDelete = useEntryStore((state) => state.undoDelete);
  const showToast = useToastStore((state) => state.showToast);

  const handleUndo = async (entry: Entry): Promise<void> => {
    try {
      await undoDelete(entry);
      showToast({ message: t("entry.restored") });
    } catch {
      showToast({
        message: t("entry.undoFailed"),
        isError: true,
        action: { label: t("common.retry"), onPress: () => handleUndo(entry) },
      });
    }
  };

  return async (entry) => {
    const isConfirmed = await showDialog({
      title: t(`entry.deleteTitle.${entry.kind}`),
      actions: [{ label: t("common.delete"), value: true, variant: "danger" }],
    });
    if (!isConfirmed) return null;
    await deleteEntry(entry);
    return {
      message: t(`entry.deleted.${entry.kind}`),
      action: { label: t("entry.undo"), onPress: () => handleUndo(entry) },
    };
  };
};
