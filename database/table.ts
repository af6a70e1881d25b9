import type { SqlConnection, SqlValue } from "../types/sql";

type Fields = Record<string, SqlValue | boolean>;

/** Maps a record type to a table whose columns are named after the record's fields. */
export type Table<Row extends Fields> = {
  name: string;
  /** The first column is the primary key. */
  columns: (keyof Row & string)[];
  booleanColumns?: (keyof Row & string)[];
};

// Keeps each statement below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

const quoteIdentifier = (column: string): string => `"${column}"`;

const toSqlValue = (value: SqlValue | boolean): SqlValue =>
  typeof value === "boolean" ? Number(value) : value;

/** `clause` is constant SQL; values go in `parameters`. */
export const selectRows = async <Row extends Fields>(
  connection: SqlConnection,
  { name, columns, booleanColumns = [] }: Table<Row>,
  clause = "",
  parameters: SqlValue[] = [],
): Promise<Row[]> => {
  const sql = `SELECT ${columns.map(quoteIdentifier).join(", ")} FROM ${name} ${clause}`;
  const rows = await connection.getAllAsync<Fields>(sql, parameters);
  for (const column of booleanColumns) {
    for (const row of rows) row[column] = row[column] === 1;
  }
  return rows as Row[];
};

/** Inserts each row, or updates the row that has its primary key. */
export const upsertRows = async <Row extends Fields>(
  connection: SqlConnection,
  { name, columns }: Table<Row>,
  rows: Row[],
): Promise<void> => {
  const [primaryKey, ...valueColumns] = columns.map(quoteIdentifier);
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const assignments = valueColumns
    .map((column) => `${column} = excluded.${column}`)
    .join(", ");

  for (
    let startIndex = 0;
    startIndex < rows.length;
    startIndex += ROWS_PER_STATEMENT
  ) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${name} (${primaryKey}, ${valueColumns.join(", ")})
       VALUES ${batch.map(() => placeholders).join(", ")}
       ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments}`,
      batch.flatMap((row) =>
        columns.map((column) => toSqlValue(row[column] ?? null)),
      ),
    );
  }
};
