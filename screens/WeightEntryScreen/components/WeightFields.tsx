import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AmountField } from "../../../components/forms/AmountField";
import { DateField } from "../../../components/forms/DateField";
import { WEIGHT_UNITS } from "../../../constants/units";
import type { WeightInput } from "../../../domain/forms/weightForm";
import { useFieldError } from "../../../hooks/useFieldError";
import { useFormatters } from "../../../hooks/useFormatters";

type Props = { autoFocus: boolean };

export const WeightFields = ({ autoFocus }: Props) => {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<WeightInput, "measurement">({ name: "measurement" });
  const { field: dateField, fieldState: dateState } = useController<
    WeightInput,
    "measuredAt"
  >({ name: "measuredAt" });
  const measurementError = useFieldError(fieldState.error, value.unit);
  const dateError = useFieldError(dateState.error);

  return (
    <>
      <AmountField
        inputRef={ref}
        label={t("weight.title")}
        text={value.text}
        onTextChange={(text) => onChange({ ...value, text })}
        units={WEIGHT_UNITS}
        unit={value.unit}
        onUnitChange={(unit) => onChange({ ...value, unit })}
        errorMessage={measurementError}
        autoFocus={autoFocus}
      />
      <DateField
        formatValue={formatRecentDate}
        label={t("date.date")}
        value={dateField.value}
        onChange={dateField.onChange}
        errorMessage={dateError}
      />
    </>
  );
};
