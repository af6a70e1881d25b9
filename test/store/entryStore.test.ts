import * as fc from "fast-check";
import { SITE_CODES } from "../../constants/sites";
import { DAY_MS } from "../../constants/units";
import { createFixture } from "../../dev/fixtures/fixtures";
import { selectNextSite } from "../../domain/siteRotation";
import {
  createShotValuesFixture,
  DEVICE_SETTINGS,
  NOW,
} from "../support/fixtures";
import { flushTasks, startStores } from "../support/testServices";

const operationArbitrary = fc.record({
  type: fc.constantFrom("log", "log", "edit", "delete"),
  targetIndex: fc.nat(),
  ageDays: fc.nat(400),
  siteCode: fc.constantFrom(...SITE_CODES),
});

/** The rule, restated over the complete list of injections. */
const findExpectedSite = (enabledCodes, injections) => {
  const lastUses = enabledCodes.map((code) =>
    Math.max(
      0,
      ...injections
        .filter(({ siteCode }) => siteCode === code)
        .map(({ takenAt }) => Date.parse(takenAt)),
    ),
  );
  return enabledCodes[lastUses.indexOf(Math.min(...lastUses))];
};

test("the next site is the least recently used one after any logs, edits and deletes", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.subarray([...SITE_CODES], { minLength: 2 }),
      fc.array(operationArbitrary, { maxLength: 25, size: "max" }),
      async (enabledCodes, operations) => {
        const { entryStore, routineStore, connection } = await startStores();
        const { saveShot, deleteEntry } = entryStore.getState();
        const listInjections = () =>
          connection.selectRows("SELECT * FROM injections");
        await routineStore.getState().updateSites(enabledCodes);

        for (const { type, targetIndex, ageDays, siteCode } of operations) {
          const injections = listInjections();
          const record =
            type === "log"
              ? null
              : (injections[targetIndex % injections.length] ?? null);
          if (type === "delete" && record)
            await deleteEntry({ kind: "injection", record });
          else
            await saveShot(
              createShotValuesFixture(Date.parse(NOW) - ageDays * DAY_MS, {
                siteCode,
              }),
              record,
            );

          expect(
            selectNextSite(
              routineStore.getState().sites,
              entryStore.getState().siteUsage,
            ),
          ).toBe(findExpectedSite(enabledCodes, listInjections()));
        }
      },
    ),
    { numRuns: 40 },
  );
});

test.each(["plus", "large"])(
  "logging a shot writes one row with the %s fixture",
  async (name) => {
    const { entryStore, connection } = await startStores({
      data: createFixture(name, Date.parse(NOW), DEVICE_SETTINGS),
    });
    const countChanges = () =>
      connection.selectRows("SELECT total_changes() AS changeCount")[0]
        .changeCount;
    const countBefore = countChanges();

    await entryStore.getState().saveShot(createShotValuesFixture(NOW), null);
    await flushTasks();

    expect(countChanges() - countBefore).toBe(1);
  },
);

test("concurrent saves are all stored", async () => {
  const { entryStore, connection } = await startStores();

  await Promise.all(
    [90, 91, 92].map((valueKg) =>
      entryStore
        .getState()
        .saveWeight({ measuredAt: "2027-01-11", valueKg, note: null }, null),
    ),
  );

  expect(
    connection.selectRows("SELECT valueKg FROM weights ORDER BY valueKg"),
  ).toEqual([{ valueKg: 90 }, { valueKg: 91 }, { valueKg: 92 }]);
});

test("a note that looks like SQL is stored as text", async () => {
  const { entryStore } = await startStores();
  const note = "'); DROP TABLE injections; --";

  await entryStore
    .getState()
    .saveShot(createShotValuesFixture(NOW, { note }), null);

  expect(entryStore.getState().latestInjections[0].note).toBe(note);
});
