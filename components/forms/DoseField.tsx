import { useController } from "react-hook-form";
import { DOSE_UNITS } from "../../constants/units";
import { useFieldError } from "../../hooks/useFieldError";
import type { DoseUnit } from "../../types/records";
import { AmountField } from "./AmountField";

type Props = { label: string };

/** Edits `doseAmount` and `doseUnit` of the enclosing form. */
export const DoseField = ({ label }: Props) => {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<{ doseAmount: string }, "doseAmount">({
    name: "doseAmount",
  });
  const { field: unitField } = useController<
    { doseUnit: DoseUnit },
    "doseUnit"
  >({ name: "doseUnit" });
  const errorMessage = useFieldError(fieldState.error);

  return (
    <AmountField
      inputRef={ref}
      label={label}
      text={value}
      onTextChange={onChange}
      units={DOSE_UNITS}
      unit={unitField.value}
      onUnitChange={unitField.onChange}
      errorMessage={errorMessage}
    />
  );
};
