// The schedule is Wednesday 08:00 in Europe/London. 13 January 2027 is a Wednesday.
import { isOverdue } from "../../domain/schedule";
import { selectNextShot } from "../../store/selectors";
import {
  createInjectionFixture,
  createShotValuesFixture,
} from "../support/fixtures";
import { startStores } from "../support/testServices";

const describeNextShot = (stores) => {
  const nextShot = selectNextShot(stores);
  return `${isOverdue(nextShot, Date.now()) ? "overdue " : ""}${nextShot.date} ${nextShot.time}`;
};

const startWithInjections = (now, ...injections) =>
  startStores({ now, data: { injections } });

const editSchedule = (stores, changes) =>
  stores.routineStore
    .getState()
    .updateSchedule({ weekday: 3, time: "08:00", enabled: true, ...changes });

test.each([
  ["2027-01-11T10:00Z", "2027-01-13 08:00"],
  ["2027-01-13T08:01Z", "overdue 2027-01-13 08:00"],
])(
  "set up on 11 January with no injection, at %s the next shot is %s",
  async (now, expected) => {
    expect(describeNextShot(await startWithInjections(now))).toBe(expected);
  },
);

test.each(["2027-01-13T08:04Z", "2027-01-13T07:55Z", "2027-01-14T09:00Z"])(
  "after an injection at %s, the next shot is 20 January",
  async (takenAt) => {
    const stores = await startWithInjections(
      "2027-01-14T10:00Z",
      createInjectionFixture(takenAt),
    );

    expect(describeNextShot(stores)).toBe("2027-01-20 08:00");
  },
);

test.each([
  [null, "2027-01-13 08:00"],
  ["2027-01-13", "2027-01-20 08:00"],
])(
  "after an injection on Tuesday with occurrenceDate %s, the next shot is %s",
  async (occurrenceDate, expected) => {
    const stores = await startWithInjections(
      "2027-01-12T20:00Z",
      createInjectionFixture("2027-01-12T20:00Z", { occurrenceDate }),
    );

    expect(describeNextShot(stores)).toBe(expected);
  },
);

test("an older injection's occurrenceDate still counts", async () => {
  const early = createInjectionFixture("2027-01-11T08:00Z", {
    occurrenceDate: "2027-01-13",
  });
  const stores = await startWithInjections(
    "2027-01-12T20:00Z",
    early,
    createInjectionFixture("2027-01-12T08:00Z"),
  );

  expect(describeNextShot(stores)).toBe("2027-01-20 08:00");
});

test("five weeks after the last injection, the first missed date is the overdue one", async () => {
  const stores = await startWithInjections(
    "2027-02-10T10:00Z",
    createInjectionFixture("2027-01-06T08:00Z"),
  );

  expect(describeNextShot(stores)).toBe("overdue 2027-01-13 08:00");
});

test("an injection recorded in Dubai counts for its date in London", async () => {
  const stores = await startWithInjections(
    "2027-01-13T12:00Z",
    createInjectionFixture("2027-01-13T08:05+04:00", { utcOffsetMinutes: 240 }),
  );

  expect(describeNextShot(stores)).toBe("2027-01-20 08:00");
});

test("the recorded date counts even when the UTC date is the day before", async () => {
  const stores = await startWithInjections(
    "2027-01-13T12:00Z",
    createInjectionFixture("2027-01-13T08:05+13:00", { utcOffsetMinutes: 780 }),
  );

  expect(describeNextShot(stores)).toBe("2027-01-20 08:00");
});

describe("editing the schedule", () => {
  const LAST_WEEK_SHOT = createInjectionFixture("2027-01-06T08:00Z");

  const startOverdueAndMoveToFriday = async () => {
    const stores = await startWithInjections(
      "2027-01-14T10:00Z",
      LAST_WEEK_SHOT,
    );
    await editSchedule(stores, { weekday: 5 });
    return stores;
  };

  test("to a later time on the day of an injection does not make a second shot due", async () => {
    const stores = await startWithInjections(
      "2027-01-13T09:00Z",
      createInjectionFixture("2027-01-13T08:05Z"),
    );
    await editSchedule(stores, { time: "20:00" });

    expect(describeNextShot(stores)).toBe("2027-01-20 20:00");
  });

  test("does not create an overdue state", async () => {
    const stores = await startWithInjections(
      "2027-01-11T10:00Z",
      LAST_WEEK_SHOT,
    );
    await editSchedule(stores, { weekday: 5 });

    expect(describeNextShot(stores)).toBe("2027-01-15 08:00");
  });

  test("does not clear an overdue state", async () => {
    expect(describeNextShot(await startOverdueAndMoveToFriday())).toBe(
      "overdue 2027-01-13 08:00",
    );
  });

  test("twice keeps the original overdue date", async () => {
    const stores = await startOverdueAndMoveToFriday();
    await editSchedule(stores, { weekday: 6 });

    expect(describeNextShot(stores)).toBe("overdue 2027-01-13 08:00");
  });

  test("keeps the overdue state until an injection follows it", async () => {
    const stores = await startOverdueAndMoveToFriday();
    await stores.entryStore
      .getState()
      .saveShot(createShotValuesFixture("2027-01-14T10:00Z"), null);

    expect(describeNextShot(stores)).toBe("2027-01-15 08:00");
  });

  test("keeps the overdue state until an earlier injection counts for it", async () => {
    const stores = await startOverdueAndMoveToFriday();
    await stores.entryStore.getState().saveShot(
      createShotValuesFixture("2027-01-12T10:00Z", {
        occurrenceDate: "2027-01-13",
      }),
      null,
    );

    expect(describeNextShot(stores)).toBe("2027-01-15 08:00");
  });

  test("by switching only the reminder leaves effectiveFrom unset", async () => {
    const stores = await startWithInjections("2027-01-11T10:00Z");
    await editSchedule(stores, { enabled: false });

    expect(stores.routineStore.getState().schedule.effectiveFrom).toBeNull();
  });
});
