import type { TFunction } from "i18next";
import { DAYS_PER_WEEK } from "../constants/units";
import { countDaysBetween, getIsoWeekday, getYear } from "../domain/calendar";
import { splitClockTime } from "../domain/timeZone";
import type { DisplaySettings } from "../types/preferences";
import type {
  CalendarDate,
  ClockTime,
  IsoWeekday,
  LocalDateTime,
} from "../types/time";
import type { NumberFormat } from "./numberFormat";

type NameLength = "short" | "long";

export const HOURS_PER_PERIOD = 12;
const MAX_DAYS_WITHOUT_YEAR = 180;

/** Dates are Gregorian in every language; names and word order come from the locale files. */
export const createDateFormat = (
  t: TFunction,
  { formatDigits, formatInteger }: NumberFormat,
  { uses24HourClock, today }: DisplaySettings,
) => {
  const weekdayNames = t("date.weekdays", { returnObjects: true });
  const monthNames = t("date.months", { returnObjects: true });

  const formatWeekday = (
    weekday: IsoWeekday,
    length: NameLength | "column",
  ): string => weekdayNames[length][weekday - 1] ?? "";

  const formatMonth = (date: CalendarDate, length: NameLength): string =>
    monthNames[length][Number(date.slice(5, 7)) - 1] ?? "";

  const formatDay = (date: CalendarDate): string =>
    formatInteger(Number(date.slice(8)));

  const formatYear = (date: CalendarDate): string =>
    formatDigits(getYear(date));

  /** "13 Jan 2027" */
  const formatFullDate = (
    date: CalendarDate,
    length: NameLength = "short",
  ): string =>
    t("date.dayMonthYear", {
      day: formatDay(date),
      month: formatMonth(date, length),
      year: formatYear(date),
    });

  /** "13 Jan" */
  const formatDayMonth = (
    date: CalendarDate,
    length: NameLength = "short",
  ): string =>
    t("date.dayMonth", {
      day: formatDay(date),
      month: formatMonth(date, length),
    });

  /** "13 Jan", with the year if the date is far from today. */
  const formatDate = (
    date: CalendarDate,
    length: NameLength = "short",
  ): string =>
    Math.abs(countDaysBetween(date, today)) <= MAX_DAYS_WITHOUT_YEAR
      ? formatDayMonth(date, length)
      : formatFullDate(date, length);

  /** "Wed 13 Jan", with the year if the date is far from today. */
  const formatWeekdayDate = (
    date: CalendarDate,
    length: NameLength = "short",
  ): string =>
    t("date.weekdayDate", {
      weekday: formatWeekday(getIsoWeekday(date), length),
      date: formatDate(date, length),
    });

  /** "08:00" or "8:00 AM" */
  const formatTime = (time: ClockTime): string => {
    if (uses24HourClock) return formatDigits(time);
    const { hour } = splitClockTime(time);
    const clock = formatDigits(
      `${hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD}${time.slice(2)}`,
    );
    return t("date.timeWithPeriod", {
      time: clock,
      period: t(hour < HOURS_PER_PERIOD ? "date.am" : "date.pm"),
    });
  };

  /** Joins the parts that are present with commas; "·" would read as the Arabic-Indic zero. */
  const joinList = (...parts: (string | null | undefined)[]): string =>
    parts.filter(Boolean).join(t("common.listSeparator"));

  /** "Today, 13 Jan", "Yesterday, 12 Jan" or "Mon 11 Jan" */
  const formatRecentDate = (date: CalendarDate): string => {
    const dayCount = countDaysBetween(date, today);
    if (dayCount !== 0 && dayCount !== 1) return formatWeekdayDate(date);
    return joinList(
      t(dayCount === 0 ? "date.today" : "date.yesterday"),
      formatDate(date),
    );
  };

  /** "today", "yesterday", "3 days ago" or "5 weeks ago" */
  const formatElapsed = (date: CalendarDate): string => {
    const dayCount = countDaysBetween(date, today);
    if (dayCount <= 0) return t("date.elapsedToday");
    if (dayCount === 1) return t("date.elapsedYesterday");
    if (dayCount < DAYS_PER_WEEK) return t("date.daysAgo", { count: dayCount });
    return t("date.weeksAgo", { count: Math.round(dayCount / DAYS_PER_WEEK) });
  };

  return {
    formatWeekday,
    formatMonth,
    formatDay,
    formatYear,
    formatFullDate,
    formatDayMonth,
    formatDate,
    formatWeekdayDate,
    formatTime,
    formatRecentDate,
    formatElapsed,
    joinList,
    /** "Wed 13 Jan, 08:00" */
    formatDateTime: ({ date, time }: LocalDateTime): string =>
      joinList(formatWeekdayDate(date), formatTime(time)),
    /** "January 2027" */
    formatMonthYear: (date: CalendarDate): string =>
      t("date.monthYear", {
        month: formatMonth(date, "long"),
        year: formatYear(date),
      }),
  };
};
