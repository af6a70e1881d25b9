import initSqlJs from "sql.js";

const sqlJsModule = initSqlJs();

/** Real SQLite behind the SqlConnection interface, with a statement log and failure injection. */
export class SqlJsConnection {
  statements = [];
  /** A statement for which this returns true throws instead of running. */
  shouldFail = (_sql) => false;

  static async open(bytes?) {
    const { Database } = await sqlJsModule;
    return new SqlJsConnection(new Database(bytes));
  }

  constructor(readonly database) {}

  async execAsync(sql) {
    this.recordStatement(sql);
    this.database.exec(sql);
  }

  async runAsync(sql, parameters) {
    this.recordStatement(sql);
    this.database.run(sql, parameters);
  }

  async getAllAsync(sql, parameters) {
    this.recordStatement(sql);
    return this.selectRows(sql, parameters);
  }

  /** The same steps as expo-sqlite's method. */
  async withTransactionAsync(task) {
    try {
      await this.execAsync("BEGIN");
      await task();
      await this.execAsync("COMMIT");
    } catch (error) {
      this.database.exec("ROLLBACK");
      throw error;
    }
  }

  /** For assertions: it is neither logged nor subject to `shouldFail`. */
  selectRows(sql, parameters = []) {
    const [{ columns, values } = { columns: [], values: [] }] =
      this.database.exec(sql, parameters);
    return values.map((row) =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
  }

  dumpUserTables() {
    const tableNames = [
      "medicines",
      "schedules",
      "sites",
      "injections",
      "weights",
      "preferences",
    ];
    return Object.fromEntries(
      tableNames.map((name) => [
        name,
        this.selectRows(`SELECT * FROM ${name} ORDER BY 1`),
      ]),
    );
  }

  recordStatement(sql) {
    this.statements.push(sql);
    if (this.shouldFail(sql)) throw new Error(`Injected failure at: ${sql}`);
  }
}
