import { screen } from "@testing-library/react-native";
import { serializeBackup } from "../../services/backup/backupFile";
import {
  createInjectionFixture,
  createMedicineFixture,
  createScheduleFixture,
  createUserDataFixture,
  createWeightFixture,
  NOW,
} from "../support/fixtures";
import {
  openSetting,
  openTab,
  pressControl,
  queryControl,
  renderApp,
} from "../support/renderApp";

const BACKUP = serializeBackup(
  createUserDataFixture({
    medicines: [createMedicineFixture({ name: "Semaglutide", doseAmount: 1 })],
    schedule: createScheduleFixture({ weekday: 5 }),
    injections: [createInjectionFixture("2027-01-08T08:00Z")],
    weights: [
      createWeightFixture("2026-06-01", 99),
      createWeightFixture("2027-01-04", 90),
    ],
  }),
  NOW,
);

const pickFromSettings = async (content) => {
  const app = await renderApp();
  if (content !== null) app.files.setPickedFile(content);
  await openSetting("Restore from a backup");
  await pressControl("Choose a file");
  return app;
};

const getMedicineName = (app) =>
  app.connection.dumpUserTables().medicines[0].name;

describe("saving a backup", () => {
  test("is free", async () => {
    const app = await renderApp();
    await openSetting("Save a backup");
    await pressControl("Save backup file");

    expect(app.files.sharedFiles).toMatchObject([
      {
        fileName: "weekmark-backup-2027-01-11.json",
        mimeType: "application/json",
      },
    ]);
  });

  test.each([
    "The file contains health data",
    "Your entries live only on this phone",
  ])("states: %s", async (text) => {
    await renderApp();
    await openSetting("Save a backup");

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("shows a failure", async () => {
    const app = await renderApp();
    app.files.shouldFailSharing = true;
    await openSetting("Save a backup");
    await pressControl("Save backup file");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Couldn't create the backup. Please try again.",
    );
  });
});

test("restoring from onboarding goes to Today without a question", async () => {
  const app = await renderApp({ isFreshInstall: true });
  app.files.setPickedFile(BACKUP);
  await pressControl("Restore from a backup");
  await pressControl("Choose a file");
  await pressControl("Restore");

  expect(
    screen.getByText("Last shot: Fri 8 Jan, 08:00, Left abdomen"),
  ).toBeOnTheScreen();
});

test("a picked backup shows its medicine, counts and dates", async () => {
  await pickFromSettings(BACKUP);

  expect(
    screen
      .getAllByLabelText(/^(Medicine|Shots|Weights|\w+ entry), /)
      .map((fact) => fact.props["aria-label"]),
  ).toEqual([
    "Medicine, Semaglutide 1 mg",
    "Shots, 1",
    "Weights, 2",
    "First entry, 1 Jun 2026",
    "Last entry, 8 Jan 2027",
  ]);
});

test("cancelling the file picker leaves the screen as it was", async () => {
  await pickFromSettings(null);

  expect(screen.getByText("Bring your entries back")).toBeOnTheScreen();
});

test.each([
  ["", "This file is empty."],
  [BACKUP.slice(0, 200), "This file is incomplete or damaged."],
  ["%PDF-1.7", "This is not a Weekmark backup."],
  [
    BACKUP.replace('"version":1', '"version":2'),
    "This backup is from a newer Weekmark. Update the app first.",
  ],
  [
    BACKUP.replace('"valueKg":90', '"valueKg":900'),
    "This backup has a missing or invalid value: weights › 2 › valueKg",
  ],
])(
  "bad file %# is named and cannot be restored",
  async (content, expectedText) => {
    await pickFromSettings(content);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryControl("Restore")).toBeNull();
  },
);

describe("restoring over existing data", () => {
  let app;
  beforeEach(async () => {
    app = await pickFromSettings(BACKUP);
    await pressControl("Restore");
  });

  test("changes nothing on Cancel", async () => {
    await pressControl("Cancel");

    expect(getMedicineName(app)).toBe("Tirzepatide");
  });

  test("returns to Today with the backup's medicine", async () => {
    await pressControl("Replace");

    expect(screen.getByText("Semaglutide 1 mg")).toBeOnTheScreen();
  });

  test("reschedules the reminder", async () => {
    await pressControl("Replace");

    expect(app.reminders.pendingReminders).toMatchObject([{ weekday: 5 }]);
  });

  test("rewrites the widget snapshot", async () => {
    await pressControl("Replace");

    expect(app.widgets.snapshot).toMatchObject({
      nextShotAt: "2027-01-15T08:00:00Z",
      lastWeightKg: 90,
    });
  });

  test("keeps the free limit", async () => {
    await pressControl("Replace");
    await openTab("History");

    expect(screen.getByText("1 older entry")).toBeOnTheScreen();
  });

  test("says so when the write fails", async () => {
    app.connection.shouldFail = (sql) => sql.includes("INSERT INTO weights");
    await pressControl("Replace");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Couldn't restore. Nothing was changed.",
    );
  });
});
