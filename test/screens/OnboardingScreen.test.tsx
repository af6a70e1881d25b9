import { screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import {
  adjustControl,
  completeOnboarding,
  getControl,
  getField,
  pressControl,
  relaunchApp,
  renderApp,
  runAndSettle,
  typeText,
} from "../support/renderApp";

const renderFreshInstall = (options) =>
  renderApp({ isFreshInstall: true, ...options });

const completeMedicineStep = async () => {
  await typeText("Medicine", "  Tirzepatide ");
  await typeText("Prescribed dose", "2,5");
  await pressControl("Continue");
};

test("no dose is prefilled or offered as an example", async () => {
  await renderFreshInstall();

  expect(getField("Prescribed dose")).toHaveDisplayValue("");
  expect(getField("Prescribed dose")).not.toHaveProp("placeholder");
});

test("the first step shows the disclaimer", async () => {
  await renderFreshInstall();

  expect(
    screen.getByText(
      "Weekmark records your dose as prescribed. It is not medical advice.",
    ),
  ).toBeOnTheScreen();
});

test.each([
  [" \u200F", "Enter the medicine's name."],
  ["x".repeat(61), "The name can have up to 60 characters."],
])("the name %j is rejected", async (name, expectedMessage) => {
  await renderFreshInstall();
  await typeText("Medicine", name);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

test("Continue stays on the first step while its fields are empty", async () => {
  await renderFreshInstall();
  await pressControl("Continue");

  expect(screen.getAllByRole("alert")).toHaveLength(2);
});

test("Back keeps what was typed", async () => {
  await renderFreshInstall();
  await completeMedicineStep();
  await pressControl("Back");

  expect(getField("Prescribed dose")).toHaveDisplayValue("2,5");
});

describe("accepting every default with Continue, Continue and Finish", () => {
  let app;
  beforeEach(async () => {
    app = await renderFreshInstall();
    await completeMedicineStep();
    await pressControl("Continue");
    await pressControl("Finish");
  });

  test("schedules a reminder for today's weekday at 08:00", () => {
    expect(app.reminders.pendingReminders).toMatchObject([
      { weekday: 1, time: "08:00" },
    ]);
  });

  test("stores the trimmed name and the parsed dose", () => {
    expect(app.connection.dumpUserTables().medicines).toMatchObject([
      { name: "Tirzepatide", doseAmount: 2.5, doseUnit: "mg", note: null },
    ]);
  });

  test("enables all six sites", () => {
    expect(
      app.connection.dumpUserTables().sites.map((site) => site.enabled),
    ).toEqual([1, 1, 1, 1, 1, 1]);
  });

  test("does not show onboarding at the next launch", async () => {
    await relaunchApp(app);

    expect(screen.getByRole("header", { name: "Today" })).toBeOnTheScreen();
  });
});

test("the time can be set by screen reader on a 12-hour clock", async () => {
  await renderFreshInstall({ settings: { uses24HourClock: false } });
  await completeMedicineStep();
  await adjustControl("Hour", 1);
  await adjustControl("Minute", -1);
  await adjustControl("AM or PM", 1);

  expect(
    screen.getByText("First reminder: Mon 11 Jan, 9:59 PM"),
  ).toBeOnTheScreen();
});

test("a tap two rows below the selected hour selects that hour", async () => {
  await renderFreshInstall();
  await completeMedicineStep();
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId("wheel-tap-Hour"), [{ y: 200 }]),
  );

  expect(getControl("Hour", "adjustable")).toHaveAccessibilityValue({
    text: "10",
  });
});

test("dragging the minutes down by two rows wraps around to 58", async () => {
  await renderFreshInstall();
  await completeMedicineStep();
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId("wheel-pan-Minute"), [
      { translationY: 0 },
      { translationY: 0 },
      { translationY: 88, velocityY: 0 },
    ]),
  );

  expect(getControl("Minute", "adjustable")).toHaveAccessibilityValue({
    text: "58",
  });
});

test("Finish is disabled with fewer than two sites", async () => {
  await renderFreshInstall();
  await completeMedicineStep();
  await pressControl("Continue");
  for (const site of [
    "Left abdomen",
    "Right abdomen",
    "Left thigh",
    "Right thigh",
    "Left arm",
  ])
    await pressControl(site, "checkbox");

  expect(getControl("Finish")).toBeDisabled();
});

test("a failed write stays on the last step and says so", async () => {
  const app = await renderFreshInstall();
  app.connection.shouldFail = (sql) => sql.includes("INSERT INTO sites");
  await completeOnboarding();

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Couldn't save. Your entry is still here.",
  );
});

test("Set up on Today leads through onboarding and back to Today", async () => {
  await renderApp({
    permission: "undetermined",
    data: { medicines: [], schedule: null },
  });
  await pressControl("Set up");
  await completeOnboarding();

  expect(screen.getByLabelText(/^Next shot, Wednesday/)).toBeOnTheScreen();
});
