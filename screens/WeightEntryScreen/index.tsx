import { zodResolver } from "@hookform/resolvers/zod";
import type { RouteProp } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DeleteEntryButton } from "../../components/forms/DeleteEntryButton";
import { NoteField } from "../../components/forms/NoteField";
import { FormPage } from "../../components/pages/FormPage";
import {
  createWeightForm,
  type WeightInput,
  type WeightValues,
} from "../../domain/forms/weightForm";
import { roundWeight } from "../../domain/weight";
import { useToday } from "../../hooks/useCurrentTime";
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
  const { submitForm, failureMessage } = useFormScreen(form.formState.isDirty);

  const handleSave = (values: WeightValues): Promise<void> =>
    submitForm(async () => {
      await saveWeight(values, entry);
      return { message: t(entry ? "form.saved" : "weight.added") };
    });

  return (
    <FormPage
      title={t(entry ? "weight.edit" : "weight.add")}
      isModal
      form={form}
      onSave={handleSave}
      errorMessage={failureMessage}
    >
      <WeightFields autoFocus={entry === null} />
      <NoteField label={t("form.note")} />
      {entry && (
        <DeleteEntryButton
          entry={{ kind: "weight", record: entry }}
          submitForm={submitForm}
        />
      )}
    </FormPage>
  );
};
