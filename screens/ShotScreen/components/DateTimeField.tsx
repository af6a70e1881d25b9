import { useEffect, useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Field } from "../../../components/forms/Field";
import { DatePicker } from "../../../components/pickers/DatePicker";
import { PickerButton } from "../../../components/pickers/PickerButton";
import { TimePicker } from "../../../components/pickers/TimePicker";
import { addDays } from "../../../domain/calendar";
import type { ShotInput } from "../../../domain/forms/shotForm";
import { useCurrentTime, useToday } from "../../../hooks/useCurrentTime";
import { useFieldError } from "../../../hooks/useFieldError";
import { useFormatters } from "../../../hooks/useFormatters";
import { SPACING } from "../../../theme/metrics";
import type { CalendarDate } from "../../../types/time";

type Picker = "date" | "time";

export const DateTimeField = () => {
  const { t } = useTranslation();
  const { formatRecentDate, formatTime } = useFormatters();
  const now = useCurrentTime();
  const today = useToday();
  const { trigger } = useFormContext<ShotInput>();
  const {
    field: { value, onChange },
    fieldState: { error, invalid },
  } = useController<ShotInput, "recordedTime">({ name: "recordedTime" });
  const errorMessage = useFieldError(error);
  const [openPicker, setOpenPicker] = useState<Picker | null>(null);

  // A time that was too far in the future becomes valid as the clock advances.
  useEffect(() => {
    if (invalid) void trigger("recordedTime");
  }, [now, invalid, trigger]);

  const togglePicker = (picker: Picker): void =>
    setOpenPicker(openPicker === picker ? null : picker);

  const handleDateChange = (date: CalendarDate): void => {
    onChange({ ...value, date });
    setOpenPicker(null);
  };

  const yesterday = addDays(today, -1);
  const isYesterday = value.date === yesterday;
  const shortcut = (
    <View style={styles.shortcut}>
      <Button
        label={t(isYesterday ? "date.today" : "date.yesterday")}
        variant="text"
        size="small"
        onPress={() => handleDateChange(isYesterday ? today : yesterday)}
      />
    </View>
  );

  return (
    <Field
      label={t("shot.when")}
      accessory={shortcut}
      errorMessage={errorMessage}
    >
      <View style={styles.row}>
        <PickerButton
          label={t("date.date")}
          icon="calendar"
          value={formatRecentDate(value.date)}
          isExpanded={openPicker === "date"}
          onPress={() => togglePicker("date")}
          style={styles.date}
        />
        <PickerButton
          label={t("date.time")}
          icon="clock"
          value={formatTime(value.time)}
          isExpanded={openPicker === "time"}
          onPress={() => togglePicker("time")}
          style={styles.time}
        />
      </View>
      {openPicker === "date" && (
        <DatePicker value={value.date} onChange={handleDateChange} />
      )}
      {openPicker === "time" && (
        <TimePicker
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  // The 44 pt target overlaps the space around the label instead of adding to it.
  shortcut: {
    marginVertical: -SPACING.md,
    marginHorizontal: -SPACING.sm,
  },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  date: { flexGrow: 8 },
  time: { flexGrow: 1 },
});
