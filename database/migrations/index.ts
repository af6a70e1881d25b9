import type { SqlConnection } from "../../types/sql";
import { INITIAL_SCHEMA } from "./001-initialSchema";

/** The script at index N upgrades schema version N to N + 1. A released script never changes. */
export const MIGRATIONS = [INITIAL_SCHEMA];

export class UnsupportedSchemaError extends Error {}

export const runMigrations = async (
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> => {
  const [row] = await connection.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new UnsupportedSchemaError(
      `Unsupported schema version ${version}; maximum is ${migrations.length}`,
    );
  }

  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(script);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
};
