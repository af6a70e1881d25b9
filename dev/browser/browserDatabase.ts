import { openDatabaseAsync } from "expo-sqlite";
import { Database } from "../../database/Database";
import { saveEntitlement } from "../../database/entitlementRepository";
import { deleteUserData, replaceUserData } from "../../database/userData";
import { resolveEntitlement } from "../../domain/entitlement";
import type { StorePurchase } from "../../types/billing";
import type { UserData } from "../../types/records";
import type { SqlConnection } from "../../types/sql";
import type { PreviewParameters } from "./parameters";

export type Seed = { data: UserData | null; purchases: StorePurchase[] };

const applySeed = async (
  connection: SqlConnection,
  { data, purchases }: Seed,
): Promise<void> => {
  const database = new Database(async () => connection);
  await database.open();
  await database.write(async () => {
    await (data
      ? replaceUserData(connection, data)
      : deleteUserData(connection));
    await saveEntitlement(
      connection,
      resolveEntitlement(null, purchases, Date.now()),
    );
  });
};

export const openBrowserDatabase = async (
  seed: Seed | null,
  fault: PreviewParameters["fault"],
): Promise<SqlConnection> => {
  if (fault === "open")
    throw new Error("Injected failure while opening the database");
  const connection = await openDatabaseAsync("weekmark.db");
  if (seed) await applySeed(connection, seed);
  if (fault === "write") await connection.execAsync("PRAGMA query_only = ON");
  return connection;
};
