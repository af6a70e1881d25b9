import { screen } from "@testing-library/react-native";
import { createSites } from "../../domain/siteRotation";
import { createInjectionFixture } from "../support/fixtures";
import {
  getControl,
  launchApp,
  listTexts,
  openSetting,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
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
    await pressControl("Save");
  };

  test("a new dose leaves past entries as they were", async () => {
    const app = await renderWithShot();
    await openSetting("Medicine");
    await typeText("Prescribed dose", "7.5");
    await pressControl("Save");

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
    await pressControl(answer);

    expect(listShotMedicines(app)).toMatchObject([expectedMedicine]);
  });

  test("after a new medicine, Today still uses the earlier shots", async () => {
    await renderWithShot();
    await renameMedicine();
    await pressControl("Start a new medicine");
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
    await pressControl("Friday", "radio");

    expect(
      screen
        .getAllByLabelText(/^(Last|Next) shot, /)
        .map((fact) => fact.props["aria-label"]),
    ).toEqual(["Last shot, Wed 6 Jan, 08:04", "Next shot, Fri 15 Jan, 08:00"]);
  });

  test("a new weekday reschedules the reminder", async () => {
    const app = await renderApp();
    await openSetting("Reminder");
    await pressControl("Friday", "radio");
    await pressControl("Save");

    expect(app.reminders.pendingReminders).toMatchObject([{ weekday: 5 }]);
  });

  test("switched off, it leaves nothing pending after a relaunch", async () => {
    const app = await renderApp();
    await openSetting("Reminder");
    await pressControl("Weekly reminder", "switch");
    await pressControl("Save");
    await relaunchApp(app);

    expect(app.reminders.pendingReminders).toEqual([]);
  });

  test("links to the exact-alarm setting where the system has one", async () => {
    const services = await createTestServices();
    services.reminders.openExactAlarmSettings = jest.fn(async () => {});
    await launchApp(services);
    await openSetting("Reminder");
    await pressControl("Open Alarms & reminders");

    expect(services.reminders.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

describe("Sites", () => {
  test("disabling the next site moves the rotation on", async () => {
    await renderApp();
    await openSetting("Sites");
    await pressControl("Left abdomen", "checkbox");
    await pressControl("Save");
    await openTab("Today");

    expect(
      screen.getByLabelText(/^Next site, Right abdomen/),
    ).toBeOnTheScreen();
  });

  test("two sites is the minimum", async () => {
    await renderApp({ data: { sites: createSites(["ARM_L", "ARM_R"]) } });
    await openSetting("Sites");
    await pressControl("Left arm", "checkbox");

    expect(getControl("Save")).toBeDisabled();
    expect(screen.getByRole("alert")).toHaveTextContent(
      "Choose at least two sites.",
    );
  });
});
