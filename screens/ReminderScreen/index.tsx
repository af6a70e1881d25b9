import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { WeeklyTimeFields } from "../../components/forms/WeeklyTimeFields";
import { FormPage } from "../../components/pages/FormPage";
import { SwitchRow } from "../../components/SwitchRow";
import { requireSchedule, type ScheduleValues } from "../../domain/schedule";
import { useFormScreen } from "../../hooks/useFormScreen";
import { useRoutineStore } from "../../hooks/useStores";
import { DeliveryStatus } from "./components/DeliveryStatus";
import { SchedulePreview } from "./components/SchedulePreview";

export const ReminderScreen = () => {
  const { t } = useTranslation();
  const schedule = useRoutineStore((state) => requireSchedule(state.schedule));
  const updateSchedule = useRoutineStore((state) => state.updateSchedule);
  const form = useForm<ScheduleValues>({
    defaultValues: {
      weekday: schedule.weekday,
      time: schedule.time,
      enabled: schedule.enabled,
    },
  });
  const { submitForm, failureMessage } = useFormScreen(form.formState.isDirty);

  const handleSave = (values: ScheduleValues): Promise<void> =>
    submitForm(async () => {
      await updateSchedule(values);
      return { message: t("form.saved") };
    });

  return (
    <FormPage
      title={t("reminder.title")}
      form={form}
      onSave={handleSave}
      errorMessage={failureMessage}
    >
      <WeeklyTimeFields />
      <SchedulePreview schedule={schedule} />
      <Controller
        control={form.control}
        name="enabled"
        render={({ field }) => (
          <SwitchRow
            label={t("notification.title")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <DeliveryStatus />
    </FormPage>
  );
};
