import { useTranslation } from "react-i18next";
import type { FormScreen } from "../../hooks/useFormScreen";
import { useOverlay } from "../../hooks/useOverlay";
import { useEntryStore, useToastStore } from "../../hooks/useStores";
import type { Toast } from "../../store/toastStore";
import type { Entry } from "../../types/entries";
import { Button } from "../Button";

type Props = { entry: Entry; submitForm: FormScreen["submitForm"] };

/** Asks, deletes the entry, and closes the form with a toast that offers Undo. */
export const DeleteEntryButton = ({ entry, submitForm }: Props) => {
  const { t } = useTranslation();
  const { showDialog } = useOverlay();
  const deleteEntry = useEntryStore((state) => state.deleteEntry);
  const undoDelete = useEntryStore((state) => state.undoDelete);
  const showToast = useToastStore((state) => state.showToast);

  const handleUndo = async (): Promise<void> => {
    try {
      await undoDelete(entry);
      showToast({ message: t("entry.restored") });
    } catch {
      showToast({
        message: t("entry.undoFailed"),
        isError: true,
        action: { label: t("common.retry"), onPress: handleUndo },
      });
    }
  };

  const confirmAndDelete = async (): Promise<Toast | null> => {
    const isConfirmed = await showDialog({
      title: t(`entry.deleteTitle.${entry.kind}`),
      actions: [{ label: t("common.delete"), value: true, variant: "danger" }],
    });
    if (!isConfirmed) return null;
    await deleteEntry(entry);
    return {
      message: t(`entry.deleted.${entry.kind}`),
      action: { label: t("entry.undo"), onPress: handleUndo },
    };
  };

  return (
    <Button
      label={t(entry.kind === "injection" ? "shot.delete" : "weight.delete")}
      icon="delete"
      variant="danger"
      size="medium"
      onPress={() => submitForm(confirmAndDelete, t("entry.deleteFailed"))}
    />
  );
};
