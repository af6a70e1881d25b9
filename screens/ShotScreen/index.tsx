import type { RouteProp } from "@react-navigation/native";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { DoseField } from "../../components/forms/DoseField";
import { NoteField } from "../../components/forms/NoteField";
import { SaveFooter } from "../../components/forms/SaveFooter";
import { LastShotText } from "../../components/LastShotText";
import { Page } from "../../components/pages/Page";
import type { ShotValues } from "../../domain/forms/shotForm";
import { getMedicineName } from "../../domain/medicine";
import { useDeleteEntry } from "../../hooks/useDeleteEntry";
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
  const deleteEntry = useDeleteEntry();
  const form = useShotForm(original);
  const { isDirty, errors } = form.formState;
  const { submit, failureMessage } = useFormScreen(isDirty);

  const handleSave = (values: ShotValues): Promise<void> =>
    submit(async () => {
      const answeredValues = await askQuestions(values);
      if (answeredValues === null) return null;
      await saveShot(answeredValues, original);
      return { message: t(original ? "form.saved" : "shot.logged") };
    });

  const footer = (
    <SaveFooter
      onSave={form.handleSubmit(handleSave)}
      isDisabled={Object.keys(errors).length > 0}
      failureMessage={failureMessage}
    />
  );

  return (
    <FormProvider {...form}>
      <Page
        title={t(original ? "shot.edit" : "shot.log")}
        footer={footer}
        isModal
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
          <Button
            label={t("shot.delete")}
            icon="delete"
            variant="danger"
            size="medium"
            onPress={() =>
              submit(
                () => deleteEntry({ kind: "injection", record: original }),
                t("entry.deleteFailed"),
              )
            }
          />
        )}
      </Page>
    </FormProvider>
  );
};
