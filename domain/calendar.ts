import moment, { type Moment } from "moment";
import { DAY_MS, DAYS_PER_WEEK } from "../constants/units";
import type { CalendarDate, IsoWeekday } from "../types/time";

// All arithmetic runs in UTC, where every day has 24 hours.
const toMoment = (date: CalendarDate): Moment => moment.utc(Date.parse(date));

// toISOString, unlike format, does not depend on moment's global locale.
const toCalendarDate = (value: Moment): CalendarDate =>
  value.toISOString().slice(0, 10);

export const addDays = (date: CalendarDate, dayCount: number): CalendarDate =>
  toCalendarDate(toMoment(date).add(dayCount, "days"));

export const addMonths = (
  date: CalendarDate,
  monthCount: number,
): CalendarDate => toCalendarDate(toMoment(date).add(monthCount, "months"));

export const countDaysBetween = (
  startDate: CalendarDate,
  endDate: CalendarDate,
): number => (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

export const getIsoWeekday = (date: CalendarDate): IsoWeekday =>
  toMoment(date).isoWeekday();

export const getMonthStart = (date: CalendarDate): CalendarDate =>
  `${date.slice(0, 7)}-01`;

export const getYear = (date: CalendarDate): string => date.slice(0, 4);

export const getLaterDate = (
  first: CalendarDate,
  second: CalendarDate,
): CalendarDate => (first > second ? first : second);

/** Returns the first date on or after `date` that falls on `weekday`. */
export const findWeekdayOnOrAfter = (
  date: CalendarDate,
  weekday: IsoWeekday,
): CalendarDate =>
  addDays(
    date,
    (weekday - getIsoWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );

/** Returns the seven dates of the week that contains `date`. */
export const listWeekDates = (
  date: CalendarDate,
  firstWeekday: IsoWeekday,
): CalendarDate[] => {
  const startDate = findWeekdayOnOrAfter(
    addDays(date, 1 - DAYS_PER_WEEK),
    firstWeekday,
  );
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(startDate, index),
  );
};

export const listWeekdays = (firstWeekday: IsoWeekday): IsoWeekday[] =>
  Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => ((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1,
  );

/** Returns every week that overlaps the month that starts on `monthStart`. */
export const listMonthWeeks = (
  monthStart: CalendarDate,
  firstWeekday: IsoWeekday,
): CalendarDate[][] => {
  const nextMonthStart = addMonths(monthStart, 1);
  const weeks = [listWeekDates(monthStart, firstWeekday)];
  let weekStart = findWeekdayOnOrAfter(addDays(monthStart, 1), firstWeekday);
  while (weekStart < nextMonthStart) {
    weeks.push(listWeekDates(weekStart, firstWeekday));
    weekStart = addDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
};
