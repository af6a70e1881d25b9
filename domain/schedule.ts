import { MAX_EARLY_DAYS, MIN_DATE } from "../constants/limits";
import { DAYS_PER_WEEK } from "../constants/units";
import type { InjectionSummary } from "../types/entries";
import type { RecordedTime, Schedule, WeeklyTime } from "../types/records";
import type { CalendarDate, LocalDateTime } from "../types/time";
import {
  addDays,
  countDaysBetween,
  findWeekdayOnOrAfter,
  getLaterDate,
} from "./calendar";
import {
  getRecordedDateTime,
  toInstant,
  toLocalDateTime,
  toTimestamp,
} from "./timeZone";

export type Occurrence = LocalDateTime & { dueAt: number };

export type ScheduleValues = WeeklyTime & Pick<Schedule, "enabled">;

export const requireSchedule = (schedule: Schedule | null): Schedule => {
  if (schedule === null)
    throw new Error("schedule is null; onboarding has not been completed");
  return schedule;
};

export const createSchedule = (
  fields: WeeklyTime &
    Pick<Schedule, "id" | "medicineId" | "timezone" | "createdAt">,
): Schedule => ({
  ...fields,
  enabled: true,
  notificationId: null,
  effectiveFrom: null,
  overdueAt: null,
});

/** Returns the first occurrence strictly after `instant` whose date is later than `skippedDate`. */
export const findOccurrenceAfter = (
  { weekday, time }: WeeklyTime,
  instant: number,
  timeZone: string,
  skippedDate: CalendarDate = MIN_DATE,
): Occurrence => {
  const startDate = getLaterDate(
    toLocalDateTime(instant, timeZone).date,
    addDays(skippedDate, 1),
  );
  const date = findWeekdayOnOrAfter(startDate, weekday);
  let dueAt = toInstant({ date, time }, timeZone);
  if (dueAt <= instant) {
    dueAt = toInstant({ date: addDays(date, DAYS_PER_WEEK), time }, timeZone);
  }
  return { ...toLocalDateTime(dueAt, timeZone), dueAt };
};

/** Returns the shot that was overdue at the last schedule edit, unless an injection resolved it. */
const findCarriedOverdueShot = (
  { overdueAt }: Schedule,
  { lastTakenAt, lastCountedDate }: InjectionSummary,
  timeZone: string,
): Occurrence | null => {
  if (overdueAt === null) return null;
  const dueAt = Date.parse(overdueAt);
  const occurrence = { ...toLocalDateTime(dueAt, timeZone), dueAt };
  const isFollowed = lastTakenAt !== null && lastTakenAt >= overdueAt;
  const isCounted =
    lastCountedDate !== null && lastCountedDate >= occurrence.date;
  return isFollowed || isCounted ? null : occurrence;
};

export const computeNextShot = (
  schedule: Schedule,
  injections: InjectionSummary,
  timeZone: string,
): Occurrence => {
  const lowerBound = Math.max(
    Date.parse(injections.lastTakenAt ?? schedule.createdAt),
    Date.parse(schedule.effectiveFrom ?? MIN_DATE),
  );
  return (
    findCarriedOverdueShot(schedule, injections, timeZone) ??
    findOccurrenceAfter(
      schedule,
      lowerBound,
      timeZone,
      injections.lastCountedDate ?? MIN_DATE,
    )
  );
};

export const isOverdue = (shot: Occurrence, now: number): boolean =>
  now > shot.dueAt;

/** A shot is due from the start of its calendar date. */
export const isDue = (shot: Occurrence, today: CalendarDate): boolean =>
  shot.date <= today;

/** Changes the weekday or time without creating or clearing an overdue state. */
export const changeWeeklyTime = (
  schedule: Schedule,
  { weekday, time }: WeeklyTime,
  injections: InjectionSummary,
  now: number,
  timeZone: string,
): Schedule => {
  if (weekday === schedule.weekday && time === schedule.time) return schedule;
  const nextShot = computeNextShot(schedule, injections, timeZone);
  return {
    ...schedule,
    weekday,
    time,
    effectiveFrom: toTimestamp(now),
    overdueAt: isOverdue(nextShot, now) ? toTimestamp(nextShot.dueAt) : null,
  };
};

/** Returns the date of the occurrence that `shot` may count for, or `null` if it is not early. */
export const findEarlyOccurrenceDate = (
  schedule: Schedule,
  shot: RecordedTime,
  otherInjections: InjectionSummary,
  timeZone: string,
): CalendarDate | null => {
  const isNewest =
    otherInjections.lastTakenAt === null ||
    otherInjections.lastTakenAt <= shot.takenAt;
  if (!isNewest) return null;

  const shotDate = getRecordedDateTime(shot).date;
  const lastCountedDate = getLaterDate(
    shotDate,
    otherInjections.lastCountedDate ?? MIN_DATE,
  );
  const nextShot = computeNextShot(
    schedule,
    { lastTakenAt: shot.takenAt, lastCountedDate },
    timeZone,
  );
  return countDaysBetween(shotDate, nextShot.date) <= MAX_EARLY_DAYS
    ? nextShot.date
    : null;
};
