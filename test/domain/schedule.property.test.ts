import * as fc from "fast-check";
import { countDaysBetween, getIsoWeekday } from "../../domain/calendar";
import { computeNextShot } from "../../domain/schedule";
import {
  getRecordedDateTime,
  joinClockTime,
  toRecordedTime,
} from "../../domain/timeZone";
import { createScheduleFixture } from "../support/fixtures";

const HOUR_MS = 3_600_000;
const TIME_ZONES = [
  "Europe/London",
  "Europe/Berlin",
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
// The week before a DST change in Europe, the United States, Chile or Lord Howe Island.
const DST_WEEKS = [
  "2027-03-08",
  "2027-03-22",
  "2027-03-29",
  "2027-08-30",
  "2027-09-27",
  "2027-10-25",
  "2027-11-01",
];

const instantArbitrary = fc.oneof(
  fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2030-01-01") }),
  fc
    .tuple(fc.constantFrom(...DST_WEEKS), fc.nat(7 * 24))
    .map(([date, hourCount]) => Date.parse(date) + hourCount * HOUR_MS),
);

const caseArbitrary = fc
  .record({
    weekday: fc.oneof(fc.constant(7), fc.integer({ min: 1, max: 7 })),
    hour: fc.oneof(fc.nat(3), fc.nat(23)),
    minute: fc.nat(59),
    instant: instantArbitrary,
    recordedZone: fc.constantFrom(...TIME_ZONES),
    timeZone: fc.constantFrom(...TIME_ZONES),
  })
  .map(({ weekday, hour, minute, instant, recordedZone, timeZone }) => {
    const schedule = createScheduleFixture({
      weekday,
      time: joinClockTime(hour, minute),
    });
    const injection = toRecordedTime(instant, recordedZone);
    const recordedDate = getRecordedDateTime(injection).date;
    const nextShot = computeNextShot(
      schedule,
      { lastTakenAt: injection.takenAt, lastCountedDate: recordedDate },
      timeZone,
    );
    return { schedule, instant, recordedDate, timeZone, nextShot };
  });

const assertForAllCases = (check) =>
  fc.assert(fc.property(caseArbitrary, check), { numRuns: 1000 });

/** Reads the wall clock from Intl directly, independently of domain/timeZone. */
const readWallClock = (instant, timeZone) =>
  new Date(instant).toLocaleTimeString("en-GB", {
    timeZone,
    timeStyle: "short",
  });

test("the next shot is after the last injection", () => {
  assertForAllCases(({ nextShot, instant }) =>
    expect(nextShot.dueAt).toBeGreaterThan(instant),
  );
});

test("the next shot is later than the last injection's recorded date", () => {
  assertForAllCases(({ nextShot, recordedDate }) =>
    expect(countDaysBetween(recordedDate, nextShot.date)).toBeGreaterThan(0),
  );
});

test("the next shot skips no whole week", () => {
  // Two zones can be more than a day apart, which adds up to two calendar days.
  assertForAllCases(({ nextShot, recordedDate }) =>
    expect(countDaysBetween(recordedDate, nextShot.date)).toBeLessThanOrEqual(
      9,
    ),
  );
});

test("the next shot is on the scheduled weekday", () => {
  assertForAllCases(({ nextShot, schedule }) =>
    expect(getIsoWeekday(nextShot.date)).toBe(schedule.weekday),
  );
});

test("the next shot is at the scheduled wall-clock time, unless a DST gap skips that time", () => {
  assertForAllCases(({ nextShot: { dueAt }, schedule, timeZone }) => {
    const wasInGap =
      toRecordedTime(dueAt - HOUR_MS, timeZone).utcOffsetMinutes <
      toRecordedTime(dueAt, timeZone).utcOffsetMinutes;
    fc.pre(!wasInGap);
    expect(readWallClock(dueAt, timeZone)).toBe(schedule.time);
  });
});
