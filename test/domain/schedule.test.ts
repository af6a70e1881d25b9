import {
  computeNextShot,
  findEarlyOccurrenceDate,
  findOccurrenceAfter,
  isOverdue,
} from "../../domain/schedule";
import { createScheduleFixture } from "../support/fixtures";

const LONDON = "Europe/London";
const NO_INJECTIONS = { lastTakenAt: null, lastCountedDate: null };

describe("a Sunday 02:30 schedule in Berlin", () => {
  const findNext = (instant) =>
    findOccurrenceAfter(
      { weekday: 7, time: "02:30" },
      Date.parse(instant),
      "Europe/Berlin",
    );

  test("moves to 03:30 on the day that 02:30 does not exist", () => {
    expect(findNext("2027-03-22T00:00Z")).toMatchObject({
      date: "2027-03-28",
      time: "03:30",
    });
  });

  test("returns to 02:30 a week later", () => {
    expect(findNext("2027-03-28T01:30Z")).toMatchObject({
      date: "2027-04-04",
      time: "02:30",
    });
  });

  test("takes the first 02:30 on the day that has two", () => {
    expect(findNext("2027-10-25T00:00Z").dueAt).toBe(
      Date.parse("2027-10-31T00:30Z"),
    );
  });

  test("does not occur again at the second 02:30", () => {
    expect(findNext("2027-10-31T00:30Z").date).toBe("2027-11-07");
  });
});

test.each([
  ["2027-01-13T08:00:00.000Z", false],
  ["2027-01-13T08:00:00.001Z", true],
])("at %s, isOverdue for a shot due at 08:00 is %s", (now, expected) => {
  const nextShot = computeNextShot(
    createScheduleFixture(),
    NO_INJECTIONS,
    LONDON,
  );

  expect(isOverdue(nextShot, Date.parse(now))).toBe(expected);
});

describe("findEarlyOccurrenceDate with a Wednesday schedule", () => {
  const findDate = (
    takenAt,
    otherInjections = NO_INJECTIONS,
    schedule = createScheduleFixture(),
  ) =>
    findEarlyOccurrenceDate(
      schedule,
      { takenAt: new Date(takenAt).toISOString(), utcOffsetMinutes: 0 },
      otherInjections,
      LONDON,
    );

  test.each([
    ["the same day", "2027-01-13T07:00Z", null],
    ["1 day before", "2027-01-12T23:59Z", "2027-01-13"],
    ["3 days before", "2027-01-10T00:00Z", "2027-01-13"],
    ["4 days before", "2027-01-09T23:59Z", null],
  ])("for a shot %s (%s) returns %s", (_description, takenAt, expectedDate) => {
    expect(findDate(takenAt)).toBe(expectedDate);
  });

  test("returns null when a newer injection exists", () => {
    expect(
      findDate("2027-01-11T08:00Z", {
        lastTakenAt: "2027-01-12T08:00:00.000Z",
        lastCountedDate: "2027-01-12",
      }),
    ).toBeNull();
  });

  test("returns null when another injection already counts for the occurrence", () => {
    expect(
      findDate("2027-01-12T08:00Z", {
        lastTakenAt: "2027-01-11T08:00:00.000Z",
        lastCountedDate: "2027-01-13",
      }),
    ).toBeNull();
  });

  test("returns the overdue date that a schedule edit carried over", () => {
    const schedule = createScheduleFixture({
      weekday: 5,
      effectiveFrom: "2027-01-14T10:00:00.000Z",
      overdueAt: "2027-01-13T08:00:00.000Z",
    });

    expect(findDate("2027-01-12T08:00Z", NO_INJECTIONS, schedule)).toBe(
      "2027-01-13",
    );
  });
});
