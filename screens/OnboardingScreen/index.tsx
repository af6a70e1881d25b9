import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ErrorText } from "../../components/ErrorText";
import { SitesField } from "../../components/forms/SitesField";
import { FormLayout } from "../../components/pages/FormLayout";
import { SITE_CODES } from "../../constants/sites";
import { getIsoWeekday } from "../../domain/calendar";
import {
  createOnboardingForm,
  type OnboardingInput,
  type OnboardingValues,
} from "../../domain/forms/routineForms";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useToday } from "../../hooks/useCurrentTime";
import { useFieldError } from "../../hooks/useFieldError";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import {
  useDataStore,
  useDeviceStore,
  useReminderStore,
} from "../../hooks/useStores";
import { SPACING } from "../../theme/metrics";
import { MedicineStep } from "./components/MedicineStep";
import { ScheduleStep } from "./components/ScheduleStep";
import { StepHeader } from "./components/StepHeader";

const DEFAULT_TIME = "08:00";

const STEPS = ["medicine", "schedule", "sites"] as const;

const STEP_FIELDS: Record<(typeof STEPS)[number], (keyof OnboardingInput)[]> = {
  medicine: ["name", "doseAmount", "note"],
  schedule: [],
  sites: ["siteCodes"],
};

export const OnboardingScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const deviceSeparator = useDeviceStore(
    (state) => state.settings.decimalSeparator,
  );
  const completeOnboarding = useDataStore((state) => state.completeOnboarding);
  const permission = useReminderStore((state) => state.permission);
  const requestPermission = useReminderStore(
    (state) => state.requestPermission,
  );
  const [stepIndex, setStepIndex] = useState(0);
  const [hasPrompted, setPrompted] = useState(false);
  const action = useAsyncAction();

  const form = useForm<OnboardingInput, unknown, OnboardingValues>({
    mode: "onChange",
    resolver: zodResolver(createOnboardingForm(deviceSeparator)),
    defaultValues: {
      name: "",
      doseAmount: "",
      doseUnit: "mg",
      note: "",
      weekday: getIsoWeekday(today),
      time: DEFAULT_TIME,
      siteCodes: [...SITE_CODES],
    },
  });
  const { errors } = form.formState;
  const sitesError = useFieldError(errors.siteCodes);

  const step = STEPS[stepIndex] ?? "medicine";
  const isLastStep = step === "sites";
  const canPrompt = permission === "undetermined" && !hasPrompted;

  const handlePrompt = async (): Promise<void> => {
    await requestPermission();
    setPrompted(true);
  };

  const handleContinue = async (): Promise<void> => {
    if (!(await form.trigger(STEP_FIELDS[step], { shouldFocus: true }))) return;
    // Reminders are the app's main job, so skipping the button still shows the prompt once.
    if (step === "schedule" && canPrompt) await handlePrompt();
    Keyboard.dismiss();
    setStepIndex(stepIndex + 1);
  };

  const handleBack = (): void =>
    stepIndex > 0 ? setStepIndex(stepIndex - 1) : navigation.goBack();

  useHardwareBack(stepIndex > 0, handleBack);
  useAnnouncement(t(`onboarding.${step}.title`));

  const header = (
    <StepHeader
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onBack={stepIndex > 0 || navigation.canGoBack() ? handleBack : null}
    />
  );

  const footer = (
    <>
      {isLastStep && (
        <ErrorText
          message={action.hasFailed ? t("form.saveFailed") : sitesError}
        />
      )}
      <Button
        label={t(isLastStep ? "onboarding.finish" : "common.continue")}
        isDisabled={STEP_FIELDS[step].some((name) => errors[name])}
        onPress={() =>
          action.runTask(
            isLastStep ? form.handleSubmit(completeOnboarding) : handleContinue,
          )
        }
      />
    </>
  );

  return (
    <FormProvider {...form}>
      {/* The key starts each step at the top of its scroll view. */}
      <FormLayout key={step} header={header} footer={footer} isModal={false}>
        <View style={styles.heading}>
          <AppText accessibilityRole="header" variant="title">
            {t(`onboarding.${step}.title`)}
          </AppText>
          <AppText color="secondaryText">
            {t(`onboarding.${step}.subtitle`)}
          </AppText>
        </View>
        {step === "medicine" && <MedicineStep />}
        {step === "schedule" && (
          <ScheduleStep onPrompt={canPrompt ? handlePrompt : null} />
        )}
        {step === "sites" && <SitesField />}
      </FormLayout>
    </FormProvider>
  );
};

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
