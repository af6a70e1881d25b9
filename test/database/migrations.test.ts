import { readFileSync } from "node:fs";
import { Database } from "../../database/Database";
import {
  MIGRATIONS,
  runMigrations,
  UnsupportedSchemaError,
} from "../../database/migrations";
import { readUserData } from "../../database/userData";
import { SqlJsConnection } from "../fakes/SqlJsConnection";
import {
  createInjectionFixture,
  createUserDataFixture,
  createWeightFixture,
} from "../support/fixtures";
import { SAMPLE_USER_DATA } from "../support/sampleUserData";
import { createSeededConnection } from "../support/testServices";

const SCHEMA_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

const readVersion = (connection) =>
  connection.selectRows("PRAGMA user_version")[0].user_version;

test.each(SCHEMA_VERSIONS)(
  "the sample database of version %i opens with every record",
  async (version) => {
    const connection = await SqlJsConnection.open(
      readFileSync(`${__dirname}/../samples/database-v${version}.sqlite`),
    );
    const database = new Database(async () => connection);
    await database.open();

    expect(await database.read(readUserData)).toEqual(SAMPLE_USER_DATA);
  },
);

test("the migrations produce the schema of the newest sample, so a released script cannot change", async () => {
  const sample = await SqlJsConnection.open(
    readFileSync(
      `${__dirname}/../samples/database-v${MIGRATIONS.length}.sqlite`,
    ),
  );
  const connection = await SqlJsConnection.open();
  await runMigrations(connection);
  const sql = "SELECT name, sql FROM sqlite_master ORDER BY name";

  expect(connection.selectRows(sql)).toEqual(sample.selectRows(sql));
});

test("a later migration runs once on seeded rows", async () => {
  const connection = await createSeededConnection(
    createUserDataFixture({ weights: [createWeightFixture("2027-01-04", 90)] }),
  );
  const migrations = [
    ...MIGRATIONS,
    "UPDATE weights SET valueKg = valueKg + 1",
  ];

  await runMigrations(connection, migrations);
  await runMigrations(connection, migrations);

  expect(connection.selectRows("SELECT valueKg FROM weights")).toEqual([
    { valueKg: 91 },
  ]);
});

test("a failed migration leaves the rows and the version unchanged", async () => {
  const connection = await createSeededConnection(SAMPLE_USER_DATA);
  const tablesBefore = connection.dumpUserTables();

  await expect(
    runMigrations(connection, [
      ...MIGRATIONS,
      "DELETE FROM weights; SELECT * FROM missingTable",
    ]),
  ).rejects.toThrow("no such table");

  expect([readVersion(connection), connection.dumpUserTables()]).toEqual([
    MIGRATIONS.length,
    tablesBefore,
  ]);
});

test("a newer schema version is rejected", async () => {
  const connection = await SqlJsConnection.open();
  await connection.execAsync("PRAGMA user_version = 99");

  await expect(runMigrations(connection)).rejects.toThrow(
    UnsupportedSchemaError,
  );
});

test.each([
  "UPDATE injections SET doseAmount = 0",
  "UPDATE injections SET medicineId = 'missing'",
  "UPDATE injections SET takenAt = 'yesterday'",
  "UPDATE weights SET valueKg = 19.8",
  "UPDATE weights SET valueKg = 400.2",
  "UPDATE weights SET measuredAt = '11/01/2027'",
  "UPDATE schedules SET weekday = 8",
  "UPDATE schedules SET time = '24:00'",
  "UPDATE medicines SET name = ''",
  "INSERT INTO medicines SELECT 'second', name, doseAmount, doseUnit, note, 1, createdAt, updatedAt FROM medicines",
])("a constraint rejects %s", async (sql) => {
  const data = createUserDataFixture({
    injections: [createInjectionFixture("2027-01-06T08:00Z")],
    weights: [createWeightFixture("2027-01-04", 90)],
  });
  const connection = await createSeededConnection(data);

  await expect(connection.execAsync(sql)).rejects.toThrow("constraint failed");
});
