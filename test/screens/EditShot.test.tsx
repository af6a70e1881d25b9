import { screen } from "@testing-library/react-native";
import { createSites } from "../../domain/siteRotation";
import { createInjectionFixture } from "../support/fixtures";
import {
  adjustControl,
  getControl,
  getField,
  listInjections,
  openTab,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";

const DUBAI_SHOT = createInjectionFixture("2027-01-06T08:05:42+04:00", {
  utcOffsetMinutes: 240,
});

const openEditForm = async (injection, data) => {
  const app = await renderApp({
    now: "2027-01-12T21:00Z",
    data: { injections: [injection], ...data },
  });
  await openTab("History");
  await pressControl("Left abdomen");
  return app;
};

test("editing the note keeps the instant and its offset, without a same-day question", async () => {
  const app = await openEditForm(DUBAI_SHOT);
  await typeText("Note (optional)", "New pen");
  await pressControl("Save");

  expect(listInjections(app)).toMatchObject([
    {
      id: DUBAI_SHOT.id,
      takenAt: "2027-01-06T04:05:42.000Z",
      utcOffsetMinutes: 240,
      note: "New pen",
    },
  ]);
});

test("editing the time takes the device's offset", async () => {
  const app = await openEditForm(DUBAI_SHOT);
  await pressControl("Time");
  await adjustControl("Hour", 1);
  await pressControl("Save");

  expect(listInjections(app)).toMatchObject([
    { takenAt: "2027-01-06T09:05:00.000Z", utcOffsetMinutes: 0 },
  ]);
});

test("an entry keeps a site that has since been disabled", async () => {
  await openEditForm(DUBAI_SHOT, { sites: createSites(["ARM_L", "ARM_R"]) });

  expect(getControl("Left abdomen", "radio")).toBeChecked();
});

describe("an early shot", () => {
  const EARLY_SWITCH = "This is my shot for Wednesday 13 January";
  const createEarlyShot = (occurrenceDate) =>
    createInjectionFixture("2027-01-12T20:00Z", { occurrenceDate });

  test.each([
    [null, "2027-01-13"],
    ["2027-01-13", null],
  ])(
    "with occurrenceDate %s can have its answer changed",
    async (storedDate, expectedDate) => {
      const app = await openEditForm(createEarlyShot(storedDate));
      await pressControl(EARLY_SWITCH, "switch");
      await pressControl("Save");

      expect(listInjections(app)[0].occurrenceDate).toBe(expectedDate);
    },
  );

  test("loses its answer when moved to a date that is not early", async () => {
    const app = await openEditForm(createEarlyShot("2027-01-13"));
    await pressControl("Date");
    await pressControl("Thursday 7 January");
    await pressControl("Save");

    expect(listInjections(app)[0].occurrenceDate).toBeNull();
  });

  test("is asked about again when moved to another early date", async () => {
    await openEditForm(createEarlyShot("2027-01-13"));
    await pressControl("Yesterday");
    await pressControl("Save");

    expect(
      screen.getByRole("header", {
        name: "Is this your shot for Wednesday 13 January?",
      }),
    ).toBeOnTheScreen();
  });
});

describe("closing the form", () => {
  test("needs no confirmation while it is unchanged", async () => {
    await openEditForm(DUBAI_SHOT);
    await pressControl("Close");

    expect(screen.getByRole("header", { name: "History" })).toBeOnTheScreen();
  });

  test("keeps the changes on Keep editing", async () => {
    await openEditForm(DUBAI_SHOT);
    await typeText("Note (optional)", "New pen");
    await pressControl("Close");
    await pressControl("Keep editing");

    expect(getField("Note (optional)")).toHaveDisplayValue("New pen");
  });

  test("drops the changes on Discard", async () => {
    await openEditForm(DUBAI_SHOT);
    await typeText("Note (optional)", "New pen");
    await pressControl("Close");
    await pressControl("Discard");

    expect(getControl("Left abdomen")).toHaveAccessibleName(
      "Left abdomen, 5 mg, Wed 6 Jan, 08:05",
    );
  });
});

describe("deleting", () => {
  let app;
  beforeEach(async () => {
    app = await openEditForm(DUBAI_SHOT);
    await pressControl("Delete shot");
  });

  test("keeps the entry on Cancel", async () => {
    await pressControl("Cancel");

    expect(listInjections(app)).toHaveLength(1);
  });

  test("removes the entry from History", async () => {
    await pressControl("Delete");

    expect(screen.getByText("Nothing logged yet")).toBeOnTheScreen();
  });

  test("is reversed exactly by Undo", async () => {
    const rowsBefore = listInjections(app);
    await pressControl("Delete");
    await pressControl("Undo");

    expect(listInjections(app)).toEqual(rowsBefore);
  });

  test("says so when the write fails", async () => {
    app.connection.shouldFail = (sql) => sql.startsWith("DELETE");
    await pressControl("Delete");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Couldn't delete. The entry is unchanged.",
    );
  });

  test("offers Retry when Undo fails", async () => {
    await pressControl("Delete");
    app.connection.shouldFail = (sql) => sql.startsWith("INSERT");
    await pressControl("Undo");
    app.connection.shouldFail = () => false;
    await pressControl("Retry");

    expect(listInjections(app)).toHaveLength(1);
  });
});
