import type { RouteProp } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DeleteEntryButton } from "../../components/forms/DeleteEntryButton";
import { DoseField } from "../../components/forms/DoseField";
import { NoteField } from "../../components/forms/NoteField";
import { LastShotText } from "../../components/LastShotText";
import { FormPage } from "../../components/pages/FormPage";
import type { ShotValues } from "../../domain/forms/shotForm";
import { getMedicineName } from "../../domain/medicine";
import { useFormatters } from "../../hooks/useFormatters";
import { useFormScreen } from "../../hooks/useFormScreen";
import { useActiveMedicine } from "../../hooks/useRoutine";
import { useEntryStore, useRoutineStore } from "../../hooks/useStores";
import type { RootRoutes } from "../../types/navigation";
import { DateTimeField } from "./components/DateTimeField";
import { EarlyShotSwitch } from "./components/EarlyShotSwitch";
import { PrescribedDoseSwitch } from "./components/PrescribedDoseSwitch";
import { SiteField } from "./components/SiteField";
import { useShotForm } from "./useShotForm";
import { useShotQuestions } from "./useShotQuestions";

type Props = { route: RouteProp<RootRoutes, "Shot"> };

/** Log Shot, and Edit when the route has an injection. */
export const ShotScreen = ({ route }: Props) => {
  const original = route.params?.injection ?? null;
  const { t } = useTranslation();
  const { isolateUserText } = useFormatters();
  const medicine = useActiveMedicine();
  const medicineName = useRoutineStore((state) =>
    getMedicineName(
      state.medicines,
      original?.medicineId ?? medicine?.id ?? "",
    ),
  );
  const saveShot = useEntryStore((state) => state.saveShot);
  const askQuestions = useShotQuestions(original);
  const form = useShotForm(original);
  const { submitForm, failureMessage } = useFormScreen(form.formState.isDirty);

  const handleSave = (values: ShotValues): Promise<void> =>
    submitForm(async () => {
      const answeredValues = await askQuestions(values);
      if (answeredValues === null) return null;
      await saveShot(answeredValues, original);
      return { message: t(original ? "form.saved" : "shot.logged") };
    });

  return (
    <FormPage
      title={t(original ? "shot.edit" : "shot.log")}
      isModal
      form={form}
      onSave={handleSave}
      errorMessage={failureMessage}
    >
      {!original && <LastShotText />}
      <DateTimeField />
      {original && <EarlyShotSwitch original={original} />}
      <DoseField
        label={t("shot.doseOf", { name: isolateUserText(medicineName) })}
      />
      {!original && medicine && (
        <PrescribedDoseSwitch prescribedDose={medicine} />
      )}
      <SiteField original={original} />
      <NoteField label={t("form.note")} />
      {original && (
        <DeleteEntryButton
          entry={{ kind: "injection", record: original }}
          submitForm={submitForm}
        />
      )}
    </FormPage>
  );
};
