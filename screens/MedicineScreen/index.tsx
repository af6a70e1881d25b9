import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Footnote } from "../../components/Footnote";
import { MedicineFields } from "../../components/forms/MedicineFields";
import { FormPage } from "../../components/pages/FormPage";
import {
  createMedicineForm,
  type MedicineInput,
  type MedicineValues,
} from "../../domain/forms/routineForms";
import { requireActiveMedicine } from "../../domain/medicine";
import { useFormatters } from "../../hooks/useFormatters";
import { useFormScreen } from "../../hooks/useFormScreen";
import { useOverlay } from "../../hooks/useOverlay";
import { useLastInjection } from "../../hooks/useRoutine";
import { useDeviceStore, useRoutineStore } from "../../hooks/useStores";

type NameChange = "correction" | "newMedicine";

export const MedicineScreen = () => {
  const { t } = useTranslation();
  const { formatDecimalInput, isolateUserText } = useFormatters();
  const { showDialog } = useOverlay();
  const { medicines, updateMedicine, replaceMedicine } = useRoutineStore(
    (state) => state,
  );
  const deviceSeparator = useDeviceStore(
    (state) => state.settings.decimalSeparator,
  );
  const hasInjections = useLastInjection() !== null;
  const medicine = requireActiveMedicine(medicines);

  const form = useForm<MedicineInput, unknown, MedicineValues>({
    mode: "onChange",
    resolver: zodResolver(createMedicineForm(deviceSeparator)),
    defaultValues: {
      name: medicine.name,
      doseAmount: formatDecimalInput(medicine.doseAmount),
      doseUnit: medicine.doseUnit,
      note: medicine.note ?? "",
    },
  });
  const { submitForm, failureMessage } = useFormScreen(form.formState.isDirty);

  const askAboutName = (name: string): Promise<NameChange | null> =>
    showDialog<NameChange>({
      title: t("medicine.renameTitle"),
      message: t("medicine.renameMessage", {
        oldName: isolateUserText(medicine.name),
        newName: isolateUserText(name),
      }),
      actions: [
        {
          label: t("medicine.startNew"),
          value: "newMedicine",
          variant: "tonal",
        },
        {
          label: t("medicine.correctName"),
          value: "correction",
          variant: "tonal",
        },
      ],
    });

  const handleSave = (values: MedicineValues): Promise<void> =>
    submitForm(async () => {
      const change =
        hasInjections && values.name !== medicine.name
          ? await askAboutName(values.name)
          : "correction";
      if (change === null) return null;
      await (change === "newMedicine"
        ? replaceMedicine(values)
        : updateMedicine(values));
      return { message: t("form.saved") };
    });

  return (
    <FormPage
      title={t("medicine.name")}
      form={form}
      onSave={handleSave}
      errorMessage={failureMessage}
    >
      <MedicineFields />
      <Footnote
        text={`${t("medicine.pastEntries")} ${t("medicine.disclaimer")}`}
      />
    </FormPage>
  );
};
