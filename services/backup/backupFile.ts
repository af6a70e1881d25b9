import { z } from "zod/v3";
import { userDataSchema } from "../../domain/storageSchemas";
import type { UserData } from "../../types/records";
import type { Timestamp } from "../../types/time";

const BACKUP_FORMAT = "weekmark-backup";
const BACKUP_VERSION = 1;

export type BackupProblem =
  | {
      code:
        | "empty"
        | "damaged"
        | "foreign"
        | "newerVersion"
        | "tooLarge"
        | "unreadable";
    }
  /** `path` locates the value, for example `["injections", 3, "doseAmount"]`. */
  | { code: "invalidRecord"; path: (string | number)[] };

export type BackupResult = { data: UserData } | { problem: BackupProblem };

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.number().int().positive() });

export const serializeBackup = (
  data: UserData,
  exportedAt: Timestamp,
): string =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    ...data,
  });

export const parseBackup = (content: string): BackupResult => {
  // trim() also removes a byte order mark.
  const text = content.trim();
  if (text === "") return { problem: { code: "empty" } };

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: { code: text.startsWith("{") ? "damaged" : "foreign" } };
  }
  if (!formatSchema.safeParse(json).success)
    return { problem: { code: "foreign" } };

  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) return { problem: { code: "damaged" } };
  if (version > BACKUP_VERSION) return { problem: { code: "newerVersion" } };

  const result = userDataSchema.safeParse(json);
  return result.success
    ? { data: result.data }
    : {
        problem: {
          code: "invalidRecord",
          path: result.error.issues[0]?.path ?? [],
        },
      };
};
