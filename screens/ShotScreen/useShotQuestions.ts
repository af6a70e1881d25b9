import { useTranslation } from "react-i18next";
import type { ShotValues } from "../../domain/forms/shotForm";
import { findEarlyOccurrenceDate } from "../../domain/schedule";
import { getRecordedDateTime } from "../../domain/timeZone";
import { useTimeZone, useToday } from "../../hooks/useCurrentTime";
import { useFormatters } from "../../hooks/useFormatters";
import { useOverlay } from "../../hooks/useOverlay";
import { useRoutineStore, useStores } from "../../hooks/useStores";
import type { Injection } from "../../types/records";
import type { CalendarDate } from "../../types/time";

/**
 * Returns a function that asks the same-day and early-shot questions where they apply. It resolves
 * with the values to save, or with `null` if the user cancels.
 */
export const useShotQuestions = (
  original: Injection | null,
): ((values: ShotValues) => Promise<ShotValues | null>) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const { showDialog } = useOverlay();
  const { entryReader } = useStores();
  const schedule = useRoutineStore((state) => state.schedule);
  const today = useToday();
  const timeZone = useTimeZone();

  const confirmSameDay = (date: CalendarDate): Promise<boolean | null> =>
    showDialog({
      title:
        date === today
          ? t("shot.sameDayToday")
          : t("shot.sameDay", { date: formatWeekdayDate(date, "long") }),
      actions: [
        { label: t("shot.saveAnyway"), value: true, variant: "primary" },
      ],
    });

  const askIfEarlyShotCounts = (
    occurrenceDate: CalendarDate,
  ): Promise<boolean | null> =>
    showDialog({
      title: t("shot.earlyQuestion", {
        date: formatWeekdayDate(occurrenceDate, "long"),
      }),
      actions: [
        { label: t("common.yes"), value: true, variant: "tonal" },
        { label: t("common.no"), value: false, variant: "tonal" },
      ],
    });

  return async (values) => {
    const { date } = getRecordedDateTime(values.recordedTime);
    if (original && getRecordedDateTime(original).date === date) return values;

    const sameDayCount = await entryReader.countEntries("shots", {
      startDate: date,
      endDate: date,
    });
    if (sameDayCount > 0 && !(await confirmSameDay(date))) return null;

    const otherInjections = await entryReader.getInjectionSummary(
      original?.id ?? "",
    );
    const occurrenceDate =
      schedule &&
      findEarlyOccurrenceDate(
        schedule,
        values.recordedTime,
        otherInjections,
        timeZone,
      );
    const answer =
      occurrenceDate === null
        ? false
        : await askIfEarlyShotCounts(occurrenceDate);
    if (answer === null) return null;
    return { ...values, occurrenceDate: answer ? occurrenceDate : null };
  };
};
