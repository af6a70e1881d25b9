import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { SitesField } from "../../components/forms/SitesField";
import { FormPage } from "../../components/pages/FormPage";
import { sitesForm, type SitesValues } from "../../domain/forms/routineForms";
import { useFieldError } from "../../hooks/useFieldError";
import { useFormScreen } from "../../hooks/useFormScreen";
import { useEnabledSiteCodes } from "../../hooks/useRoutine";
import { useRoutineStore } from "../../hooks/useStores";

export const SitesScreen = () => {
  const { t } = useTranslation();
  const updateSites = useRoutineStore((state) => state.updateSites);
  const form = useForm<SitesValues>({
    mode: "onChange",
    resolver: zodResolver(sitesForm),
    defaultValues: { siteCodes: useEnabledSiteCodes() },
  });
  const { isDirty, errors } = form.formState;
  const sitesError = useFieldError(errors.siteCodes);
  const { submitForm, failureMessage } = useFormScreen(isDirty);

  const handleSave = ({ siteCodes }: SitesValues): Promise<void> =>
    submitForm(async () => {
      await updateSites(siteCodes);
      return { message: t("form.saved") };
    });

  return (
    <FormPage
      title={t("sites.title")}
      form={form}
      onSave={handleSave}
      errorMessage={sitesError ?? failureMessage}
    >
      <AppText color="secondaryText">{t("sites.explanation")}</AppText>
      <SitesField />
    </FormPage>
  );
};
