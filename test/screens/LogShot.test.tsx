import { fireEvent, screen } from "@testing-library/react-native";
import { createInjectionFixture } from "../support/fixtures";
import {
  adjustControl,
  advanceClockTo,
  getControl,
  getField,
  listInjections,
  openLogShot,
  pressControl,
  relaunchApp,
  runAndSettle,
  typeText,
} from "../support/renderApp";

const DOSE_LABEL = "Prescribed dose of Tirzepatide";

test("Save stores the prefilled time, dose and site", async () => {
  const app = await openLogShot({ settings: { timeZone: "Asia/Dubai" } });
  await pressControl("Save");

  expect(listInjections(app)).toMatchObject([
    {
      takenAt: expect.stringMatching(/^2027-01-13T08:04:30/),
      utcOffsetMinutes: 240,
      doseAmount: 5,
      doseUnit: "mg",
      siteCode: "ABD_L",
      note: null,
    },
  ]);
});

test("Save returns to Today with a toast", async () => {
  await openLogShot();
  await pressControl("Save");

  expect(screen.getByRole("header", { name: "Today" })).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent("Shot logged");
});

test("a logged shot is still there after a relaunch", async () => {
  const app = await openLogShot();
  await pressControl("Save");
  await relaunchApp(app);

  expect(
    screen.getByText("Last shot: Wed 13 Jan, 08:04, Left abdomen"),
  ).toBeOnTheScreen();
});

test("a double tap on Save stores one entry", async () => {
  const app = await openLogShot();
  const saveButton = getControl("Save");
  await runAndSettle(() => [
    fireEvent.press(saveButton),
    fireEvent.press(saveButton),
  ]);

  expect(listInjections(app)).toHaveLength(1);
});

test("the form shows the last shot", async () => {
  await openLogShot({
    data: { injections: [createInjectionFixture("2027-01-06T08:04Z")] },
  });

  expect(
    screen.getByText("Last shot: Wed 6 Jan, 08:04, Left abdomen"),
  ).toBeOnTheScreen();
});

test("Yesterday moves the date and keeps the time", async () => {
  const app = await openLogShot({ now: "2027-01-14T09:00Z" });
  await pressControl("Yesterday");
  await pressControl("Save");

  expect(listInjections(app)[0].takenAt).toBe("2027-01-13T09:00:00.000Z");
});

test("a date picked in the calendar is stored", async () => {
  const app = await openLogShot();
  await pressControl("Date");
  await pressControl("Previous month");
  await pressControl("Wednesday 30 December");
  await pressControl("Save");

  expect(listInjections(app)[0].localDate).toBe("2026-12-30");
});

test("a tap on the body diagram selects a site", async () => {
  await openLogShot();
  await runAndSettle(() =>
    fireEvent.press(
      screen.getByTestId("diagram-THIGH_R", { includeHiddenElements: true }),
    ),
  );

  expect(getControl("Right thigh", "radio")).toBeChecked();
});

test("a note over 280 characters is kept and rejected", async () => {
  await openLogShot();
  await typeText("Note (optional)", "💉".repeat(281));

  expect(getField("Note (optional)")).toHaveDisplayValue("💉".repeat(281));
  expect(screen.getByRole("alert")).toHaveTextContent(
    "The note can have up to 280 characters.",
  );
});

test("an ambiguous dose gets a message that names the ambiguity", async () => {
  await openLogShot();
  await typeText(DOSE_LABEL, "1,000");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "This could mean thousands or decimals. Use “.” for decimals, and no separator for thousands.",
  );
});

describe("the future limit", () => {
  const moveTimeForward = async (minuteCount) => {
    await openLogShot({ now: "2027-01-13T08:04Z" });
    await pressControl("Time");
    await adjustControl("Minute", minuteCount);
  };

  test("allows 5 minutes", async () => {
    await moveTimeForward(5);

    expect(getControl("Save")).toBeEnabled();
  });

  test("rejects 6 minutes", async () => {
    await moveTimeForward(6);

    expect(screen.getByRole("alert")).toHaveTextContent(
      "The time can't be more than 5 minutes in the future.",
    );
  });

  test("lifts as the clock advances", async () => {
    await moveTimeForward(6);
    await advanceClockTo("2027-01-13T08:06Z");

    expect(getControl("Save")).toBeEnabled();
  });
});

test("changing the unit does not convert the amount", async () => {
  const app = await openLogShot();
  await pressControl("mL", "radio");
  await pressControl("Save");

  expect(listInjections(app)).toMatchObject([
    { doseAmount: 5, doseUnit: "mL" },
  ]);
});

describe("after a failed write", () => {
  let app;
  beforeEach(async () => {
    app = await openLogShot();
    await typeText("Note (optional)", "New pen");
    app.connection.shouldFail = (sql) => sql === "COMMIT";
    await pressControl("Save");
  });

  test("the form says so", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(
      "Couldn't save. Your entry is still here.",
    );
  });

  test("a second Save stores what was typed", async () => {
    app.connection.shouldFail = () => false;
    await pressControl("Save");

    expect(listInjections(app)).toMatchObject([{ note: "New pen" }]);
  });
});
