import type { Medicine } from "../types/records";
import type { SqlConnection } from "../types/sql";
import { selectRows, type Table, upsertRows } from "./table";

const TABLE: Table<Medicine> = {
  name: "medicines",
  columns: [
    "id",
    "name",
    "doseAmount",
    "doseUnit",
    "note",
    "active",
    "createdAt",
    "updatedAt",
  ],
  booleanColumns: ["active"],
};

export const listMedicines = (connection: SqlConnection): Promise<Medicine[]> =>
  selectRows(connection, TABLE, "ORDER BY createdAt, id");

export const saveMedicines = (
  connection: SqlConnection,
  medicines: Medicine[],
): Promise<void> => upsertRows(connection, TABLE, medicines);
