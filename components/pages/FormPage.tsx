import type { PropsWithChildren } from "react";
import {
  type FieldValues,
  FormProvider,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { ErrorText } from "../ErrorText";
import { Page } from "./Page";

type Props<Input extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  isModal?: boolean;
  form: UseFormReturn<Input, unknown, Output>;
  /** Called with the parsed values, if they are valid. */
  onSave: (values: Output) => Promise<void>;
  /** Shown above the Save button. */
  errorMessage: string | null;
}>;

/** A page that provides `form` to its fields. Save is disabled while a field has an error. */
export const FormPage = <Input extends FieldValues, Output>({
  title,
  isModal,
  form,
  onSave,
  errorMessage,
  children,
}: Props<Input, Output>) => {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });

  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button
        label={t("common.save")}
        onPress={form.handleSubmit(onSave)}
        isDisabled={Object.keys(errors).length > 0}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Page title={title} footer={footer} isModal={isModal}>
        {children}
      </Page>
    </FormProvider>
  );
};
