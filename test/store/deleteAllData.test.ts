import {
  createInjectionFixture,
  createWeightFixture,
} from "../support/fixtures";
import { flushTasks, startStores } from "../support/testServices";

let stores;

beforeEach(async () => {
  stores = await startStores({
    plan: "lifetime",
    data: {
      injections: [
        createInjectionFixture("2027-01-06T08:00Z", { note: "private note" }),
      ],
      weights: [createWeightFixture("2027-01-04", 90)],
    },
  });
  stores.reminders.deliveredCount = 1;
  await stores.fileActions.shareBackup();
  await stores.dataStore.getState().deleteAllData();
  await flushTasks();
});

test("empties every table of user data", () => {
  expect(Object.values(stores.connection.dumpUserTables()).flat()).toEqual([]);
});

test("ends with the commit, VACUUM and a truncating checkpoint, in that order", () => {
  expect(stores.connection.statements.slice(-3)).toEqual([
    "COMMIT",
    "VACUUM",
    "PRAGMA wal_checkpoint(TRUNCATE)",
  ]);
});

test("leaves no deleted text in the database image", () => {
  expect(
    Buffer.from(stores.connection.database.export()).toString("latin1"),
  ).not.toMatch(/private note|Tirzepatide/);
});

test("keeps the entitlement cache", () => {
  expect(
    stores.connection.selectRows(
      "SELECT plusActive, productId FROM entitlement",
    ),
  ).toEqual([{ plusActive: 1, productId: "app.weekmark.plus.lifetime" }]);
});

test("removes temporary exports", () => {
  expect(stores.files.sharedFiles).toEqual([]);
});

test("dismisses a delivered reminder", () => {
  expect(stores.reminders.deliveredCount).toBe(0);
});
