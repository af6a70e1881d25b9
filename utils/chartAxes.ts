import { MONTHS_PER_YEAR } from "../constants/units";
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthStart,
  getYear,
} from "../domain/calendar";
import type { CalendarDate, DateRange } from "../types/time";

type ValueAxis = {
  min: number;
  max: number;
  ticks: number[];
  decimalCount: number;
};
export type DateAxis = {
  unit: "day" | "month" | "year";
  ticks: CalendarDate[];
};

const VALUE_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAX_VALUE_INTERVALS = 5;

const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12];
const MAX_DAYS_FOR_DAY_TICKS = 62;
const AVERAGE_DAYS_PER_MONTH = 30.44;

/** Returns round ticks that enclose `values`. Equal values get one step on each side. */
export const computeValueAxis = (values: number[]): ValueAxis => {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const step =
    VALUE_STEPS.find(
      (candidate) =>
        Math.ceil(highest / candidate) - Math.floor(lowest / candidate) <=
        MAX_VALUE_INTERVALS,
    ) ?? 1;
  const padding = highest - lowest < step ? 1 : 0;
  const firstIndex = Math.floor(lowest / step) - padding;
  const lastIndex = Math.ceil(highest / step) + padding;
  return {
    min: firstIndex * step,
    max: lastIndex * step,
    ticks: Array.from(
      { length: lastIndex - firstIndex + 1 },
      (_, index) => (firstIndex + index) * step,
    ),
    decimalCount: Number.isInteger(step) ? 0 : 1,
  };
};

const listDayTicks = (
  { startDate, endDate }: DateRange,
  dayStep: number,
): CalendarDate[] => {
  const ticks: CalendarDate[] = [];
  for (let date = endDate; date >= startDate; date = addDays(date, -dayStep))
    ticks.unshift(date);
  return ticks;
};

/** Ticks are counted from January, so a step of 12 months marks each new year. */
const listMonthTicks = (
  { startDate, endDate }: DateRange,
  monthStep: number,
): CalendarDate[] => {
  const ticks: CalendarDate[] = [];
  for (
    let date = `${getYear(startDate)}-01-01`;
    date <= getMonthStart(endDate);
    date = addMonths(date, monthStep)
  ) {
    if (date >= startDate) ticks.push(date);
  }
  return ticks;
};

/** Picks the finest step that divides `range` into at most `maxIntervalCount` intervals. */
export const computeDateAxis = (
  range: DateRange,
  maxIntervalCount: number,
): DateAxis => {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  const minDayStep = dayCount / maxIntervalCount;
  if (dayCount <= MAX_DAYS_FOR_DAY_TICKS) {
    const dayStep =
      DAY_STEPS.find((step) => step >= minDayStep) ?? Math.ceil(minDayStep);
    return { unit: "day", ticks: listDayTicks(range, dayStep) };
  }
  const minMonthStep = minDayStep / AVERAGE_DAYS_PER_MONTH;
  const monthStep =
    MONTH_STEPS.find((step) => step >= minMonthStep) ??
    Math.ceil(minMonthStep / MONTHS_PER_YEAR) * MONTHS_PER_YEAR;
  return {
    unit: monthStep < MONTHS_PER_YEAR ? "month" : "year",
    ticks: listMonthTicks(range, monthStep),
  };
};
