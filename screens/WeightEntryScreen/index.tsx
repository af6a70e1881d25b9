import { zodResolver } from "@hookform/resolvers/zod";
import type { RouteProp } from "@react-navigation/native";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { NoteField } from "../../components/forms/NoteField";
import { SaveFooter } from "../../components/forms/SaveFooter";
import { Page } from "../../components/pages/Page";
import {
  createWeightForm,
  type WeightInput,
  type WeightValues,
} from "../../domain/forms/weightForm";
import { roundWeight } from "../../domain/weight";
import { useToday } from "../../hooks/useCurrentTime";
import { useDeleteEntry } from "../../hooks/useDeleteEntry";
import { useFormatters } from "../../hooks/useFormatters";
import { useFormScreen } from "../../hooks/useFormScreen";
import {
  useDeviceStore,
  useEntryStore,
  usePreferenceStore,
} from "../../hooks/useStores";
import type { RootRoutes } from "../../types/navigation";
import { WeightFields } from "./components/WeightFields";

type Props = { route: RouteProp<RootRoutes, "WeightEntry"> };

/** Add weight, and Edit when the route has a weight. */
export const WeightEntryScreen = ({ route }: Props) => {
  const entry = route.params?.weight ?? null;
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const today = useToday();
  const unit = usePreferenceStore((state) => state.preferences.weightUnit);
  const deviceSeparator = useDeviceStore(
    (state) => state.settings.decimalSeparator,
  );
  const saveWeight = useEntryStore((state) => state.saveWeight);
  const deleteEntry = useDeleteEntry();

  const measurement = {
    text: entry ? formatDecimalInput(roundWeight(entry.valueKg, unit), 1) : "",
    unit,
  };
  const form = useForm<WeightInput, unknown, WeightValues>({
    // The first digit of any weight is out of range, so errors show from the first Save on.
    mode: "onSubmit",
    resolver: zodResolver(
      createWeightForm({
        today,
        deviceSeparator,
        original: entry && { entry, measurement },
      }),
    ),
    defaultValues: {
      measurement,
      measuredAt: entry?.measuredAt ?? today,
      note: entry?.note ?? "",
    },
  });
  const { isDirty, errors } = form.formState;
  const { submit, failureMessage } = useFormScreen(isDirty);

  const handleSave = (values: WeightValues): Promise<void> =>
    submit(async () => {
      await saveWeight(values, entry);
      return { message: t(entry ? "form.saved" : "weight.added") };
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
        title={t(entry ? "weight.edit" : "weight.add")}
        footer={footer}
        isModal
      >
        <WeightFields autoFocus={entry === null} />
        <NoteField label={t("form.note")} />
        {entry && (
          <Button
            label={t("weight.delete")}
            icon="delete"
            variant="danger"
            size="medium"
            onPress={() =>
              submit(
                () => deleteEntry({ kind: "weight", record: entry }),
                t("entry.deleteFailed"),
              )
            }
          />
        )}
      </Page>
    </FormProvider>
  );
};
