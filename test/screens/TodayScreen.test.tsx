import { screen } from "@testing-library/react-native";
import {
  createInjectionFixture,
  createScheduleFixture,
  createWeightFixture,
} from "../support/fixtures";
import {
  advanceClockTo,
  pressControl,
  renderApp,
  runAndSettle,
} from "../support/renderApp";

const REMINDERS_OFF = /^Reminders are off/;

const getNextShotLabel = () =>
  screen.getByLabelText(/^Next shot/).props["aria-label"];

test.each([
  ["2027-01-12T23:59Z", "Next shot, Tomorrow, Wednesday 13 January, 08:00"],
  ["2027-01-13T00:00Z", "Next shot, Today, Wednesday 13 January, 08:00"],
])(
  "with the app open until %s, the card reads %s",
  async (instant, expectedLabel) => {
    await renderApp();
    await advanceClockTo(instant);

    expect(getNextShotLabel()).toBe(expectedLabel);
  },
);

test("returning to the app after the due time shows the overdue card", async () => {
  const app = await renderApp();
  jest.setSystemTime(Date.parse("2027-01-14T09:00Z"));
  await runAndSettle(() => app.device.enterForeground());

  expect(
    screen.getByText("Scheduled shot was due on Wednesday 13 January"),
  ).toBeOnTheScreen();
});

test("the countdown follows a time zone change", async () => {
  const app = await renderApp({ now: "2027-01-11T22:00Z" });
  await runAndSettle(() =>
    app.device.enterForeground({ timeZone: "Asia/Dubai" }),
  );

  expect(getNextShotLabel()).toBe(
    "Next shot, Tomorrow, Wednesday 13 January, 08:00",
  );
});

test("the week strip marks today, a logged shot and the scheduled shot", async () => {
  await renderApp({
    now: "2027-01-12T10:00Z",
    data: { injections: [createInjectionFixture("2027-01-11T08:00Z")] },
  });

  expect(
    screen
      .getAllByLabelText(/^\w+day 1[1-3] January/)
      .map((day) => day.props["aria-label"]),
  ).toEqual([
    "Monday 11 January, shot logged",
    "Tuesday 12 January, Today",
    "Wednesday 13 January, shot scheduled",
  ]);
});

test("a shot logged today is stated", async () => {
  await renderApp({
    data: { injections: [createInjectionFixture("2027-01-11T08:00Z")] },
  });

  expect(screen.getByText("Today's shot is logged")).toBeOnTheScreen();
});

test("the weight card leads to the Weight tab", async () => {
  await renderApp({
    data: {
      weights: [
        createWeightFixture("2026-12-28", 90),
        createWeightFixture("2027-01-11", 89),
      ],
    },
  });
  await pressControl("Weight, 89.0 kg, −1.0 kg since 28 Dec");

  expect(screen.getByRole("header", { name: "Weight" })).toBeOnTheScreen();
});

test("without a weight, the card opens Add weight", async () => {
  await renderApp();
  await pressControl("Weight, Add weight");

  expect(screen.getByRole("header", { name: "Add weight" })).toBeOnTheScreen();
});

describe("the reminders-off notice", () => {
  test("opens system settings when permission is denied", async () => {
    const app = await renderApp({ permission: "denied" });
    await pressControl(REMINDERS_OFF, "link");

    expect(app.reminders.calls).toContain("openNotificationSettings");
  });

  test("offers the system prompt while it can still be shown", async () => {
    const app = await renderApp({ permission: "undetermined" });
    app.reminders.promptAnswer = "granted";
    await pressControl(REMINDERS_OFF);

    expect(app.reminders.pendingReminders).toHaveLength(1);
  });

  test("goes away on foreground once permission is granted", async () => {
    const app = await renderApp({ permission: "denied" });
    app.reminders.permission = "granted";
    await runAndSettle(() => app.device.enterForeground());

    expect(screen.queryByText(REMINDERS_OFF)).toBeNull();
  });

  test("shows when scheduling fails", async () => {
    const app = await renderApp();
    app.reminders.shouldFailScheduling = true;
    await runAndSettle(() => app.device.enterForeground());

    expect(screen.getByText(REMINDERS_OFF)).toBeOnTheScreen();
  });

  test("does not show when the user switched the reminder off", async () => {
    await renderApp({
      permission: "denied",
      data: { schedule: createScheduleFixture({ enabled: false }) },
    });

    expect(screen.queryByText(REMINDERS_OFF)).toBeNull();
  });
});
