import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinClockTime, splitClockTime } from "../../domain/timeZone";
import { useFormatters } from "../../hooks/useFormatters";
import { useLocalizationStore } from "../../hooks/useStores";
import { useThemedStyles } from "../../hooks/useTheme";
import { RADIUS } from "../../theme/metrics";
import type { Theme } from "../../theme/theme";
import type { ClockTime } from "../../types/time";
import { HOURS_PER_PERIOD } from "../../utils/dateFormat";
import { AppText } from "../AppText";
import { WHEEL_ROW_HEIGHT, WheelColumn } from "./WheelColumn";

type Props = { value: ClockTime; onChange: (time: ClockTime) => void };

const MINUTES_PER_HOUR = 60;

export const TimePicker = ({ value, onChange }: Props) => {
  const { t } = useTranslation();
  const { formatDigits, formatInteger } = useFormatters();
  const uses24HourClock = useLocalizationStore(
    (state) => state.settings.uses24HourClock,
  );
  const styles = useThemedStyles(buildStyles);

  const { hour, minute } = splitClockTime(value);
  const hourCount = uses24HourClock ? 2 * HOURS_PER_PERIOD : HOURS_PER_PERIOD;
  const hourIndex = hour % hourCount;
  const formatTwoDigits = (index: number): string =>
    formatDigits(String(index).padStart(2, "0"));
  const formatHour = (index: number): string =>
    uses24HourClock
      ? formatTwoDigits(index)
      : formatInteger(index || HOURS_PER_PERIOD);

  return (
    <View style={styles.picker}>
      <View style={styles.selection} />
      {/* A clock reads hours first, from the left, in every language. */}
      <View style={[styles.clock, { direction: "ltr" }]}>
        <WheelColumn
          label={t("date.hour")}
          itemLabels={Array.from({ length: hourCount }, (_, index) =>
            formatHour(index),
          )}
          selectedIndex={hourIndex}
          onChange={(index) =>
            onChange(joinClockTime(hour - hourIndex + index, minute))
          }
        />
        <AppText aria-hidden variant="value">
          :
        </AppText>
        <WheelColumn
          label={t("date.minute")}
          itemLabels={Array.from({ length: MINUTES_PER_HOUR }, (_, index) =>
            formatTwoDigits(index),
          )}
          selectedIndex={minute}
          onChange={(index) => onChange(joinClockTime(hour, index))}
        />
      </View>
      {!uses24HourClock && (
        <WheelColumn
          label={t("date.period")}
          itemLabels={[t("date.am"), t("date.pm")]}
          selectedIndex={Math.floor(hour / HOURS_PER_PERIOD)}
          onChange={(index) =>
            onChange(
              joinClockTime(index * HOURS_PER_PERIOD + hourIndex, minute),
            )
          }
        />
      )}
    </View>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    picker: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
    },
    selection: {
      position: "absolute",
      width: "100%",
      height: WHEEL_ROW_HEIGHT,
      borderRadius: RADIUS.field,
      backgroundColor: colors.field,
    },
    clock: { flexDirection: "row", alignItems: "center" },
  });
