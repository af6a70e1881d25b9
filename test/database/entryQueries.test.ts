import { MAX_DATE, MIN_DATE } from "../../constants/limits";
import {
  countEntries,
  getEntryRange,
  listEntryPage,
  readWeightSeries,
} from "../../database/entryQueries";
import { listDosePeriods } from "../../database/injectionRepository";
import { listWeightPoints } from "../../database/weightRepository";
import { createFixture } from "../../dev/fixtures/fixtures";
import { getEntryKey, mergeEntries } from "../../domain/entries";
import {
  createInjectionFixture,
  createUserDataFixture,
  createWeightFixture,
  DEVICE_SETTINGS,
  NOW,
} from "../support/fixtures";
import { createSeededConnection } from "../support/testServices";

const UNTIL_TODAY = { startDate: MIN_DATE, endDate: "2027-01-11" };

test("paging returns every entry once, in order, even when sort keys tie", async () => {
  const weights = ["a", "b", "c", "d"].map((id) =>
    createWeightFixture("2027-01-06", 90, {
      id,
      createdAt: "2027-01-06T08:00:00.000Z",
    }),
  );
  const injections = [
    "2026-12-30T08:00Z",
    "2027-01-06T08:00Z",
    "2027-01-06T09:00Z",
  ].map((instant) => createInjectionFixture(instant));
  const connection = await createSeededConnection(
    createUserDataFixture({ weights, injections }),
  );

  const entries = [];
  for (let pageIndex = 0; pageIndex < 4; pageIndex++) {
    const cursor = entries.length > 0 ? getEntryKey(entries.at(-1)) : null;
    entries.push(
      ...(await listEntryPage(connection, "all", {
        startDate: MIN_DATE,
        cursor,
        limit: 2,
      })),
    );
  }

  expect(entries).toEqual(mergeEntries(injections, weights));
});

test("a shot belongs to its recorded date, not its UTC date", async () => {
  const injection = createInjectionFixture("2027-01-06T23:30-08:00", {
    utcOffsetMinutes: -480,
  });
  const connection = await createSeededConnection(
    createUserDataFixture({ injections: [injection] }),
  );

  expect(
    await countEntries(connection, "shots", {
      startDate: "2027-01-06",
      endDate: "2027-01-06",
    }),
  ).toBe(1);
});

test("the entry range is null without entries", async () => {
  expect(
    await getEntryRange(await createSeededConnection(createUserDataFixture())),
  ).toBeNull();
});

test("a return to an earlier dose starts a new dose period", async () => {
  const injections = [
    ["2026-12-16", 2.5],
    ["2026-12-23", 2.5],
    ["2026-12-30", 5],
    ["2027-01-06", 2.5],
  ].map(([date, doseAmount]) =>
    createInjectionFixture(`${date}T08:00Z`, { doseAmount }),
  );
  const connection = await createSeededConnection(
    createUserDataFixture({ injections }),
  );

  expect(await listDosePeriods(connection, UNTIL_TODAY)).toMatchObject([
    {
      doseAmount: 2.5,
      startDate: "2026-12-16",
      endDate: "2026-12-23",
      shotCount: 2,
    },
    {
      doseAmount: 5,
      startDate: "2026-12-30",
      endDate: "2026-12-30",
      shotCount: 1,
    },
    {
      doseAmount: 2.5,
      startDate: "2027-01-06",
      endDate: "2027-01-06",
      shotCount: 1,
    },
  ]);
});

test("a dose change on the first date of a range is found", async () => {
  const injections = [
    createInjectionFixture("2026-12-16T08:00Z", { doseAmount: 2.5 }),
    createInjectionFixture("2026-12-23T08:00Z", { doseAmount: 2.5 }),
    createInjectionFixture("2026-12-30T08:00Z", { doseAmount: 5 }),
    createInjectionFixture("2027-01-06T08:00Z", { doseAmount: 5 }),
  ];
  const connection = await createSeededConnection(
    createUserDataFixture({ injections }),
  );
  const listChanges = async (startDate) =>
    (await readWeightSeries(connection, { startDate, endDate: MAX_DATE }))
      .doseChanges;

  expect(await listChanges("2026-12-30")).toMatchObject([
    { startDate: "2026-12-30", doseAmount: 5 },
  ]);
  expect(await listChanges("2026-12-31")).toEqual([]);
});

describe("chart points for 7,300 weights", () => {
  const data = createFixture("large", Date.parse(NOW), DEVICE_SETTINGS);
  data.weights[1000].valueKg = 150;
  data.weights[5000].valueKg = 50;
  const toPoint = ({ measuredAt, valueKg }) => ({ measuredAt, valueKg });
  let connection;

  beforeAll(async () => {
    connection = await createSeededConnection(data);
  });

  test("are bounded in number", async () => {
    expect(
      (await listWeightPoints(connection, UNTIL_TODAY)).length,
    ).toBeLessThanOrEqual(204);
  });

  test("include the first, last, highest and lowest entries", async () => {
    const expectedPoints = [0, 1000, 5000, 7299].map((index) =>
      toPoint(data.weights[index]),
    );

    expect(await listWeightPoints(connection, UNTIL_TODAY)).toEqual(
      expect.arrayContaining(expectedPoints),
    );
  });

  test("include every date of a three-month range", async () => {
    const points = await listWeightPoints(connection, {
      startDate: "2026-10-11",
      endDate: "2027-01-11",
    });

    expect(points).toEqual(data.weights.slice(-93).map(toPoint));
  });
});
