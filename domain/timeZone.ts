// Hermes caches the UTC offset inside Date, so local Date and moment values keep the old zone after
// travel. This module reads offsets from Intl with an explicit timeZone instead.
import moment from "moment";
import { DAY_MS, MINUTE_MS } from "../constants/units";
import type { RecordedTime } from "../types/records";
import type { ClockTime, LocalDateTime, Timestamp } from "../types/time";

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

const getZoneFormat = (timeZone: string): Intl.DateTimeFormat => {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
};

const getUtcOffsetMinutes = (instant: number, timeZone: string): number => {
  const wallClock = moment.utc(
    getZoneFormat(timeZone).format(instant),
    "M/D/YYYY, H:mm",
    "en",
  );
  return wallClock.valueOf() / MINUTE_MS - Math.floor(instant / MINUTE_MS);
};

const applyOffset = (
  instant: number,
  utcOffsetMinutes: number,
): LocalDateTime => {
  const wallClock = toTimestamp(instant + utcOffsetMinutes * MINUTE_MS);
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
};

export const toTimestamp = (instant: number): Timestamp =>
  new Date(instant).toISOString();

export const toLocalDateTime = (
  instant: number,
  timeZone: string,
): LocalDateTime =>
  applyOffset(instant, getUtcOffsetMinutes(instant, timeZone));

/** A time in a DST gap moves forward by the gap; a repeated time resolves to its first instant. */
export const toInstant = (
  { date, time }: LocalDateTime,
  timeZone: string,
): number => {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMinutes(wallClock - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMinutes(wallClock + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) =>
      getUtcOffsetMinutes(wallClock - offset * MINUTE_MS, timeZone) === offset,
  );
  return wallClock - (validOffset ?? offsetBefore) * MINUTE_MS;
};

export const toRecordedTime = (
  instant: number,
  timeZone: string,
): RecordedTime => ({
  takenAt: toTimestamp(instant),
  utcOffsetMinutes: getUtcOffsetMinutes(instant, timeZone),
});

/** Returns the date and time that the clock showed where the shot was recorded. */
export const getRecordedDateTime = ({
  takenAt,
  utcOffsetMinutes,
}: RecordedTime): LocalDateTime =>
  applyOffset(Date.parse(takenAt), utcOffsetMinutes);

export const splitClockTime = (
  time: ClockTime,
): { hour: number; minute: number } => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3, 5)),
});

export const joinClockTime = (hour: number, minute: number): ClockTime =>
  `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
