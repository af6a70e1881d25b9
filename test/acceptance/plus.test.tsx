import { screen } from "@testing-library/react-native";
import {
  createInjectionFixture,
  LAST_WEDNESDAY_SHOT,
} from "../support/fixtures";
import {
  listTexts,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

const TWENTY_WEEK_OLD_SHOT = createInjectionFixture("2026-08-26T08:00Z", {
  siteCode: "ARM_R",
});

describe("8. a free user with an entry from 20 weeks ago", () => {
  beforeEach(async () => {
    await renderApp({
      data: { injections: [TWENTY_WEEK_OLD_SHOT, LAST_WEDNESDAY_SHOT] },
    });
    await openTab("History");
  });

  test("History shows the locked banner in place of that entry", () => {
    expect(listTexts()).toEqual(
      expect.arrayContaining(["Left abdomen", "1 older entry"]),
    );
    expect(screen.queryByText("Right arm")).toBeNull();
  });

  test("Export opens the paywall", async () => {
    await pressControl("Export");

    expect(
      screen.getByRole("header", { name: "Weekmark Plus" }),
    ).toBeOnTheScreen();
  });
});

describe("9. buying the monthly plan", () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ data: { injections: [TWENTY_WEEK_OLD_SHOT] } });
    await openTab("History");
    await pressControl("See Plus");
    await pressControl("Monthly", "radio");
    await pressControl("Purchase");
  });

  test("unlocks older entries at once", () => {
    expect(screen.getByText("Right arm")).toBeOnTheScreen();
  });

  test("stays unlocked after a relaunch while offline", async () => {
    app.billing.mode = "offline";
    await relaunchApp(app);
    await openTab("History");

    expect(screen.getByText("Right arm")).toBeOnTheScreen();
  });
});
