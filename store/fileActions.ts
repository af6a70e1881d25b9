import type { StoreApi } from "zustand";
import { MAX_BACKUP_MEGABYTES } from "../constants/limits";
import { BYTES_PER_MEGABYTE } from "../constants/units";
import type { Database } from "../database/Database";
import {
  listDosePeriods,
  listInjections,
} from "../database/injectionRepository";
import { listMedicines } from "../database/medicineRepository";
import { readUserData } from "../database/userData";
import { listWeightPoints, listWeights } from "../database/weightRepository";
import { toTimestamp } from "../domain/timeZone";
import {
  type BackupResult,
  parseBackup,
  serializeBackup,
} from "../services/backup/backupFile";
import { buildCsv } from "../services/export/csv";
import type { ExportData } from "../services/export/ExportData";
import { buildReportHtml, selectPageSetup } from "../services/export/report";
import type { FileService } from "../services/files/FileService";
import type { SqlConnection } from "../types/sql";
import type { DateRange } from "../types/time";
import type { Localization } from "../utils/localization";
import type { DeviceState } from "./deviceStore";

export type ExportFormat = "pdf" | "csv";

type FileActions = {
  shareExport: (range: DateRange, format: ExportFormat) => Promise<void>;
  shareBackup: () => Promise<void>;
  /** Validates the picked file without writing anything. Resolves with `null` on cancel. */
  pickBackup: () => Promise<BackupResult | null>;
};

type Dependencies = {
  database: Database;
  files: FileService;
  deviceStore: StoreApi<DeviceState>;
  localizationStore: StoreApi<Localization>;
};

const readExportData = async (
  connection: SqlConnection,
  range: DateRange,
): Promise<ExportData> => ({
  range,
  medicines: await listMedicines(connection),
  injections: await listInjections(connection, range),
  dosePeriods: await listDosePeriods(connection, range),
  weights: await listWeights(connection, range),
  weightPoints: await listWeightPoints(connection, range),
});

export const createFileActions = ({
  database,
  files,
  deviceStore,
  localizationStore,
}: Dependencies): FileActions => ({
  shareExport: async (range, format) => {
    const data = await database.read((connection) =>
      readExportData(connection, range),
    );
    const localization = localizationStore.getState();
    const fileName = `weekmark-${range.startDate}-to-${range.endDate}.${format}`;
    if (format === "csv")
      return files.shareText(
        fileName,
        "text/csv",
        buildCsv(data, localization.settings.weightUnit),
      );

    const page = selectPageSetup(deviceStore.getState().settings.regionCode);
    return files.sharePdf(
      fileName,
      buildReportHtml(data, page, localization),
      page,
    );
  },

  shareBackup: async () => {
    const { now, today } = deviceStore.getState().refresh();
    const content = serializeBackup(
      await database.read(readUserData),
      toTimestamp(now),
    );
    await files.shareText(
      `weekmark-backup-${today}.json`,
      "application/json",
      content,
    );
  },

  pickBackup: async () => {
    try {
      const file = await files.pickFile();
      if (file === null) return null;
      if (file.size > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE)
        return { problem: { code: "tooLarge" } };
      return parseBackup(await file.readText());
    } catch {
      return { problem: { code: "unreadable" } };
    }
  },
});
