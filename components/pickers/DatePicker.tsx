import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MONTHS_PER_YEAR } from "../../constants/units";
import {
  addMonths,
  getLaterDate,
  getMonthStart,
  listMonthWeeks,
  listWeekdays,
} from "../../domain/calendar";
import { useToday } from "../../hooks/useCurrentTime";
import { useFormatters } from "../../hooks/useFormatters";
import { useDeviceStore } from "../../hooks/useStores";
import { SPACING } from "../../theme/metrics";
import type { CalendarDate } from "../../types/time";
import { AppText } from "../AppText";
import { DayCircle } from "../DayCircle";
import { IconButton } from "../IconButton";
import { Touchable } from "../Touchable";

type Props = { value: CalendarDate; onChange: (date: CalendarDate) => void };

const FIRST_MONTH_START = "2000-01-01";

/** A month calendar. Dates after today cannot be picked. */
export const DatePicker = ({ value, onChange }: Props) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const firstWeekday = useDeviceStore((state) => state.settings.firstWeekday);
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const lastMonthStart = getMonthStart(today);
  const isLastMonth = monthStart >= lastMonthStart;

  const moveByMonths = (monthCount: number): void => {
    const requestedMonth = getLaterDate(
      FIRST_MONTH_START,
      addMonths(monthStart, monthCount),
    );
    setMonthStart(
      requestedMonth > lastMonthStart ? lastMonthStart : requestedMonth,
    );
  };

  const renderDay = (date: CalendarDate) =>
    getMonthStart(date) === monthStart ? (
      <Touchable
        key={date}
        label={formatters.formatWeekdayDate(date, "long")}
        aria-selected={date === value}
        disabled={date > today}
        onPress={() => onChange(date)}
        style={styles.cell}
      >
        <DayCircle
          date={date}
          isFilled={date === value}
          isOutlined={date === today}
        />
      </Touchable>
    ) : (
      <View key={date} style={styles.cell} />
    );

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          label={t("date.previousYear")}
          icon="previousYear"
          isPlain
          onPress={() => moveByMonths(-MONTHS_PER_YEAR)}
        />
        <IconButton
          label={t("date.previousMonth")}
          icon="back"
          isPlain
          onPress={() => moveByMonths(-1)}
        />
        <AppText
          accessibilityRole="header"
          aria-live="polite"
          variant="gridValue"
          isCentered
          style={styles.title}
        >
          {formatters.formatMonthYear(monthStart)}
        </AppText>
        <IconButton
          label={t("date.nextMonth")}
          icon="forward"
          isPlain
          isDisabled={isLastMonth}
          onPress={() => moveByMonths(1)}
        />
        <IconButton
          label={t("date.nextYear")}
          icon="nextYear"
          isPlain
          isDisabled={isLastMonth}
          onPress={() => moveByMonths(MONTHS_PER_YEAR)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="gridLabel"
            color="secondaryText"
            isCentered
            style={styles.title}
          >
            {formatters.formatWeekday(weekday, "column")}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(monthStart, firstWeekday).map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margin gives seven 44 pt targets on a 320 pt screen.
  calendar: { marginHorizontal: -SPACING.lg },
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
});
