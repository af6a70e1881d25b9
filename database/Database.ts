import { createTaskQueue } from "../utils/taskQueue";
import type { SqlConnection, SqlTask } from "../types/sql";
import { runMigrations } from "./migrations";

/**
 * One connection behind one queue: overlapping transactions on an expo-sqlite connection roll each
 * other back.
 */
export class Database {
  private readonly enqueueTask = createTaskQueue();
  private connection: SqlConnection | null = null;

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  /** Opens and migrates the database. It can be called again after a failure. */
  open(): Promise<void> {
    return this.enqueueTask(async () => {
      this.connection ??= await this.openConnection();
      await this.connection.execAsync(
        "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;",
      );
      await runMigrations(this.connection);
    });
  }

  read<Result>(task: SqlTask<Result>): Promise<Result> {
    return this.enqueueTask(() => task(this.getConnection()));
  }

  /** Runs `task` in a transaction, and resolves with its result after the commit. */
  write<Result>(task: SqlTask<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      const connection = this.getConnection();
      let result!: Result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    });
  }

  /** Deleted text survives DELETE and VACUUM until the write-ahead log is truncated. */
  eraseDeletedContent(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.getConnection().execAsync("VACUUM");
      await this.getConnection().execAsync("PRAGMA wal_checkpoint(TRUNCATE)");
    });
  }

  private getConnection(): SqlConnection {
    if (this.connection === null)
      throw new Error("Database.open() must succeed before a query");
    return this.connection;
  }
}
