import { screen } from "@testing-library/react-native";
import { DESCENDING_WEIGHTS, LAST_WEDNESDAY_SHOT } from "../support/fixtures";
import {
  confirmDeleteEverything,
  openSetting,
  openTab,
  pressControl,
  renderApp,
} from "../support/renderApp";

test("10. editing a shot's site recomputes the next site", async () => {
  await renderApp({ data: { injections: [LAST_WEDNESDAY_SHOT] } });
  await openTab("History");
  await pressControl("Left abdomen");
  await pressControl("Right abdomen", "radio");
  await pressControl("Save");
  await openTab("Today");

  expect(
    screen.getByLabelText("Next site, Left abdomen, Not used yet"),
  ).toBeOnTheScreen();
});

describe("11. Delete all data", () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({
      data: { injections: [LAST_WEDNESDAY_SHOT], weights: DESCENDING_WEIGHTS },
    });
    await openSetting("Delete all data");
    await pressControl("Continue");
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
