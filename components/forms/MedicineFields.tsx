import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { MedicineInput } from "../../domain/forms/routineForms";
import { useFieldError } from "../../hooks/useFieldError";
import { DoseField } from "./DoseField";
import { Field } from "./Field";
import { NoteField } from "./NoteField";
import { TextBox } from "./TextBox";

/** Edits the `MedicineInput` values of the enclosing form. */
export const MedicineFields = () => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<MedicineInput, "name">({ name: "name" });
  const errorMessage = useFieldError(fieldState.error);

  return (
    <>
      <Field label={t("medicine.name")} errorMessage={errorMessage}>
        <TextBox
          ref={ref}
          label={t("medicine.name")}
          value={value}
          onChangeText={onChange}
          hasError={errorMessage !== null}
          autoCorrect={false}
          returnKeyType="done"
        />
      </Field>
      <DoseField label={t("medicine.dose")} />
      <NoteField
        label={t("medicine.note")}
        placeholder={t("medicine.notePlaceholder")}
      />
    </>
  );
};
