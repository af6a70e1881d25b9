import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { readUserData } from "../../database/userData";
import { createFixture } from "../../dev/fixtures/fixtures";
import { parseBackup, serializeBackup } from "../../services/backup/backupFile";
import {
  createInjectionFixture,
  createUserDataFixture,
  createWeightFixture,
  DEVICE_SETTINGS,
  NOW,
} from "../support/fixtures";
import { SAMPLE_USER_DATA } from "../support/sampleUserData";
import {
  createSeededConnection,
  flushTasks,
  startStores,
} from "../support/testServices";

const SAMPLE = readFileSync(`${__dirname}/../samples/backup-v1.json`, "utf8");

const editSample = (edit) => {
  const json = JSON.parse(SAMPLE);
  edit(json);
  return JSON.stringify(json);
};

const indentSample = () => JSON.stringify(JSON.parse(SAMPLE), null, "\t");

test.each([
  ["as saved", SAMPLE],
  ["indented", indentSample()],
  ["with CRLF", indentSample().replaceAll("\n", "\r\n")],
  ["with a byte order mark", `\uFEFF${SAMPLE}`],
  [
    "with reversed keys",
    JSON.stringify(
      Object.fromEntries(Object.entries(JSON.parse(SAMPLE)).reverse()),
    ),
  ],
  ["with an unknown key", editSample((json) => (json.comment = "My backup"))],
  [
    "with a timestamp rewritten in another offset",
    SAMPLE.replace("2026-12-23T04:05:00.000Z", "2026-12-23T08:05:00+04:00"),
  ],
  [
    "with a space between date and time",
    SAMPLE.replace("2026-12-23T", "2026-12-23 "),
  ],
  [
    "without its null keys",
    JSON.stringify(JSON.parse(SAMPLE), (_key, value) => value ?? undefined),
  ],
])("the version 1 sample %s gives every record", (_description, content) => {
  expect(parseBackup(content)).toEqual({ data: SAMPLE_USER_DATA });
});

test.each([
  ["empty", " \r\n"],
  ["damaged", SAMPLE.slice(0, 500)],
  ["foreign", "type,date\r\nshot,2027-01-06"],
  ["foreign", '{"version":1}'],
  ["foreign", "null"],
  ["newerVersion", editSample((json) => (json.version = 2))],
])("reports %s for %.30j", (code, content) => {
  expect(parseBackup(content)).toEqual({ problem: { code } });
});

test.each([
  ["injections.1.doseAmount", (json) => (json.injections[1].doseAmount = 0)],
  [
    "injections.1.doseAmount",
    (json) => (json.injections[1].doseAmount = 0.0001),
  ],
  [
    "injections.0.takenAt",
    (json) => (json.injections[0].takenAt = "2026-02-30T08:00:00Z"),
  ],
  [
    "injections.0.takenAt",
    (json) => (json.injections[0].takenAt = "2026-02-10T08:00:00+99:99"),
  ],
  [
    "injections.0.medicineId",
    (json) => (json.injections[0].medicineId = "missing"),
  ],
  ["weights.1.id", (json) => (json.weights[1].id = json.weights[0].id)],
  ["weights.0.valueKg", (json) => (json.weights[0].valueKg = "68")],
  ["weights.0.note", (json) => (json.weights[0].note = "x".repeat(281))],
  ["weights", (json) => delete json.weights],
  ["medicines", (json) => (json.medicines[0].active = true)],
  ["schedule", (json) => (json.schedule = null)],
  ["sites", (json) => json.sites.forEach((site) => (site.enabled = false))],
])("names the invalid value at %s", (expectedPath, edit) => {
  const { problem } = parseBackup(editSample(edit));

  expect([problem.code, problem.path.join(".")]).toEqual([
    "invalidRecord",
    expectedPath,
  ]);
});

test("accepts entries dated after the current time", () => {
  expect(
    parseBackup(
      editSample((json) => (json.weights[0].measuredAt = "2099-01-01")),
    ).data.weights[0].measuredAt,
  ).toBe("2099-01-01");
});

test("any records survive a round trip through the file and the database", async () => {
  const note = fc.option(
    fc
      .string({ unit: "grapheme", maxLength: 20 })
      .filter((text) => !text.includes("\0") && !text.startsWith("\uFEFF")),
  );
  const injection = fc.record({
    note,
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    doseAmount: fc
      .integer({ min: 1, max: 9_999_000 })
      .map((value) => value / 1000),
  });
  const weight = fc.record({
    note,
    valueKg: fc.double({ min: 19.9, max: 400.1, noNaN: true }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(injection, { maxLength: 9 }),
      fc.array(weight, { maxLength: 9 }),
      async (injections, weights) => {
        const data = createUserDataFixture({
          injections: injections.map((fields, index) =>
            createInjectionFixture(`2026-0${index + 1}-15T08:00Z`, fields),
          ),
          weights: weights.map((fields, index) =>
            createWeightFixture(`2026-0${index + 1}-15`, 0, fields),
          ),
        });
        const connection = await createSeededConnection(
          parseBackup(serializeBackup(data, NOW)).data,
        );

        expect(await readUserData(connection)).toEqual(data);
      },
    ),
    { numRuns: 50 },
  );
});

test("a backup of the large fixture restores into a fresh install with every record equal", async () => {
  const source = await startStores({
    data: createFixture("large", Date.parse(NOW), DEVICE_SETTINGS),
  });
  await source.fileActions.shareBackup();
  const target = await startStores({ isFreshInstall: true });
  await target.reminderStore.getState().requestPermission();

  target.files.setPickedFile(source.files.sharedFiles[0].content);
  await target.dataStore
    .getState()
    .restoreData((await target.fileActions.pickBackup()).data);
  await flushTasks();

  expect(target.connection.dumpUserTables().weights).toHaveLength(7300);
  expect(target.connection.dumpUserTables()).toEqual(
    source.connection.dumpUserTables(),
  );
});

test("a backup holds no entitlement", async () => {
  const { fileActions, files } = await startStores({ plan: "lifetime" });
  await fileActions.shareBackup();

  expect(Object.keys(JSON.parse(files.sharedFiles[0].content))).toEqual([
    "format",
    "version",
    "exportedAt",
    "preferences",
    "medicines",
    "schedule",
    "sites",
    "injections",
    "weights",
  ]);
});

test("a file over 20 MB is rejected without being read", async () => {
  const { fileActions, files } = await startStores();
  files.pickedFile = { size: 20 * 1024 * 1024 + 1, readText: jest.fn() };

  expect(await fileActions.pickBackup()).toEqual({
    problem: { code: "tooLarge" },
  });
  expect(files.pickedFile.readText).not.toHaveBeenCalled();
});
