import { createStores } from "../../store/createStores";
import {
  createInjectionFixture,
  createMedicineFixture,
  createShotValuesFixture,
  createUserDataFixture,
  createWeightFixture,
} from "../support/fixtures";
import { createTestServices } from "../support/testServices";

const INJECTION = createInjectionFixture("2027-01-06T08:00Z");
const WEIGHT = createWeightFixture("2027-01-04", 90);
const MEDICINE_VALUES = {
  name: "Semaglutide",
  doseAmount: 1,
  doseUnit: "mg",
  note: null,
};
const WEIGHT_VALUES = { measuredAt: "2027-01-11", valueKg: 89, note: null };
const BACKUP = createUserDataFixture({
  preferences: { weightUnit: "lb" },
  medicines: [createMedicineFixture(MEDICINE_VALUES)],
  injections: [createInjectionFixture("2026-12-02T08:00Z")],
  weights: [createWeightFixture("2026-12-01", 95)],
});

const ACTIONS = {
  onboarding: ({ dataStore }) =>
    dataStore.getState().completeOnboarding({
      ...MEDICINE_VALUES,
      weekday: 3,
      time: "08:00",
      siteCodes: ["ABD_L", "ABD_R"],
    }),
  "log shot with a new prescribed dose": ({ entryStore }) =>
    entryStore.getState().saveShot(
      createShotValuesFixture("2027-01-11T10:00Z", {
        doseAmount: 7.5,
        updatesPrescribedDose: true,
      }),
      null,
    ),
  "edit shot": ({ entryStore }) =>
    entryStore
      .getState()
      .saveShot(
        createShotValuesFixture(INJECTION.takenAt, { siteCode: "ARM_L" }),
        INJECTION,
      ),
  "delete shot": ({ entryStore }) =>
    entryStore.getState().deleteEntry({ kind: "injection", record: INJECTION }),
  "undo of a shot": ({ entryStore }) =>
    entryStore.getState().undoDelete({
      kind: "injection",
      record: createInjectionFixture("2027-01-07T08:00Z"),
    }),
  "add weight": ({ entryStore }) =>
    entryStore.getState().saveWeight(WEIGHT_VALUES, null),
  "edit weight": ({ entryStore }) =>
    entryStore.getState().saveWeight(WEIGHT_VALUES, WEIGHT),
  "delete weight": ({ entryStore }) =>
    entryStore.getState().deleteEntry({ kind: "weight", record: WEIGHT }),
  "undo of a weight": ({ entryStore }) =>
    entryStore.getState().undoDelete({
      kind: "weight",
      record: createWeightFixture("2027-01-05", 91),
    }),
  "edit medicine": ({ routineStore }) =>
    routineStore.getState().updateMedicine(MEDICINE_VALUES),
  "new medicine": ({ routineStore }) =>
    routineStore.getState().replaceMedicine(MEDICINE_VALUES),
  "edit schedule": ({ routineStore }) =>
    routineStore
      .getState()
      .updateSchedule({ weekday: 5, time: "20:00", enabled: true }),
  "edit sites": ({ routineStore }) =>
    routineStore.getState().updateSites(["ARM_L", "ARM_R"]),
  "edit preferences": ({ preferenceStore }) =>
    preferenceStore.getState().updatePreferences({ numerals: "arabicIndic" }),
  restore: ({ dataStore }) => dataStore.getState().restoreData(BACKUP),
  "delete all": ({ dataStore }) => dataStore.getState().deleteAllData(),
};

const loadStores = async (services) => {
  const stores = createStores(services);
  await stores.dataStore.getState().loadData();
  return stores;
};

/** The state that screens render, without actions and the revision counter. */
const readVisibleState = ({ preferenceStore, routineStore, entryStore }) =>
  JSON.parse(
    JSON.stringify([
      preferenceStore.getState(),
      routineStore.getState(),
      { ...entryStore.getState(), revision: 0 },
    ]),
  );

/** Runs the action on fresh data. The statement at `failingIndex` fails; -1 fails none. */
const runAction = async (name, failingIndex) => {
  const services = await createTestServices({
    isFreshInstall: name === "onboarding",
    data: { injections: [INJECTION], weights: [WEIGHT] },
  });
  const { connection } = services;
  const stores = await loadStores(services);
  const tablesBefore = connection.dumpUserTables();

  connection.statements = [];
  connection.shouldFail = () =>
    connection.statements.length - 1 === failingIndex;
  const [result] = await Promise.allSettled([ACTIONS[name](stores)]);
  const statements = [...connection.statements];
  connection.shouldFail = () => false;

  return {
    statements,
    tablesBefore,
    tablesAfter: connection.dumpUserTables(),
    isFailureReported:
      result.status === "rejected" || result.value?.isErased === false,
    visibleState: readVisibleState(stores),
    storedState: readVisibleState(await loadStores(services)),
  };
};

describe.each(Object.keys(ACTIONS))(
  "%s, with a failure at each SQL statement in turn",
  (name) => {
    let success;
    const failures = [];

    beforeAll(async () => {
      success = await runAction(name, -1);
      for (const index of success.statements.keys())
        failures.push(await runAction(name, index));
    });

    test("leaves the old data up to the commit, and the new data after it", () => {
      const commitIndex = success.statements.indexOf("COMMIT");
      const expectedTables = failures.map((_, index) =>
        index <= commitIndex ? success.tablesBefore : success.tablesAfter,
      );

      expect(success.tablesAfter).not.toEqual(success.tablesBefore);
      expect(failures.map((run) => run.tablesAfter)).toEqual(expectedTables);
    });

    test("keeps the stores equal to the database", () => {
      const runs = [success, ...failures];

      expect(runs.map((run) => run.visibleState)).toEqual(
        runs.map((run) => run.storedState),
      );
    });

    test("reports the failure to the caller", () => {
      expect(failures.filter((run) => !run.isFailureReported)).toEqual([]);
    });
  },
);
