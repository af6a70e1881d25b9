import { screen } from "@testing-library/react-native";
import { LAST_WEDNESDAY_SHOT } from "../support/fixtures";
import {
  chooseOption,
  completeOnboarding,
  confirmDeleteEverything,
  getControl,
  getField,
  listInjections,
  listTexts,
  openSetting,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  runAndSettle,
  typeText,
} from "../support/renderApp";

describe("Display", () => {
  test("digits typed into a field follow the numeral setting", async () => {
    await renderApp();
    await chooseOption("Numerals", "Arabic-Indic");
    await pressControl("Medicine");
    await typeText("Prescribed dose", "10");

    expect(getField("Prescribed dose")).toHaveDisplayValue("١٠");
  });

  test("the weight unit defaults from the device's region", async () => {
    await renderApp({ isFreshInstall: true, settings: { regionCode: "US" } });
    await completeOnboarding();
    await openTab("Settings");

    expect(getControl("Weight unit")).toHaveAccessibleName("Weight unit, lb");
  });

  test("Dark changes the text colour, and survives a relaunch", async () => {
    const app = await renderApp();
    await chooseOption("Appearance", "Dark");
    await relaunchApp(app);

    expect(screen.getByRole("header", { name: "Today" })).toHaveStyle({
      color: "#E8EDE5",
    });
  });

  test("Arabic applies without a restart", async () => {
    await renderApp();
    await chooseOption("Language", "العربية");

    expect(screen.getByRole("header", { name: "الإعدادات" })).toHaveStyle({
      writingDirection: "rtl",
    });
  });

  test("the language follows the device by default", async () => {
    const app = await renderApp();
    await runAndSettle(() => app.device.enterForeground({ language: "ar" }));

    expect(screen.getByRole("header", { name: "اليوم" })).toBeOnTheScreen();
  });

  test("a failed write keeps the setting and says so", async () => {
    const app = await renderApp();
    app.connection.shouldFail = (sql) => sql === "COMMIT";
    await chooseOption("Weight unit", "lb");

    expect(listTexts()).toEqual(
      expect.arrayContaining([
        "kg",
        "Couldn't save. The setting is unchanged.",
      ]),
    );
  });
});

test("About states the version and the three disclaimers", async () => {
  await renderApp();
  await openSetting("About");

  expect(listTexts()).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^Version \d/),
      "Records only",
      "Not medical advice",
      "Weekmark is independent of any drug maker.",
    ]),
  );
});

describe("Delete all data", () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ data: { injections: [LAST_WEDNESDAY_SHOT] } });
    await openSetting("Delete all data");
  });

  test("says that it does not cancel a subscription", () => {
    expect(
      screen.getByText(/It does not cancel a subscription\.$/),
    ).toBeOnTheScreen();
  });

  test("deletes nothing on a double tap through both confirmations", async () => {
    await pressControl("Continue");
    await pressControl("Delete everything");

    expect(listInjections(app)).toHaveLength(1);
  });

  test("deletes nothing if the second confirmation is cancelled", async () => {
    await pressControl("Continue");
    await pressControl("Cancel");

    expect(listInjections(app)).toHaveLength(1);
  });

  test.each([
    ["COMMIT", "Couldn't delete. Your data is unchanged."],
    ["VACUUM", /^Your data is deleted, but traces may remain/],
  ])(
    "tells the user about a failure at %s",
    async (failingSql, expectedMessage) => {
      app.connection.shouldFail = (sql) => sql === failingSql;
      await pressControl("Continue");
      await confirmDeleteEverything();

      expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    },
  );
});
