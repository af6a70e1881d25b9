import { screen } from "@testing-library/react-native";
import { createSites } from "../../domain/siteRotation";
import { createInjectionFixture } from "../support/fixtures";
import {
  chooseOption,
  completeOnboarding,
  getControl,
  getField,
  launchApp,
  listTexts,
  openSetting,
  openTab,
  press,
  relaunchApp,
  renderApp,
  runAndSettle,
  typeText,
} from "../support/renderApp";
import { createTestServices } from "../support/testServices";

const renderWithShot = () =>
  renderApp({
    data: { injections: [createInjectionFixture("2027-01-06T08:04Z")] },
  });

const listShotMedicines = (app) =>
  app.connection.selectRows(
    "SELECT name, active, injections.doseAmount FROM injections JOIN medicines ON medicines.id = medicineId",
  );

describe("Medicine", () => {
  const renameMedicine = async () => {
    await openSetting("Medicine");
    await typeText("Medicine", "Semaglutide");
    await press("Save");
  };

  test("a new dose leaves past entries as they were", async () => {
    const app = await renderWithShot();
    await openSetting("Medicine");
    await typeText("Prescribed dose", "7.5");
    await press("Save");

    expect(getControl("Medicine")).toHaveAccessibleName(
      "Medicine, Tirzepatide 7.5 mg",
    );
    expect(listShotMedicines(app)).toMatchObject([{ doseAmount: 5 }]);
  });

  test("renaming without injections asks nothing", async () => {
    await renderApp();
    await renameMedicine();

    expect(getControl("Medicine")).toHaveAccessibleName(
      "Medicine, Semaglutide 5 mg",
    );
  });

  test.each([
    ["Correct the name", { name: "Semaglutide", active: 1 }],
    ["Start a new medicine", { name: "Tirzepatide", active: 0 }],
  ])("after %s, past shots belong to %j", async (answer, expectedMedicine) => {
    const app = await renderWithShot();
    await renameMedicine();
    await press(answer);

    expect(listShotMedicines(app)).toMatchObject([expectedMedicine]);
  });

  test("after a new medicine, Today still uses the earlier shots", async () => {
    await renderWithShot();
    await renameMedicine();
    await press("Start a new medicine");
    await openTab("Today");

    expect(listTexts()).toEqual(
      expect.arrayContaining([
        "Semaglutide 5 mg",
        "Right abdomen",
        "13 January, 08:00",
      ]),
    );
  });
});

describe("Reminder", () => {
  test("previews the resulting next shot beside the last one", async () => {
    await renderWithShot();
    await openSetting("Reminder");
    await press("Friday", "radio");

    expect(
      screen
        .getAllByLabelText(/^(Last|Next) shot, /)
        .map((fact) => fact.props["aria-label"]),
    ).toEqual(["Last shot, Wed 6 Jan, 08:04", "Next shot, Fri 15 Jan, 08:00"]);
  });

  test("a new weekday reschedules the reminder", async () => {
    const app = await renderApp();
    await openSetting("Reminder");
    await press("Friday", "radio");
    await press("Save");

    expect(app.reminders.pendingReminders).toMatchObject([{ weekday: 5 }]);
  });

  test("switched off, it leaves nothing pending after a relaunch", async () => {
    const app = await renderApp();
    await openSetting("Reminder");
    await press("Weekly reminder", "switch");
    await press("Save");
    await relaunchApp(app);

    expect(app.reminders.pendingReminders).toEqual([]);
  });

  test("links to the exact-alarm setting where the system has one", async () => {
    const services = await createTestServices();
    services.reminders.openExactAlarmSettings = jest.fn(async () => {});
    await launchApp(services);
    await openSetting("Reminder");
    await press("Open Alarms & reminders");

    expect(services.reminders.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

describe("Sites", () => {
  test("disabling the next site moves the rotation on", async () => {
    await renderApp();
    await openSetting("Sites");
    await press("Left abdomen", "checkbox");
    await press("Save");
    await openTab("Today");

    expect(
      screen.getByLabelText(/^Next site, Right abdomen/),
    ).toBeOnTheScreen();
  });

  test("two sites is the minimum", async () => {
    await renderApp({ data: { sites: createSites(["ARM_L", "ARM_R"]) } });
    await openSetting("Sites");
    await press("Left arm", "checkbox");

    expect(getControl("Save")).toBeDisabled();
    expect(screen.getByRole("alert")).toHaveTextContent(
      "Choose at least two sites.",
    );
  });
});

describe("Display", () => {
  test("digits typed into a field follow the numeral setting", async () => {
    await renderApp();
    await chooseOption("Numerals", "Arabic-Indic");
    await press("Medicine");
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
    app = await renderWithShot();
    await openSetting("Delete all data");
  });

  test("says that it does not cancel a subscription", () => {
    expect(
      screen.getByText(/It does not cancel a subscription\.$/),
    ).toBeOnTheScreen();
  });

  test("deletes nothing if the second confirmation is cancelled", async () => {
    await press("Continue");
    await press("Cancel");

    expect(listShotMedicines(app)).toHaveLength(1);
  });

  test.each([
    ["COMMIT", "Couldn't delete. Your data is unchanged."],
    ["VACUUM", /^Your data is deleted, but traces may remain/],
  ])(
    "tells the user about a failure at %s",
    async (failingSql, expectedMessage) => {
      app.connection.shouldFail = (sql) => sql === failingSql;
      await press("Continue");
      await press("Delete everything");

      expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    },
  );
});
