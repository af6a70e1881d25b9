import { useController } from "react-hook-form";
import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { countCharacters } from "../../domain/text";
import { useFieldError } from "../../hooks/useFieldError";
import { useFormatters } from "../../hooks/useFormatters";
import { AppText } from "../AppText";
import { Field } from "./Field";
import { TextBox } from "./TextBox";

type Props = { label: string; placeholder?: string };

/** Edits `note` of the enclosing form. There is no maxLength, so pasted text is never cut silently. */
export const NoteField = ({ label, placeholder }: Props) => {
  const { formatDigits } = useFormatters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<{ note: string }, "note">({ name: "note" });
  const errorMessage = useFieldError(fieldState.error);

  const counter = (
    <AppText
      variant="caption"
      color={errorMessage ? "danger" : "secondaryText"}
    >
      {formatDigits(`${countCharacters(value)}/${MAX_NOTE_LENGTH}`)}
    </AppText>
  );

  return (
    <Field label={label} accessory={counter} errorMessage={errorMessage}>
      <TextBox
        ref={ref}
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        hasError={errorMessage !== null}
        multiline
      />
    </Field>
  );
};
