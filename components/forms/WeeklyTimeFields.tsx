import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listWeekdays } from "../../domain/calendar";
import { useFormatters } from "../../hooks/useFormatters";
import { useDeviceStore } from "../../hooks/useStores";
import { useThemedStyles } from "../../hooks/useTheme";
import { RADIUS, SIZE, SPACING } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import type { WeeklyTime } from "../../types/records";
import { AppText } from "../AppText";
import { TimePicker } from "../pickers/TimePicker";
import { Touchable } from "../Touchable";

/** Edits `weekday` and `time` of the enclosing form. */
export const WeeklyTimeFields = () => {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const firstWeekday = useDeviceStore((state) => state.settings.firstWeekday);
  const { field: weekdayField } = useController<WeeklyTime, "weekday">({
    name: "weekday",
  });
  const { field: timeField } = useController<WeeklyTime, "time">({
    name: "time",
  });
  const styles = useThemedStyles(buildStyles);

  return (
    <>
      <View
        accessibilityRole="radiogroup"
        aria-label={t("reminder.weekday")}
        style={styles.weekdays}
      >
        {listWeekdays(firstWeekday).map((weekday) => {
          const isSelected = weekday === weekdayField.value;
          return (
            <Touchable
              key={weekday}
              label={formatWeekday(weekday, "long")}
              accessibilityRole="radio"
              aria-checked={isSelected}
              onPress={() => weekdayField.onChange(weekday)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <AppText
                  variant="labelStrong"
                  color={isSelected ? "onAccent" : "text"}
                  isCentered
                >
                  {formatWeekday(weekday, "column")}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <TimePicker value={timeField.value} onChange={timeField.onChange} />
    </>
  );
};

const buildStyles = ({ colors, textScale, isLargeText }: Theme) => {
  const isOneRow = textScale <= 1;
  return StyleSheet.create({
    // The negative margin gives seven 44 pt targets on a 320 pt screen.
    weekdays: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "center",
      marginHorizontal: isOneRow ? -SPACING.lg : 0,
    },
    target: {
      padding: SPACING.xxs,
      ...(isOneRow
        ? { flex: 1, maxWidth: SIZE.weekdayChip }
        : { width: isLargeText ? "33%" : "25%" }),
    },
    chip: {
      minHeight: SIZE.field,
      justifyContent: "center",
      borderRadius: RADIUS.field,
      backgroundColor: colors.field,
    },
    selected: { backgroundColor: colors.accent },
  });
};
