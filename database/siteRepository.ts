import type { Site } from "../types/records";
import type { SqlConnection } from "../types/sql";
import { selectRows, type Table, upsertRows } from "./table";

const TABLE: Table<Site> = {
  name: "sites",
  columns: ["code", "enabled", "order"],
  booleanColumns: ["enabled"],
};

export const listSites = (connection: SqlConnection): Promise<Site[]> =>
  selectRows(connection, TABLE, 'ORDER BY "order"');

export const saveSites = (
  connection: SqlConnection,
  sites: Site[],
): Promise<void> => upsertRows(connection, TABLE, sites);
