import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { DayCircle } from "../../../components/DayCircle";
import { getIsoWeekday, listWeekDates } from "../../../domain/calendar";
import { getRecordedDateTime } from "../../../domain/timeZone";
import { useToday } from "../../../hooks/useCurrentTime";
import { useFormatters } from "../../../hooks/useFormatters";
import { useDeviceStore, useEntryStore } from "../../../hooks/useStores";
import { useThemedStyles } from "../../../hooks/useTheme";
import { BORDER, RADIUS, SIZE, SPACING } from "../../../theme/metrics";
import type { Theme } from "../../../theme/theme";
import type { CalendarDate } from "../../../types/time";

type Props = { nextShotDate: CalendarDate | undefined };

export const WeekStrip = ({ nextShotDate }: Props) => {
  const { t } = useTranslation();
  const { formatWeekday, formatWeekdayDate, joinList } = useFormatters();
  const today = useToday();
  const firstWeekday = useDeviceStore((state) => state.settings.firstWeekday);
  const latestInjections = useEntryStore((state) => state.latestInjections);
  const styles = useThemedStyles(buildStyles);
  const loggedDates = latestInjections.map(
    (injection) => getRecordedDateTime(injection).date,
  );

  // Only a shot that is still open gets a ring: one on a day that an early shot covers would mislead.
  const getMarker = (date: CalendarDate): "logged" | "scheduled" | null => {
    if (loggedDates.includes(date)) return "logged";
    return date === nextShotDate ? "scheduled" : null;
  };

  return (
    <View style={styles.strip}>
      {listWeekDates(today, firstWeekday).map((date) => {
        const marker = getMarker(date);
        const label = joinList(
          formatWeekdayDate(date, "long"),
          date === today ? t("date.today") : null,
          marker && t(`today.markers.${marker}`),
        );
        return (
          <View key={date} accessible aria-label={label} style={styles.day}>
            <AppText variant="gridLabel" color="secondaryText" isCentered>
              {formatWeekday(getIsoWeekday(date), "column")}
            </AppText>
            <DayCircle date={date} isFilled={date === today} />
            <View style={[styles.marker, marker && styles[marker]]} />
          </View>
        );
      })}
    </View>
  );
};

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    strip: {
      flexDirection: "row",
      marginHorizontal: -SPACING.sm,
      marginBottom: -SPACING.xs,
    },
    day: { flex: 1, alignItems: "center", gap: SPACING.xs },
    marker: {
      width: SIZE.dayMarker,
      height: SIZE.dayMarker,
      borderRadius: RADIUS.full,
    },
    scheduled: { borderWidth: BORDER.thick, borderColor: colors.accent },
    logged: { backgroundColor: colors.accent },
  });
