import type { Entitlement } from "../types/billing";
import type { SqlConnection } from "../types/sql";
import { selectRows, type Table, upsertRows } from "./table";

const TABLE: Table<Entitlement & { id: 1 }> = {
  name: "entitlement",
  columns: ["id", "plusActive", "productId", "expiresAt", "lastCheckedAt"],
  booleanColumns: ["plusActive"],
};

export const getEntitlement = async (
  connection: SqlConnection,
): Promise<Entitlement | null> =>
  (await selectRows(connection, TABLE))[0] ?? null;

export const saveEntitlement = (
  connection: SqlConnection,
  entitlement: Entitlement,
): Promise<void> => upsertRows(connection, TABLE, [{ ...entitlement, id: 1 }]);
