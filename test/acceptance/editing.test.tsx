import { screen } from "@testing-library/react-native";
import {
  createInjectionFixture,
  createWeightFixture,
} from "../support/fixtures";
import {
  confirmDeleteEverything,
  openSetting,
  openTab,
  press,
  renderApp,
} from "../support/renderApp";

const WEIGHTS = [
  createWeightFixture("2026-12-28", 90),
  createWeightFixture("2027-01-04", 89.5),
  createWeightFixture("2027-01-11", 89),
];
const LAST_WEDNESDAY_SHOT = createInjectionFixture("2027-01-06T08:04Z");

test("10. editing a shot's site recomputes the next site", async () => {
  await renderApp({ data: { injections: [LAST_WEDNESDAY_SHOT] } });
  await openTab("History");
  await press("Left abdomen");
  await press("Right abdomen", "radio");
  await press("Save");
  await openTab("Today");

  expect(
    screen.getByLabelText("Next site, Left abdomen, Not used yet"),
  ).toBeOnTheScreen();
});

describe("11. Delete all data", () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      data: { injections: [LAST_WEDNESDAY_SHOT], weights: WEIGHTS },
    });
    await openSetting("Delete all data");
    await press("Continue");
  });

  test("returns to onboarding", async () => {
    await confirmDeleteEverything();

    expect(
      screen.getByRole("header", { name: "What do you take?" }),
    ).toBeOnTheScreen();
  });

  test("leaves no notification pending", async () => {
    expect(app.reminders.pendingReminders).toHaveLength(1);
    await confirmDeleteEverything();

    expect(app.reminders.pendingReminders).toEqual([]);
  });

  test("removes the widget file, which the widgets show as Set up", async () => {
    expect(app.widgets.snapshot).not.toBeNull();
    await confirmDeleteEverything();

    expect(app.widgets.snapshot).toBeNull();
  });
});
