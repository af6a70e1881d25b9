import { useState } from "react";
import type { CalendarDate } from "../../types/time";
import { DatePicker } from "../pickers/DatePicker";
import { PickerButton } from "../pickers/PickerButton";
import { Field } from "./Field";

type Props = {
  label: string;
  value: CalendarDate;
  formatValue: (date: CalendarDate) => string;
  onChange: (date: CalendarDate) => void;
  errorMessage?: string | null;
};

export const DateField = ({
  label,
  value,
  formatValue,
  onChange,
  errorMessage,
}: Props) => {
  const [isExpanded, setExpanded] = useState(false);

  const handleChange = (date: CalendarDate): void => {
    onChange(date);
    setExpanded(false);
  };

  return (
    <Field label={label} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        icon="calendar"
        value={formatValue(value)}
        isExpanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && <DatePicker value={value} onChange={handleChange} />}
    </Field>
  );
};
